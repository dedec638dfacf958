import pytest

from quebao.dictionary.entries import SkipReason
from quebao.idioms.models import Polarity
from tests.dictionary.workbooks import MEANING, build_main_row, build_variant_row


def test_serves_every_part_of_a_main_entry(load_rows, client):
    row = build_main_row(
        definition="還沒下雨就修門窗。",
        usage="說人有遠見。",
        examples="阿姨未雨綢繆，多帶了傘。\n未雨綢繆總沒錯。",
        origin_source="《範例集》",
        origin_story="小鳥趁晴天補巢。",
        common_error_note="繆不寫成謀。",
        synonyms="有備無患、防患未然、有備無患",
        antonyms="臨渴掘井",
    )
    load_rows(row)

    expected = {
        "dictRef": "教育部《成語典》 2020_20260101",
        "meaning": MEANING,
        "senses": [{"meaning": MEANING, "usage": "說人有遠見。"}],
        "definition": "還沒下雨就修門窗。",
        "examples": ["阿姨未雨綢繆，多帶了傘。", "未雨綢繆總沒錯。"],
        "originSource": "《範例集》",
        "originStory": "小鳥趁晴天補巢。",
        "commonErrorNote": "繆不寫成謀。",
        "synonyms": ["有備無患", "防患未然"],
        "antonyms": ["臨渴掘井"],
    }
    detail = client.get("/idioms/未雨綢繆").json()
    assert {key: detail[key] for key in expected} == expected


@pytest.mark.parametrize(
    ("row", "reason"),
    [
        (build_main_row("東道主"), SkipReason.SHORT_HEADWORD),
        (build_main_row("雨" * 33), SkipReason.LONG_HEADWORD),
        (build_main_row(), SkipReason.DUPLICATE),
        (build_variant_row(definition="見「查無此條」條。"), SkipReason.NO_MEANING),
    ],
)
def test_counts_a_skipped_row_by_reason(load_rows, row, reason):
    summary = load_rows(build_main_row(), row)

    assert (summary.added_count, summary.skipped_counts) == (1, {reason: 1})


def test_pairs_each_sense_with_its_usage_and_examples(load_rows, get_idiom):
    load_rows(build_main_row(meaning="甲。 ＆乙。", usage="丙。＆丁。", examples="一。\n＆\n二。"))

    assert get_idiom().senses == [
        {"meaning": "甲。", "usage": "丙。", "examples": ["一。"]},
        {"meaning": "乙。", "usage": "丁。", "examples": ["二。"]},
    ]


def test_loads_senses_without_usage_or_examples(load_rows, get_idiom):
    load_rows(build_main_row(meaning="甲。＆乙。"))

    assert get_idiom().senses[1] == {"meaning": "乙。", "usage": None, "examples": []}


def test_removes_the_numbers_of_examples(load_rows, get_idiom):
    load_rows(build_main_row(examples="01.先存錢。\n02.再買傘。"))

    assert get_idiom().senses[0]["examples"] == ["先存錢。", "再買傘。"]


@pytest.mark.parametrize(
    ("meaning", "expected"),
    [
        ("有準備。褒義。", Polarity.POSITIVE),
        ("想太多。貶義。", Polarity.NEGATIVE),
        ("有準備。褒義。＆想太多。貶義。", None),
        ("有準備。", None),
    ],
)
def test_takes_the_polarity_only_where_one_is_stated(load_rows, get_idiom, meaning, expected):
    load_rows(build_main_row(meaning=meaning))

    assert get_idiom().polarity == expected


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("上句。_x000D_\n下句。", "上句。\n下句。"),
        ("作者秦&25cd1.jpg;夫。", "作者秦\U00025cd1夫。"),
        ("作者&abc3.jpg;某。", "作者□某。"),
        ("&mou2.jpg;，纏繞。「未雨綢&mou2.jpg;」", "繆，纏繞。「未雨綢繆」"),
        ("作者李\ue008。", "作者李□。"),
        ("《範例集》*1*", "《範例集》"),
        ("先修屋。※＃◎出自古書。", "先修屋。出自古書。"),
        ("（一）修屋。\n△「有備無患」\n（二）存糧。", "（一）修屋。\n（二）存糧。"),
        ("故事甲。\n＋\n故事乙。", "故事甲。\n故事乙。"),
        ("不讀ㄇ｜ㄡˋ。", "不讀ㄇㄧㄡˋ。"),
        ("\uf967下雨。", "不下雨。"),
    ],
)
def test_removes_markup(load_rows, get_idiom, cell, expected):
    load_rows(build_main_row(definition=cell, origin_source=cell, origin_story=cell))

    idiom = get_idiom()
    assert {idiom.definition, idiom.origin_source, idiom.origin_story} == {expected}


def test_gives_a_variant_the_meaning_and_polarity_of_its_main_entry(load_rows, get_idiom):
    load_rows(build_variant_row(), build_main_row(meaning="有準備。褒義。"))

    variant = get_idiom("綢繆未雨")
    assert (variant.meaning, variant.polarity) == ("有準備。", Polarity.POSITIVE)


def test_gives_a_variant_none_of_the_main_entry_examples(load_rows, client):
    load_rows(build_variant_row(), build_main_row(examples="未雨綢繆總沒錯。"))

    assert client.get("/idioms/綢繆未雨").json()["examples"] == []


@pytest.mark.parametrize("suffix", ["條。", "。", "（二）。"])
def test_links_a_variant_whatever_follows_the_pointer(load_rows, get_idiom, suffix):
    load_rows(build_main_row(), build_variant_row(definition=f"見「未雨綢繆」{suffix}"))

    assert get_idiom("綢繆未雨").main_entry_id == "未雨綢繆"


def test_links_a_variant_to_two_main_entries(load_rows, get_idiom):
    row = build_variant_row(definition="（一）見「未雨綢繆」條。（二）見「杯水車薪」條。" * 2)
    load_rows(build_main_row(), build_main_row("杯水車薪"), row)

    variant = get_idiom("綢繆未雨")
    assert (variant.main_entry_id, variant.other_main_entry_ids) == ("未雨綢繆", ["杯水車薪"])


@pytest.mark.parametrize(
    ("definition", "expected"),
    [
        ("猶「未雨綢繆」。見「未雨綢繆」條。01.《範例集》：「引文。」", None),
        ("綢繆，綁緊。「綢繆未雨」即「未雨綢繆」。見「未雨綢繆」條。01.引文。", "綢繆，綁緊。"),
        ("早早綁緊門窗。參見「未雨綢繆」條。", "早早綁緊門窗。"),
        ("「綢繆」的由來見「未雨綢繆」條。01.引文。", "「綢繆」的由來見「未雨綢繆」條。"),
    ],
)
def test_keeps_only_the_explanation_of_a_variant(load_rows, get_idiom, definition, expected):
    load_rows(build_main_row(), build_variant_row(definition=definition))

    assert get_idiom("綢繆未雨").definition == expected


def test_does_not_link_a_variant_to_a_short_main_entry(load_rows, get_idiom):
    load_rows(build_main_row("東道主"), build_variant_row("東道主人", "見「東道主」條。"))

    variant = get_idiom("東道主人")
    assert (variant.main_entry_id, variant.meaning) == (None, MEANING)


def test_gives_a_variant_of_opposite_meaning_its_own_meaning(load_rows, get_idiom):
    explanation = "下了雨才動手，與「未雨綢繆」意義相反。"
    row = build_variant_row(definition=f"{explanation}見「未雨綢繆」條。")
    load_rows(build_main_row(meaning="有準備。褒義。"), row)

    variant = get_idiom("綢繆未雨")
    assert (variant.meaning, variant.polarity) == (explanation, None)
