import datetime
from collections.abc import Callable, Coroutine

from fastapi import APIRouter, Request, Response
from fastapi.routing import APIRoute

from quebao.languages import Language
from quebao.response_cache import ResponseCache
from quebao.stories.schemas import StoryFeed
from quebao.stories.service import get_story_feed

# A hidden or corrected story must reach clients within 5 seconds.
STORIES_TTL_SECONDS = 3


class CacheFirstRoute(APIRoute):
    """Skips parameter validation for a cached query string; it costs more than the answer."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
        validate_and_handle = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            cache: ResponseCache = request.app.state.stories_cache
            return cache.find_response(request) or await validate_and_handle(request)

        return handle_request


router = APIRouter(tags=["stories"], route_class=CacheFirstRoute)


@router.get("/stories", response_model=StoryFeed)
async def list_stories(
    request: Request,
    date: datetime.date | None = None,
    lang: Language = Language.ZH_HANT,
    student: bool = False,
) -> Response:
    cache: ResponseCache = request.app.state.stories_cache
    return await cache.get_response(
        request,
        (date, lang, student),
        lambda session: get_story_feed(session, date=date, language=lang, student=student),
    )
