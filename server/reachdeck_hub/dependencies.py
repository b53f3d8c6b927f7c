"""What routes ask FastAPI for."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from reachdeck_hub.auth.models import Session
from reachdeck_hub.auth.sessions import get_session
from reachdeck_hub.auth.tokens import decode_token
from reachdeck_hub.database import ROUTE_TIMEOUT_SECONDS, limit_duration
from reachdeck_hub.errors import UnauthorizedError
from reachdeck_hub.hub import Hub


async def get_hub(request: Request) -> Hub:
    return cast(Hub, request.app.state.hub)


HubDependency = Annotated[Hub, Depends(get_hub)]


async def open_database_session(hub: HubDependency) -> AsyncIterator[AsyncSession]:
    async with limit_duration(ROUTE_TIMEOUT_SECONDS), hub.database.create_session() as database:
        yield database
        await database.commit()


DatabaseSession = Annotated[AsyncSession, Depends(open_database_session, scope="function")]
"""Commits when the route returns. A route that emits an event commits first, itself."""


async def authenticate_request(
    hub: HubDependency,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> Session:
    if bearer is None:
        raise UnauthorizedError
    return await get_session(hub, decode_token(hub.settings, bearer.credentials).session_id)


CurrentSession = Annotated[Session, Depends(authenticate_request)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
