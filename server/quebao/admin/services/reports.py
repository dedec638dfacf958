"""Reports, grouped by the story or the idiom that they are about."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, false
from sqlmodel import Session, and_, col, func, or_, select, update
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

Target = NewsStory | Idiom


@dataclass(frozen=True)
class ReportGroup:
    target: Target
    count_by_reason: dict[ReportReason, int]
    # The reports that have text: offensive ones first, then the newest.
    comments: Sequence[Report]
    last_reported_at: int

    @property
    def report_count(self) -> int:
        return sum(self.count_by_reason.values())


def get_report_target(session: Session, *, target_id: str) -> Target:
    target = session.get(NewsStory, target_id) or session.get(Idiom, target_id)
    if target is None:
        raise NotFoundError(f"story or idiom {target_id!r} does not exist")
    return target


def get_report_group(session: Session, *, target: Target) -> ReportGroup:
    """Return the open reports about `target`, which may be none."""
    return _load_groups(session, [target], IS_OPEN)[0]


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
    targets_by_id: dict[str, Target] = {
        target.id: target
        for target in (
            *session.exec(select(NewsStory).where(col(NewsStory.id).in_(page.rows))),
            *session.exec(select(Idiom).where(col(Idiom.id).in_(page.rows))),
        )
    }
    groups = _load_groups(session, [targets_by_id[key] for key in page.rows], condition)
    return Page(groups, page.number, page.page_count, page.total_row_count)


def count_open_groups(session: Session) -> int:
    return count_rows(session, _select_target_ids(IS_OPEN))


def mark_reviewed(session: Session, *, target: Target, last_reported_at: int) -> int:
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


def _load_groups(
    session: Session, targets: Sequence[Target], condition: ColumnElement[bool]
) -> list[ReportGroup]:
    is_selected = and_(condition, or_(false(), *map(_build_target_condition, targets)))
    target_id_column = TARGET_ID.label("target_id")
    totals = session.exec(
        select(target_id_column, col(Report.reason), func.count(), func.max(Report.created_at))
        .where(is_selected)
        .group_by(target_id_column, Report.reason)
        .order_by(IS_OFFENSIVE.desc(), func.count().desc(), Report.reason)
    )
    counts: dict[str, dict[ReportReason, int]] = defaultdict(dict)
    last_report_times: dict[str, int] = defaultdict(int)
    for target_id, reason, count, created_at in totals:
        counts[target_id][reason] = count
        last_report_times[target_id] = max(last_report_times[target_id], created_at)
    comments = _load_comments(session, is_selected)
    return [
        ReportGroup(target, counts[target.id], comments[target.id], last_report_times[target.id])
        for target in targets
    ]


def _load_comments(session: Session, condition: ColumnElement[bool]) -> dict[str, list[Report]]:
    """Return the first MAX_COMMENT_COUNT comments of each target, by its id."""
    row_number = func.row_number().over(
        partition_by=TARGET_ID, order_by=(IS_OFFENSIVE.desc(), col(Report.created_at).desc())
    )
    numbered = (
        select(Report.id, row_number.label("number")).where(condition, Report.text != "").subquery()
    )
    statement = (
        select(TARGET_ID, Report)
        .join(numbered, numbered.c.id == Report.id)
        .where(numbered.c.number <= MAX_COMMENT_COUNT)
        .order_by(numbered.c.number)
    )
    comments = defaultdict(list)
    for target_id, report in session.exec(statement):
        comments[target_id].append(report)
    return comments


def _select_target_ids(condition: ColumnElement[bool]) -> SelectOfScalar[str]:
    target_id = TARGET_ID.label("target_id")
    return select(target_id).where(condition).group_by(target_id)


def _build_target_condition(target: Target) -> ColumnElement[bool]:
    if isinstance(target, NewsStory):
        return col(Report.story_id) == target.id
    return and_(col(Report.story_id).is_(None), Report.idiom_id == target.id)
