import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlmodel import select

from quebao.reports.models import Report
from quebao.reports.router import REPORT_LIMIT
from quebao.stories.models import StoryStatus
from tests.builders import build_idiom_pair, build_story

STORY_ID = build_story().id


@pytest.fixture(autouse=True)
def insert_story(insert_rows):
    insert_rows(*build_idiom_pair(), build_story())


def build_body(**overrides):
    return {"id": str(uuid4()), "storyId": STORY_ID, "reason": "other", "text": ""} | overrides


def list_reports(session):
    return session.exec(select(Report)).all()


def test_guest_reports_a_story(client, session):
    body = build_body(reason="factual_error", text="數字不對")

    response = client.post("/reports", json=body)

    [report] = list_reports(session)
    assert response.json() == {"id": body["id"]}
    assert (report.story_id, report.reason, report.text) == (STORY_ID, "factual_error", "數字不對")


def test_guest_reports_an_idiom(client, session):
    client.post("/reports", json=build_body(storyId=None, idiomId="杯水車薪"))

    assert [report.idiom_id for report in list_reports(session)] == ["杯水車薪"]


def test_queued_report_about_a_hidden_story_is_accepted(client, insert_rows):
    story = build_story("https://example.com/hidden", status=StoryStatus.HIDDEN)
    insert_rows(story)

    assert client.post("/reports", json=build_body(storyId=story.id)).status_code == 200


def test_concurrent_retries_store_one_report(client, session):
    body = build_body()

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: client.post("/reports", json=body), range(8)))

    assert {response.status_code for response in responses} == {200}
    assert len(list_reports(session)) == 1


def test_repeated_id_does_not_replace_the_report(client, session):
    body = build_body(text="first")
    client.post("/reports", json=body)

    client.post("/reports", json=body | {"text": "second"})

    assert [report.text for report in list_reports(session)] == ["first"]


def test_text_limit_counts_code_points(client, session):
    client.post("/reports", json=build_body(text="𠟃" * 300))

    assert [report.text for report in list_reports(session)] == ["𠟃" * 300]


@pytest.mark.parametrize(
    "overrides", [{"id": "1"}, {"reason": "spam"}, {"storyId": None}, {"text": "a" * 301}]
)
def test_invalid_body_is_refused(client, overrides):
    response = client.post("/reports", json=build_body(**overrides))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize("field_name", ["id", "storyId", "idiomId", "reason", "text"])
@pytest.mark.parametrize("value", ["a\ud800", "a\0"], ids=["lone surrogate", "NUL"])
def test_invalid_character_is_refused(client, field_name, value):
    content = json.dumps(build_body(**{field_name: value}))
    headers = {"Content-Type": "application/json"}

    assert client.post("/reports", content=content, headers=headers).status_code == 422


@pytest.mark.parametrize("overrides", [{"storyId": "0" * 32}, {"idiomId": "查無此語"}])
def test_unknown_target_is_not_found(client, overrides):
    assert client.post("/reports", json=build_body(**overrides)).status_code == 404


def test_address_is_limited_only_above_the_report_limit(client):
    statuses = [
        client.post("/reports", json=build_body()).status_code
        for _ in range(REPORT_LIMIT.amount + 1)
    ]

    assert statuses == [200] * REPORT_LIMIT.amount + [429]
