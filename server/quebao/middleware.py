"""Request ids, the access log, body limits and caching. Plain ASGI, which costs the least."""

import logging
import random
import re
import time
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from quebao.admin.routes.dictionary import UPLOAD_URL
from quebao.dictionary.archive import MAX_PACKED_BYTES
from quebao.errors import build_error_response
from quebao.logs import current_request_id

logger = logging.getLogger("quebao.access")

MAX_BODY_BYTES = 4 * 1024 * 1024
MAX_BODY_BYTES_BY_PATH = {UPLOAD_URL: MAX_PACKED_BYTES + MAX_BODY_BYTES}
REQUEST_ID_HEADER = "x-request-id"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)


class RequestLogMiddleware:
    """Gives a request the proxy's id or a new one, and logs it without query, headers or body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            return await self.app(scope, receive, send)
        request_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
        if not REQUEST_ID_PATTERN.fullmatch(request_id):
            request_id = random.randbytes(8).hex()
        # Never reset: uvicorn logs an unhandled exception later, in the same task.
        current_request_id.set(request_id)
        if scope["type"] == "websocket":
            return await self.app(scope, receive, send)

        start_time = time.perf_counter()
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_with_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                id_header = (REQUEST_ID_HEADER.encode(), request_id.encode())
                message["headers"] = [*message.get("headers", ()), id_header]
            await send(message)

        try:
            await self.app(scope, receive, send_with_id)
        finally:
            fields = {
                "method": scope["method"],
                "path": scope["path"],
                "status": status,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("request", extra={"fields": fields})


class BodyLimitMiddleware:
    """Raises 413 where the body is read, so that the API's or the console's handler answers.

    FastAPI's own `max_body_size` replaces both answers with plain text.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        max_byte_count = MAX_BODY_BYTES_BY_PATH.get(scope["path"], MAX_BODY_BYTES)
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            _check_body_size(int(Headers(scope=scope).get("content-length", 0)), max_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            _check_body_size(received_byte_count, max_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)


class NoStoreMiddleware:
    """Keeps an account's answers out of the phone's HTTP cache, which would outlive the account."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or "authorization" not in Headers(scope=scope):
            return await self.app(scope, receive, send)

        async def send_uncached(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_uncached)


def add_middleware(app: FastAPI) -> None:
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)

    # This handler runs outside all middleware, so it adds the id's header itself.
    @app.exception_handler(Exception)
    async def handle_internal_error(_: Request, __: Exception) -> Response:
        request_id = current_request_id.get() or ""
        return build_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR,
            "internal_server_error",
            f"request {request_id} failed",
            {REQUEST_ID_HEADER: request_id},
        )


def _check_body_size(byte_count: int, max_byte_count: int) -> None:
    if byte_count > max_byte_count:
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            f"the request body exceeds the limit of {max_byte_count:,} bytes",
        )
