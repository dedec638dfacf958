import datetime
from dataclasses import replace
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from sqlmodel import Session

from quebao.admin.access import ModeratorDep, SubmissionDep
from quebao.admin.editing import EditForm, EditRejectedError, open_form
from quebao.admin.models import AuditAction
from quebao.admin.notices import Notice
from quebao.admin.rendering import build_redirect, build_url, render_page, select_console_url
from quebao.admin.routes.parameters import (
    EMPTY_AS_NONE,
    LastReportedAt,
    PageNumber,
    ReturnUrl,
    SearchQuery,
)
from quebao.admin.services import reports, stories
from quebao.dependencies import SessionDep
from quebao.languages import Language
from quebao.pipeline.validation import MAX_TEXT_LENGTHS
from quebao.stories.models import Category, NewsStory, StoryStatus
from quebao.stories.service import get_story

Fingerprint = Annotated[str, Form()]

router = APIRouter(prefix="/stories")


@router.get("")
def list_stories(
    request: Request,
    session: SessionDep,
    status: stories.StoryFilter | None = None,
    category: Annotated[Category | None, EMPTY_AS_NONE] = None,
    date: Annotated[datetime.date | None, EMPTY_AS_NONE] = None,
    query: SearchQuery = "",
    page_number: PageNumber = 1,
) -> Response:
    page = stories.list_stories(
        session,
        story_filter=status,
        category=category,
        date=date,
        query=query,
        page_number=page_number,
    )
    idioms = stories.get_story_idioms(session, stories=page.rows)
    return render_page(request, "stories", page=page, idioms=idioms)


@router.get("/{story_id}")
def show_story(
    request: Request, session: SessionDep, story_id: str, lang: Language = Language.ZH_HANT
) -> Response:
    story = get_story(session, story_id=story_id)
    return render_page(
        request,
        "story",
        story=story,
        idioms=stories.get_story_idioms(session, stories=[story]),
        group=reports.get_report_group(session, target=story),
        fingerprint=stories.compute_fingerprint(story),
        language=lang,
    )


@router.get("/{story_id}/correction")
def show_story_form(
    request: Request, session: SessionDep, story_id: str, return_url: str = ""
) -> Response:
    story = get_story(session, story_id=story_id)
    form = open_form(stories.get_form_values(story))
    errors = stories.validate_values(session, story=story, values=form.values)
    return _render_form(request, session, story, replace(form, errors=errors), return_url)


@router.post("/{story_id}/correction")
def correct_story(
    request: Request,
    session: SessionDep,
    moderator: ModeratorDep,
    submission: SubmissionDep,
    story_id: str,
    last_reported_at: LastReportedAt,
    return_url: ReturnUrl,
) -> Response:
    story = get_story(session, story_id=story_id, lock=True)
    try:
        has_changed = stories.correct_story(
            session, moderator=moderator, story=story, submission=submission
        )
    except EditRejectedError as error:
        return _render_form(request, session, story, error.form, return_url)
    if not has_changed:
        return build_redirect(return_url, Notice.NOTHING_CHANGED)
    reports.mark_reviewed(session, target=story, last_reported_at=last_reported_at)
    if story.status == StoryStatus.HIDDEN:
        return build_redirect(build_url(f"/stories/{story.id}"), Notice.HIDDEN_STORY_CORRECTED)
    return build_redirect(return_url, Notice.STORY_CORRECTED)


@router.post("/{story_id}/hide")
def hide_story(
    session: SessionDep,
    moderator: ModeratorDep,
    story_id: str,
    fingerprint: Fingerprint,
    last_reported_at: LastReportedAt,
    return_url: ReturnUrl,
) -> Response:
    story = get_story(session, story_id=story_id, lock=True)
    stories.update_story(
        session,
        moderator=moderator,
        story=story,
        action=AuditAction.HIDE,
        expected_fingerprint=fingerprint,
        values={"status": StoryStatus.HIDDEN},
    )
    reports.mark_reviewed(session, target=story, last_reported_at=last_reported_at)
    return build_redirect(return_url, Notice.STORY_HIDDEN)


@router.post("/{story_id}/restore")
def restore_story(
    session: SessionDep,
    moderator: ModeratorDep,
    story_id: str,
    fingerprint: Fingerprint,
    return_url: ReturnUrl,
) -> Response:
    story = get_story(session, story_id=story_id, lock=True)
    if stories.validate_values(session, story=story, values=stories.get_form_values(story)):
        return build_redirect(build_url(f"/stories/{story.id}/correction"), Notice.RESTORE_REFUSED)
    stories.update_story(
        session,
        moderator=moderator,
        story=story,
        action=AuditAction.RESTORE,
        expected_fingerprint=fingerprint,
        values={"status": stories.get_restored_status(story)},
    )
    return build_redirect(return_url, Notice.STORY_RESTORED)


@router.post("/{story_id}/sensitivity")
def set_story_sensitivity(
    session: SessionDep,
    moderator: ModeratorDep,
    story_id: str,
    fingerprint: Fingerprint,
    sensitive: Annotated[bool, Form()],
    return_url: ReturnUrl,
) -> Response:
    stories.update_story(
        session,
        moderator=moderator,
        story=get_story(session, story_id=story_id, lock=True),
        action=AuditAction.SET_SENSITIVE,
        expected_fingerprint=fingerprint,
        values={"sensitive": sensitive},
    )
    notice = Notice.MARKED_SENSITIVE if sensitive else Notice.UNMARKED_SENSITIVE
    return build_redirect(return_url, notice)


def _render_form(
    request: Request, session: Session, story: NewsStory, form: EditForm, return_url: str
) -> Response:
    return render_page(
        request,
        "story_form",
        status=form.status,
        story=story,
        form=form,
        group=reports.get_report_group(session, target=story),
        max_lengths=MAX_TEXT_LENGTHS,
        return_url=select_console_url(return_url, default=build_url(f"/stories/{story.id}")),
    )
