"""Logs as one JSON object a line on standard error."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from logging.config import dictConfig

from celery import current_task
from fastapi.exceptions import ValidationException
from pydantic import ValidationError
from sqlalchemy.exc import DataError, IntegrityError

# These exceptions quote the rejected value, which can be a token or a user's note.
VALUE_QUOTING_ERRORS = (ValidationError, ValidationException, DataError, IntegrityError)
JSON_ENCODER = json.JSONEncoder(ensure_ascii=False, default=str)

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


class JsonFormatter(logging.Formatter):
    """Writes the mapping passed as `extra={"fields": ...}` as top-level keys."""

    def format(self, record: logging.LogRecord) -> str:
        created_at = datetime.fromtimestamp(record.created, UTC)
        entry: dict[str, object] = {
            "time": created_at.isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if request_id := current_request_id.get():
            entry["request_id"] = request_id
        elif current_task:
            entry["task_id"] = current_task.request.id
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = _describe_exception(record.exc_info[1])
        return JSON_ENCODER.encode(entry)


def configure_logging(level: int = logging.INFO) -> None:
    dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": JsonFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            "root": {"level": level, "handlers": ["stderr"]},
            # At INFO these write whole URLs, and a query string can hold a token.
            "loggers": {
                name: {"level": "WARNING", "handlers": [], "propagate": True}
                for name in ("uvicorn", "uvicorn.error", "httpx", "httpx2")
            }
            # uvicorn prepares an access entry for each request if this logger reaches a handler.
            | {"uvicorn.access": {"handlers": [], "propagate": False}},
        }
    )


def _describe_exception(error: BaseException) -> dict[str, object]:
    description: dict[str, object] = {
        "type": type(error).__name__,
        "stack": [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    if not isinstance(error, VALUE_QUOTING_ERRORS):
        description["message"] = str(error)
    if error.__cause__:
        description["cause_type"] = type(error.__cause__).__name__
    return description
