import datetime
import hashlib
import json
from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import replace
from enum import StrEnum
from http import HTTPStatus

from sqlmodel import Session, col, select

from quebao.admin.editing import EditRejectedError, FormValues, read_form
from quebao.admin.listing import Page, build_search_condition, load_page
from quebao.admin.models import AuditAction, Moderator
from quebao.admin.services.audit import build_audit_target, list_changes, record_action
from quebao.clock import get_epoch_ms
from quebao.errors import DomainError
from quebao.idioms.ids import build_idiom_id
from quebao.idioms.models import Idiom
from quebao.languages import Language
from quebao.pipeline.validation import MAX_TEXT_LENGTHS, StoryDraft, validate_draft
from quebao.stories.models import Category, NewsStory, StoryStatus

IDIOM_FIELD_NAMES = ("positive_idiom_id", "negative_idiom_id")


class StoryFilter(StrEnum):
    LIVE = "live"
    CORRECTED = "corrected"
    HIDDEN = "hidden"
    SENSITIVE = "sensitive"


FILTER_CONDITIONS = {
    StoryFilter.LIVE: col(NewsStory.status) != StoryStatus.HIDDEN,
    StoryFilter.CORRECTED: col(NewsStory.status) == StoryStatus.CORRECTED,
    StoryFilter.HIDDEN: col(NewsStory.status) == StoryStatus.HIDDEN,
    StoryFilter.SENSITIVE: col(NewsStory.sensitive).is_(True),
}


class StaleStoryError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "stale_story"


def list_stories(
    session: Session,
    *,
    story_filter: StoryFilter | None,
    category: Category | None,
    date: datetime.date | None,
    query: str,
    page_number: int,
) -> Page[NewsStory]:
    statement = select(NewsStory).order_by(
        col(NewsStory.date).desc(), col(NewsStory.created_at).desc(), NewsStory.id
    )
    if story_filter:
        statement = statement.where(FILTER_CONDITIONS[story_filter])
    if category:
        statement = statement.where(NewsStory.category == category)
    if date:
        statement = statement.where(NewsStory.date == date)
    if query:
        columns = (
            col(NewsStory.source_name),
            col(NewsStory.positive_idiom_id),
            col(NewsStory.negative_idiom_id),
            *(col(NewsStory.headline_by_lang)[language.value].as_string() for language in Language),
        )
        statement = statement.where(build_search_condition(query, *columns))
    return load_page(session, statement, page_number=page_number)


def get_story_idioms(session: Session, *, stories: Iterable[NewsStory]) -> dict[str, Idiom]:
    idiom_ids = {getattr(story, name) for story in stories for name in IDIOM_FIELD_NAMES}
    idioms = session.exec(select(Idiom).where(col(Idiom.id).in_(idiom_ids)))
    return {idiom.id: idiom for idiom in idioms}


def get_form_values(story: NewsStory) -> FormValues:
    return {name: getattr(story, name) for name in IDIOM_FIELD_NAMES} | {
        f"{name}.{language}": getattr(story, name).get(language, "")
        for name in MAX_TEXT_LENGTHS
        for language in Language
    }


def compute_fingerprint(story: NewsStory) -> str:
    """Return a hash of every value of `story` that a moderator can change."""
    return hashlib.sha256(json.dumps(_get_moderated_values(story)).encode()).hexdigest()


def validate_values(
    session: Session, *, story: NewsStory, values: FormValues
) -> dict[str, list[str]]:
    """Return the pipeline's objections to `values`, by form field."""
    errors = defaultdict(list)
    for problem in validate_draft(session, draft=_build_draft(values), name_forms=story.name_forms):
        suffix = f".{problem.language}" if problem.language else ""
        errors[problem.field_name + suffix].append(problem.message)
    return dict(errors)


def correct_story(
    session: Session, *, moderator: Moderator, story: NewsStory, submission: Mapping[str, str]
) -> bool:
    """Store the edits in `submission`, and return whether there were any."""
    form = read_form(get_form_values(story), submission=submission)
    if errors := validate_values(session, story=story, values=form.values):
        raise EditRejectedError(replace(form, errors=errors))
    if form.values == form.baseline:
        return False
    values = _build_draft(form.values).model_dump() | {"corrected_at": get_epoch_ms()}
    if story.status != StoryStatus.HIDDEN:
        values["status"] = StoryStatus.CORRECTED
    update_story(
        session, moderator=moderator, story=story, action=AuditAction.CORRECT, values=values
    )
    return True


def get_restored_status(story: NewsStory) -> StoryStatus:
    return StoryStatus.LIVE if story.corrected_at is None else StoryStatus.CORRECTED


def update_story(
    session: Session,
    *,
    moderator: Moderator,
    story: NewsStory,
    action: AuditAction,
    values: Mapping[str, object],
    expected_fingerprint: str | None = None,
) -> None:
    """Set `values` on the locked `story` and record them. Repeating an update changes nothing."""
    if all(getattr(story, name) == value for name, value in values.items()):
        return
    if expected_fingerprint not in (None, compute_fingerprint(story)):
        raise StaleStoryError(f"story {story.id} changed after the page was loaded")
    old_values = _get_moderated_values(story)
    story.sqlmodel_update(dict(values))
    record_action(
        session,
        moderator=moderator,
        action=action,
        target=build_audit_target(story),
        changes=list_changes(old_values, _get_moderated_values(story)),
    )


def _get_moderated_values(story: NewsStory) -> FormValues:
    flags = {"status": story.status.value, "sensitive": "yes" if story.sensitive else "no"}
    return get_form_values(story) | flags


def _build_draft(values: FormValues) -> StoryDraft:
    idiom_ids = {name: build_idiom_id(values[name]) for name in IDIOM_FIELD_NAMES}
    texts = {
        name: {language.value: values[f"{name}.{language}"] for language in Language}
        for name in MAX_TEXT_LENGTHS
    }
    return StoryDraft.model_validate({**idiom_ids, **texts})
