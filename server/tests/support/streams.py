from uuid import uuid4


def create_screen_request(host, stream_id, mode="control"):
    return {
        "deviceId": host.id,
        "streamId": stream_id,
        "sessionId": str(uuid4()),
        "mode": mode,
        "viewport": {"pixelWidth": 100, "pixelHeight": 100},
    }


def create_frame(stream_id, sequence=1, data=b"picture"):
    size = {"width": 100, "height": 100}
    fields = {"sequence": sequence, "displayId": "main", "images": [], "data": data}
    return {"streamId": stream_id, **size, **fields}


async def open_screen_stream(viewer, host, mode="control"):
    """Returns the id of a new stream."""
    stream_id = str(uuid4())
    host.answer("screen:open", {"displays": [], "displayId": "main"})
    await viewer.request("screen:open", create_screen_request(host, stream_id, mode))
    return stream_id
