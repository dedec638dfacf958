import pytest

from quebao.idioms.models import Polarity
from tests.builders import build_idiom


def build_senses(*example_lists):
    return [{"meaning": "先準備。", "usage": None, "examples": items} for items in example_lists]


@pytest.fixture
def get_detail(client, insert_rows):
    def get(**overrides):
        insert_rows(build_idiom(**overrides))
        return client.get("/idioms/未雨綢繆").json()

    return get


def test_answers_404_for_an_unknown_idiom(client):
    assert client.get("/idioms/查無此條").status_code == 404


@pytest.mark.parametrize("is_idiom", [None, False])
def test_does_not_serve_an_unconfirmed_entry(get_detail, is_idiom):
    assert get_detail(is_idiom=is_idiom)["code"] == "not_found"


def test_accepts_either_comma_in_an_id(client, insert_rows):
    insert_rows(build_idiom("滿招損，謙受益"))

    assert client.get("/idioms/滿招損、謙受益").json()["id"] == "滿招損，謙受益"


def test_takes_three_dictionary_examples_across_the_senses(get_detail):
    detail = get_detail(senses=build_senses(["甲一", "甲二", "甲三"], ["乙一"]))

    assert (detail["examples"], detail["exampleSource"]) == (["甲一", "乙一", "甲二"], "dictionary")


def test_prefers_dictionary_examples_that_contain_the_idiom(get_detail):
    detail = get_detail(senses=build_senses(["先準備。", "要未雨綢繆。"]))

    assert detail["examples"] == ["要未雨綢繆。", "先準備。"]


def test_serves_enriched_examples_with_their_translations(get_detail):
    detail = get_detail(examples=[{"zh-Hant": "甲", "en": "A", "ko": "가", "ja": "あ"}])

    assert (detail["examples"], detail["exampleSource"]) == (["甲"], "model")
    assert detail["examplesByLang"] == {"en": ["A"], "ko": ["가"], "ja": ["あ"]}


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"polarity": None}, None),
        ({}, "model"),
        ({"stated_polarity": Polarity.POSITIVE}, "dictionary"),
        ({"corrected_fields": ["polarity"]}, "moderator"),
    ],
)
def test_names_the_source_of_the_polarity(get_detail, overrides, expected):
    assert get_detail(**overrides)["polaritySource"] == expected


def test_credits_an_inherited_correction_to_the_moderator(get_detail, insert_rows):
    insert_rows(build_idiom("綢繆未雨", corrected_fields=["polarity"]))

    assert get_detail(main_entry_id="綢繆未雨")["polaritySource"] == "moderator"


def test_lists_only_confirmed_idioms(client, insert_rows):
    insert_rows(build_idiom(), build_idiom("雙層公車", is_idiom=None))

    assert [idiom["id"] for idiom in client.get("/idioms").json()["idioms"]] == ["未雨綢繆"]


def test_lists_meanings_in_the_requested_language_only(client, insert_rows):
    insert_rows(build_idiom())

    assert list(client.get("/idioms?lang=ko").json()["idioms"][0]["meaningByLang"]) == ["ko"]


def test_lists_the_newest_version_of_each_dictionary(client, insert_rows):
    insert_rows(build_idiom(), build_idiom("杯水車薪", dictionary_version="2020_20250324"))

    assert client.get("/idioms").json()["dictionaryVersions"] == {"idioms": "2020_20260929"}
