import pytest

from quebao.admin.listing import DEFAULT_PAGE_SIZE
from quebao.stories.models import Category, StoryStatus
from tests.admin.pages import open_page
from tests.admin.records import build_titled_story


@pytest.mark.parametrize(
    ("path", "message"),
    [
        ("reports", "All caught up"),
        ("stories", "No stories yet"),
        ("stories?q=x", "Nothing matches"),
        ("idioms", "No idioms yet"),
        ("pipeline", "No run to show"),
        ("dictionary", "No upload to show"),
        ("nicknames", "No chosen nicknames"),
        ("history", "No changes yet"),
        ("history?q=x&target_type=story", "Nothing matches"),
    ],
)
def test_empty_list_has_an_empty_state(console, path, message):
    assert message in open_page(console, f"/admin/{path}").text


@pytest.mark.parametrize(
    "parameters",
    [
        {"status": "hidden"},
        {"status": "sensitive"},
        {"category": "tech", "date": ""},
        {"category": "", "date": "2026-01-02"},
        {"q": "晶片"},
    ],
)
def test_story_filter_selects_matching_stories(console, insert_rows, story, parameters):
    values = {"status": StoryStatus.HIDDEN, "sensitive": True, "category": Category.TECH}
    insert_rows(build_titled_story("晶片新聞", date="2026-01-02", **values))

    text = open_page(console, "/admin/stories", **parameters).text

    assert "晶片新聞" in text
    assert story.headline_by_lang["zh-Hant"] not in text


@pytest.mark.parametrize("query", ["車薪", "bei shui", "BEISHUIJU", "力量太小", "too little"])
def test_idiom_search_reads_headword_pinyin_and_meanings(console, story, query):
    text = open_page(console, "/admin/idioms", q=query).text

    assert "1 idiom" in text
    assert "Far too little." in text


def test_search_treats_a_wildcard_as_text(console, story):
    assert "Nothing matches" in open_page(console, "/admin/idioms", q="%").text


def test_suggestions_have_the_requested_polarity(console, story):
    page = open_page(console, "/admin/idiom-suggestions", label="negative", q="u")

    assert page.text == "杯水車薪 Far too little."


def test_next_page_keeps_the_filter(console, insert_rows, story):
    insert_rows(*(build_titled_story(f"新聞{index}") for index in range(DEFAULT_PAGE_SIZE)))

    links = open_page(console, "/admin/stories", status="live").links

    assert "/admin/stories?status=live&page=2" in links


def test_page_number_past_the_end_shows_the_last_page(console, insert_rows, story):
    insert_rows(*(build_titled_story(f"新聞{index}") for index in range(DEFAULT_PAGE_SIZE)))

    assert "Page 2 of 2" in open_page(console, "/admin/stories", page=10**30).text


@pytest.mark.parametrize(
    ("path", "status_code"),
    [
        ("stories/unknown", 404),
        ("idioms/unknown", 404),
        (f"pipeline/runs/{10**30}", 404),
        ("unknown", 404),
        ("stories?status=unknown", 422),
    ],
)
def test_invalid_address_gets_an_error_page(console, path, status_code):
    page = open_page(console, f"/admin/{path}")

    assert page.status_code == status_code
    assert "Back to the console" in page.text


def test_kai_font_is_served(client):
    assert client.head("/admin/static/fonts/QuebaoKai.ttf").status_code == 200
