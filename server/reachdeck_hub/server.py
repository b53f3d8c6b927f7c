"""Runs the application on Uvicorn."""

import socket

import structlog
import uvicorn

from reachdeck_hub.app import create_app
from reachdeck_hub.hub import Hub
from reachdeck_hub.limits import MAX_MESSAGE_BYTES

SHUTDOWN_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class HubServer(uvicorn.Server):
    def __init__(self, hub: Hub, host: str, port: int) -> None:
        self.hub = hub
        config = uvicorn.Config(
            create_app(hub),
            host=host,
            port=port,
            log_config=None,
            # Download URLs carry their own credentials.
            access_log=False,
            server_header=False,
            proxy_headers=bool(hub.settings.trusted_proxies),
            forwarded_allow_ips=hub.settings.trusted_proxies,
            ws_max_size=MAX_MESSAGE_BYTES,
            # Frames and files are already compressed, and deflate makes them 12 times dearer.
            ws_per_message_deflate=False,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        super().__init__(config)

    async def startup(self, sockets: list[socket.socket] | None = None) -> None:
        await super().startup(sockets)
        if self.started:
            host, port = self.servers[0].sockets[0].getsockname()[:2]
            logger.info("hub_started", host=host, port=port)

    async def shutdown(self, sockets: list[socket.socket] | None = None) -> None:
        self.hub.is_stopping = True
        await super().shutdown(sockets)
        logger.info("hub_stopped")
