from datetime import timedelta

import pytest

from quebao.clock import get_taipei_date
from quebao.idioms.models import Idiom, Polarity
from quebao.stories.models import StoryStatus
from quebao.stories.router import STORIES_TTL_SECONDS
from tests.builders import build_idiom_pair, build_story
from tests.processes import wait_until


@pytest.fixture(autouse=True)
def idioms(insert_rows):
    insert_rows(*build_idiom_pair())


def get_stories(client, **params):
    return client.get("/stories", params=params).json()["stories"]


def build_past_story(age_in_days):
    date = get_taipei_date() - timedelta(days=age_in_days)
    return build_story(f"https://example.com/{age_in_days}", date=date)


def test_feed_holds_the_last_three_days_newest_first(client, insert_rows):
    stories = [build_past_story(age_in_days) for age_in_days in range(4)]
    insert_rows(*stories)

    assert [story["id"] for story in get_stories(client)] == [story.id for story in stories[:3]]


def test_date_selects_one_day(client, insert_rows):
    old_story = build_past_story(9)
    insert_rows(build_story(), old_story)

    assert [story["id"] for story in get_stories(client, date=str(old_story.date))] == [
        old_story.id
    ]


def test_feed_includes_both_idioms(client, insert_rows):
    insert_rows(build_story())

    idioms = client.get("/stories").json()["idioms"]

    assert {idiom["id"] for idiom in idioms} == {"未雨綢繆", "杯水車薪"}


def test_lang_adds_a_translation_to_the_chinese_text(client, insert_rows):
    insert_rows(build_story())

    [story] = get_stories(client, lang="ko")

    assert story["headline"] == "颱風季前，市府增設十二座抽水站"
    assert story["headlineByLang"] == {"ko": "태풍철 앞두고 배수 펌프장 증설"}


def test_student_feed_omits_sensitive_stories(client, insert_rows):
    insert_rows(build_story(sensitive=True))

    assert get_stories(client, student=True) == []


def test_student_feed_has_no_trace_of_the_negative_side(client, insert_rows):
    insert_rows(build_story())

    body = client.get("/stories", params={"student": True, "lang": "en"}).text

    assert "未雨綢繆" in body
    assert "杯水車薪" not in body
    assert "far too little" not in body


def test_student_feed_omits_a_story_whose_idiom_is_no_longer_positive(client, session, insert_rows):
    session.get(Idiom, "未雨綢繆").polarity = Polarity.NEUTRAL
    insert_rows(build_story())

    assert get_stories(client, student=True) == []


def test_hidden_story_leaves_the_feed_when_the_cache_expires(client, session, insert_rows):
    story = build_story()
    insert_rows(story)
    assert len(get_stories(client)) == 1

    story.status = StoryStatus.HIDDEN
    session.commit()

    assert wait_until(lambda: get_stories(client) == [])
    assert STORIES_TTL_SECONDS < 5


def test_matching_etag_gets_not_modified(client):
    etag = client.get("/stories").headers["etag"]

    assert client.get("/stories", headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_body_is_compressed_only_when_accepted(client, accepted, expected):
    response = client.get("/stories", headers={"Accept-Encoding": accepted})

    assert response.headers.get("content-encoding") == expected


def test_invalid_parameter_gets_the_common_error_shape(client):
    error = client.get("/stories", params={"lang": "fr"}).json()

    assert error["code"] == "invalid_request"
    assert error["message"].startswith("query.lang:")


def test_cached_feed_is_not_served_to_a_student(client, insert_rows):
    insert_rows(build_story(sensitive=True))

    story_counts = [len(get_stories(client, student=student)) for student in [False, True] * 2]

    assert story_counts == [1, 0, 1, 0]
