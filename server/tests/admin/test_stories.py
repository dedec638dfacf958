from concurrent.futures import ThreadPoolExecutor

import pytest

from quebao.stories.models import StoryStatus
from tests.admin.pages import open_page
from tests.admin.records import MARKUP, STORY_ID, build_report, count_open_reports, reload_row
from tests.builders import build_idiom
from tests.processes import wait_until

pytestmark = pytest.mark.usefixtures("story")

STORY_PATH = f"/admin/stories/{STORY_ID}"
FORM_PATH = f"{STORY_PATH}/correction"
HEADLINE = "headline_by_lang.en"


def submit_action(console, action):
    return open_page(console, STORY_PATH).submit_form(f"{STORY_PATH}/{action}")


def submit_correction(console, values):
    return open_page(console, FORM_PATH).submit_form(FORM_PATH, values)


def fetch_stories(client, **parameters):
    return client.get("/stories", params=parameters).json()["stories"]


def test_hidden_story_leaves_the_api_within_five_seconds(console):
    assert len(fetch_stories(console)) == 1

    submit_action(console, "hide")

    assert wait_until(lambda: fetch_stories(console) == [], timeout_seconds=5)


def test_restored_story_is_live(console):
    submit_action(console, "hide")
    submit_action(console, "restore")

    assert [story["status"] for story in fetch_stories(console)] == ["live"]


def test_restored_story_keeps_its_corrected_mark(console):
    submit_correction(console, {HEADLINE: "City adds ten stations"})
    submit_action(console, "hide")
    submit_action(console, "restore")

    assert [story["status"] for story in fetch_stories(console)] == ["corrected"]


def test_sensitive_story_leaves_only_the_student_feed(console):
    submit_action(console, "sensitivity")

    assert (len(fetch_stories(console)), len(fetch_stories(console, student=True))) == (1, 0)


def test_sensitive_mark_can_be_removed(console):
    submit_action(console, "sensitivity")
    submit_action(console, "sensitivity")

    assert len(fetch_stories(console, student=True)) == 1


def test_correction_reaches_the_api(console):
    submit_correction(console, {HEADLINE: " City adds\r\nten stations "})

    [story] = fetch_stories(console, lang="en")
    assert story["status"] == "corrected"
    assert story["headlineByLang"] == {"en": "City adds ten stations"}


def test_correction_replaces_an_idiom(console, insert_rows):
    insert_rows(build_idiom("有備無患"))

    submit_correction(
        console,
        {"positive_idiom_id": "有備無患", "positive_text_by_lang.zh-Hant": "提早補強，有備無患。"},
    )

    assert fetch_stories(console)[0]["positiveIdiomId"] == "有備無患"


def test_correction_marks_the_reports_reviewed(console, session, insert_rows):
    insert_rows(build_report())

    submit_correction(console, {HEADLINE: "City adds ten stations"})

    assert count_open_reports(session) == 0


def test_unchanged_form_changes_nothing(console, session, insert_rows, story):
    insert_rows(build_report())

    submit_correction(console, {})

    assert (reload_row(session, story).status, count_open_reports(session)) == ("live", 1)


@pytest.mark.parametrize(
    ("values", "message"),
    [
        ({"positive_idiom_id": "杯水車薪"}, "is not a positive idiom"),
        ({"negative_idiom_id": "查無此語"}, "is not in the dictionary"),
        ({"negative_text_by_lang.zh-Hant": "抽水站還不夠。"}, "does not contain 杯水車薪"),
        ({HEADLINE: "word " * 20 + "end"}, "the limit is"),
        ({"summary_by_lang.ko": "Not Korean"}, "not written in"),
    ],
)
def test_invalid_correction_keeps_what_was_typed(console, session, story, values, message):
    typed_values = values | {"summary_by_lang.en": "A valid edit."}

    page = submit_correction(console, typed_values)

    assert page.status_code == 422
    assert message in page.text
    assert typed_values.items() <= page.fields_by_action[FORM_PATH].items()
    assert reload_row(session, story).corrected_at is None


def test_correction_cannot_name_a_person_from_the_source(console, insert_rows, story):
    story.name_forms = ["王小明"]
    insert_rows(story)

    page = submit_correction(console, {"negative_text_by_lang.zh-Hant": "王小明只是杯水車薪。"})

    assert "names a person: 王小明" in page.text


def test_correction_does_not_restore_a_story_hidden_meanwhile(
    console, other_console, session, story
):
    page = open_page(console, FORM_PATH)
    submit_action(other_console, "hide")

    page.submit_form(FORM_PATH, {HEADLINE: "City adds ten stations"})

    assert reload_row(session, story).status == StoryStatus.HIDDEN


def test_stale_correction_shows_both_versions(console, other_console, session, story):
    stale_page = open_page(console, FORM_PATH)
    submit_correction(other_console, {HEADLINE: "First headline"})

    page = stale_page.submit_form(FORM_PATH, {HEADLINE: "Second headline"})

    assert "Another moderator saved: First headline" in page.text
    assert page.fields_by_action[FORM_PATH][HEADLINE] == "Second headline"
    assert reload_row(session, story).headline_by_lang["en"] == "First headline"


def test_saving_after_a_conflict_keeps_both_edits(console, other_console):
    stale_page = open_page(console, FORM_PATH)
    submit_correction(other_console, {HEADLINE: "New headline"})

    stale_page.submit_form(FORM_PATH, {"summary_by_lang.en": "New summary"}).submit_form(FORM_PATH)

    [story] = fetch_stories(console, lang="en")
    assert story["headlineByLang"]["en"] == "New headline"
    assert story["summaryByLang"]["en"] == "New summary"


def test_one_of_several_simultaneous_corrections_is_stored(console):
    page = open_page(console, FORM_PATH)

    def submit_headline(index):
        values = {HEADLINE: f"Headline {index}"}
        return page.submit_form(FORM_PATH, values, follow_redirects=False).status_code

    with ThreadPoolExecutor(6) as executor:
        assert sorted(executor.map(submit_headline, range(6))) == [303] + [409] * 5


def test_stale_page_cannot_hide_a_corrected_story(console, other_console, session, story):
    stale_page = open_page(console, STORY_PATH)
    submit_correction(other_console, {HEADLINE: "New headline"})

    page = stale_page.submit_form(f"{STORY_PATH}/hide")

    assert "another moderator just changed this story" in page.text
    assert reload_row(session, story).status == StoryStatus.CORRECTED


def test_double_submission_is_recorded_once(console):
    page = open_page(console, STORY_PATH)
    page.submit_form(f"{STORY_PATH}/hide")

    assert "Story hidden" in page.submit_form(f"{STORY_PATH}/hide").text
    assert "1 change" in open_page(console, "/admin/history").text


def test_history_shows_the_moderator_and_both_values(console):
    submit_correction(console, {HEADLINE: "New headline"})

    text = open_page(console, "/admin/history", target_id=STORY_ID).text

    assert "mei@example.com" in text
    assert "Headline in English City adds twelve pumping stations New headline" in text


def test_markup_in_the_source_renders_as_text(console, insert_rows, story):
    story.source_text = story.source_name = MARKUP
    insert_rows(story)

    page = open_page(console, STORY_PATH)

    assert MARKUP in page.text
    assert "marquee" not in page.tags


def test_script_url_is_not_linked(console, insert_rows, story):
    story.source_url = "javascript:alert(1)"
    insert_rows(story)

    assert story.source_url not in open_page(console, STORY_PATH).links
