import pytest

from quebao.pipeline.feed_fields import normalize_link, parse_timestamp, remove_byline


@pytest.mark.parametrize(
    "byline",
    ["（中央社記者王大明台北1日電）", "〔記者王大明／台北報導〕", "記者王大明／台北報導 "],
)
def test_removes_a_leading_byline(byline):
    assert remove_byline(f"{byline}燈會開幕。") == "燈會開幕。"


def test_keeps_a_leading_parenthesis_that_is_no_byline():
    assert remove_byline("（台電）燈會開幕。") == "（台電）燈會開幕。"


@pytest.mark.parametrize(
    ("link", "expected"),
    [
        ("https://example.com/n?utm_source=rss&id=7&fbclid=x", "https://example.com/n?id=7"),
        (" HTTPS://Example.com/N#top ", "https://example.com/N"),
        ("https://example.com/n?q=%A4%A4", "https://example.com/n?q=%A4%A4"),
        ("https://example.com/#/news/7", "https://example.com/#/news/7"),
    ],
)
def test_keeps_only_the_parts_of_a_link_that_identify_the_article(link, expected):
    assert normalize_link(link) == expected


@pytest.mark.parametrize(
    "link",
    [
        "",
        "javascript:alert(1)",
        "ftp://example.com/a",
        "https://[",
        "https://example.com@example.org/",
        pytest.param("https://example.com/" + "a" * 1000, id="overlong"),
    ],
)
def test_rejects_an_unusable_link(link):
    assert normalize_link(link) is None


@pytest.mark.parametrize(
    "value",
    [
        "Sun, 01 Mar 2026 16:00:00 GMT",
        "Sun, 01 Mar 2026 16:00:00 -0000",
        "Mon, 02 Mar 2026 00:00:00 CST",
        "2026-03-01T16:00:00Z",
        "2026-03-02T00:00:00",
        "2026/03/02 00:00",
    ],
)
def test_parses_a_timestamp_into_taipei_time(value):
    assert parse_timestamp(value).isoformat() == "2026-03-02T00:00:00+08:00"


@pytest.mark.parametrize("value", ["", "昨天", "01/02/2026", "9999-12-31T23:59:59Z"])
def test_does_not_guess_an_unreadable_timestamp(value):
    assert parse_timestamp(value) is None
