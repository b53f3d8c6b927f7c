"""Typed refusals, shared by HTTP responses and socket acknowledgements."""

from collections.abc import Sequence
from typing import Any

import structlog
from pydantic import ValidationError
from sqlalchemy import exc
from sqlalchemy.orm.exc import StaleDataError

from reachdeck_hub.schemas import ErrorBody

logger = structlog.get_logger()


class HubError(Exception):
    """Subclasses set `code`, `status_code` and a default `message`."""

    code = "internal_error"
    status_code = 500
    message = "The hub could not handle the request"

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        super().__init__(self.message)

    def to_body(self) -> ErrorBody:
        return ErrorBody(code=self.code, message=self.message)


class InvalidRequestError(HubError):
    code = "invalid_request"
    status_code = 422
    message = "The request is not valid"


class UnauthorizedError(HubError):
    code = "unauthorized"
    status_code = 401
    message = "Sign in again"


class ForbiddenError(HubError):
    code = "forbidden"
    status_code = 403
    message = "This device may not do that"


class NotFoundError(HubError):
    code = "not_found"
    status_code = 404
    message = "Not found"


class ConflictError(HubError):
    code = "conflict"
    status_code = 409
    message = "The request conflicts with the current state"


class NotRegisteredError(ConflictError):
    code = "not_registered"
    message = "Send device:register first"


class DeviceOfflineError(ConflictError):
    code = "device_offline"
    message = "Device went offline"


class CapabilityUnavailableError(ConflictError):
    code = "capability_unavailable"
    message = "The device does not offer that"


class ViewOnlyError(ForbiddenError):
    code = "view_only"
    message = "This screen is view-only"


class LimitExceededError(HubError):
    code = "limit_exceeded"
    status_code = 409
    message = "A limit of the account was reached"


class RateLimitedError(HubError):
    code = "rate_limited"
    status_code = 429
    message = "Too many attempts. Try again later."


class UnavailableError(HubError):
    code = "unavailable"
    status_code = 503
    message = "The hub cannot reach its database. Try again shortly."


class DeviceRefusalError(HubError):
    """The refusal of the device that a request was forwarded to, passed on unchanged."""

    status_code = 409

    def __init__(self, body: ErrorBody) -> None:
        super().__init__(body.message)
        self.code = body.code


DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


def describe_validation_errors(errors: Sequence[Any]) -> InvalidRequestError:
    """Names the first invalid field. It never repeats the input, which may be a password."""
    location = ".".join(str(part) for part in errors[0]["loc"]) or "payload"
    description = f"{location}: {errors[0]['msg']}"[:500]
    return InvalidRequestError(description.encode(errors="replace").decode())


def convert_exception(error: Exception) -> HubError:
    """Returns the refusal that a client gets for `error`, and logs the unexpected ones."""
    if isinstance(error, HubError):
        return error
    if isinstance(error, ValidationError):
        return describe_validation_errors(error.errors(include_input=False))
    if isinstance(error, exc.DataError):
        return InvalidRequestError("A value is outside the range that the hub stores")
    if isinstance(error, exc.IntegrityError | StaleDataError):
        return ConflictError("Another request changed the same record. Try again.")
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        logger.warning("database_unavailable", error_type=type(error).__name__)
        return UnavailableError()
    logger.error("unhandled_exception", exc_info=error)
    return HubError()
