"""Base classes and field types of everything that travels on the wire."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class WireModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        # A ValidationError that reaches the log must not quote a password or a payload.
        hide_input_in_errors=True,
        # Any constraint makes Pydantic refuse lone surrogates, which JSON cannot encode again.
        str_min_length=0,
    )


def reject_nul(value: str) -> str:
    if "\x00" in value:
        raise ValueError("must not contain a NUL character")
    return value


WithoutNul = AfterValidator(reject_nul)
"""Marks a string that PostgreSQL stores. It goes last: Annotated[str, Field(...), WithoutNul]."""

Text = Annotated[str, WithoutNul]


class Empty(WireModel):
    """A payload or result without fields."""


class ErrorBody(WireModel):
    """A refusal. `code` is stable, and `message` is English text for a person."""

    code: str = Field(max_length=100)
    message: str = Field(max_length=4000)
