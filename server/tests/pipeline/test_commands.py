import json

import pytest
from typer.testing import CliRunner

from dev.environment import build_process_environment
from quebao.cli import app
from quebao.settings import Settings
from quebao.stories.models import NewsStory
from tests.pipeline.builders import build_unenriched_idiom
from tests.pipeline.stub_content import SOURCE_TEXT, build_entry, build_rss
from tests.pipeline.stub_servers import HttpResponse


@pytest.fixture
def invoke_command(settings, environment, monkeypatch):
    # An empty variable would otherwise give way to a developer's server/.env.
    monkeypatch.setitem(Settings.model_config, "env_file", None)

    def invoke(*arguments, **variables):
        variables = build_process_environment(settings) | environment | variables
        return CliRunner().invoke(
            app, list(map(str, arguments)), env=variables, catch_exceptions=False
        )

    return invoke


def test_check_feed_prints_json_lines(invoke_command, feed_path):
    feed_path.write_bytes(build_rss([build_entry(title="燈會開幕", pubDate="2026-03-01T12:00:00")]))

    assert json.loads(invoke_command("check-feed", feed_path).stdout) == {
        "title": "燈會開幕",
        "summary": SOURCE_TEXT,
        "url": "https://example.com/news/0",
        "publishedAt": "2026-03-01T12:00:00+08:00",
    }


def test_check_feed_warns_of_an_item_that_a_run_would_skip(invoke_command, feed_path):
    feed_path.write_bytes(build_rss([build_entry(description="")]))

    result = invoke_command("check-feed", feed_path)

    assert result.stderr == "warning: item 1 has no usable summary; a run skips it\n"


def test_check_feed_exits_with_the_cause(invoke_command, feed_path):
    feed_path.write_text("<html></html>")

    result = invoke_command("check-feed", feed_path)

    assert result.exit_code == 1
    assert result.stderr == f"error: {feed_path}: an HTML page is not an RSS, Atom or RDF feed\n"


@pytest.mark.parametrize("command", ["publish-stories", "enrich-idioms"])
@pytest.mark.parametrize("variable", ["LLM_BASE_URL", "LLM_MODEL"])
def test_a_command_names_the_missing_model_setting(invoke_command, command, variable):
    result = invoke_command(command, **{variable: ""})

    assert result.exit_code == 1
    assert result.stderr.startswith(f"error: {variable} is not set")


def test_publish_stories_publishes_nothing_twice(invoke_command, idiom_pair):
    summaries = [invoke_command("publish-stories").stdout.splitlines()[-1] for _ in range(2)]

    assert summaries == ["1 published, 0 skipped, 0 failed", "0 published, 0 skipped, 0 failed"]


def test_publish_stories_takes_a_feed_and_a_maximum_age(
    invoke_command, idiom_pair, tmp_path, list_rows
):
    path = tmp_path / "archive.xml"
    path.write_bytes(build_rss([build_entry(7, age_hours=99)]))

    invoke_command("publish-stories", "--feed", path, "--max-age-hours", 100)

    assert [story.source_url for story in list_rows(NewsStory)] == ["https://example.com/news/7"]


def test_publish_stories_fails_when_no_feed_is_readable(invoke_command, idiom_pair, feed_path):
    feed_path.unlink()

    result = invoke_command("publish-stories")

    assert (result.exit_code, result.stderr) == (1, "error: no feed could be read\n")


@pytest.mark.parametrize("command", ["publish-stories", "enrich-idioms"])
def test_a_command_fails_with_the_models_error(invoke_command, idiom_pair, model, command):
    model.override_replies("translation", HttpResponse(b"no such model", status=404))

    result = invoke_command(command)

    assert result.exit_code == 1
    assert "HTTP 404: no such model" in result.output


def test_enrich_idioms_stops_after_max_calls(invoke_command, insert_rows):
    insert_rows(build_unenriched_idiom())

    result = invoke_command("enrich-idioms", "--max-calls", 1)

    assert result.stdout.splitlines()[-1] == "1 labeled, 0 translated, 0 failed, 1 pending"
