import pytest

from tests.builders import build_idiom
from tests.dictionary.workbooks import build_concised_row, build_main_row


def build_word_rows(*readings):
    return [build_concised_row(headword, zhuyin=zhuyin) for headword, zhuyin in readings]


IDIOMS_ROWS = [build_main_row("杯水車薪")]
CONCISED_ROWS = [
    build_concised_row(),
    *build_word_rows(("車", "ㄐㄩ"), ("車", "ㄔㄜ"), ("火車", "ㄏㄨㄛˇ ㄔㄜ")),
]
HOMOPHONE_ROWS = build_word_rows(("駒", "ㄐㄩ"), ("居", "ㄐㄩ"), ("居民", "ㄐㄩ ㄇㄧㄣˊ"))


@pytest.mark.parametrize("step", [1, -1])
def test_substitutes_the_most_common_homophone_in_either_load_order(load_rows, get_idiom, step):
    for rows in [IDIOMS_ROWS, CONCISED_ROWS + HOMOPHONE_ROWS][::step]:
        load_rows(*rows)

    assert get_idiom("杯水車薪").speech_text == "杯水居薪"


def test_leaves_a_usual_reading_unchanged(load_rows, get_idiom):
    load_rows(*CONCISED_ROWS, *HOMOPHONE_ROWS)
    load_rows(build_main_row("白駒過隙", zhuyin="ㄅㄞˊ ㄐㄩ ㄍㄨㄛˋ ㄒㄧˋ", pinyin="bái jū guò xì"))

    assert get_idiom("白駒過隙").speech_text is None


def test_uses_no_homophone_that_has_two_readings(load_rows, get_idiom):
    load_rows(*CONCISED_ROWS, *build_word_rows(("据", "ㄐㄩ"), ("据", "ㄐㄩˋ")))
    load_rows(*IDIOMS_ROWS)

    assert get_idiom("杯水車薪").speech_text is None


def test_leaves_sandhi_characters_unchanged(load_rows, get_idiom):
    load_rows(*CONCISED_ROWS, *build_word_rows(("不", "ㄈㄡˇ"), ("不", "ㄅㄨˋ"), ("布", "ㄅㄨˋ")))
    load_rows(build_main_row("一毛不拔"))

    assert get_idiom("一毛不拔").speech_text is None


def test_keeps_a_corrected_speech_text(insert_rows, load_rows, get_idiom):
    insert_rows(build_idiom(speech_text="未雨愁謀", corrected_fields=["speech_text"]))
    load_rows(*CONCISED_ROWS)

    assert get_idiom().speech_text == "未雨愁謀"


def test_keeps_a_speech_text_while_concised_is_not_loaded(insert_rows, load_rows, get_idiom):
    insert_rows(build_idiom(speech_text="未雨愁謀"))
    load_rows(build_main_row())

    assert get_idiom().speech_text == "未雨愁謀"
