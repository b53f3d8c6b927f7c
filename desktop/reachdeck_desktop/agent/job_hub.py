"""The requests that a job makes to the hub. All are idempotent, so each is simply repeated."""

import asyncio
from typing import TypeVar

from pydantic import BaseModel

from reachdeck_desktop.connection.hub_connection import HubConnection
from reachdeck_desktop.errors import RequestError

_RETRY_DELAY_SECONDS = 0.5
# Any other error is a lost connection, a timeout or a hub that is in trouble for now.
_REFUSAL_CODES = {"invalid_request", "not_found", "conflict", "limit_exceeded"}

ResultT = TypeVar("ResultT", bound=BaseModel)


async def request_until_answered(
    connection: HubConnection, event: str, payload: BaseModel, result_model: type[ResultT]
) -> ResultT:
    """Raises RequestError only for a refusal that a repeat would meet too."""
    while True:
        try:
            return await connection.request(event, payload, result_model)
        except RequestError as error:
            if error.code in _REFUSAL_CODES:
                raise
        await asyncio.sleep(_RETRY_DELAY_SECONDS)
