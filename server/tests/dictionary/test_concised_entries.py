from quebao.dictionary.entries import SkipReason
from tests.dictionary.workbooks import build_concised_row


def test_loads_only_four_character_entries(load_rows):
    summary = load_rows(build_concised_row(), build_concised_row("東道主"))

    assert (summary.added_count, summary.skipped_counts) == (1, {SkipReason.NOT_FOUR_CHARACTERS: 1})


def test_leaves_a_new_entry_unconfirmed(load_rows, get_idiom):
    load_rows(build_concised_row())

    assert get_idiom("力挽狂瀾").is_idiom is None


def test_splits_numbered_senses_from_their_examples(load_rows, get_idiom):
    load_rows(build_concised_row(definition="1.擋住1.5公尺的浪。\n2.救回敗局。[例]她力挽狂瀾。"))

    assert get_idiom("力挽狂瀾").senses == [
        {"meaning": "擋住1.5公尺的浪。", "usage": None, "examples": []},
        {"meaning": "救回敗局。", "usage": None, "examples": ["她力挽狂瀾。"]},
    ]


def test_splits_subsenses(load_rows, get_idiom):
    load_rows(build_concised_row(definition="(1) 擋浪。[例]甲。\u3000(2) 救局。[例]乙。"))

    assert [sense["meaning"] for sense in get_idiom("力挽狂瀾").senses] == ["擋浪。", "救局。"]


def test_removes_annotations_and_cross_references(load_rows, get_idiom):
    load_rows(build_concised_row(definition="救局。§英save [例]甲。\u3000△扭轉乾坤\u3000◎"))

    assert get_idiom("力挽狂瀾").senses == [
        {"meaning": "救局。", "usage": None, "examples": ["甲。"]}
    ]


def test_treats_a_cell_of_spaces_as_empty(load_rows, get_idiom):
    load_rows(build_concised_row(alternate_kind="  ", alternate_zhuyin=" ", alternate_pinyin="  "))

    assert get_idiom("力挽狂瀾").alternate_readings == []


def test_removes_labels_from_related_words(load_rows, get_idiom):
    load_rows(build_concised_row(synonyms="[似] 2.扭轉乾坤、起死回生", antonyms="[反]袖手旁觀"))

    idiom = get_idiom("力挽狂瀾")
    assert (idiom.synonyms, idiom.antonyms) == (["扭轉乾坤", "起死回生"], ["袖手旁觀"])


def test_resolves_a_pointer_to_the_meaning_of_its_target(load_rows, get_idiom):
    load_rows(
        build_concised_row("綢繆未雨", definition="→未雨綢繆"),
        build_concised_row("未雨綢繆", definition="先準備。"),
    )

    assert get_idiom("綢繆未雨").meaning == "先準備。"


def test_merges_the_rows_of_a_word_with_two_readings(load_rows, get_idiom):
    reading = {"zhuyin": "ㄅㄟ ㄕㄨㄟˇ ㄔㄜ ㄒㄧㄣ", "pinyin": "bēi shuǐ chē xīn"}
    load_rows(
        build_concised_row("杯水車薪", definition="甲。"),
        build_concised_row("杯水車薪", definition="乙。", **reading),
    )

    idiom = get_idiom("杯水車薪")
    assert (idiom.meaning, idiom.alternate_readings) == (
        "甲。乙。",
        [{"kind": "second", **reading}],
    )
