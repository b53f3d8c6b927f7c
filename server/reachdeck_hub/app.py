"""Assembles the ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

import socketio
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException

from reachdeck_hub import HUB_VERSION
from reachdeck_hub.contract import add_socket_schemas
from reachdeck_hub.errors import HubError, convert_exception, describe_validation_errors
from reachdeck_hub.features import EVENT_DEFINITIONS, EVENT_ROUTERS, ROUTERS
from reachdeck_hub.hub import Hub
from reachdeck_hub.maintenance import create_scheduler
from reachdeck_hub.middleware import (
    BodyLimitMiddleware,
    NoStoreMiddleware,
    OriginMiddleware,
    create_error_response,
)
from reachdeck_hub.realtime.gateway import Gateway
from reachdeck_hub.schemas import ErrorBody

HTTP_ERROR_CODES = {404: "not_found", 413: "limit_exceeded"}


class HubApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        return add_socket_schemas(super().openapi())


@asynccontextmanager
async def run_background_work(app: FastAPI) -> AsyncIterator[None]:
    hub: Hub = app.state.hub
    hub.cluster.start()
    scheduler = create_scheduler(hub)
    scheduler.start()
    yield
    scheduler.shutdown()
    await hub.socket_server.shutdown()
    await hub.database.engine.dispose()


async def handle_exception(_request: Request, error: Exception) -> Response:
    if isinstance(error, HTTPException):
        code = HTTP_ERROR_CODES.get(error.status_code, "invalid_request")
        body = ErrorBody(code=code, message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)
    if isinstance(error, RequestValidationError):
        return create_error_response(describe_validation_errors(error.errors()))
    return create_error_response(convert_exception(error))


def create_api() -> FastAPI:
    """Returns the routes without a hub behind them, which is all that the contract needs."""
    api = HubApi(
        title="Reachdeck hub",
        version=HUB_VERSION,
        lifespan=run_background_work,
        # Swagger UI would load its scripts from a third party.
        docs=None,
        redirect_slashes=False,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": ErrorBody, "description": "A refusal"}},
    )
    for router in ROUTERS:
        api.include_router(router)
    for error_type in (
        HubError,
        HTTPException,
        RequestValidationError,
        ValidationError,
        SQLAlchemyError,
        Exception,
    ):
        api.add_exception_handler(error_type, handle_exception)
    return api


def create_app(hub: Hub) -> FastAPI:
    app = create_api()
    app.state.hub = hub
    for event_router in EVENT_ROUTERS:
        for service_class in event_router.services:
            hub.get_service(service_class)
    Gateway(hub, EVENT_DEFINITIONS)
    app.mount("/socket.io", socketio.ASGIApp(hub.socket_server, socketio_path=None))

    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(BodyLimitMiddleware, settings=hub.settings)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=hub.settings.allowed_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    app.add_middleware(OriginMiddleware, settings=hub.settings)
    return app
