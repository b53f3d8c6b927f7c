"""Routes for health checks and monitoring."""

import hmac
from typing import Annotated

from fastapi import APIRouter, Header, Response
from prometheus_client import CONTENT_TYPE_LATEST
from sqlalchemy import select

from reachdeck_hub import HUB_VERSION, PROTOCOL_VERSION
from reachdeck_hub.auth.models import User
from reachdeck_hub.dependencies import HubDependency
from reachdeck_hub.errors import NotFoundError, UnauthorizedError
from reachdeck_hub.metrics import Metrics
from reachdeck_hub.schemas import WireModel

router = APIRouter(tags=["health"])


class Health(WireModel):
    version: str
    protocol_version: int
    signup_enabled: bool
    codes_enabled: bool


@router.get("/health")
async def get_health(hub: HubDependency) -> Health:
    """Answers whenever the process runs. `codesEnabled` is false on a hub without SMTP."""
    return Health(
        version=HUB_VERSION,
        protocol_version=PROTOCOL_VERSION,
        signup_enabled=hub.settings.signup_enabled,
        codes_enabled=hub.mailer.is_configured,
    )


@router.get("/ready", status_code=204)
async def check_readiness(hub: HubDependency) -> None:
    """Answers 503 while the database is unreachable."""
    async with hub.database.begin() as database:
        await database.execute(select(User.id).limit(1))


@router.get("/metrics", include_in_schema=False)
async def get_metrics(hub: HubDependency, authorization: Annotated[str, Header()] = "") -> Response:
    if hub.settings.metrics_token is None:
        raise NotFoundError
    expected = f"Bearer {hub.settings.metrics_token.get_secret_value()}"
    if not hmac.compare_digest(authorization.encode(), expected.encode()):
        raise UnauthorizedError("Send METRICS_TOKEN as a bearer token")
    return Response(hub.get_service(Metrics).render_text(), media_type=CONTENT_TYPE_LATEST)
