"""Routes for health checks."""

from fastapi import APIRouter
from sqlalchemy import select

from reachdeck_hub import HUB_VERSION, PROTOCOL_VERSION
from reachdeck_hub.auth.models import User
from reachdeck_hub.dependencies import HubDependency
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
