"""Fictional feeds, and model replies with which any item of them is published."""

import random
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from email.utils import format_datetime
from xml.sax.saxutils import escape

from tests.pipeline.stub_servers import Payload, StubModel

SOURCE_TEXT = "市長王大明宣布增設十二座抽水站，預計五月前完工；部分老舊下水道尚未編列更新預算。"
TITLE_CHARACTERS = "山川河海風雨雲雪花草林木城鄉路橋車船學校書畫歌舞球場市集農田電光星月春夏秋冬"


def build_title(seed: object) -> str:
    """Return a title that is not similar to that of any other `seed`."""
    return "".join(random.Random(str(seed)).sample(TITLE_CHARACTERS, 14))


def build_entry(index: int = 0, *, age_hours: float = 1, **elements: str) -> str:
    """Return an RSS item. One with a higher `index` is a minute older."""
    published_at = datetime.now(UTC) - timedelta(hours=age_hours, minutes=index)
    values = {
        "title": build_title(index),
        "link": f"https://example.com/news/{index}",
        "description": SOURCE_TEXT,
        "pubDate": format_datetime(published_at),
    }
    children = (f"<{tag}>{escape(text)}</{tag}>" for tag, text in (values | elements).items())
    return f"<item>{''.join(children)}</item>"


def build_rss(entries: Iterable[str], *, encoding: str = "utf-8") -> bytes:
    return (
        f'<?xml version="1.0" encoding="{encoding}"?>'
        f'<rss version="2.0"><channel><title>範例日報</title>{"".join(entries)}</channel></rss>'
    ).encode(encoding)


def build_triage_reply(_: Payload) -> Payload:
    return {
        "reason": "New pumps are coming, but old sewers remain.",
        "verdict": "story",
        "category": "society",
        "sensitive": False,
        "name_forms": ["王大明", "Wang Ta-ming", "왕다밍"],
        "positive_candidates": ["未雨綢繆"],
        "negative_candidates": ["杯水車薪"],
    }


def build_writing_reply(payload: Payload) -> Payload:
    translations = {
        "en": "More pumps are coming.",
        "ko": "펌프를 늘린다.",
        "ja": "ポンプを増やす。",
    }
    return {
        "reason": "The source says that old sewers have no budget.",
        "idioms_fit": True,
        "positive_idiom": "未雨綢繆",
        "negative_idiom": "杯水車薪",
        "headline_zh": build_title(payload["source"]["link"]),
        "summary_zh": "抽水站將在五月前完工，部分老舊下水道仍待更新。",
        "positive_text_zh": "市府未雨綢繆，提前補強排水。",
        "negative_text_zh": "管線沒換，抽水站只是杯水車薪。",
    } | {
        f"{field_name}_{suffix}": text
        for field_name in ("headline", "summary", "positive_text", "negative_text")
        for suffix, text in translations.items()
    }


def build_review_reply(_: Payload) -> Payload:
    return {
        "findings": "No fault.",
        "positive_idiom_fits": True,
        "negative_idiom_fits": True,
        "is_supported_by_source": True,
        "sides_share_subject": True,
        "spares_individuals": True,
        "translations_agree": True,
        "sensitive": False,
    }


def build_label(headword: str, **overrides: object) -> Payload:
    return {
        "headword": headword,
        "is_idiom": True,
        "sense_index": 0,
        "polarity": "negative" if headword == "杯水車薪" else "positive",
        "describes_events": True,
    } | overrides


def build_translation(headword: str, **overrides: object) -> Payload:
    return {
        "headword": headword,
        "meaning_en": "A meaning.",
        "meaning_ko": "뜻풀이.",
        "meaning_ja": "その意味。",
        "examples_zh": [f"這就是{headword}。", f"那也是{headword}。"],
        "examples_en": ["This is it.", "So is that."],
        "examples_ko": ["이것이다.", "저것도 그렇다."],
        "examples_ja": ["これがそうだ。", "あれもそうだ。"],
    } | overrides


def list_headwords(payload: Payload) -> list[str]:
    return [entry["headword"] for entry in payload["entries"]]


def build_labeling_reply(payload: Payload) -> Payload:
    return {"entries": [build_label(headword) for headword in list_headwords(payload)]}


def build_translation_reply(payload: Payload) -> Payload:
    return {"entries": [build_translation(headword) for headword in list_headwords(payload)]}


def create_stub_model() -> StubModel:
    return StubModel(
        {
            "triage": build_triage_reply,
            "writing": build_writing_reply,
            "review": build_review_reply,
            "labeling": build_labeling_reply,
            "translation": build_translation_reply,
        }
    )
