from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Query, Request, Response
from fastapi.security import HTTPBearer
from starlette.requests import ClientDisconnect

from reachdeck_hub.auth.models import Session
from reachdeck_hub.auth.sessions import get_session
from reachdeck_hub.dependencies import CurrentSession, HubDependency
from reachdeck_hub.devices.schemas import Capability
from reachdeck_hub.devices.service import get_device, get_host_socket_id
from reachdeck_hub.errors import InvalidRequestError, UnauthorizedError
from reachdeck_hub.files.download_response import DownloadResponse
from reachdeck_hub.files.errors import FileChangedError, RangeNotSatisfiableError
from reachdeck_hub.files.host_reader import read_range
from reachdeck_hub.files.host_writer import HostWriter
from reachdeck_hub.files.http_headers import get_attachment_headers, parse_range
from reachdeck_hub.files.pacer import Pacer
from reachdeck_hub.files.schemas import (
    MAX_FILE_SIZE,
    FileRequest,
    FileStatus,
    FileUploadReference,
    FileUploadStatus,
    HostPath,
)
from reachdeck_hub.files.tickets import DownloadTicket, decode_ticket
from reachdeck_hub.files.transfers import Transfer, TransferRegistry
from reachdeck_hub.hub import Hub
from reachdeck_hub.middleware import create_error_response

BINARY_CONTENT = {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}}

router = APIRouter(prefix="/files", tags=["files"])


async def find_host(hub: Hub, session: Session, device_id: UUID) -> str:
    async with hub.database.begin() as database:
        device = await get_device(database, session.user_id, device_id)
    return get_host_socket_id(device, Capability.FILES)


async def verify_ticket(hub: HubDependency, request: Request, ticket: str = "") -> DownloadTicket:
    # As a dependency, the token would be listed in the OpenAPI file as required.
    bearer = await HTTPBearer(auto_error=False)(request)
    return decode_ticket(hub.settings, ticket, bearer.credentials if bearer else None)


CurrentTicket = Annotated[DownloadTicket, Depends(verify_ticket)]


async def track_download(hub: HubDependency, ticket: CurrentTicket) -> AsyncIterator[Transfer]:
    """Lasts from before the session is checked until the response ends, to miss no revocation."""
    transfer = Transfer(ticket.download_id)
    with hub.get_service(TransferRegistry).track(ticket.session_id, transfer):
        yield transfer


@router.get(
    "/download",
    response_class=Response,
    responses={200: {"content": BINARY_CONTENT}, 206: {"content": BINARY_CONTENT}},
)
async def download_file(
    hub: HubDependency,
    ticket: CurrentTicket,
    transfer: Annotated[Transfer, Depends(track_download)],
    range_header: Annotated[str, Header(alias="Range")] = "",
    paced: Annotated[bool, Query(description="`files:progress` reports will follow.")] = False,
) -> Response:
    """Streams the file of a `files:get` URL from its host. The ticket is its credential."""
    host_socket_id = await find_host(
        hub, await get_session(hub, ticket.session_id), ticket.device_id
    )
    request = FileRequest(device_id=ticket.device_id, path=ticket.path)
    status = await hub.relay.request(host_socket_id, "files:stat", request, FileStatus)
    if status.version != ticket.version:
        raise FileChangedError

    size = status.entry.size
    offsets = parse_range(range_header, size)
    headers = get_attachment_headers(status.entry.name, status.entry.mime)
    if offsets is None:
        offsets, status_code = range(size), 200
    elif offsets:
        status_code = 206
        headers["Content-Range"] = f"bytes {offsets.start}-{offsets.stop - 1}/{size}"
    else:
        refusal = create_error_response(RangeNotSatisfiableError())
        refusal.headers["Content-Range"] = f"bytes */{size}"
        return refusal
    headers["Content-Length"] = str(len(offsets))

    transfer.pacer = Pacer(offsets.start)
    if paced:
        transfer.pacer.record_report(offsets.start)
    chunks = read_range(hub.relay, host_socket_id, ticket, offsets)
    return DownloadResponse(chunks, status_code, headers, transfer.pacer, transfer.revocation)


async def read_body(request: Request, transfer: Transfer) -> AsyncIterator[bytes]:
    try:
        async for data in request.stream():
            if transfer.revocation.is_set():
                raise UnauthorizedError
            yield data
    except ClientDisconnect as error:
        raise InvalidRequestError("The request body ended early") from error


@router.put("/upload", openapi_extra={"requestBody": {"content": BINARY_CONTENT}})
async def upload_file_segment(
    hub: HubDependency,
    session: CurrentSession,
    request: Request,
    device_id: Annotated[UUID, Query(alias="deviceId")],
    upload_id: Annotated[UUID, Query(alias="uploadId")],
    directory: Annotated[HostPath, Query()],
    offset: Annotated[int, Query(ge=0, le=MAX_FILE_SIZE)],
) -> FileUploadStatus:
    """Appends the body to an upload that `files:put` began, and that holds `offset` bytes."""
    transfer = Transfer(upload_id)
    with hub.get_service(TransferRegistry).track(session.id, transfer):
        upload = FileUploadReference(device_id=device_id, upload_id=upload_id, directory=directory)
        writer = HostWriter(hub.relay, await find_host(hub, session, device_id), upload, offset)
        return await writer.write_body(read_body(request, transfer))
