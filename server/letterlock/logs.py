"""One JSON object per line on stderr, without personal data."""

import logging
import traceback
from typing import Any

from flask import g, has_app_context
from pythonjsonlogger.json import JsonFormatter

STANDARD_FIELDS = ("timestamp", "level", "logger")


class RedactingFormatter(JsonFormatter):
    """Omits exception messages and the arguments of third-party records: both can quote addresses, subjects or URLs."""

    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "message"], rename_fields={"levelname": "level", "name": "logger"}, timestamp=True
        )

    def add_fields(self, log_data: dict[str, Any], record: logging.LogRecord, message_dict: dict[str, Any]) -> None:
        super().add_fields(log_data, record, {})
        if not record.name.startswith("letterlock"):
            for field_name in log_data.keys() - STANDARD_FIELDS:
                del log_data[field_name]
            log_data["message"] = record.msg if isinstance(record.msg, str) else type(record.msg).__name__
        if record.exc_info and record.exc_info[1]:
            log_data["exception"] = _describe_exception(record.exc_info[1])
        if has_app_context() and "request_id" in g:
            log_data["request_id"] = g.request_id


def configure_logging(log_level: str, formatter: logging.Formatter) -> None:
    """Apply `log_level` to this package only. Libraries stay at WARNING, because they log peers and addresses below it."""
    handler = logging.StreamHandler()
    handler.setFormatter(formatter)
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("letterlock").setLevel(log_level)


def _describe_exception(exception: BaseException) -> dict[str, Any]:
    frames = traceback.extract_tb(exception.__traceback__)
    return {
        "type": f"{type(exception).__module__}.{type(exception).__qualname__}",
        "frames": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
        "cause": _describe_exception(exception.__cause__) if exception.__cause__ else None,
    }
