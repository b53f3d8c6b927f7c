"""Everything that is derived from SECRET_KEY."""

import hmac
from typing import NamedTuple
from uuid import UUID

from jose import JWTError, jwt

from reachdeck_hub.errors import UnauthorizedError
from reachdeck_hub.settings import Settings

ALGORITHM = "HS256"


class TokenClaims(NamedTuple):
    user_id: UUID
    session_id: UUID


def compute_keyed_hash(settings: Settings, *parts: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, "\n".join(parts).encode(), "sha256").hexdigest()


def encode_token(settings: Settings, claims: TokenClaims) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id)}
    return jwt.encode(payload, compute_keyed_hash(settings, "session token"), ALGORITHM)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, compute_keyed_hash(settings, "session token"), [ALGORITHM])
    except (JWTError, ValueError) as error:
        raise UnauthorizedError from error
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]))
