import datetime

from fastapi import APIRouter, Request, Response

from quebao.languages import Language
from quebao.response_cache import ResponseCache
from quebao.stories.schemas import StoryFeed
from quebao.stories.service import get_story_feed

# A hidden or corrected story must reach clients within 5 seconds.
STORIES_TTL_SECONDS = 3

router = APIRouter(tags=["stories"])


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
