import pytest

from quebao.reports.models import ReportReason
from tests.admin.pages import open_page
from tests.admin.records import (
    MARKUP,
    STORY_ID,
    build_report,
    build_titled_story,
    count_open_reports,
)

pytestmark = pytest.mark.usefixtures("story")

DISMISS_PATH = f"/admin/reports/{STORY_ID}/dismiss"
HIDE_PATH = f"/admin/stories/{STORY_ID}/hide"


def test_reports_about_one_story_form_one_group(console, insert_rows):
    insert_rows(build_report(), build_report(idiom_id="杯水車薪"))

    text = open_page(console, "/admin/reports").text

    assert "1 to review" in text
    assert "Factual error × 2" in text


def test_groups_are_ordered_by_offensiveness_then_count(console, insert_rows):
    offensive, frequent, newest = map(build_titled_story, ["冒犯新聞", "常見新聞", "最新新聞"])
    insert_rows(offensive, frequent, newest)
    insert_rows(
        build_report(story_id=offensive.id, reason=ReportReason.OFFENSIVE, created_at=1),
        build_report(story_id=frequent.id, created_at=2),
        build_report(story_id=frequent.id, created_at=3),
        build_report(story_id=newest.id, created_at=4),
    )

    text = open_page(console, "/admin/reports").text

    assert text.index("冒犯新聞") < text.index("常見新聞") < text.index("最新新聞")


def test_group_shows_both_faces_and_the_source(console, insert_rows, story):
    insert_rows(build_report())

    text = open_page(console, "/admin/reports").text

    assert story.positive_text_by_lang["zh-Hant"] in text
    assert story.negative_text_by_lang["zh-Hant"] in text
    assert story.source_text in text


def test_card_is_shown_in_the_selected_language(console, insert_rows, story):
    insert_rows(build_report())

    assert story.summary_by_lang["ko"] in open_page(console, "/admin/reports", lang="ko").text


def test_idiom_group_shows_the_meaning(console, insert_rows):
    insert_rows(build_report(story_id=None, idiom_id="杯水車薪"))

    assert "力量太小，解決不了問題。" in open_page(console, "/admin/reports").text


def test_reason_filter_keeps_whole_groups(console, insert_rows):
    insert_rows(
        build_report(reason=ReportReason.OFFENSIVE),
        build_report(),
        build_report(story_id=None, idiom_id="杯水車薪"),
    )

    text = open_page(console, "/admin/reports", reason="offensive").text

    assert "1 to review" in text
    assert "2 reports" in text


def test_markup_in_a_report_renders_as_text(console, insert_rows):
    insert_rows(build_report(text=MARKUP))

    page = open_page(console, "/admin/reports")

    assert MARKUP in page.text
    assert "marquee" not in page.tags


@pytest.mark.parametrize("action", [DISMISS_PATH, HIDE_PATH])
def test_action_marks_the_group_reviewed(console, insert_rows, action):
    insert_rows(build_report(), build_report())

    page = open_page(console, "/admin/reports").submit_form(action)

    assert "All caught up" in page.text
    assert "2 reports" in open_page(console, "/admin/reports", reviewed="true").text


def test_dismissal_leaves_other_groups_open(console, session, insert_rows):
    insert_rows(build_report(story_id=None, idiom_id="杯水車薪", created_at=1), build_report())

    open_page(console, "/admin/reports").submit_form(DISMISS_PATH)

    assert count_open_reports(session) == 1


def test_report_that_arrives_during_a_review_stays_open(console, insert_rows):
    insert_rows(build_report(text="was shown", created_at=1))
    page = open_page(console, "/admin/reports")
    insert_rows(build_report(text="arrived later", created_at=2))

    text = page.submit_form(DISMISS_PATH).text

    assert "arrived later" in text
    assert "was shown" not in text
