"""Answers the console's errors with pages, where the API answers with JSON."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

import kombu.exceptions
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from redis import RedisError
from starlette.exceptions import HTTPException

from quebao.admin.access import SAFE_METHODS, LoginRequiredError
from quebao.admin.notices import Notice
from quebao.admin.rendering import build_current_url, build_redirect, build_url, render_page
from quebao.admin.services.stories import StaleStoryError
from quebao.database import DATABASE_OUTAGE_ERRORS
from quebao.errors import DomainError
from quebao.logs import current_request_id

logger = logging.getLogger(__name__)


def add_error_pages(console: FastAPI) -> None:
    @console.exception_handler(LoginRequiredError)
    async def redirect_to_login(request: Request, _: LoginRequiredError) -> Response:
        return_url = build_current_url(request) if request.method in SAFE_METHODS else None
        return build_redirect(build_url("/login", return_url=return_url))

    @console.exception_handler(StaleStoryError)
    async def redirect_to_story(request: Request, _: StaleStoryError) -> Response:
        story_url = build_url(f"/stories/{request.path_params['story_id']}")
        return build_redirect(story_url, Notice.STALE_STORY)

    @console.exception_handler(DomainError)
    async def show_domain_error(request: Request, error: DomainError) -> Response:
        return _render_error(request, error.status, error.headers)

    @console.exception_handler(HTTPException)
    async def show_http_error(request: Request, error: HTTPException) -> Response:
        return _render_error(request, error.status_code, error.headers)

    @console.exception_handler(RequestValidationError)
    async def show_invalid_request(request: Request, _: RequestValidationError) -> Response:
        return _render_error(request, HTTPStatus.UNPROCESSABLE_ENTITY)

    async def show_outage(request: Request, error: Exception) -> Response:
        logger.error("MySQL or Redis is unavailable", exc_info=error)
        return _render_error(request, HTTPStatus.SERVICE_UNAVAILABLE)

    for error_type in (*DATABASE_OUTAGE_ERRORS, RedisError, kombu.exceptions.OperationalError):
        console.add_exception_handler(error_type, show_outage)

    @console.exception_handler(Exception)
    async def show_internal_error(request: Request, _: Exception) -> Response:
        return _render_error(request, HTTPStatus.INTERNAL_SERVER_ERROR)


def _render_error(
    request: Request, status: int, headers: Mapping[str, str] | None = None
) -> Response:
    response = render_page(
        request, "error", status=status, status_code=status, request_id=current_request_id.get()
    )
    response.headers.update(headers or {})
    return response
