from fastapi import APIRouter, Request, Response
from sqlmodel import Session

from quebao.admin.access import ModeratorDep, SubmissionDep
from quebao.admin.editing import EditForm, EditRejectedError, open_form
from quebao.admin.notices import Notice
from quebao.admin.rendering import build_redirect, build_url, render_page, select_console_url
from quebao.admin.routes.parameters import LastReportedAt, PageNumber, ReturnUrl, SearchQuery
from quebao.admin.services import idiom_corrections, idioms, reports
from quebao.admin.services.stories import StoryFilter
from quebao.dependencies import SessionDep
from quebao.idioms.models import Idiom
from quebao.idioms.service import MAX_EXAMPLE_COUNT, build_dict_ref, get_idiom
from quebao.pipeline.enrichment import MAX_TEXT_LENGTH

SUGGESTION_COUNT = 6

router = APIRouter()


@router.get("/idioms")
def list_idioms(
    request: Request,
    session: SessionDep,
    label: idioms.IdiomFilter | None = None,
    query: SearchQuery = "",
    page_number: PageNumber = 1,
) -> Response:
    page = idioms.list_idioms(session, idiom_filter=label, query=query, page_number=page_number)
    return render_page(request, "idioms", page=page)


@router.get("/idiom-suggestions")
def list_idiom_suggestions(
    request: Request,
    session: SessionDep,
    label: idioms.IdiomFilter | None = None,
    query: SearchQuery = "",
) -> Response:
    page = idioms.list_idioms(session, idiom_filter=label, query=query, page_size=SUGGESTION_COUNT)
    return render_page(request, "idiom_suggestions", page=page)


@router.get("/idioms/{idiom_id}")
def show_idiom_form(
    request: Request, session: SessionDep, idiom_id: str, return_url: str = ""
) -> Response:
    idiom = get_idiom(session, idiom_id=idiom_id)
    form = open_form(idiom_corrections.get_form_values(idiom))
    return _render_form(request, session, idiom, form, return_url)


@router.post("/idioms/{idiom_id}")
def correct_idiom(
    request: Request,
    session: SessionDep,
    moderator: ModeratorDep,
    submission: SubmissionDep,
    idiom_id: str,
    last_reported_at: LastReportedAt,
    return_url: ReturnUrl,
) -> Response:
    idiom = get_idiom(session, idiom_id=idiom_id, lock=True)
    try:
        result = idiom_corrections.correct_idiom(
            session, moderator=moderator, idiom=idiom, submission=submission
        )
    except EditRejectedError as error:
        return _render_form(request, session, idiom, error.form, return_url)
    if not result.has_changed:
        return build_redirect(return_url, Notice.NOTHING_CHANGED)
    reports.mark_reviewed(session, target=idiom, last_reported_at=last_reported_at)
    if result.hidden_story_count:
        hidden_stories_url = build_url("/stories", status=StoryFilter.HIDDEN)
        return build_redirect(hidden_stories_url, Notice.STORIES_HIDDEN_FOR_POLARITY)
    return build_redirect(return_url, Notice.IDIOM_CORRECTED)


def _render_form(
    request: Request, session: Session, idiom: Idiom, form: EditForm, return_url: str
) -> Response:
    dependent_ids = idioms.list_polarity_dependent_ids(session, idiom=idiom)
    return render_page(
        request,
        "idiom_form",
        status=form.status,
        idiom=idiom,
        dict_ref=build_dict_ref(idiom.dictionary, idiom.dictionary_version),
        form=form,
        group=reports.get_report_group(session, target=idiom),
        live_story_count=len(idioms.list_live_stories(session, idiom_ids=dependent_ids)),
        example_count=MAX_EXAMPLE_COUNT,
        max_length=MAX_TEXT_LENGTH,
        return_url=select_console_url(return_url, default=build_url("/idioms")),
    )
