import json
import threading
import time

import pytest
from pydantic import SecretStr

from quebao.pipeline.items import MAX_ATTEMPT_COUNT, process_item
from quebao.pipeline.models import Outcome
from quebao.pipeline.prompting import build_reply_schema
from quebao.pipeline.replies import Reply
from tests.pipeline.builders import build_unenriched_idiom
from tests.pipeline.stub_content import build_triage_reply
from tests.pipeline.stub_servers import HttpResponse, build_completion, start_server

RATE_LIMITED = HttpResponse(b"slow down", status=429, headers={"Retry-After-Ms": "1"})
JUNK_RESPONSES = {
    "html": (HttpResponse(b"<html>Sign in</html>"), "not a chat completion"),
    "no-choices": (HttpResponse(b'{"choices": []}'), "not a chat completion"),
    "prose": (build_completion("Sure, here it is!"), "Invalid JSON"),
    "null": (build_completion(None), "Invalid JSON"),
    "wrong-shape": (build_completion('{"ok": true}'), "reason: Field required"),
    "cut-off": (build_completion('{"reas', finish_reason="length"), "token limit"),
}


@pytest.mark.parametrize("name", JUNK_RESPONSES)
def test_constant_junk_fails_the_item_with_the_cause(process_entry, model, name):
    response, expected_cause = JUNK_RESPONSES[name]
    model.override_replies("writing", response)

    item = process_entry(attempt_count=MAX_ATTEMPT_COUNT)

    assert (item.outcome, item.reason_code) == (Outcome.FAILED, "invalid_reply")
    assert expected_cause in item.reason


def test_constant_rate_limiting_fails_the_item_with_the_status(process_entry, model):
    model.override_replies("review", RATE_LIMITED)

    item = process_entry(attempt_count=MAX_ATTEMPT_COUNT)

    assert (item.outcome, item.reason) == (Outcome.FAILED, "review: HTTP 429: slow down")


def test_waits_for_retry_after_within_one_attempt(process_entry, model):
    model.override_replies("triage", HttpResponse(status=429, headers={"Retry-After": "1"}), {})
    start_time = time.monotonic()

    assert process_entry().outcome == Outcome.PUBLISHED
    assert time.monotonic() - start_time >= 1


def test_a_slow_endpoint_leaves_the_item_pending_with_the_timeout(create_items, open_client, model):
    test_ended = threading.Event()
    model.reply_builders["triage"] = lambda _: test_ended.wait(30) and HttpResponse()
    [item] = create_items()

    with open_client(llm_timeout_seconds=0.05) as client:
        item = process_item(client, item_id=item.id)
    test_ended.set()

    assert item.outcome == Outcome.PENDING
    assert item.reason == "triage: no reply within LLM_TIMEOUT_SECONDS=0.05"


def test_names_an_unreachable_endpoint(create_items, open_client):
    with start_server(lambda _: HttpResponse()) as closed_url:
        [item] = create_items()

    with open_client(llm_base_url=closed_url) as client:
        assert "LLM_BASE_URL is unreachable" in process_item(client, item_id=item.id).reason


def test_model_errors_do_not_count_as_rejections(process_entry, model):
    junk = build_completion("junk")
    model.override_replies("review", junk, {"negative_idiom_fits": False}, junk, {})

    assert process_entry(attempt_count=3).outcome == Outcome.PUBLISHED


def test_a_retry_does_not_forget_a_rejection(process_entry, model):
    rejection = {"negative_idiom_fits": False}
    model.override_replies("review", rejection, build_completion("junk"), rejection, {})

    assert process_entry(attempt_count=2).reason_code == "rejected"


def test_the_next_run_continues_a_failed_item_from_its_stored_replies(process_entry, model):
    model.override_replies("review", *[build_completion("junk")] * MAX_ATTEMPT_COUNT, {})
    process_entry(attempt_count=MAX_ATTEMPT_COUNT)

    assert process_entry().outcome == Outcome.PUBLISHED
    assert model.steps.count("triage") == model.steps.count("writing") == 1


def test_missing_labels_are_retried_instead_of_skipping_the_item(process_entry, model, insert_rows):
    insert_rows(build_unenriched_idiom("有備無患"))
    model.override_replies("triage", {"positive_candidates": ["有備無患"]})
    model.override_replies("labeling", {"entries": []})

    assert process_entry().outcome == Outcome.PENDING


@pytest.mark.parametrize("options", [{"refusal": "No."}, {"finish_reason": "content_filter"}])
def test_a_refusal_skips_the_item(process_entry, model, options):
    model.override_replies("triage", build_completion(None, **options))

    item = process_entry()

    assert (item.outcome, item.reason_code) == (Outcome.SKIPPED, "model_refused")


def test_accepts_a_reply_in_a_code_block(process_entry, model):
    content = f"```json\n{json.dumps(build_triage_reply({}))}\n```"
    model.override_replies("triage", build_completion(content))

    assert process_entry().outcome == Outcome.PUBLISHED


def test_a_stored_reason_hides_the_api_key(create_items, open_client, model):
    model.override_replies("triage", HttpResponse(b"bad key: test-key-1", status=401))
    [item] = create_items()

    with open_client(llm_api_key=SecretStr("test-key-1")) as client:
        assert process_item(client, item_id=item.id).reason == "triage: HTTP 401: bad key: ***"


def test_does_not_send_the_key_of_another_service(create_items, open_client, model, monkeypatch):
    monkeypatch.setenv("OPENAI_API_KEY", "test-key-2")
    [item] = create_items()

    with open_client() as client:
        process_item(client, item_id=item.id)

    assert "test-key-2" not in model.calls[0].headers["authorization"]


@pytest.mark.parametrize("reply_type", Reply.__subclasses__())
def test_a_reply_schema_meets_the_rules_of_strict_mode(reply_type):
    schema = build_reply_schema(reply_type)

    assert schema["required"] == list(schema["properties"])
    assert schema["additionalProperties"] is False
    assert "$ref" not in json.dumps(schema)
