"""The console's test login, and fictional reports about the sample content."""

from uuid import NAMESPACE_URL, uuid5

from quebao.admin.services.moderators import create_moderator, find_moderator
from quebao.reports.models import ReportReason
from quebao.reports.schemas import ReportRequest
from quebao.reports.service import create_report
from quebao.resources import Resources
from quebao.stories.ids import build_story_id
from quebao.stories.models import NewsStory

MODERATOR_EMAIL = "moderator@example.com"
MODERATOR_PASSWORD = "magpie-and-crow"

ROBOTS_STORY_ID = build_story_id("https://example.com/news/coding-robots")
BASEBALL_STORY_ID = build_story_id("https://example.com/news/island-baseball")
# Each is a story id, an idiom id, a reason and a text.
SAMPLE_REPORTS = (
    (ROBOTS_STORY_ID, None, ReportReason.OFFENSIVE, "The back of this card is unfair to teachers."),
    (BASEBALL_STORY_ID, None, ReportReason.FACTUAL_ERROR, "球隊應該是十二人，不是十一人。"),
    (BASEBALL_STORY_ID, None, ReportReason.FACTUAL_ERROR, ""),
    (BASEBALL_STORY_ID, None, ReportReason.WRONG_IDIOM, "우승 소식에는 어울리지 않는 성어 같아요."),
    (None, "杯水車薪", ReportReason.WRONG_READING, "The page says jū, but my phone reads chē."),
)


def seed_moderation(resources: Resources) -> None:
    with resources.begin_session() as session:
        if find_moderator(session, email=MODERATOR_EMAIL) is None:
            create_moderator(session, email=MODERATOR_EMAIL, password=MODERATOR_PASSWORD)
        for index, (story_id, idiom_id, reason, text) in enumerate(SAMPLE_REPORTS):
            # The sample stories are not seeded when a model endpoint is set.
            if story_id is None or session.get(NewsStory, story_id) is not None:
                report = ReportRequest(
                    id=uuid5(NAMESPACE_URL, f"https://example.com/reports/{index}"),
                    story_id=story_id,
                    idiom_id=idiom_id,
                    reason=reason,
                    text=text,
                )
                create_report(session, report=report)
