import pytest

from quebao.dictionary.entries import SkipReason
from tests.dictionary.workbooks import build_concised_row, build_main_row, build_variant_row

SANDHI_READING = {"kind": "sandhi", "zhuyin": "ㄧˋ ㄇㄠˊ ㄅㄨˋ ㄅㄚˊ", "pinyin": "yì máo bù bá"}


@pytest.mark.parametrize("separator", ["\u3000", " ", " \u3000"])
def test_separates_syllables_with_one_space(load_rows, get_idiom, separator):
    load_rows(build_main_row(zhuyin=separator.join(["ㄨㄟˋ", "ㄩˇ", "ㄔㄡˊ", "ㄇㄡˊ"])))

    assert get_idiom().zhuyin == "ㄨㄟˋ ㄩˇ ㄔㄡˊ ㄇㄡˊ"


def test_splits_off_the_sandhi_reading(load_rows, get_idiom):
    zhuyin = "ㄧ ㄇㄠˊ ㄅㄨˋ ㄅㄚˊ （變） ㄧˋ ㄇㄠˊ ㄅㄨˋ ㄅㄚˊ"
    load_rows(build_main_row("一毛不拔", zhuyin=zhuyin, pinyin="yī máo bù bá （變） yì máo bù bá"))

    idiom = get_idiom("一毛不拔")
    assert (idiom.pinyin, idiom.alternate_readings) == ("yī máo bù bá", [SANDHI_READING])


def test_splits_two_numbered_readings(load_rows, get_idiom):
    zhuyin = "（一）ㄋㄢˊ ㄒㄩㄥ ㄋㄢˊ ㄉㄧˋ（二）ㄋㄢˋ ㄒㄩㄥ ㄋㄢˋ ㄉㄧˋ"
    pinyin = "（一） nán xiōng nán dì（二） nàn xiōng nàn dì"
    load_rows(build_main_row("難兄難弟", zhuyin=zhuyin, pinyin=pinyin))

    idiom = get_idiom("難兄難弟")
    assert idiom.pinyin == "nán xiōng nán dì"
    assert idiom.alternate_readings == [
        {"kind": "second", "zhuyin": "ㄋㄢˋ ㄒㄩㄥ ㄋㄢˋ ㄉㄧˋ", "pinyin": "nàn xiōng nàn dì"}
    ]


@pytest.mark.parametrize("pinyin", ["wèi yǔ chóu ㄇㄡˊ", "wèi yǔ "])
def test_takes_missing_pinyin_from_other_rows(load_rows, get_idiom, pinyin):
    load_rows(build_main_row(pinyin=pinyin), build_variant_row())

    assert get_idiom().pinyin == "wèi yǔ chóu móu"


def test_keeps_the_neutral_tone_dot_first(load_rows, get_idiom):
    zhuyin = "ㄆㄟˊ ˙ㄌㄜ ㄈㄨ ㄖㄣˊ ㄧㄡˋ ㄓㄜˊ ㄅㄧㄥ"
    load_rows(build_main_row("賠了夫人又折兵", zhuyin=zhuyin, pinyin="péi le fū rén yòu zhé bīng"))

    assert get_idiom("賠了夫人又折兵").zhuyin == zhuyin


@pytest.mark.parametrize(("comma", "separator"), [("，", " "), ("，", "，"), ("、", " ")])
def test_gives_a_comma_no_syllable(load_rows, get_idiom, comma, separator):
    zhuyin = f"ㄇㄢˇ ㄓㄠ ㄙㄨㄣˇ{separator}ㄑㄧㄢ ㄕㄡˋ ㄧˋ"
    pinyin = f"mǎn zhāo sǔn{separator}qiān shòu yì"
    load_rows(build_main_row(f"滿招損{comma}謙受益", zhuyin=zhuyin, pinyin=pinyin))

    assert get_idiom("滿招損，謙受益").pinyin == "mǎn zhāo sǔn qiān shòu yì"


def test_gives_a_character_outside_the_bmp_one_syllable(load_rows, get_idiom):
    load_rows(build_main_row("𠟃足適履", zhuyin="ㄗㄨㄣˇ ㄗㄨˊ ㄕˋ ㄌㄩˇ", pinyin="zǔn zú shì lǚ"))

    assert get_idiom("𠟃足適履").pinyin == "zǔn zú shì lǚ"


@pytest.mark.parametrize(
    "cells",
    [{"zhuyin": ""}, {"zhuyin": "ㄨㄟˋ ㄩˇ ㄔㄡˊ"}, {"pinyin": "wèi móu"}, {"pinyin": "1 2 3 4"}],
)
def test_skips_an_unaligned_reading(load_rows, cells):
    summary = load_rows(build_main_row(**cells), build_main_row("綢繆未雨"))

    assert summary.skipped_counts == {SkipReason.UNALIGNED_READING: 1}


@pytest.mark.parametrize(("label", "kind"), [("變 ", "sandhi"), ("語音 ", "second")])
def test_reads_the_alternate_reading_columns_of_concised(load_rows, get_idiom, label, kind):
    row = build_concised_row(
        "一毛不拔",
        alternate_kind=label,
        alternate_zhuyin=SANDHI_READING["zhuyin"],
        alternate_pinyin=SANDHI_READING["pinyin"],
    )
    load_rows(row)

    assert get_idiom("一毛不拔").alternate_readings == [SANDHI_READING | {"kind": kind}]
