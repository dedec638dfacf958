"""Domain errors, and the handlers that give every API error one shape."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from starlette.exceptions import HTTPException

from quebao.database import DATABASE_OUTAGE_ERRORS
from quebao.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str


class DomainError(Exception):
    """A subclass sets the HTTP `status` and the stable `code` that the app translates."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"
    headers: Mapping[str, str] | None = None


class NotFoundError(DomainError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


def build_error_response(
    status: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return build_error_response(error.status, error.code, str(error), error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> JSONResponse:
        problems = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        return build_error_response(DomainError.status, DomainError.code, "; ".join(problems))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail, error.headers)

    async def handle_outage(_: Request, error: Exception) -> JSONResponse:
        service_name = "Redis" if isinstance(error, RedisError) else "MySQL"
        logger.error("%s is unavailable", service_name, exc_info=error)
        return build_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", f"{service_name} is unavailable"
        )

    for error_type in (*DATABASE_OUTAGE_ERRORS, RedisError):
        app.add_exception_handler(error_type, handle_outage)
