import pytest

from quebao.pipeline.errors import ConfigurationError
from quebao.pipeline.feed_config import load_feed_configs
from quebao.pipeline.models import FeedResult, Outcome, PipelineRun, RunItem
from quebao.pipeline.runs import create_run
from quebao.settings import SERVER_DIRECTORY
from tests.builders import build_story
from tests.pipeline.builders import build_feed
from tests.pipeline.stub_content import build_entry, build_rss


@pytest.mark.parametrize(
    ("elements", "expected_code"),
    [
        ({"age_hours": 49}, "stale"),
        ({"pubDate": ""}, "stale"),
        ({"description": ""}, "empty"),
        ({"title": ""}, "empty"),
        ({"link": "javascript:alert(1)"}, "invalid_link"),
    ],
)
def test_stores_why_an_item_is_left_out(create_items, elements, expected_code):
    [item] = create_items(build_entry(**elements))

    assert (item.outcome, item.reason_code) == (Outcome.SKIPPED, expected_code)


def test_takes_a_link_once_whatever_its_tracking_parameters(create_items):
    items = create_items(build_entry(0), build_entry(1, link="https://example.com/news/0?utm_id=1"))

    assert [item.source_url for item in items] == ["https://example.com/news/0"]


def test_takes_an_event_once_under_similar_titles(create_items):
    items = create_items(
        build_entry(0, title="臺北燈會今晚開幕 主燈高達二十公尺"),
        build_entry(1, title="快訊／台北燈會今晚開幕！主燈高二十公尺"),
    )

    assert [item.reason_code for item in items] == [None, "repeated_event"]


def test_a_second_run_repeats_no_pending_or_skipped_item(create_items):
    entries = [build_entry(0), build_entry(1, age_hours=99)]
    create_items(*entries)

    assert create_items(*entries) == []


def test_a_higher_maximum_age_takes_an_item_that_was_stale(create_items):
    create_items(build_entry(age_hours=99))

    [item] = create_items(build_entry(age_hours=99), max_age_hours=100)

    assert item.outcome == Outcome.PENDING


def test_does_not_take_the_link_of_a_hidden_story(create_items, insert_rows):
    insert_rows(build_story("https://example.com/news/0", status="hidden"))

    assert create_items(build_entry(0)) == []


def test_takes_the_newest_items_up_to_the_limit(create_items):
    items = create_items(build_entry(1), build_entry(0), limit=1)

    assert [(item.source_url[-1], item.reason_code) for item in items] == [
        ("0", None),
        ("1", "target_reached"),
    ]


def test_orders_items_by_the_category_with_the_fewest_stories(
    resources, idiom_pair, insert_rows, list_rows, tmp_path
):
    insert_rows(*(build_story(f"https://example.com/society/{index}") for index in range(2)))
    feeds = []
    for category, indexes in {"society": [0, 1], "sports": [2, 3, 4]}.items():
        (tmp_path / category).write_bytes(build_rss(map(build_entry, indexes)))
        feeds.append(build_feed(tmp_path / category, name=category, category=category))

    create_run(resources, feeds=feeds)

    categories = [item.source_name for item in list_rows(RunItem)]
    assert categories == ["sports", "sports", "society", "sports", "society"]


@pytest.mark.parametrize(("show_author", "expected"), [(True, "林小美"), (False, None)])
def test_keeps_the_author_where_the_license_asks(
    resources, idiom_pair, feed_path, list_rows, show_author, expected
):
    feed_path.write_bytes(build_rss([build_entry(author="mei@example.com (林小美)")]))

    create_run(resources, feeds=[build_feed(feed_path, show_author=show_author)])

    assert list_rows(RunItem)[0].source_author == expected


def test_a_failing_feed_is_recorded_and_does_not_stop_the_others(
    resources, idiom_pair, feed_path, list_rows
):
    create_run(resources, feeds=[build_feed(f"{feed_path}.missing"), build_feed(feed_path)])

    assert len(list_rows(RunItem, outcome=Outcome.PENDING)) == 1
    assert [(result.item_count, result.error) for result in list_rows(FeedResult)] == [
        (1, None),
        (0, "the file cannot be read: No such file or directory"),
    ]


def test_does_not_read_a_disabled_feed(resources, idiom_pair, feed_path):
    with pytest.raises(ConfigurationError, match="no selected feed is enabled"):
        create_run(resources, feeds=[build_feed(feed_path, enabled=False)])


def test_does_not_start_with_an_empty_dictionary(resources, feed_path):
    with pytest.raises(ConfigurationError, match="load-dictionary"):
        create_run(resources, feeds=[build_feed(feed_path)])


def test_a_run_with_no_pending_item_is_finished(create_items, list_rows):
    create_items(build_entry(age_hours=99))

    assert list_rows(PipelineRun)[0].finished_at is not None


def test_deletes_runs_after_the_retention_period(create_items, insert_rows, list_rows):
    insert_rows(PipelineRun(started_at=1))

    create_items()

    assert list_rows(PipelineRun, started_at=1) == []


def test_only_openly_licensed_feeds_are_enabled_by_default():
    feeds = load_feed_configs(SERVER_DIRECTORY / "feeds.toml")

    assert [feed.license for feed in feeds if feed.enabled] == ["OGDL-Taiwan-1.0", "CC-BY-3.0"]


def test_names_the_invalid_field_of_the_feeds_file(tmp_path):
    path = tmp_path / "feeds.toml"
    path.write_text("[[feeds]]\nname = 'a'\naddress = 'b'\ncategory = 'food'\nlicense = 'c'")

    with pytest.raises(ConfigurationError, match=r"feeds\.0\.category"):
        load_feed_configs(path)
