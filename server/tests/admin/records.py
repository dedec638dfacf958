from uuid import uuid4

from sqlmodel import select

from quebao.clock import get_epoch_ms
from quebao.reports.models import Report, ReportReason
from tests.builders import build_story

MARKUP = '<marquee onstart="alert(1)">{{ 7 * 7 }}</marquee>'
STORY_ID = build_story().id


def build_report(**overrides):
    values = {
        "id": str(uuid4()),
        "story_id": STORY_ID,
        "reason": ReportReason.FACTUAL_ERROR,
        "text": "",
        "created_at": get_epoch_ms(),
    }
    return Report(**values | overrides)


def build_titled_story(headline, **overrides):
    headlines = build_story().headline_by_lang | {"zh-Hant": headline}
    return build_story(f"https://example.com/{headline}", headline_by_lang=headlines, **overrides)


def count_open_reports(session):
    return len(session.exec(select(Report.id).filter_by(reviewed_at=None)).all())


def reload_row(session, row):
    session.refresh(row)
    return row
