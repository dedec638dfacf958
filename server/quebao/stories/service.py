import datetime

from sqlmodel import Session, col, select

from quebao.clock import get_taipei_date
from quebao.errors import NotFoundError
from quebao.idioms.models import Idiom, Polarity
from quebao.idioms.service import list_idiom_summaries
from quebao.languages import Language, select_languages
from quebao.stories import schemas
from quebao.stories.models import NewsStory, StoryStatus

FEED_DAY_COUNT = 3


def get_story(session: Session, *, story_id: str, lock: bool = False) -> NewsStory:
    story = session.get(NewsStory, story_id, with_for_update=lock)
    if story is None:
        raise NotFoundError(f"story {story_id!r} does not exist")
    return story


def get_story_feed(
    session: Session, *, date: datetime.date | None, language: Language, student: bool
) -> schemas.StoryFeed:
    """Return the visible stories of `date`, or of the last three days, with their idioms."""
    stories = [
        build_story_response(story, language=language, student=student)
        for story in list_visible_stories(session, date=date, student=student)
    ]
    idiom_ids = {story.positive_idiom_id for story in stories}
    idiom_ids.update(story.negative_idiom_id for story in stories if story.negative_idiom_id)
    idioms = list_idiom_summaries(session, language=language, idiom_ids=idiom_ids)
    return schemas.StoryFeed(stories=stories, idioms=idioms)


def list_visible_stories(
    session: Session, *, date: datetime.date | None, student: bool
) -> list[NewsStory]:
    statement = select(NewsStory).where(NewsStory.status != StoryStatus.HIDDEN)
    if date is None:
        first_date = get_taipei_date() - datetime.timedelta(days=FEED_DAY_COUNT - 1)
        statement = statement.where(NewsStory.date >= first_date)
    else:
        statement = statement.where(NewsStory.date == date)
    if student:
        # An idiom's polarity can change after its story is published.
        statement = statement.join(Idiom, col(Idiom.id) == NewsStory.positive_idiom_id).where(
            ~col(NewsStory.sensitive), Idiom.polarity == Polarity.POSITIVE
        )
    order = (col(NewsStory.date).desc(), col(NewsStory.created_at).desc(), NewsStory.id)
    return list(session.exec(statement.order_by(*order)))


def build_story_response(
    story: NewsStory, *, language: Language, student: bool
) -> schemas.NewsStory:
    negative_texts = {} if student else story.negative_text_by_lang
    return schemas.NewsStory(
        id=story.id,
        date=story.date,
        category=story.category,
        sensitive=story.sensitive,
        status=story.status,
        created_at=story.created_at,
        source_name=story.source_name,
        source_author=story.source_author,
        source_url=story.source_url,
        headline=story.headline_by_lang[Language.ZH_HANT],
        headline_by_lang=select_languages(story.headline_by_lang, language),
        summary_by_lang=select_languages(story.summary_by_lang, Language.ZH_HANT, language),
        positive_idiom_id=story.positive_idiom_id,
        positive_text=story.positive_text_by_lang[Language.ZH_HANT],
        positive_text_by_lang=select_languages(story.positive_text_by_lang, language),
        negative_idiom_id=None if student else story.negative_idiom_id,
        negative_text=negative_texts.get(Language.ZH_HANT),
        negative_text_by_lang=select_languages(negative_texts, language),
    )
