from urllib.parse import quote

import pytest

from quebao.admin.formatting import AnnotatedCharacter, annotate_characters
from quebao.dictionary.loader import load_dictionary
from quebao.idioms.derivation import Enrichment, apply_enrichment
from quebao.idioms.models import Idiom, Polarity
from quebao.stories.models import StoryStatus
from tests.admin.pages import open_page
from tests.admin.records import build_report, count_open_reports, reload_row
from tests.builders import build_idiom, build_story
from tests.dictionary.workbooks import IDIOMS_FILE_NAME, build_main_row, write_workbook

pytestmark = pytest.mark.usefixtures("story")

IDIOM_ID = "未雨綢繆"
FORM_PATH = f"/admin/idioms/{quote(IDIOM_ID)}"
EXAMPLE = {
    "zh-Hant": "出門前未雨綢繆，先帶把傘。",
    "en": "Take an umbrella just in case.",
    "ko": "미리 우산을 챙기세요.",
    "ja": "念のため傘を持っていく。",
}


def build_example_values(*indexes):
    return {f"examples.{index}.{key}": text for index in indexes for key, text in EXAMPLE.items()}


FULL_CORRECTION = build_example_values(0, 2) | {
    "polarity": "neutral",
    "meaning_by_lang.en": "To plan ahead.",
    "speech_text": "未雨綢謀",
}
CORRECTED_VALUES = ("neutral", "To plan ahead.", "未雨綢謀", [EXAMPLE["zh-Hant"]] * 2)


def submit_correction(console, values):
    return open_page(console, FORM_PATH).submit_form(FORM_PATH, values)


def fetch_correctable_values(client):
    idiom = client.get(f"/idioms/{IDIOM_ID}").json()
    return idiom["polarity"], idiom["meaningByLang"]["en"], idiom["speechText"], idiom["examples"]


def insert_variant_story(insert_rows, **overrides):
    variant = build_idiom("綢繆未雨", main_entry_id=IDIOM_ID, **overrides)
    story = build_story("https://example.com/variant", positive_idiom_id=variant.id)
    insert_rows(variant, story)
    return story


def test_correction_reaches_the_api(console):
    submit_correction(console, FULL_CORRECTION)

    assert fetch_correctable_values(console) == CORRECTED_VALUES


def test_correction_survives_a_reload(console, resources, tmp_path):
    submit_correction(console, FULL_CORRECTION)
    path = write_workbook(tmp_path / IDIOMS_FILE_NAME, [build_main_row(meaning="先準備。褒義。")])

    with resources.begin_session() as session:
        load_dictionary(session, path=path)

    assert fetch_correctable_values(console) == CORRECTED_VALUES


def test_correction_survives_enrichment(console, resources):
    submit_correction(console, FULL_CORRECTION)
    enrichment = Enrichment(Polarity.POSITIVE, True, 0, {"en": "Model text."}, [])

    with resources.begin_session() as session:
        apply_enrichment(session, idiom=session.get(Idiom, IDIOM_ID), enrichment=enrichment)

    assert fetch_correctable_values(console) == CORRECTED_VALUES


def test_only_edited_attributes_are_marked_corrected(console, session):
    submit_correction(console, {"speech_text": "未雨綢謀"})

    assert reload_row(session, session.get(Idiom, IDIOM_ID)).corrected_fields == ["speech_text"]


def test_ministry_text_is_read_only(console):
    submit_correction(console, {"speech_text": "未雨綢謀", "meaning": "改寫", "zhuyin": "ㄅ"})

    idiom = console.get(f"/idioms/{IDIOM_ID}").json()
    assert (idiom["meaning"], idiom["zhuyin"]) == (build_idiom().meaning, build_idiom().zhuyin)


def test_unenriched_idiom_takes_a_speech_text_alone(console, session, insert_rows):
    idiom = build_idiom("有備無患", polarity=None, meaning_by_lang={})
    insert_rows(idiom)
    path = f"/admin/idioms/{quote(idiom.id)}"

    open_page(console, path).submit_form(path, {"speech_text": "有被無患"})

    assert reload_row(session, idiom).speech_text == "有被無患"


@pytest.mark.parametrize(
    ("values", "message"),
    [
        ({"speech_text": "未雨"}, "one Chinese character for each"),
        ({"speech_text": "abcd"}, "one Chinese character for each"),
        ({"meaning_by_lang.ko": ""}, "The text is missing"),
        ({"meaning_by_lang.en": "a" * 301}, "over 300 characters"),
        (build_example_values(0), "at least 2 examples"),
        (build_example_values(0, 1) | {"examples.1.ja": ""}, "The text is missing"),
        (build_example_values(0, 1) | {"examples.1.zh-Hant": "先帶把傘。"}, "does not contain"),
    ],
)
def test_invalid_correction_keeps_what_was_typed(console, values, message):
    page = submit_correction(console, values)

    assert page.status_code == 422
    assert message in page.text
    assert values.items() <= page.fields_by_action[FORM_PATH].items()


def test_unknown_polarity_is_refused(console):
    assert submit_correction(console, {"polarity": "mixed"}).status_code == 422


def test_polarity_change_hides_the_cards_that_relied_on_it(console, session, story):
    page = submit_correction(console, {"polarity": "negative"})

    assert reload_row(session, story).status == StoryStatus.HIDDEN
    assert story.headline_by_lang["zh-Hant"] in page.text


def test_polarity_change_hides_the_cards_of_variants(console, session, insert_rows):
    story = insert_variant_story(insert_rows)

    submit_correction(console, {"polarity": "negative"})

    assert console.get("/idioms/綢繆未雨").json()["polarity"] == "negative"
    assert reload_row(session, story).status == StoryStatus.HIDDEN


def test_variant_with_its_own_polarity_keeps_its_card(console, session, insert_rows):
    story = insert_variant_story(insert_rows, corrected_fields=["polarity"])

    submit_correction(console, {"polarity": "negative"})

    assert reload_row(session, story).status == StoryStatus.LIVE


def test_mismatched_card_cannot_be_restored(console, session, story):
    submit_correction(console, {"polarity": "negative"})
    story_path = f"/admin/stories/{story.id}"

    page = open_page(console, story_path).submit_form(f"{story_path}/restore")

    assert "未雨綢繆 is not a positive idiom" in page.text
    assert reload_row(session, story).status == StoryStatus.HIDDEN


def test_correction_reviews_only_the_idiom_group(console, session, insert_rows):
    insert_rows(build_report(idiom_id=IDIOM_ID), build_report(story_id=None, idiom_id=IDIOM_ID))

    submit_correction(console, {"speech_text": "未雨綢謀"})

    assert count_open_reports(session) == 1


def test_stale_correction_is_a_conflict(console, other_console):
    stale_page = open_page(console, FORM_PATH)
    submit_correction(other_console, {"meaning_by_lang.en": "First."})

    assert stale_page.submit_form(FORM_PATH, {"meaning_by_lang.en": "Second."}).status_code == 409


def test_punctuation_takes_no_syllable():
    idiom = build_idiom("好，罷了", zhuyin="ㄏㄠˇ ㄅㄚˋ ˙ㄌㄜ", pinyin="hǎo bà le")

    assert annotate_characters(idiom) == [
        AnnotatedCharacter("好", "ㄏㄠ", "ˇ", False, "hǎo"),
        AnnotatedCharacter("，", "", "", False, ""),
        AnnotatedCharacter("罷", "ㄅㄚ", "ˋ", False, "bà"),
        AnnotatedCharacter("了", "ㄌㄜ", "", True, "le"),
    ]
