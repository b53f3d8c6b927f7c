"""One account that owns a resource of every kind, and the ids that name them."""

from dataclasses import dataclass, field
from uuid import uuid4

from sqlalchemy import text

from reachdeck_hub.database import Base
from tests.jobs.job_driver import create_job
from tests.support.streams import open_screen_stream

# Part of every text that the account stores, so that a leak is visible in any response.
PRIVATE_TEXT = "private-marker"
PRIVATE_URL = f"https://example.com/{PRIVATE_TEXT}"
TIMESTAMP = "2027-01-01T00:00:00Z"
RECTANGLE = {"x": 0, "y": 0, "width": 10, "height": 10}


def create_id():
    return str(uuid4())


def create_id_field():
    return field(default_factory=create_id)


@dataclass
class ResourceIds:
    """By default, ids that name nothing."""

    computer: str = create_id_field()
    screen_stream: str = create_id_field()
    terminal_stream: str = create_id_field()
    job: str = create_id_field()
    queued_job: str = create_id_field()
    finished_job: str = create_id_field()
    tab: str = create_id_field()
    bookmark: str = create_id_field()
    history_item: str = create_id_field()
    download: str = create_id_field()


def create_terminal_session(device_id):
    return {
        "id": create_id(),
        "deviceId": device_id,
        "state": "open",
        "cols": 80,
        "rows": 24,
        "createdAt": TIMESTAMP,
        "workingDirectory": "/",
        "displayDirectory": "/",
    }


def create_terminal_request(device_id, stream_id):
    return {
        "deviceId": device_id,
        "streamId": stream_id,
        "terminalId": create_id(),
        "viewerId": create_id(),
        "create": True,
        "cols": 80,
        "rows": 24,
        "workingDirectory": "/",
        "outputOffset": 0,
    }


def answer_every_request(device):
    entry = {
        "deviceId": device.id,
        "path": "/file",
        "name": PRIVATE_TEXT,
        "isDir": False,
        "size": 1,
        "modifiedAt": TIMESTAMP,
        "mime": "text/plain",
    }
    window = {"id": "1", "title": "", "application": "", "displayId": "main", "isMinimized": False}
    session = create_terminal_session(device.id)
    page = {"entry": None, "breadcrumbs": [], "items": [entry], "nextCursor": None, "totalCount": 1}
    results = {
        "files:list": page,
        "files:stat": {"entry": entry, "version": "1"},
        "files:read": {"data": b"x"},
        "files:put": {"offset": 0},
        "files:write": {"offset": 1},
        "files:commit": entry,
        "screen:capture": {"data": b"x"},
        "screen:windows": {"windows": []},
        "screen:raiseWindow": {**window, "bounds": RECTANGLE},
        "screen:readClipboard": {"text": PRIVATE_TEXT},
        "term:list": {"items": [session]},
        "term:open": {"session": session, "inputOffset": 0, "hostTimeMs": 0},
    }
    for event, result in results.items():
        device.answer(event, result)


async def create_resources(phone, computer):
    answer_every_request(computer)
    # Schemathesis also names the phone, whose id it finds in responses.
    answer_every_request(phone)
    ids = ResourceIds(computer.id, await open_screen_stream(phone, computer))
    await phone.request("term:open", create_terminal_request(computer.id, ids.terminal_stream))
    download = await phone.request("files:get", {"deviceId": computer.id, "path": "/file"})
    ids.download = download["downloadId"]

    job, queued_job, finished_job = [
        await create_job(phone, computer, instruction=PRIVATE_TEXT) for _ in range(3)
    ]
    await job.claim()
    await job.send_step(1, kind="screenshot", image=PRIVATE_TEXT.encode())
    await job.send_step(2, kind="action", tool="run_command", text=PRIVATE_TEXT)
    await finished_job.control("cancel")
    ids.job, ids.queued_job, ids.finished_job = job.id, queued_job.id, finished_job.id

    link = {"url": PRIVATE_URL, "title": PRIVATE_TEXT}
    await phone.http.post("/tabs", json=link)
    await phone.http.post("/bookmarks", json={**link, "folder": PRIVATE_TEXT})
    await phone.http.post("/history", json={"visits": [{**link, "visitedAt": TIMESTAMP}]})
    handoff = {"reportId": create_id(), "kind": "url", "ref": PRIVATE_URL}
    await phone.http.post("/handoffs", json=handoff)
    ids.tab, ids.bookmark, ids.history_item = [
        (await phone.http.get(path)).json()["items"][0]["id"]
        for path in ("/tabs", "/bookmarks", "/history")
    ]
    return ids


async def read_rows(hub, containing=""):
    """Returns the rows that match the regular expression `containing`, as JSON, by table name.

    It leaves out the time that heartbeats keep changing.
    """
    all_rows = " UNION ALL ".join(
        f"SELECT '{name}' AS name, CAST(to_jsonb({name}) - 'last_seen_at' AS text) AS value "
        f"FROM {name}"
        for name in Base.metadata.tables
    )
    query = text(f"SELECT * FROM ({all_rows}) AS all_rows WHERE value ~ :pattern")
    rows = {name: set() for name in Base.metadata.tables}
    async with hub.database.begin() as database:
        for name, value in await database.execute(query, {"pattern": containing}):
            rows[name].add(value)
    return rows
