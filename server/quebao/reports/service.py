from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session

from quebao.clock import get_epoch_ms
from quebao.errors import NotFoundError
from quebao.idioms.ids import build_idiom_id
from quebao.idioms.models import Idiom
from quebao.reports.models import Report
from quebao.reports.schemas import ReportRequest
from quebao.stories.models import NewsStory


def create_report(session: Session, *, report: ReportRequest) -> None:
    """Store `report`, unless one with its id is already stored."""
    story_id = idiom_id = None
    if report.story_id is not None:
        story = session.get(NewsStory, report.story_id)
        if story is None:
            raise NotFoundError(f"story {report.story_id!r} does not exist")
        story_id = story.id
    if report.idiom_id is not None:
        idiom = session.get(Idiom, build_idiom_id(report.idiom_id))
        if idiom is None:
            raise NotFoundError(f"idiom {report.idiom_id!r} does not exist")
        idiom_id = idiom.id
    statement = insert(Report).values(
        id=str(report.id),
        story_id=story_id,
        idiom_id=idiom_id,
        reason=report.reason,
        text=report.text.strip(),
        created_at=get_epoch_ms(),
    )
    session.exec(statement.on_duplicate_key_update(id=statement.inserted.id))
