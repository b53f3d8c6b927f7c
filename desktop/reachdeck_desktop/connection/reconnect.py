"""Keeps a connection up across hub restarts, network changes and sleep."""

import asyncio
import logging
import random
from collections.abc import Awaitable, Callable
from typing import NoReturn

from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.errors import RequestError, SignedOutError
from reachdeck_desktop.generated.models import Empty

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 10
HEARTBEAT_TIMEOUT_SECONDS = 15
MIN_RETRY_DELAY_SECONDS = 0.25
MAX_RETRY_DELAY_SECONDS = 8


async def maintain_connection(
    connection: HubConnection, prepare: Callable[[], Awaitable[None]] | None = None
) -> NoReturn:
    """Reconnect until cancelled. Raises `SignedOutError` once the hub refuses the token."""
    retry_delay = MIN_RETRY_DELAY_SECONDS
    last_failure = None
    while True:
        try:
            if not connection.is_connected:
                await connection.connect(prepare)
            retry_delay, last_failure = MIN_RETRY_DELAY_SECONDS, None
            await _send_heartbeats(connection)
        except SignedOutError:
            raise
        except RequestError as error:
            if error.message != last_failure:
                logger.warning("%s (retrying)", error.message)
            last_failure = error.message
        await connection.disconnect()
        # Jitter keeps all of a restarted hub's clients from returning at the same moment.
        await asyncio.sleep(retry_delay * random.uniform(0.5, 1))
        retry_delay = min(retry_delay * 2, MAX_RETRY_DELAY_SECONDS)


async def _send_heartbeats(connection: HubConnection) -> None:
    """Return when the socket closes. Raise when it is open but dead, as it is after sleep."""
    while True:
        await connection.wait_until_disconnected(HEARTBEAT_INTERVAL_SECONDS)
        if not connection.is_connected:
            return
        await connection.request(
            "device:heartbeat", Empty(), Empty, timeout=HEARTBEAT_TIMEOUT_SECONDS
        )
