from datetime import UTC, datetime
from uuid import uuid4

from reachdeck_hub.devices.schemas import Capability
from reachdeck_hub.files.schemas import (
    FileChunk,
    FileDownload,
    FileDownloadProgress,
    FileEntry,
    FileListRequest,
    FilePage,
    FileReadRequest,
    FileRequest,
    FileStatus,
    FileUploadReference,
    FileUploadRequest,
    FileUploadStatus,
    FileWriteRequest,
)
from reachdeck_hub.files.tickets import TICKET_LIFETIME, DownloadTicket, encode_ticket
from reachdeck_hub.files.transfers import TransferRegistry
from reachdeck_hub.hub import Hub
from reachdeck_hub.realtime.connection import Connection
from reachdeck_hub.realtime.forwarding import authorize_request
from reachdeck_hub.realtime.router import Delivery, EventRouter

FILES = Capability.FILES

events = EventRouter()
events.add_service(TransferRegistry)
events.add_device_request("files:list", FileListRequest, FilePage, capability=FILES)
events.add_device_request("files:read", FileReadRequest, FileChunk, capability=FILES)
events.add_device_request("files:put", FileUploadRequest, FileUploadStatus, capability=FILES)
events.add_device_request("files:commit", FileUploadRequest, FileEntry, capability=FILES)
events.add_device_request("files:discard", FileUploadReference, capability=FILES)
events.add_push("files:stat", FileRequest, FileStatus)
events.add_push("files:write", FileWriteRequest, FileUploadStatus)


@events.on("files:get", FileRequest, FileDownload, delivery=Delivery.HUB_UNORDERED)
async def create_download(hub: Hub, connection: Connection, request: FileRequest) -> FileDownload:
    host_socket_id = await authorize_request(hub, connection, request, FILES)
    status = await hub.relay.request(host_socket_id, "files:stat", request, FileStatus)
    ticket = DownloadTicket(
        download_id=uuid4(),
        session_id=connection.session_id,
        device_id=request.device_id,
        path=status.entry.path,
        version=status.version,
        expires_at=datetime.now(UTC) + TICKET_LIFETIME,
    )
    return FileDownload(
        entry=status.entry,
        version=status.version,
        download_id=ticket.download_id,
        url=f"/files/download?ticket={encode_ticket(hub.settings, ticket)}",
        expires_at=ticket.expires_at,
    )


@events.on("files:progress", FileDownloadProgress, delivery=Delivery.HUB_UNORDERED)
async def report_progress(hub: Hub, connection: Connection, progress: FileDownloadProgress) -> None:
    await hub.get_service(TransferRegistry).report_progress(connection.session_id, progress)
