"""One JSON object per line on standard error, for the hub and its libraries alike."""

import logging

import structlog
from structlog.typing import Processor


def configure_logging(level: str) -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    # Libraries log payloads and URLs below WARNING, so LOG_LEVEL applies to the hub's lines only.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("reachdeck_hub").setLevel(level.upper())
    # These warn of every scheduled run that is skipped, and of every event without a session.
    # Socket.IO adds a plain-text handler of its own to a logger that has no level.
    for name in ("apscheduler", "socketio.server", "engineio.server"):
        logging.getLogger(name).setLevel(logging.ERROR)
