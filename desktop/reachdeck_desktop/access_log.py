"""A local record of which device opened what, and when."""

import json
import logging
from datetime import datetime
from logging.handlers import RotatingFileHandler
from pathlib import Path

from reachdeck_desktop.generated.models import RequestOrigin
from reachdeck_desktop.storage import get_config_directory

MAX_FILE_BYTES = 5_000_000
BACKUP_COUNT = 3


def get_access_log_path() -> Path:
    return get_config_directory() / "access.log"


class AccessLog:
    """Writes one JSON object per line, so that no name or path can forge an entry."""

    def __init__(self) -> None:
        self._handler = RotatingFileHandler(
            get_access_log_path(), maxBytes=MAX_FILE_BYTES, backupCount=BACKUP_COUNT
        )

    def record(self, origin: RequestOrigin | None, action: str, detail: str = "") -> None:
        entry = {
            "at": datetime.now().astimezone().isoformat(timespec="seconds"),
            "device": origin.name if origin else None,
            "deviceId": str(origin.device_id) if origin else None,
            "action": action,
            "detail": detail,
        }
        self._handler.handle(logging.makeLogRecord({"msg": json.dumps(entry)}))

    def close(self) -> None:
        self._handler.close()
