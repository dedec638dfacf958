import pytest

from quebao.idioms.models import Polarity
from tests.dictionary.workbooks import build_main_row, build_variant_row

MAIN_ROW = build_main_row(
    definition="（一）晴天修屋。語或出《範例集》。\n（二）比喻提早準備。\n（三）形容過度擔心。",
    meaning="比喻提早準備。褒義。＆形容過度擔心。",
)


@pytest.fixture
def load_variant(load_rows, get_idiom):
    def load(definition):
        load_rows(MAIN_ROW, build_variant_row(definition=definition))
        return get_idiom("綢繆未雨")

    return load


def test_variant_gets_only_the_sense_of_its_section(load_variant):
    assert load_variant("見「未雨綢繆」（三）。").meaning == "形容過度擔心。"


@pytest.mark.parametrize(("number", "expected"), [("二", Polarity.POSITIVE), ("三", None)])
def test_variant_gets_only_the_polarity_of_its_section(load_variant, number, expected):
    assert load_variant(f"見「未雨綢繆」（{number}）。").polarity == expected


def test_section_without_a_short_sense_gives_its_own_text(load_variant):
    assert load_variant("見「未雨綢繆」（一）。").meaning == "晴天修屋。"


def test_variant_of_some_senses_links_to_the_main_entry_without_inheriting(load_variant):
    variant = load_variant("見「未雨綢繆」（三）。")

    assert (variant.main_entry_id, variant.other_main_entry_ids) == (None, ["未雨綢繆"])


def test_variant_of_every_sense_inherits_from_the_main_entry(load_variant):
    variant = load_variant("（一）見「未雨綢繆」（二）。（二）見「未雨綢繆」（三）。")

    assert variant.main_entry_id == "未雨綢繆"
