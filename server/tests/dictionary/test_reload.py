import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event

from quebao.dictionary.loader import begin_load_session, load_dictionary
from quebao.idioms.derivation import Enrichment, apply_enrichment
from quebao.idioms.models import DictionaryName, Idiom, Polarity
from tests.builders import build_idiom
from tests.dictionary.workbooks import (
    MEANING,
    build_concised_row,
    build_main_row,
    build_variant_row,
    write_workbook,
)

LATER_FILE_NAME = "dict_idioms_2020_20270101.xlsx"
ENRICHED_VALUES = {
    "polarity": Polarity.NEUTRAL,
    "describes_events": True,
    "meaning_by_lang": {"en": "To prepare."},
    "examples": [{"zh-Hant": "未雨綢繆總沒錯。", "en": "It pays to prepare."}],
}


@pytest.fixture
def enrich_idiom(resources):
    def enrich(sense_index=None):
        enrichment = Enrichment(**ENRICHED_VALUES, sense_index=sense_index)
        with resources.begin_session() as session:
            apply_enrichment(session, idiom=session.get(Idiom, "未雨綢繆"), enrichment=enrichment)

    return enrich


def build_sample_idiom(text="未雨綢繆"):
    return build_idiom(text, dictionary=DictionaryName.QUEBAO, enriched_at=1, **ENRICHED_VALUES)


def get_enriched_values(idiom):
    return idiom.model_dump(include=set(ENRICHED_VALUES))


def test_changes_nothing_on_a_second_load(load_rows, enrich_idiom, get_idiom):
    rows = [build_main_row(meaning="甲。＆乙。"), build_variant_row()]
    load_rows(*rows)
    enrich_idiom(sense_index=1)
    expected = [get_idiom(row["成語"]).model_dump() for row in rows]

    summary = load_rows(*rows)

    assert (summary.added_count, summary.changed_count, summary.unchanged_count) == (0, 0, 2)
    assert [get_idiom(row["成語"]).model_dump() for row in rows] == expected


def test_changes_only_the_version_of_a_renumbered_entry(load_rows, get_idiom):
    load_rows(build_main_row(number=1))

    summary = load_rows(build_main_row(number=2), file_name=LATER_FILE_NAME)

    assert (summary.unchanged_count, get_idiom().dictionary_version) == (1, "2020_20270101")


def test_keeps_the_version_when_a_renamed_file_is_reloaded(load_rows, get_idiom):
    load_rows(build_main_row())
    load_rows(build_main_row(), file_name="renamed.xlsx")

    assert get_idiom().dictionary_version == "2020_20260101"


def test_keeps_the_enrichment_of_a_changed_entry(load_rows, enrich_idiom, get_idiom):
    load_rows(build_main_row())
    enrich_idiom()

    summary = load_rows(build_main_row(meaning="新的說法。"), file_name=LATER_FILE_NAME)

    assert (summary.changed_count, get_enriched_values(get_idiom())) == (1, ENRICHED_VALUES)


def test_keeps_an_idiom_that_a_later_release_lacks(load_rows, get_idiom):
    load_rows(build_main_row())
    load_rows(build_main_row("杯水車薪"), file_name=LATER_FILE_NAME)

    assert get_idiom().dictionary_version == "2020_20260101"


def test_keeps_a_corrected_field(insert_rows, load_rows, get_idiom):
    insert_rows(build_idiom(pinyin="wèi yǔ chóu miù", corrected_fields=["pinyin", "polarity"]))
    load_rows(build_main_row(meaning="想太多。貶義。"))

    assert (get_idiom().pinyin, get_idiom().polarity) == ("wèi yǔ chóu miù", Polarity.POSITIVE)


@pytest.mark.parametrize(
    ("new_senses", "expected"),
    [("凡事都先做準備。＆修補門窗。", "凡事都先做準備。"), ("甲。＆乙。", "甲。乙。")],
)
def test_tracks_the_picked_sense_by_text(load_rows, enrich_idiom, get_idiom, new_senses, expected):
    load_rows(build_main_row(meaning="修補門窗。＆凡事先做準備。"))
    enrich_idiom(sense_index=1)
    load_rows(build_main_row(meaning=new_senses))

    assert get_idiom().meaning == expected


def test_prefers_a_newly_stated_polarity_to_enrichment(load_rows, enrich_idiom, get_idiom):
    load_rows(build_main_row(), build_variant_row())
    enrich_idiom()
    load_rows(build_main_row(meaning="有準備。褒義。"), build_variant_row())

    assert get_idiom().polarity == get_idiom("綢繆未雨").polarity == Polarity.POSITIVE


def test_drops_a_polarity_that_is_no_longer_stated(load_rows, get_idiom):
    load_rows(build_main_row(meaning="有準備。褒義。"), build_variant_row())
    load_rows(build_main_row(meaning="有準備。"), build_variant_row())

    assert get_idiom().polarity is get_idiom("綢繆未雨").polarity is None


def test_gives_a_new_variant_its_main_entry_enrichment(load_rows, enrich_idiom, get_idiom):
    load_rows(build_main_row())
    enrich_idiom()
    load_rows(build_main_row(), build_variant_row())

    assert get_idiom("綢繆未雨").meaning_by_lang == ENRICHED_VALUES["meaning_by_lang"]


@pytest.mark.parametrize("step", [1, -1])
def test_prefers_idioms_to_concised_in_either_load_order(load_rows, get_idiom, step):
    concised_row = build_concised_row("杯水車薪", pinyin="bēi shuǐ chē xīn")
    for row in [build_main_row("杯水車薪"), concised_row][::step]:
        load_rows(row)

    idiom = get_idiom("杯水車薪")
    assert (idiom.pinyin, idiom.meaning, idiom.is_idiom) == ("bēi shuǐ jū xīn", MEANING, True)


def test_reopens_enrichment_for_a_rejected_entry_in_idioms(insert_rows, load_rows, get_idiom):
    insert_rows(build_idiom(dictionary=DictionaryName.CONCISED, is_idiom=False, enriched_at=1))
    load_rows(build_main_row())

    assert (get_idiom().is_idiom, get_idiom().enriched_at) == (True, None)


@pytest.mark.parametrize(
    "row", [build_main_row(), build_concised_row("未雨綢繆", definition=MEANING)]
)
def test_replaces_only_the_entry_of_a_sample_idiom(insert_rows, load_rows, get_idiom, row):
    insert_rows(build_sample_idiom())
    load_rows(row)

    idiom = get_idiom()
    assert (idiom.meaning, idiom.is_idiom) == (MEANING, True)
    assert get_enriched_values(idiom) == ENRICHED_VALUES


def test_keeps_the_enrichment_of_an_idiom_that_becomes_a_variant(insert_rows, load_rows, get_idiom):
    insert_rows(build_sample_idiom("綢繆未雨"))
    load_rows(build_main_row(), build_variant_row())

    variant = get_idiom("綢繆未雨")
    assert (variant.main_entry_id, get_enriched_values(variant)) == ("未雨綢繆", ENRICHED_VALUES)


def test_leaves_the_commit_to_the_caller(session, tmp_path, get_idiom):
    load_dictionary(session, path=write_workbook(tmp_path / "a.xlsx", [build_main_row()]))
    session.rollback()

    assert get_idiom() is None


def test_reports_progress_up_to_the_total(load_file, tmp_path):
    reports = []
    path = write_workbook(tmp_path / "a.xlsx", [build_main_row(), build_variant_row()])

    load_file(path, report_progress=lambda *counts: reports.append(counts))

    assert reports[-1] == (2, 2)


def test_simultaneous_first_loads_add_each_entry_once(resources, tmp_path):
    path = write_workbook(tmp_path / LATER_FILE_NAME, [build_main_row(), build_variant_row()])

    def load_with_delayed_insert(_):
        with begin_load_session(resources) as session:
            event.listen(session, "before_flush", lambda *_: time.sleep(0.5), once=True)
            return load_dictionary(session, path=path)

    with ThreadPoolExecutor(2) as executor:
        summaries = list(executor.map(load_with_delayed_insert, range(2)))

    assert sorted(summary.added_count for summary in summaries) == [0, 2]
