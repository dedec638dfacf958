"""The API entry point: `uvicorn --factory quebao.main:create_production_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from quebao.accounts.router import router as accounts_router
from quebao.accounts.verifier import TokenVerifier, create_token_verifier
from quebao.admin.console import add_console
from quebao.errors import ErrorResponse, add_error_handlers
from quebao.health import router as health_router
from quebao.idioms.router import CATALOG_TTL_SECONDS
from quebao.idioms.router import router as idioms_router
from quebao.leaderboard.router import router as leaderboard_router
from quebao.logs import configure_logging
from quebao.middleware import add_middleware
from quebao.rate_limit import RateLimiter
from quebao.reports.router import router as reports_router
from quebao.resources import create_resources
from quebao.response_cache import ResponseCache
from quebao.settings import Settings, load_settings, reject_placeholder_secret
from quebao.stories.router import STORIES_TTL_SECONDS
from quebao.stories.router import router as stories_router
from quebao.sync.router import router as sync_router

# Routes are matched in order, so the most requested ones come first.
API_ROUTERS = (
    stories_router,
    idioms_router,
    sync_router,
    leaderboard_router,
    accounts_router,
    reports_router,
    health_router,
)


def create_app(settings: Settings, token_verifier: TokenVerifier) -> FastAPI:
    resources = create_resources(settings)

    @asynccontextmanager
    async def manage_resources(_: FastAPI) -> AsyncIterator[None]:
        yield
        resources.close()

    app = FastAPI(
        title="Quebao",
        version="1.0.0",
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        docs_url=None,
        redoc_url=None,
    )
    app.state.resources = resources
    app.state.token_verifier = token_verifier
    app.state.rate_limiter = RateLimiter(resources)
    app.state.stories_cache = ResponseCache(resources, ttl_seconds=STORIES_TTL_SECONDS)
    app.state.catalog_cache = ResponseCache(resources, ttl_seconds=CATALOG_TTL_SECONDS)

    for router in API_ROUTERS:
        app.include_router(router)
    add_console(app)
    add_error_handlers(app)
    add_middleware(app)
    return app


def create_process_app(settings: Settings, token_verifier: TokenVerifier) -> FastAPI:
    """Create the only app of this process, and apply the settings that affect the whole process."""
    configure_logging()
    app = create_app(settings, token_verifier)
    # A full garbage collection would otherwise scan every imported module while requests wait.
    gc.freeze()
    return app


def create_production_app() -> FastAPI:
    settings = load_settings()
    reject_placeholder_secret(settings)
    return create_process_app(settings, create_token_verifier(settings))
