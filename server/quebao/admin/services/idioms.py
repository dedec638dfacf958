from collections.abc import Collection, Sequence
from enum import StrEnum

from sqlmodel import Session, col, func, or_, select

from quebao.admin.listing import DEFAULT_PAGE_SIZE, Page, build_search_condition, load_page
from quebao.idioms.models import Idiom, Polarity
from quebao.languages import Language
from quebao.stories.models import NewsStory, StoryStatus


class IdiomFilter(StrEnum):
    POSITIVE = "positive"
    NEGATIVE = "negative"
    NEUTRAL = "neutral"
    UNLABELLED = "unlabelled"
    CORRECTED = "corrected"


FILTER_CONDITIONS = {
    **{IdiomFilter(polarity): col(Idiom.polarity) == polarity for polarity in Polarity},
    IdiomFilter.UNLABELLED: col(Idiom.polarity).is_(None),
    IdiomFilter.CORRECTED: func.json_length(Idiom.corrected_fields) > 0,
}


def list_idioms(
    session: Session,
    *,
    idiom_filter: IdiomFilter | None,
    query: str,
    page_number: int = 1,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> Page[Idiom]:
    """Return confirmed idioms. Matches in the headword or reading precede those in a meaning."""
    statement = select(Idiom).filter_by(is_idiom=True)
    if idiom_filter:
        statement = statement.where(FILTER_CONDITIONS[idiom_filter])
    if query:
        matches_headword = build_search_condition(
            query.replace(" ", ""), col(Idiom.text), func.replace(Idiom.pinyin, " ", "")
        )
        english_meaning = col(Idiom.meaning_by_lang)[Language.EN.value].as_string()
        matches_meaning = build_search_condition(query, col(Idiom.meaning), english_meaning)
        statement = statement.where(or_(matches_headword, matches_meaning))
        statement = statement.order_by(matches_headword.desc())
    return load_page(
        session, statement.order_by(Idiom.id), page_number=page_number, page_size=page_size
    )


def list_live_stories(
    session: Session, *, idiom_ids: Collection[str], lock: bool = False
) -> Sequence[NewsStory]:
    """Return the stories that are not hidden and show one of `idiom_ids` on either face."""
    statement = select(NewsStory).where(
        NewsStory.status != StoryStatus.HIDDEN,
        or_(
            col(NewsStory.positive_idiom_id).in_(idiom_ids),
            col(NewsStory.negative_idiom_id).in_(idiom_ids),
        ),
    )
    return session.exec(statement.with_for_update() if lock else statement).all()


def list_polarity_dependent_ids(session: Session, *, idiom: Idiom) -> list[str]:
    """Return the ids of `idiom` and of the variants that inherit its polarity."""
    variants = session.exec(select(Idiom).where(Idiom.main_entry_id == idiom.id))
    return [idiom.id, *(item.id for item in variants if "polarity" not in item.corrected_fields)]
