import pytest

from quebao.idioms.models import DictionaryName, Idiom, Polarity
from quebao.locks import acquire_lock
from quebao.pipeline.backlog import BacklogLockedError, enrich_backlog
from quebao.pipeline.enrichment import enrich_on_demand
from quebao.pipeline.errors import ModelError
from quebao.pipeline.models import EnrichmentFailure, Step
from tests.pipeline.builders import build_unenriched_idiom
from tests.pipeline.stub_content import build_label, build_translation, list_headwords
from tests.pipeline.stub_servers import HttpResponse, build_completion

TWO_SENSES = [{"meaning": meaning, "usage": None, "examples": []} for meaning in ("甲。", "乙。")]


@pytest.fixture
def enrich_idiom(insert_rows, model_client, list_rows):
    def enrich(text="未雨綢繆", **overrides):
        insert_rows(build_unenriched_idiom(text, **overrides))
        list(enrich_backlog(model_client))
        return list_rows(Idiom, id=text)[0]

    return enrich


def test_the_api_serves_an_idioms_enrichment(enrich_idiom, client):
    enrich_idiom()

    idiom = client.get("/idioms/未雨綢繆").json()

    assert (idiom["polarity"], idiom["meaningByLang"]["ko"]) == ("positive", "뜻풀이.")
    assert idiom["examples"] == ["這就是未雨綢繆。", "那也是未雨綢繆。"]
    assert idiom["examplesByLang"]["en"] == ["This is it.", "So is that."]


def test_the_ministrys_polarity_wins(enrich_idiom):
    assert enrich_idiom(stated_polarity=Polarity.NEGATIVE).polarity == Polarity.NEGATIVE


def test_a_moderators_polarity_wins(enrich_idiom):
    idiom = enrich_idiom(polarity=Polarity.NEUTRAL, corrected_fields=["polarity"])

    assert idiom.polarity == Polarity.NEUTRAL


def test_translates_only_the_sense_in_modern_use(enrich_idiom, model):
    model.override_replies("labeling", {"entries": [build_label("未雨綢繆", sense_index=1)]})

    enrich_idiom(senses=TWO_SENSES)

    assert model.list_payloads("translation")[0]["entries"][0]["meaning"] == "乙。"


def test_stores_no_label_with_a_sense_that_does_not_exist(enrich_idiom, model):
    model.override_replies("labeling", {"entries": [build_label("未雨綢繆", sense_index=-1)]})

    assert enrich_idiom(senses=TWO_SENSES).polarity is None


@pytest.mark.parametrize(("is_idiom", "expected_status"), [(True, 200), (False, 404)])
def test_a_general_dictionary_entry_is_served_only_if_confirmed(
    enrich_idiom, model, client, is_idiom, expected_status
):
    model.override_replies("labeling", {"entries": [build_label("力挽狂瀾", is_idiom=is_idiom)]})

    enrich_idiom("力挽狂瀾", dictionary=DictionaryName.CONCISED, is_idiom=None)

    assert client.get("/idioms/力挽狂瀾").status_code == expected_status


def test_spends_no_call_on_an_entry_that_is_no_idiom(enrich_idiom, model):
    enrich_idiom("雙層公車", dictionary=DictionaryName.CONCISED, is_idiom=False)

    assert model.calls == []


def test_the_model_cannot_remove_an_entry_of_the_idiom_dictionary(enrich_idiom, model):
    model.override_replies("labeling", {"entries": [build_label("未雨綢繆", is_idiom=False)]})

    assert enrich_idiom().is_idiom


def test_a_variant_is_labeled_through_its_main_entry(insert_rows, model_client, list_rows):
    variant = build_unenriched_idiom("杯水輿薪", main_entry_id="杯水車薪")
    insert_rows(build_unenriched_idiom("杯水車薪"), variant)

    enrich_on_demand(model_client, step=Step.LABELING, idiom_ids=[variant.id])

    assert list_rows(Idiom, id=variant.id)[0].polarity == Polarity.NEGATIVE


def test_finishes_main_entries_first(enrich_idiom, insert_rows, model):
    insert_rows(
        build_unenriched_idiom("綢繆未雨", main_entry_id="未雨綢繆"),
        build_unenriched_idiom("力挽狂瀾", dictionary=DictionaryName.CONCISED, is_idiom=None),
    )

    enrich_idiom()

    assert [(call.step, *list_headwords(call.payload)) for call in model.calls] == [
        ("labeling", "未雨綢繆"),
        ("translation", "未雨綢繆"),
        ("labeling", "力挽狂瀾"),
        ("translation", "力挽狂瀾"),
        ("translation", "綢繆未雨"),
    ]


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"examples_zh": ["這是例句。", "未雨綢繆很好。"]}, "an example does not contain 未雨綢繆"),
        ({"examples_en": ["Only one."]}, "expected 2 or 3 examples"),
        ({"meaning_ko": "事先準備"}, "not written in ko"),
    ],
)
def test_an_unusable_translation_is_recorded_and_spares_its_batch(
    enrich_idiom, insert_rows, model, list_rows, overrides, expected_reason
):
    insert_rows(build_unenriched_idiom("有備無患"))
    entries = [build_translation("未雨綢繆", **overrides), build_translation("有備無患")]
    model.override_replies("translation", {"entries": entries})

    assert enrich_idiom().examples == []
    assert expected_reason in list_rows(EnrichmentFailure)[0].reason
    assert len(list_rows(Idiom, id="有備無患")[0].examples) == 2


def test_a_batch_that_got_junk_is_not_sent_again_that_day(enrich_idiom, model, model_client):
    model.override_replies("labeling", build_completion("junk"))
    with pytest.raises(ModelError):
        enrich_idiom()

    assert list(enrich_backlog(model_client)) == []


def test_a_failed_entry_is_sent_again_after_a_day(insert_rows, model, model_client):
    failure = EnrichmentFailure(idiom_id="未雨綢繆", failed_at=0, reason="junk")
    insert_rows(build_unenriched_idiom(), failure)

    list(enrich_backlog(model_client))

    assert model.steps == ["labeling", "translation"]


def test_an_outage_postpones_no_entry(enrich_idiom, model, list_rows):
    model.override_replies("labeling", HttpResponse(status=401))

    with pytest.raises(ModelError):
        enrich_idiom()

    assert list_rows(EnrichmentFailure) == []


def test_only_one_process_works_on_the_backlog(resources, enrich_idiom):
    with acquire_lock(resources.engine, "backlog"), pytest.raises(BacklogLockedError):
        enrich_idiom()
