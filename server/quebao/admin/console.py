"""The moderator console: a sub-application, so it has its own error pages and no OpenAPI entry."""

from pathlib import Path

from fastapi import Depends, FastAPI
from fastapi.staticfiles import StaticFiles

from quebao.admin.access import get_moderator, get_verified_form
from quebao.admin.cookies import CONSOLE_PATH
from quebao.admin.error_pages import add_error_pages
from quebao.admin.routes import (
    audit,
    dictionary,
    idioms,
    login,
    nicknames,
    pipeline,
    reports,
    stories,
)

STATIC_DIRECTORY = Path(__file__).parent / "static"
PROTECTED_ROUTERS = (
    reports.router,
    stories.router,
    idioms.router,
    pipeline.router,
    dictionary.router,
    nicknames.router,
    audit.router,
    login.router,
)


def create_console() -> FastAPI:
    console = FastAPI(openapi_url=None)
    console.include_router(login.public_router)
    for router in PROTECTED_ROUTERS:
        console.include_router(
            router, dependencies=[Depends(get_moderator), Depends(get_verified_form)]
        )
    # The Kai font is a symbolic link to the app's copy.
    console.mount("/static", StaticFiles(directory=STATIC_DIRECTORY, follow_symlink=True))
    add_error_pages(console)
    return console


def add_console(app: FastAPI) -> None:
    console = create_console()
    console.state = app.state
    app.mount(CONSOLE_PATH, console)
