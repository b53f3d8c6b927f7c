"""A chat-completions server that sends the replies that a test queues."""

import asyncio
import json

from aiohttp import web


def create_completion(content=None, finish_reason="stop", **fields):
    message = {"role": "assistant", "content": content, **fields}
    return {"choices": [{"message": message, "finish_reason": finish_reason}]}


def create_call(name, **arguments):
    function = {"name": name, "arguments": json.dumps(arguments)}
    return create_completion(None, "tool_calls", tool_calls=[{"id": "call", "function": function}])


class ModelServer:
    """A request waits until a reply is queued: a completion, or an aiohttp response."""

    def __init__(self):
        self.url = None
        self.requests = []
        self.headers = []
        self._replies = asyncio.Queue()
        self.app = web.Application()
        self.app.router.add_post("/v1/chat/completions", self._send_reply)
        self.app.router.add_get("/v1/models", self._list_models)

    def queue(self, *replies):
        for reply in replies:
            self._replies.put_nowait(reply)

    def get_last_message(self):
        return self.requests[-1]["messages"][-1]

    async def _send_reply(self, request):
        self.requests.append(await request.json())
        self.headers.append(request.headers)
        reply = await self._replies.get()
        return reply if isinstance(reply, web.Response) else web.json_response(reply)

    async def _list_models(self, _request):
        return web.json_response({"data": [{"id": "test-model:latest"}]})
