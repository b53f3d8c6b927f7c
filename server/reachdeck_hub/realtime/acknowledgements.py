"""Writes and reads the envelope of every socket acknowledgement."""

from typing import Any, TypeVar

from pydantic import TypeAdapter, ValidationError

from reachdeck_hub.errors import DeviceRefusalError, HubError
from reachdeck_hub.realtime.schemas import ErrorAcknowledgement, SuccessAcknowledgement
from reachdeck_hub.schemas import WireModel

Result = TypeVar("Result", bound=WireModel)

acknowledgement_adapter: TypeAdapter[SuccessAcknowledgement | ErrorAcknowledgement] = TypeAdapter(
    SuccessAcknowledgement | ErrorAcknowledgement
)


class InvalidReplyError(HubError):
    code = "invalid_reply"
    status_code = 502
    message = "The device's answer does not match the protocol. Update Reachdeck on it."


def create_success_acknowledgement(result: WireModel | None) -> dict[str, Any]:
    return {"ok": True, "result": {} if result is None else result.model_dump()}


def create_error_acknowledgement(error: HubError) -> dict[str, Any]:
    return {"ok": False, "error": {"code": error.code, "message": error.message}}


def parse_acknowledgement(value: object, result_model: type[Result]) -> Result:
    try:
        acknowledgement = acknowledgement_adapter.validate_python(value)
        if isinstance(acknowledgement, ErrorAcknowledgement):
            raise DeviceRefusalError(acknowledgement.error)
        return result_model.model_validate(acknowledgement.result)
    except ValidationError as error:
        raise InvalidReplyError from error
