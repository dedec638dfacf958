import re
from collections import Counter

import pytest
from sqlmodel import Session, select

from quebao.dictionary.loader import load_dictionary
from quebao.dictionary.workbook import read_workbook
from quebao.idioms.models import Idiom

pytestmark = pytest.mark.real_data

CURRENT_RELEASE = "dictionary/dict_idioms_2020_20260929.zip"
EARLIER_RELEASES = [
    "dictionary/dict_idioms_2020_20250324.xls",
    "dictionary/dict_idioms_2020_20251224.xlsx",
]
CONCISED_RELEASE = "dictionary/dict_concised_2014_20251229.xlsx"
MARKUP_PATTERN = re.compile(r"_x000D_|\.jpg|[\r&*#△＃※◎＆＋§→｜\ue000-\uf8ff]|\[[例似反]\]")


@pytest.fixture(scope="module")
def load_releases(migrated_resources, real_data_directory):
    def load(*file_names):
        """Return the resulting rows by id. The transaction is rolled back."""
        with Session(migrated_resources.engine) as session:
            for file_name in file_names:
                load_dictionary(session, path=real_data_directory / file_name)
            session.expunge_all()
            return {idiom.id: idiom.model_dump() for idiom in session.exec(select(Idiom))}

    return load


@pytest.fixture(scope="module")
def idioms(load_releases):
    return load_releases(CURRENT_RELEASE, CONCISED_RELEASE)


def list_strings(value):
    if isinstance(value, dict):
        value = list(value.values())
    if isinstance(value, list):
        return [text for item in value for text in list_strings(item)]
    return [value] if isinstance(value, str) else []


def test_loads_every_entry(idioms):
    counts = Counter(idiom["dictionary"] for idiom in idioms.values())

    assert counts == {"idioms": 5366, "concised": 4779}


@pytest.mark.parametrize("script", ["zhuyin", "pinyin"])
def test_every_reading_has_one_syllable_per_character(idioms, script):
    for idiom_id, idiom in idioms.items():
        for reading in [idiom, *idiom["alternate_readings"]]:
            assert len(reading[script].split(" ")) == len(idiom_id.replace("，", "")), idiom_id


@pytest.mark.parametrize(
    ("script", "repaired_ids"), [("zhuyin", set()), ("pinyin", {"難兄難弟", "麗朱者丹，附墨者黑"})]
)
def test_every_reading_equals_the_workbook(idioms, real_data_directory, script, repaired_ids):
    differing_ids = set()
    for row in read_workbook(real_data_directory / CURRENT_RELEASE).rows:
        if idiom := idioms.get(row["headword"]):
            stored = " ".join(reading[script] for reading in [idiom, *idiom["alternate_readings"]])
            if stored.split() != re.sub("（.）|，", " ", row[script]).split():
                differing_ids.add(idiom["id"])

    assert differing_ids == repaired_ids


def test_leaves_no_markup(idioms):
    assert [text for text in list_strings(idioms) if MARKUP_PATTERN.search(text)] == []


def test_every_meaning_is_a_clue_without_its_headword(idioms):
    for idiom in idioms.values():
        assert idiom["meaning"]
        assert idiom["text"] not in idiom["meaning"]


def test_every_variant_links_to_a_stored_main_entry(idioms):
    main_entry_ids = {idiom["main_entry_id"] for idiom in idioms.values()} - {None}

    assert {idioms[main_entry_id]["main_entry_id"] for main_entry_id in main_entry_ids} == {None}


@pytest.mark.parametrize(
    ("variant_id", "main_entry_id", "sense_indexes"),
    [
        ("清風兩袖", "兩袖清風", [1]),
        ("猶魚有水", "如魚得水", [0]),
        ("難弟難兄", "難兄難弟", [0, 1]),
    ],
)
def test_numbered_pointer_selects_its_senses(idioms, variant_id, main_entry_id, sense_indexes):
    main_senses = idioms[main_entry_id]["senses"]

    meanings = [sense["meaning"] for sense in idioms[variant_id]["senses"]]

    assert meanings == [main_senses[index]["meaning"] for index in sense_indexes]


def test_no_variant_definition_has_citations(idioms):
    definitions = [idiom["definition"] or "" for idiom in idioms.values() if idiom["main_entry_id"]]

    assert [text for text in definitions if re.search(r"\d\d\.|^.「[^」]+」[。，]見", text)] == []


def test_the_bundled_font_covers_every_headword(idioms, bundled_font):
    assert set("".join(idioms)) - set(map(chr, bundled_font.getBestCmap())) == set()


def test_respells_unusual_readings_for_speech(idioms):
    assert idioms["一暴十寒"]["speech_text"] == "一曝十寒"
    assert idioms["虛與委蛇"]["speech_text"] == "虛與威疑"


def test_load_order_and_earlier_releases_do_not_change_the_result(idioms, load_releases):
    upgraded = load_releases(CONCISED_RELEASE, *EARLIER_RELEASES, CURRENT_RELEASE)

    assert [idiom_id for idiom_id, idiom in idioms.items() if upgraded[idiom_id] != idiom] == []
