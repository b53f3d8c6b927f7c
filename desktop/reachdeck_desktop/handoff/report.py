"""Tells the account what this computer has open, so that another device can continue it."""

import logging
from typing import Literal
from uuid import UUID, uuid4

from reachdeck_desktop.connection.hub_api import HubApi
from reachdeck_desktop.errors import RequestError
from reachdeck_desktop.generated.models import HandoffReport

logger = logging.getLogger(__name__)

HandoffKind = Literal["url", "file", "terminal", "job"]


async def report_handoff(
    api: HubApi, kind: HandoffKind, ref: str, title: str, device_id: UUID | None = None
) -> None:
    """`device_id` holds the file or the terminal. A failure is logged and fails no command."""
    report = HandoffReport(report_id=uuid4(), kind=kind, ref=ref, title=title, device_id=device_id)
    try:
        await api.send("POST", "/handoffs", body=report)
    except RequestError as error:
        logger.warning("Other devices cannot continue this item: %s", error.message)
