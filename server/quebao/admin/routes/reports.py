from fastapi import APIRouter, Request, Response

from quebao.admin.access import ModeratorDep
from quebao.admin.notices import Notice
from quebao.admin.rendering import HOME_PATH, build_redirect, render_page
from quebao.admin.routes.parameters import LastReportedAt, PageNumber, ReturnUrl
from quebao.admin.services import reports, stories
from quebao.dependencies import SessionDep
from quebao.languages import Language
from quebao.reports.models import ReportReason
from quebao.stories.models import NewsStory

router = APIRouter()


@router.get("/")
def show_home() -> Response:
    return build_redirect(HOME_PATH)


@router.get("/reports")
def list_reports(
    request: Request,
    session: SessionDep,
    reviewed: bool = False,
    reason: ReportReason | None = None,
    lang: Language = Language.ZH_HANT,
    page_number: PageNumber = 1,
) -> Response:
    condition = ~reports.IS_OPEN if reviewed else reports.IS_OPEN
    page = reports.list_report_groups(
        session, condition=condition, reason=reason, page_number=page_number
    )
    reported_stories = [group.target for group in page.rows if isinstance(group.target, NewsStory)]
    return render_page(
        request,
        "reports",
        page=page,
        idioms=stories.get_story_idioms(session, stories=reported_stories),
        fingerprints={story.id: stories.compute_fingerprint(story) for story in reported_stories},
        reviewed=reviewed,
        reason=reason,
        language=lang,
    )


@router.post("/reports/{target_id}/dismiss")
def dismiss_reports(
    session: SessionDep,
    moderator: ModeratorDep,
    target_id: str,
    last_reported_at: LastReportedAt,
    return_url: ReturnUrl,
) -> Response:
    reports.dismiss_reports(
        session, moderator=moderator, target_id=target_id, last_reported_at=last_reported_at
    )
    return build_redirect(return_url, Notice.REPORTS_DISMISSED)
