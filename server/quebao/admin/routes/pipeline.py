from fastapi import APIRouter, Request, Response

from quebao.admin.access import ModeratorDep
from quebao.admin.models import AuditAction, TargetType
from quebao.admin.notices import Notice
from quebao.admin.rendering import build_redirect, build_url, render_page
from quebao.admin.routes.parameters import PageNumber
from quebao.admin.services import pipeline
from quebao.admin.services.audit import AuditTarget, record_action
from quebao.dependencies import ResourcesDep, SessionDep
from quebao.pipeline.models import Outcome
from quebao.pipeline.tasks import START_RUN_TASK

router = APIRouter(prefix="/pipeline")


@router.get("")
def show_pipeline(
    request: Request,
    session: SessionDep,
    resources: ResourcesDep,
    outcome: pipeline.RunFilter | None = None,
    page_number: PageNumber = 1,
) -> Response:
    page = pipeline.list_runs(session, run_filter=outcome, page_number=page_number)
    return render_page(
        request,
        "pipeline",
        page=page,
        outcome_counts=pipeline.count_outcomes(session, run_ids=[run.id for run in page.rows]),
        feed_results=pipeline.list_feed_results(session),
        daily_usage=pipeline.list_daily_usage(session),
        story_count=pipeline.count_todays_stories(session, student=False),
        story_target=resources.settings.daily_story_target,
        student_story_count=pipeline.count_todays_stories(session, student=True),
        min_student_story_count=pipeline.MIN_STUDENT_STORY_COUNT,
    )


@router.post("/runs")
def start_run(session: SessionDep, resources: ResourcesDep, moderator: ModeratorDep) -> Response:
    target = AuditTarget(TargetType.PIPELINE, "pipeline")
    record_action(session, moderator=moderator, action=AuditAction.START_RUN, target=target)
    resources.celery.send_task(START_RUN_TASK)
    return build_redirect(build_url("/pipeline"), Notice.RUN_QUEUED)


@router.get("/runs/{run_id}")
def show_run(
    request: Request,
    session: SessionDep,
    run_id: int,
    outcome: Outcome | None = None,
    page_number: PageNumber = 1,
) -> Response:
    run = pipeline.get_run(session, run_id=run_id)
    page = pipeline.list_run_items(session, run_id=run.id, outcome=outcome, page_number=page_number)
    counts = pipeline.count_outcomes(session, run_ids=[run.id])[run.id]
    return render_page(request, "run", run=run, page=page, counts=counts)
