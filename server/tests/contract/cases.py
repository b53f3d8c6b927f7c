"""A valid request for every route and event. Each takes the ids of the resources that it names."""

from dataclasses import dataclass, field
from types import SimpleNamespace

from tests.contract.resources import (
    TIMESTAMP,
    create_id,
    create_terminal_request,
    create_terminal_session,
)
from tests.jobs.job_driver import RUNNER_ID
from tests.support.clients import PASSWORD
from tests.support.streams import create_frame, create_screen_request

PUBLIC_ROUTES = {
    "GET /health",
    "GET /ready",
    "POST /auth/signup",
    "POST /auth/login",
    "POST /auth/code/request",
    "POST /auth/code/verify",
}
# Its URL carries a ticket in place of the bearer token. See test_download_tickets.py.
DOWNLOAD_ROUTE = "GET /files/download"


@dataclass
class RouteCase:
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: object = None
    # For a route whose valid request needs an emailed code.
    expected_error: str | None = None


def create_route_cases(ids):
    link = {"url": "https://example.com/", "title": "Title"}
    page = {"limit": 10, "cursor": ""}
    upload = {"deviceId": ids.computer, "uploadId": create_id(), "directory": "/", "offset": 0}
    handoff = {"reportId": create_id(), "kind": "file", "ref": "/", "title": "Title"}
    return {
        "POST /auth/logout": RouteCase(),
        "GET /account": RouteCase(),
        "POST /account/confirm": RouteCase(
            body={"code": "000000"}, expected_error="wrong_credentials"
        ),
        "POST /account/password": RouteCase(body={"password": PASSWORD, "newPassword": PASSWORD}),
        "POST /account/delete": RouteCase(body={"password": PASSWORD}),
        "GET /devices": RouteCase(query=page),
        "PATCH /devices/{deviceId}": RouteCase({"deviceId": ids.computer}, body={"name": "Name"}),
        "DELETE /devices/{deviceId}": RouteCase({"deviceId": ids.computer}),
        "PUT /files/upload": RouteCase(query=upload, body=1),
        "GET /jobs": RouteCase(query={**page, "status": "active"}),
        "POST /jobs": RouteCase(
            body={"deviceId": ids.computer, "instruction": "List files", "workDir": "/"}
        ),
        "GET /jobs/{jobId}": RouteCase({"jobId": ids.job}),
        "DELETE /jobs/{jobId}": RouteCase({"jobId": ids.finished_job}),
        "GET /jobs/{jobId}/steps": RouteCase({"jobId": ids.job}, {**page, "afterSeq": 0}),
        "GET /jobs/{jobId}/steps/{seq}/image": RouteCase({"jobId": ids.job, "seq": 1}),
        "GET /tabs": RouteCase(query=page),
        "PUT /tabs": RouteCase(body={"tabs": [link]}),
        "POST /tabs": RouteCase(body=link),
        "DELETE /tabs/{tabId}": RouteCase({"tabId": ids.tab}),
        "GET /bookmarks": RouteCase(query={**page, "query": "marker"}),
        "POST /bookmarks": RouteCase(body={**link, "folder": "Folder"}),
        "GET /bookmarks/folders": RouteCase(query={**page, "parent": ""}),
        "POST /bookmarks/import": RouteCase(body=[{**link, "folder": "Folder"}]),
        "DELETE /bookmarks/{bookmarkId}": RouteCase({"bookmarkId": ids.bookmark}),
        "GET /history": RouteCase(query={**page, "query": "marker"}),
        "POST /history": RouteCase(body={"visits": [{**link, "visitedAt": TIMESTAMP}]}),
        "DELETE /history": RouteCase(),
        "DELETE /history/{itemId}": RouteCase({"itemId": ids.history_item}),
        "GET /handoffs": RouteCase(query=page),
        "POST /handoffs": RouteCase(body={**handoff, "deviceId": ids.computer}),
    }


def create_viewer_events(ids):
    device = {"deviceId": ids.computer}
    screen = {"streamId": ids.screen_stream}
    terminal = {"streamId": ids.terminal_stream}
    upload = {**device, "uploadId": create_id(), "directory": "/", "name": "file", "size": 1}
    viewport = {"pixelWidth": 100, "pixelHeight": 100}
    follow_up = {"id": create_id(), "text": "And this"}
    return {
        "device:ping": device,
        "device:heartbeat": {},
        "device:leave": {},
        "stream:close": {**screen, "reason": "stopped", "message": "Stopped"},
        "screen:open": create_screen_request(SimpleNamespace(id=ids.computer), create_id()),
        "screen:ack": {**screen, "sequence": 1},
        "screen:refresh": screen,
        "screen:configure": {**screen, "viewport": viewport, "quality": "auto", "displayId": "a"},
        "screen:input": {**screen, "sequence": 1, "actions": [{"type": "text", "text": "a"}]},
        "screen:capture": screen,
        "screen:windows": screen,
        "screen:raiseWindow": {**screen, "windowId": "1"},
        "screen:readClipboard": screen,
        "screen:writeClipboard": {**screen, "text": "a"},
        "term:list": device,
        "term:open": create_terminal_request(ids.computer, create_id()),
        "term:close": {**device, "terminalId": create_id()},
        "term:input": {**terminal, "offset": 0, "data": b"a", "sentAtMs": 0},
        "term:reply": {**terminal, "data": b"a"},
        "term:ack": {**terminal, "offset": 0},
        "term:resize": {**terminal, "cols": 80, "rows": 24},
        "files:list": {**device, "path": "/", "query": "a"},
        "files:get": {**device, "path": "/file"},
        "files:read": {**device, "path": "/file", "offset": 0, "length": 1},
        "files:progress": {"downloadId": ids.download, "offset": 0},
        "files:put": upload,
        "files:commit": upload,
        "files:discard": upload,
        "job:control": {"jobId": ids.job, "action": "followup", "followUp": follow_up},
    }


def create_host_events(ids):
    screen = {"streamId": ids.screen_stream}
    terminal = {"streamId": ids.terminal_stream}
    job = {"jobId": ids.job}
    output = {"offset": 0, "data": b"a", "cols": 80, "rows": 24, "inputOffset": 0}
    pointer = {"width": 1, "height": 1, "hotspotX": 0, "hotspotY": 0, "data": b"a"}
    step = {"id": create_id(), "seq": 3, "kind": "output", "text": "a", "at": TIMESTAMP}
    session = create_terminal_session(ids.computer)
    return {
        "device:register": {
            "deviceId": ids.computer,
            "name": "Name",
            "kind": "computer",
            "platform": "linux",
            "capabilities": ["files", "agent"],
            "unavailableCapabilities": [{"capability": "terminal", "reason": "Turned off"}],
        },
        "screen:frame": create_frame(ids.screen_stream),
        "screen:displays": {**screen, "displays": []},
        "screen:pointerPosition": {**screen, "x": 0, "y": 0},
        "screen:pointerShape": {**screen, **pointer},
        "screen:inputAck": {**screen, "sequence": 1},
        "screen:failure": {**screen, "code": "capture_failed", "message": "No display"},
        "term:data": {**terminal, **output, "isReplay": False},
        "term:gap": {**terminal, "offset": 0, "modes": ""},
        "term:status": {**terminal, "session": session, "isReadingSecret": False},
        "term:inputAck": {**terminal, "offset": 0},
        "job:sync": {"runnerId": RUNNER_ID},
        "job:claim": {"jobId": ids.queued_job, "runnerId": RUNNER_ID, "modelName": "model"},
        "job:prompt": {**job, "prompt": {"kind": "approval", "seq": 2}},
        "job:step": {**job, **step},
        "job:succeed": job,
        "job:fail": {**job, "failure": {"code": "model_error", "detail": "Timeout"}},
    }


def create_event_cases(ids):
    return create_viewer_events(ids) | create_host_events(ids)
