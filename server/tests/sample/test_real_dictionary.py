import re

import pytest

from dev.sample.seed import seed_content
from quebao.dictionary.parser import parse_workbook
from quebao.dictionary.speech import SANDHI_CHARACTERS
from quebao.dictionary.workbook import read_workbook
from quebao.idioms.models import DictionaryName, Idiom
from quebao.languages import Language

pytestmark = pytest.mark.real_data

IDIOMS_PATH = "dictionary/dict_idioms_2020_20260929.zip"
CONCISED_PATH = "dictionary/dict_concised_2014_20251229.xlsx"


@pytest.fixture(scope="module")
def ministry_entries(real_data_directory):
    return parse_workbook(read_workbook(real_data_directory / IDIOMS_PATH)).entries


@pytest.fixture(scope="module")
def concised_dictionary(real_data_directory):
    return parse_workbook(read_workbook(real_data_directory / CONCISED_PATH))


def split_sentences(texts):
    return {sentence for text in texts if text for sentence in re.findall(r"[^。！？\n]+", text)}


def test_every_reading_equals_the_ministrys(entries, ministry_entries):
    for entry in entries:
        expected = ministry_entries[entry.text]
        assert (entry.zhuyin, entry.pinyin) == (expected.zhuyin, expected.pinyin)
        assert entry.alternate_readings == expected.alternate_readings


def test_main_entries_and_variants_match_the_ministrys(main_entries, ministry_entries):
    for entry in main_entries:
        assert ministry_entries[entry.text].main_entry_id is None
        for variant in entry.variants:
            assert ministry_entries[variant.text].main_entry_id == entry.text


def test_no_polarity_contradicts_the_ministrys(main_entries, ministry_entries):
    for entry in main_entries:
        assert ministry_entries[entry.text].stated_polarity in (None, entry.polarity), entry.text


@pytest.mark.parametrize("headword", ["一暴十寒", "虛與委蛇"])
def test_speech_text_has_the_idioms_reading(entries, concised_dictionary, headword):
    entry = next(entry for entry in entries if entry.text == headword)
    syllables = {item.character: item.zhuyin for item in concised_dictionary.character_readings}

    for character, expected in zip(entry.speech_text, entry.zhuyin.split(), strict=True):
        assert character in SANDHI_CHARACTERS or syllables[character] == expected


def test_no_sample_sentence_equals_one_of_the_ministrys(
    main_entries, entries, ministry_entries, concised_dictionary
):
    sample_texts = [text for entry in main_entries for text in (entry.meaning, entry.usage)]
    for entry in entries:
        sample_texts += [entry.origin_story, entry.common_error_note]
        sample_texts += [example[Language.ZH_HANT] for example in entry.examples]
    ministry_texts = []
    for entry in (*ministry_entries.values(), *concised_dictionary.entries.values()):
        ministry_texts += [entry.definition, entry.origin_story, entry.common_error_note]
        for sense in entry.senses:
            ministry_texts += [sense["meaning"], sense["usage"], *sense["examples"]]

    assert split_sentences(sample_texts) & split_sentences(ministry_texts) == set()


def test_the_real_workbook_replaces_every_entry_and_keeps_its_enrichment(
    resources, session, main_entries, real_data_directory
):
    seed_content(resources, dictionary_path=real_data_directory / IDIOMS_PATH)

    for entry in main_entries:
        idiom = session.get(Idiom, entry.text)
        assert idiom.dictionary == DictionaryName.IDIOMS
        assert (idiom.polarity, idiom.examples) == (entry.polarity, entry.examples)
