"""Resumes the item that another device had open last."""

import mimetypes
import os
import sys
from pathlib import Path
from uuid import UUID

from reachdeck_desktop.agent.job_follower import print_job_timeline
from reachdeck_desktop.cli.output import print_line
from reachdeck_desktop.cli.session import Session, resolve_device
from reachdeck_desktop.errors import ClientError, RequestError
from reachdeck_desktop.files.paths import decode_path
from reachdeck_desktop.files.remote import open_remote_path
from reachdeck_desktop.generated.models import Device, Handoff, HandoffPage
from reachdeck_desktop.handoff.pages import open_page, parse_address
from reachdeck_desktop.handoff.report import report_handoff
from reachdeck_desktop.platforms.launcher import launch_path
from reachdeck_desktop.terminal.attach import attach_terminal

GONE_CODES = ("not_found", "file_not_found")
# The default application of any other type may run the file, as it does a script.
VIEWABLE_TYPES = ("image/", "video/", "audio/", "application/pdf")
VIEWABLE_SUFFIXES = (".txt", ".md", ".log")


def is_viewable(path: Path) -> bool:
    if path.is_dir():
        # macOS starts a directory such as Name.app.
        return path.suffix == ""
    mime_type = mimetypes.guess_type(path.name)[0] or ""
    return mime_type.startswith(VIEWABLE_TYPES) or path.suffix.lower() in VIEWABLE_SUFFIXES


def has_desktop() -> bool:
    return sys.platform != "linux" or "DISPLAY" in os.environ or "WAYLAND_DISPLAY" in os.environ


async def resume_file(session: Session, host_id: UUID, wire_path: str) -> None:
    path: Path | None
    if host_id == session.device_id:
        path = Path(decode_path(wire_path))
        if not path.exists():
            raise RequestError("file_not_found", f"{path} does not exist")
    else:
        path = await open_remote_path(await session.connect(), session.api, host_id, wire_path)
    if path is not None:
        print_line(str(path))
        if has_desktop() and is_viewable(path):
            launch_path(path)


async def resume_item(session: Session, handoff: Handoff) -> None:
    """Open `handoff`, which thereby becomes this computer's own item."""
    kind, ref, host_id = handoff.kind, handoff.ref, handoff.device_id

    async def report_item(_opened: object = None) -> None:
        await report_handoff(session.api, kind, ref, handoff.title, host_id)

    if kind == "url":
        await open_page(session, parse_address(ref), handoff.title)
    elif kind == "job":
        await print_job_timeline(session.connection, session.api, UUID(ref))
    elif host_id is None:
        raise ClientError(f"The hub did not say which device holds this {kind}.")
    elif kind == "file":
        await resume_file(session, host_id, ref)
        await report_item()
    else:
        await attach_terminal(await session.connect(), host_id, UUID(ref), on_open=report_item)


async def find_handoff(session: Session, device_name: str | None) -> tuple[Handoff, Device]:
    """Return the newest item of the named device, or of any device except this computer."""
    devices = await session.api.list_devices()
    if device_name is None:
        sources = {device.id: device for device in devices if device.id != session.device_id}
    else:
        source = resolve_device(devices, device_name)
        sources = {source.id: source}
    # One page holds every device's item, newest first.
    for handoff in (await session.api.request("GET", "/handoffs", HandoffPage)).items:
        if handoff.from_device_id in sources:
            return handoff, sources[handoff.from_device_id]
    raise ClientError(
        "Nothing to continue. Open a page, file, terminal or job on your phone first."
    )


async def continue_from_device(session: Session, device_name: str | None) -> None:
    handoff, source = await find_handoff(session, device_name)
    print_line(f"Continue from {source.name}: {handoff.title or handoff.ref}", is_error=True)
    try:
        await resume_item(session, handoff)
    except RequestError as error:
        if error.code in GONE_CODES:
            raise ClientError(f"That {handoff.kind} no longer exists.") from error
        raise
