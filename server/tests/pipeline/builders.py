from quebao.pipeline.feed_config import FeedConfig
from tests.builders import build_idiom


def build_feed(address, **overrides):
    values = {"name": "範例日報", "address": str(address), "category": "society", "license": "CC0"}
    return FeedConfig(**values | overrides)


def build_unenriched_idiom(text="未雨綢繆", **overrides):
    values = {"polarity": None, "describes_events": None, "meaning_by_lang": {}}
    return build_idiom(text, **values | overrides)


def write_feeds_file(path, address):
    path.write_text(
        f"[[feeds]]\nname = '範例日報'\naddress = '{address}'\n"
        "category = 'society'\nlicense = 'CC0'",
        encoding="utf-8",
    )
    return path
