import json
from pathlib import Path

import pytest

from quebao.dictionary.parser import parse_workbook
from quebao.dictionary.workbook import read_workbook
from quebao.idioms.models import Polarity

pytestmark = pytest.mark.real_data

BUNDLE_PATH = Path(__file__).parents[2] / "src" / "features" / "park" / "idioms.json"
WORKBOOK_PATH = "dictionary/dict_idioms_2020_20260929.zip"


@pytest.fixture(scope="module")
def entry_pairs(real_data_directory):
    """Each bundled idiom with the ministry's entry for it."""
    entries = parse_workbook(read_workbook(real_data_directory / WORKBOOK_PATH)).entries
    idiom_lists = json.loads(BUNDLE_PATH.read_bytes()).values()
    return [(idiom, entries[idiom["text"]]) for idioms in idiom_lists for idiom in idioms]


def test_every_bundled_reading_equals_the_ministrys(entry_pairs):
    for idiom, expected in entry_pairs:
        assert (idiom["zhuyin"], idiom["pinyin"]) == (expected.zhuyin, expected.pinyin)
        assert idiom["alternateReadings"] == expected.alternate_readings


def test_the_ministry_calls_no_bundled_idiom_negative(entry_pairs):
    assert Polarity.NEGATIVE not in {entry.stated_polarity for _, entry in entry_pairs}


def test_no_bundled_sentence_is_the_ministrys(entry_pairs):
    for idiom, entry in entry_pairs:
        for sentence in (idiom["meaning"], *idiom["examples"]):
            assert sentence not in f"{entry.definition}{entry.senses}"
