from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session

from quebao.clock import get_epoch_ms
from quebao.idioms.service import get_idiom
from quebao.reports.models import Report
from quebao.reports.schemas import ReportRequest
from quebao.stories.service import get_story


def create_report(session: Session, *, report: ReportRequest) -> None:
    """Store `report`, unless one with its id is already stored."""
    story_id = idiom_id = None
    if report.story_id is not None:
        story_id = get_story(session, story_id=report.story_id).id
    if report.idiom_id is not None:
        idiom_id = get_idiom(session, idiom_id=report.idiom_id).id
    statement = insert(Report).values(
        id=str(report.id),
        story_id=story_id,
        idiom_id=idiom_id,
        reason=report.reason,
        text=report.text.strip(),
        created_at=get_epoch_ms(),
    )
    session.exec(statement.on_duplicate_key_update(id=statement.inserted.id))
