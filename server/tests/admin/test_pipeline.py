import pytest

from quebao.clock import get_taipei_date
from quebao.pipeline.models import FeedResult, ModelUsage, Outcome, PipelineRun, RunItem
from tests.admin.pages import open_page
from tests.admin.records import MARKUP, STORY_ID
from tests.processes import start_worker, wait_until


@pytest.fixture
def run(insert_rows):
    run = PipelineRun(
        started_at=1, finished_at=2, prompt_token_count=1200, completion_token_count=34
    )
    insert_rows(run)
    insert_rows(
        build_run_item(run, title="刊出的新聞", outcome=Outcome.PUBLISHED),
        build_run_item(run, title="略過的新聞", outcome=Outcome.SKIPPED, reason="No idiom fits."),
    )
    return run


def build_run_item(run, **values):
    source = {"source_name": "範例日報", "source_url": "https://example.com/item"}
    return RunItem(run_id=run.id, story_id=STORY_ID, updated_at=1, **source, **values)


def test_run_list_shows_outcomes_and_tokens(console, run):
    assert "1,234 tokens 1 published 1 skipped" in open_page(console, "/admin/pipeline").text


def test_run_page_shows_why_an_item_was_skipped(console, run):
    text = open_page(console, f"/admin/pipeline/runs/{run.id}", outcome="skipped").text

    assert "No idiom fits." in text
    assert "刊出的新聞" not in text


def test_published_item_links_to_its_card(console, run):
    links = open_page(console, f"/admin/pipeline/runs/{run.id}").links

    assert f"/admin/stories/{STORY_ID}" in links


def test_failure_filter_selects_a_run_that_could_not_start(console, insert_rows, run):
    insert_rows(PipelineRun(started_at=3, finished_at=3, error="the dictionary is empty"))

    text = open_page(console, "/admin/pipeline", outcome="failed").text

    assert "Could not start: the dictionary is empty" in text
    assert "1 published" not in text


def test_feed_error_renders_as_text(console, insert_rows):
    insert_rows(FeedResult(address="https://example.com", name="範例", checked_at=1, error=MARKUP))

    page = open_page(console, "/admin/pipeline")

    assert MARKUP in page.text
    assert "marquee" not in page.tags


def test_daily_tokens_add_up_all_steps(console, insert_rows):
    today = get_taipei_date()
    insert_rows(
        ModelUsage(date=today, step="writing", prompt_token_count=5000, completion_token_count=60),
        ModelUsage(date=today, step="review", prompt_token_count=700),
    )

    assert "5,760" in open_page(console, "/admin/pipeline").text


def test_run_now_starts_a_run_in_a_worker(console, settings, tmp_path):
    open_page(console, "/admin/pipeline").submit_form("/admin/pipeline/runs")

    # Without a feeds file, the run ends before any feed or model is contacted.
    with start_worker(settings, environment={"FEEDS_PATH": str(tmp_path / "missing.toml")}):
        assert wait_until(lambda: "Could not start" in open_page(console, "/admin/pipeline").text)
