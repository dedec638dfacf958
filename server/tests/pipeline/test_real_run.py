"""The main job on real input. model_written_replies/README.md describes the model's side."""

import json
from collections import Counter
from pathlib import Path

import pytest

from quebao.dictionary.loader import load_dictionary
from quebao.pipeline.models import Outcome, RunItem, Step
from quebao.pipeline.runs import create_run
from tests.pipeline.builders import build_feed
from tests.pipeline.stub_content import list_headwords
from tests.pipeline.stub_servers import StubModel
from tests.processes import run_command, start_worker, wait_until

pytestmark = pytest.mark.real_data

REPLY_DIRECTORY = Path(__file__).parent / "model_written_replies"
WORKBOOK_NAMES = ("dict_idioms_2020_20260929.zip", "dict_concised_2014_20251229.xlsx")
UNLIMITED_AGE_HOURS = 1_000_000


def load_reply_builder(step):
    replies = json.loads((REPLY_DIRECTORY / f"{step}.json").read_text("utf-8"))

    def build_reply(payload):
        if "source" in payload:
            return replies[payload["source"]["link"]].pop(0)
        return {"entries": [{"headword": text} | replies[text] for text in list_headwords(payload)]}

    return build_reply


@pytest.fixture
def model():
    return StubModel({step: load_reply_builder(step) for step in Step})


def test_ten_cabinet_releases_give_six_cards(
    resources, real_data_directory, environment, list_rows, client
):
    with resources.begin_session() as session:
        for name in WORKBOOK_NAMES:
            load_dictionary(session, path=real_data_directory / "dictionary" / name)
    feed_path = real_data_directory / "feeds" / "ey_cabinet.rss.xml"
    options = ["--feed", feed_path, "--limit", 10, "--max-age-hours", UNLIMITED_AGE_HOURS]

    with start_worker(resources.settings, environment=environment):
        run_command(
            resources.settings, "publish-stories", "--queue", *options, environment=environment
        ).check_returncode()
        wait_until(lambda: not list_rows(RunItem, outcome=Outcome.PENDING))

    outcomes = Counter(item.reason_code or item.outcome for item in list_rows(RunItem))
    assert outcomes == {"published": 6, "no_idiom_fits": 3, "rejected": 1, "target_reached": 40}
    feed = client.get("/stories", params={"lang": "ko"}).json()
    assert len(feed["stories"]) == 6
    assert all("ko" in idiom["meaningByLang"] for idiom in feed["idioms"])


def test_ministry_releases_without_text_are_all_left_out(
    resources, real_data_directory, idiom_pair, list_rows
):
    feed = build_feed(real_data_directory / "feeds" / "ey_ministry.rss.xml")

    create_run(resources, feeds=[feed], max_age_hours=UNLIMITED_AGE_HOURS)

    assert {item.reason_code for item in list_rows(RunItem)} == {"empty"}
