import pytest

from quebao.idioms.derivation import derive_meaning
from tests.builders import build_idiom


def derive_from_senses(*meanings, sense_index=None):
    senses = [{"meaning": meaning, "usage": None, "examples": []} for meaning in meanings]
    return derive_meaning(build_idiom(senses=senses, sense_index=sense_index))


def test_uses_the_picked_sense():
    assert derive_from_senses("修屋。", "先準備。", sense_index=1) == "先準備。"


def test_joins_all_senses_as_sentences_until_one_is_picked():
    assert derive_from_senses("修屋。", "存糧", "先準備。") == "修屋。存糧。先準備。"


@pytest.mark.parametrize("note", ["褒義。", "多含貶義。", "語本《範例集》。", "（繆，音ㄇㄡˊ）"])
def test_leaves_out_labels_citations_and_reading_hints(note):
    assert derive_from_senses(f"先準備。{note}") == "先準備。"


@pytest.mark.parametrize(
    ("meaning", "expected"),
    [
        ("綢繆，綁緊。未雨綢繆比喻先準備。", "比喻先準備。"),
        ("古人把晴天修屋叫「未雨綢繆」。後指先準備。", "後指先準備。"),
        ("晴天修屋叫「未雨綢繆」。", "晴天修屋叫「～」。"),
    ],
)
def test_never_quotes_the_headword(meaning, expected):
    assert derive_from_senses(meaning) == expected
