"""A connected device that serves one file from memory, and stores what it is sent."""

import random

MIB = 1024 * 1024


class FileHost:
    def __init__(self, client, size=3 * MIB):
        self.client = client
        self.content = random.Random(size).randbytes(size)
        self.name = "report.bin"
        self.mime = "application/octet-stream"
        self.version = "1"
        self.read_size = 0
        self.uploaded = bytearray()
        client.answer("files:stat", self._describe_file)
        client.answer("files:read", self._read_chunk)
        client.answer("files:write", self._write_chunk)

    async def request_download(self, viewer):
        return await viewer.request("files:get", {"deviceId": self.client.id, "path": "/report"})

    def _describe_file(self, request):
        entry = {
            "deviceId": self.client.id,
            "path": request["path"],
            "name": self.name,
            "isDir": False,
            "size": len(self.content),
            "modifiedAt": None,
            "mime": self.mime,
        }
        return {"entry": entry, "version": self.version}

    def _read_chunk(self, request):
        self.read_size += request["length"]
        return {"data": self.content[request["offset"] : request["offset"] + request["length"]]}

    def _write_chunk(self, request):
        assert request["offset"] == len(self.uploaded)
        self.uploaded += request["data"]
        return {"offset": len(self.uploaded)}
