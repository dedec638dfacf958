"""Reports, grouped by the story or the idiom that they are about."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, func, select, update
from sqlmodel.sql.expression import SelectOfScalar

from quebao.admin.listing import Page, count_rows, load_page
from quebao.admin.models import AuditAction, Moderator
from quebao.admin.services.audit import build_audit_target, list_changes, record_action
from quebao.clock import get_epoch_ms
from quebao.errors import NotFoundError
from quebao.idioms.models import Idiom
from quebao.reports.models import Report, ReportReason
from quebao.stories.models import NewsStory

GROUP_PAGE_SIZE = 10
MAX_COMMENT_COUNT = 50

# A story's id is hexadecimal and an idiom's is Chinese, so the two cannot collide.
TARGET_ID = func.coalesce(col(Report.story_id), col(Report.idiom_id), "")
IS_OFFENSIVE = col(Report.reason) == ReportReason.OFFENSIVE
IS_OPEN = col(Report.reviewed_at).is_(None)


@dataclass(frozen=True)
class ReportGroup:
    target: NewsStory | Idiom
    count_by_reason: dict[ReportReason, int]
    # The reports that have text: offensive ones first, then the newest.
    comments: Sequence[Report]
    last_reported_at: int

    @property
    def report_count(self) -> int:
        return sum(self.count_by_reason.values())


def get_report_target(session: Session, *, target_id: str) -> NewsStory | Idiom:
    target = session.get(NewsStory, target_id) or session.get(Idiom, target_id)
    if target is None:
        raise NotFoundError(f"story or idiom {target_id!r} does not exist")
    return target


def get_report_group(
    session: Session, *, target: NewsStory | Idiom, condition: ColumnElement[bool] = IS_OPEN
) -> ReportGroup:
    """Return the reports about `target` that meet `condition`, which may be none."""
    conditions = (condition, _build_target_condition(target))
    totals = session.exec(
        select(col(Report.reason), func.count(), func.max(Report.created_at))
        .where(*conditions)
        .group_by(Report.reason)
        .order_by(IS_OFFENSIVE.desc(), func.count().desc(), Report.reason)
    ).all()
    comments = session.exec(
        select(Report)
        .where(*conditions, Report.text != "")
        .order_by(IS_OFFENSIVE.desc(), col(Report.created_at).desc())
        .limit(MAX_COMMENT_COUNT)
    ).all()
    return ReportGroup(
        target=target,
        count_by_reason={reason: count for reason, count, _ in totals},
        comments=comments,
        last_reported_at=max((created_at for _, _, created_at in totals), default=0),
    )


def list_report_groups(
    session: Session,
    *,
    condition: ColumnElement[bool],
    reason: ReportReason | None = None,
    page_number: int = 1,
) -> Page[ReportGroup]:
    """Return open groups with offensive and most-reported first, reviewed ones by review time."""
    statement = _select_target_ids(condition).order_by(
        func.max(Report.reviewed_at).desc(),
        func.max(IS_OFFENSIVE).desc(),
        func.count().desc(),
        func.max(Report.created_at).desc(),
        func.min(Report.id),
    )
    if reason:
        statement = statement.having(func.max(col(Report.reason) == reason))
    page = load_page(session, statement, page_number=page_number, page_size=GROUP_PAGE_SIZE)
    targets = (get_report_target(session, target_id=target_id) for target_id in page.rows)
    groups = [get_report_group(session, target=target, condition=condition) for target in targets]
    return Page(groups, page.number, page.page_count, page.total_row_count)


def count_open_groups(session: Session) -> int:
    return count_rows(session, _select_target_ids(IS_OPEN))


def mark_reviewed(session: Session, *, target: NewsStory | Idiom, last_reported_at: int) -> int:
    """Close the reports that the moderator's page showed, and return their count."""
    was_shown = col(Report.created_at) <= last_reported_at
    statement = update(Report).where(IS_OPEN, _build_target_condition(target), was_shown)
    return session.exec(statement.values(reviewed_at=get_epoch_ms())).rowcount


def dismiss_reports(
    session: Session, *, moderator: Moderator, target_id: str, last_reported_at: int
) -> None:
    target = get_report_target(session, target_id=target_id)
    if count := mark_reviewed(session, target=target, last_reported_at=last_reported_at):
        record_action(
            session,
            moderator=moderator,
            action=AuditAction.DISMISS_REPORTS,
            target=build_audit_target(target),
            changes=list_changes({"reports": f"{count} open"}, {"reports": f"{count} reviewed"}),
        )


def _select_target_ids(condition: ColumnElement[bool]) -> SelectOfScalar[str]:
    target_id = TARGET_ID.label("target_id")
    return select(target_id).where(condition).group_by(target_id)


def _build_target_condition(target: NewsStory | Idiom) -> ColumnElement[bool]:
    if isinstance(target, NewsStory):
        return col(Report.story_id) == target.id
    return and_(col(Report.story_id).is_(None), Report.idiom_id == target.id)
