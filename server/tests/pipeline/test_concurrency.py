import threading
from concurrent.futures import ThreadPoolExecutor

from quebao.pipeline.items import process_item
from quebao.pipeline.models import RunItem
from quebao.pipeline.runs import create_run
from quebao.stories.models import NewsStory
from tests.pipeline.builders import build_feed
from tests.pipeline.stub_content import build_entry, build_review_reply


def process_concurrently(model_client, items):
    with ThreadPoolExecutor(len(items)) as executor:
        return list(executor.map(lambda item: process_item(model_client, item_id=item.id), items))


def test_simultaneous_runs_take_an_item_once(resources, idiom_pair, feed_path, list_rows):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: create_run(resources, feeds=[build_feed(feed_path)]), range(4)))

    assert len(list_rows(RunItem)) == 1


def test_simultaneous_deliveries_write_a_story_once(create_items, model_client, model, list_rows):
    process_concurrently(model_client, create_items() * 4)

    assert model.steps.count("triage") == len(list_rows(NewsStory)) == 1


def test_simultaneous_reports_of_one_event_give_one_story(create_items, model_client, model):
    barrier = threading.Barrier(2, timeout=30)

    def review_in_step(payload):
        barrier.wait()
        return build_review_reply(payload)

    model.reply_builders["review"] = review_in_step
    model.override_replies("writing", {"headline_zh": "市府增設十二座抽水站"})

    items = process_concurrently(model_client, create_items(build_entry(0), build_entry(1)))

    assert {item.reason_code for item in items} == {None, "repeated_event"}
