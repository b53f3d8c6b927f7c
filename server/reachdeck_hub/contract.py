"""Adds the Socket.IO payloads to the OpenAPI document, so that one file is the whole contract."""

from typing import Any

from pydantic import BaseModel, Field, create_model
from pydantic.alias_generators import to_pascal, to_snake
from pydantic.json_schema import models_json_schema

from reachdeck_hub.features import EVENT_DEFINITIONS
from reachdeck_hub.realtime.schemas import ErrorAcknowledgement, Handshake, SuccessAcknowledgement


def create_event_map() -> type[BaseModel]:
    fields: dict[str, Any] = {}
    for definition in EVENT_DEFINITIONS:
        field_name = to_snake(definition.name.replace(":", "_"))
        event_model = create_model(
            f"{to_pascal(field_name)}Contract",
            __doc__=definition.delivery.value,
            payload=definition.payload_model,
            result=definition.result_model,
        )
        fields[field_name] = (event_model, Field(alias=definition.name))
    return create_model(
        "SocketEvents", __doc__="Each event's payload and acknowledged result.", **fields
    )


def add_socket_schemas(document: dict[str, Any]) -> dict[str, Any]:
    models: list[type[BaseModel]] = [
        create_event_map(),
        Handshake,
        SuccessAcknowledgement,
        ErrorAcknowledgement,
    ]
    _, socket_schemas = models_json_schema(
        [(model, "validation") for model in models], ref_template="#/components/schemas/{model}"
    )
    schemas = {**socket_schemas["$defs"], **document["components"]["schemas"]}
    return {
        **document,
        "components": {**document["components"], "schemas": dict(sorted(schemas.items()))},
    }
