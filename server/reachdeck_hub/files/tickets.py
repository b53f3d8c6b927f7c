"""The credential in a download URL. It is signed, so any hub process accepts it."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from jose import JWSError, jws

from reachdeck_hub.auth.tokens import ALGORITHM, compute_keyed_hash, decode_token
from reachdeck_hub.errors import UnauthorizedError
from reachdeck_hub.schemas import WireModel
from reachdeck_hub.settings import Settings

# A response that has started may last longer.
TICKET_LIFETIME = timedelta(minutes=5)
KEY_PURPOSE = "download ticket"


class DownloadTicket(WireModel):
    download_id: UUID
    session_id: UUID
    device_id: UUID
    path: str
    version: str
    expires_at: datetime


def encode_ticket(settings: Settings, ticket: DownloadTicket) -> str:
    key = compute_keyed_hash(settings, KEY_PURPOSE)
    return jws.sign(ticket.model_dump_json().encode(), key, algorithm=ALGORITHM)


def decode_ticket(settings: Settings, encoded_ticket: str, token: str | None) -> DownloadTicket:
    """Accepts an expired ticket only with a `token` of its session, which could get a new one."""
    try:
        payload = jws.verify(encoded_ticket, compute_keyed_hash(settings, KEY_PURPOSE), [ALGORITHM])
    except (JWSError, ValueError) as error:
        raise UnauthorizedError("The download URL is not valid") from error
    ticket = DownloadTicket.model_validate_json(payload)
    if ticket.expires_at < datetime.now(UTC) and (
        token is None or decode_token(settings, token).session_id != ticket.session_id
    ):
        raise UnauthorizedError("The download URL has expired")
    return ticket
