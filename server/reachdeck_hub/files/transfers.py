"""The HTTP transfers that this process is serving, and the messages that must reach them."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from reachdeck_hub.errors import LimitExceededError
from reachdeck_hub.files.pacer import Pacer
from reachdeck_hub.files.schemas import FileDownloadProgress
from reachdeck_hub.files.window import MAX_WINDOW_SIZE
from reachdeck_hub.hub import Hub
from reachdeck_hub.realtime.cluster import ClusterMessage
from reachdeck_hub.realtime.relay import SESSIONS_REVOKED_TOPIC

# Each holds up to a window of file data in memory. A video player opens a few at once.
MAX_TRANSFERS_PER_SESSION = 16
PROGRESS_TOPIC = "download-progress"


@dataclass(eq=False)
class Transfer:
    transfer_id: UUID
    pacer: Pacer | None = None
    revocation: asyncio.Event = field(default_factory=asyncio.Event)


def raise_malloc_thresholds() -> None:
    """Makes glibc reuse the memory of chunks, instead of releasing it and faulting it in again.

    Freeing a block raises M_MMAP_THRESHOLD to its size, and M_TRIM_THRESHOLD to twice that: see
    mallopt(3).
    """
    bytes(2 * MAX_WINDOW_SIZE)


class TransferRegistry:
    def __init__(self, hub: Hub) -> None:
        raise_malloc_thresholds()
        self._cluster = hub.cluster
        self._by_session_id: dict[UUID, set[Transfer]] = {}
        hub.cluster.subscribe(PROGRESS_TOPIC, self._receive_progress)
        hub.cluster.subscribe(SESSIONS_REVOKED_TOPIC, self._revoke_transfers)

    @property
    def transfer_count(self) -> int:
        return sum(len(transfers) for transfers in self._by_session_id.values())

    @contextmanager
    def track(self, session_id: UUID, transfer: Transfer) -> Iterator[None]:
        transfers = self._by_session_id.setdefault(session_id, set())
        if len(transfers) >= MAX_TRANSFERS_PER_SESSION:
            raise LimitExceededError(
                f"A device can have {MAX_TRANSFERS_PER_SESSION} transfers running at once"
            )
        transfers.add(transfer)
        try:
            yield
        finally:
            transfers.remove(transfer)
            if not transfers:
                del self._by_session_id[session_id]

    async def report_progress(self, session_id: UUID, progress: FileDownloadProgress) -> None:
        """Passes a report to the download, in whichever process its HTTP request arrived."""
        if not self._deliver_progress(session_id, progress) and self._cluster.has_peers:
            message = {"session_id": str(session_id), "progress": progress.model_dump(mode="json")}
            await self._cluster.publish(PROGRESS_TOPIC, message)

    def _deliver_progress(self, session_id: UUID, progress: FileDownloadProgress) -> bool:
        for transfer in self._by_session_id.get(session_id, ()):
            if transfer.pacer and transfer.transfer_id == progress.download_id:
                transfer.pacer.record_report(progress.offset)
                return True
        return False

    async def _receive_progress(self, message: ClusterMessage) -> None:
        progress = FileDownloadProgress.model_validate(message["progress"])
        self._deliver_progress(UUID(message["session_id"]), progress)

    async def _revoke_transfers(self, message: ClusterMessage) -> None:
        for session_id in message["session_ids"]:
            for transfer in self._by_session_id.get(UUID(session_id), ()):
                transfer.revocation.set()
