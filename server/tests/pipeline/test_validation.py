import pytest

from quebao.idioms.models import Polarity
from quebao.languages import Language
from quebao.pipeline.name_checks import find_person_references
from quebao.pipeline.script_checks import check_script
from quebao.pipeline.validation import validate_draft
from tests.builders import build_draft, build_idiom


@pytest.fixture
def list_messages(session, idiom_pair):
    def list_for_draft(draft, name_forms=()):
        problems = validate_draft(session, draft=draft, name_forms=name_forms)
        return [problem.message for problem in problems]

    return list_for_draft


def replace_text(field_name, language, text):
    return build_draft(**{field_name: getattr(build_draft(), field_name) | {language: text}})


def test_accepts_a_correct_draft(list_messages):
    assert list_messages(build_draft(), ["王大明"]) == []


def test_rejects_an_entry_that_is_not_confirmed_as_an_idiom(list_messages, insert_rows):
    insert_rows(build_idiom("雙層公車", is_idiom=None))

    draft = build_draft(positive_idiom_id="雙層公車")

    assert list_messages(draft) == ["雙層公車 is not in the dictionary"]


def test_rejects_an_idiom_of_another_polarity(list_messages, insert_rows):
    insert_rows(build_idiom("雙管齊下", polarity=Polarity.NEUTRAL))

    draft = build_draft(negative_idiom_id="雙管齊下")

    assert list_messages(draft) == ["雙管齊下 is not a negative idiom"]


def test_rejects_a_rewrite_without_its_idiom(list_messages):
    draft = replace_text("positive_text_by_lang", "zh-Hant", "市府提前補強排水。")

    assert list_messages(draft) == ["the text does not contain 未雨綢繆"]


def test_rejects_a_missing_language(list_messages):
    draft = build_draft()
    del draft.summary_by_lang["ko"]

    assert list_messages(draft) == ["the text is not written in ko"]


def test_rejects_a_text_that_is_too_long_for_the_card(list_messages):
    draft = replace_text("headline_by_lang", "zh-Hant", "長" * 29)

    assert list_messages(draft) == ["the text has 29 characters; the limit is 28"]


def test_rejects_a_name_on_the_positive_side(list_messages):
    draft = replace_text("positive_text_by_lang", "en", "Wang's city is getting ready.")

    assert list_messages(draft, ["Wang"]) == ["the text names a person: Wang"]


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("zh-Hant", "台積電與NVIDIA在臺灣合作發展AI"),
        ("zh-Hant", "皇后的游泳池裡有干貝，真是𠟃足適履。"),
        ("en", "A café calls it 𠟃足適履."),
        ("ko", "TSMC와 NVIDIA, AI 반도체 협력"),
        ("ja", "国際会議、台湾で来年開催決定"),
    ],
)
def test_accepts_a_text_in_its_own_script(language, text):
    assert list(check_script(text, Language(language), headwords=["𠟃足適履"])) == []


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("zh-Hant", "台風を前にポンプ場を増設"),
        ("zh-Hant", "The city adds twelve pumping 站"),
        ("en", "市府增設AI抽水站"),
        ("en", "12 ..."),
        ("ko", "市府增設十二座抽水站입니다"),
        ("ja", "市府の抽水站將在五月前完工，部分老舊下水道仍待更新。"),
    ],
)
def test_rejects_a_text_that_is_mostly_in_another_script(language, text):
    problems = check_script(text, Language(language), headwords=[])

    assert list(problems) == [f"the text is not written in {language}"]


@pytest.mark.parametrize(("language", "text"), [("zh-Hant", "增设抽水站"), ("ja", "ポンプを増设")])
def test_rejects_simplified_characters(language, text):
    problems = check_script(text, Language(language), headwords=[])

    assert list(problems) == ["the text has simplified characters: 设"]


@pytest.mark.parametrize(
    ("text", "name_form"),
    [
        ("卓揆視察工地", "卓揆"),
        ("王\u200b大明到場", "王大明"),
        ("LIN MEILING spoke.", "Lin Mei-ling"),
        ("由Ｗａｎｇ主持", "Wang"),
        ("O’Brien spoke.", "O'Brien"),
        ("約翰・史密斯來訪", "約翰·史密斯"),
        ("시장 왕다밍은 말했다", "왕 다밍"),
        ("ジョンが来た", "ジョン"),
    ],
)
def test_finds_a_name_form_however_it_is_typed(text, name_form):
    assert find_person_references(text, [name_form]) == [name_form]


@pytest.mark.parametrize(
    ("text", "name_forms", "expected"),
    [
        ("一名吳姓男子獲救", [], "吳姓男子"),
        ("鄭副院長到場", ["鄭小美"], "鄭副院長"),
        ("李男表示遺憾", ["李大同"], "李男"),
        ("卓揆到場", ["卓"], "卓揆"),
    ],
)
def test_finds_a_surname_form_that_triage_did_not_list(text, name_forms, expected):
    assert find_person_references(text, name_forms) == [expected]


@pytest.mark.parametrize(
    ("text", "name_form"),
    [
        ("The Berlin Line opens.", "Lin"),
        ("It is a long way.", "Long"),
        ("It is a long way.", "Isa"),
        ("成果卓越", "卓"),
        ("雲林女子籃球隊奪冠", "林小美"),
        ("百姓男女老少都來了", "王大明"),
        ("온라인 수업", "라인"),
        ("オンライン授業", "ライ"),
        ("燈會開幕", ""),
        ("The fair opens.", " - "),
    ],
)
def test_does_not_take_an_ordinary_word_for_a_name(text, name_form):
    assert find_person_references(text, [name_form]) == []
