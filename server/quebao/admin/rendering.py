"""The template environment, and the responses that the console's routes return."""

from http import HTTPStatus
from pathlib import Path
from urllib.parse import quote, urlencode

from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from quebao.admin import formatting
from quebao.admin.cookies import CONSOLE_PATH, NOTICE_COOKIE, delete_cookie, set_cookie
from quebao.admin.editing import BASELINE_PREFIX, normalize_line
from quebao.admin.notices import Notice
from quebao.dictionary.archive import MAX_PACKED_BYTES, MAX_UNPACKED_BYTES
from quebao.languages import Language
from quebao.stories.models import NewsStory

HOME_PATH = f"{CONSOLE_PATH}/reports"
NOTICE_TTL_SECONDS = 60
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; font-src 'self'; "
        "connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}

templates = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=select_autoescape(disabled_extensions=["txt.jinja"], default=True),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def build_url(path: str, /, **parameters: object) -> str:
    """Return the console's URL for `path`, leaving out empty `parameters`."""
    query = urlencode({name: value for name, value in parameters.items() if value})
    return CONSOLE_PATH + quote(path) + (f"?{query}" if query else "")


def build_current_url(request: Request, /, **overrides: object) -> str:
    path: str = request.scope["path"].removeprefix(CONSOLE_PATH)
    return build_url(path, **{**request.query_params, **overrides})


def select_console_url(url: str, *, default: str = HOME_PATH) -> str:
    """Return `url`, which comes from a request, only if it stays inside the console."""
    return url if url.startswith(f"{CONSOLE_PATH}/") else default


def render_page(
    request: Request, template_name: str, /, *, status: int = HTTPStatus.OK, **context: object
) -> HTMLResponse:
    notice = Notice.__members__.get(request.cookies.get(NOTICE_COOKIE, ""))
    content = templates.get_template(f"{template_name}.html.jinja").render(
        getattr(request.state, "layout_context", {}), request=request, notice=notice, **context
    )
    response = HTMLResponse(content, status, headers=PAGE_HEADERS)
    if notice:
        delete_cookie(response, NOTICE_COOKIE)
    return response


def build_redirect(url: str, notice: Notice | None = None) -> RedirectResponse:
    response = RedirectResponse(select_console_url(url), HTTPStatus.SEE_OTHER)
    if notice:
        set_cookie(response, NOTICE_COOKIE, notice.name, max_age_seconds=NOTICE_TTL_SECONDS)
    return response


templates.globals.update(
    build_url=build_url,
    build_current_url=build_current_url,
    BASELINE_PREFIX=BASELINE_PREFIX,
    Language=Language,
    MAX_PACKED_BYTES=MAX_PACKED_BYTES,
    MAX_UNPACKED_BYTES=MAX_UNPACKED_BYTES,
)
templates.filters.update(
    annotate_characters=formatting.annotate_characters,
    convert_to_taipei_time=formatting.convert_to_taipei_time,
    format_relative_time=formatting.format_relative_time,
    format_byte_count=formatting.format_byte_count,
    format_number="{:,}".format,
    normalize_line=normalize_line,
)
templates.tests["story"] = lambda record: isinstance(record, NewsStory)
