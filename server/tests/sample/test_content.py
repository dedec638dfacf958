from collections import Counter
from urllib.parse import urlsplit

import pytest

from quebao.idioms.ids import build_idiom_id
from quebao.idioms.models import Polarity
from quebao.languages import TRANSLATION_LANGUAGES, Language
from quebao.pipeline.script_checks import check_script
from quebao.stories.models import Category


@pytest.fixture
def stories(editions):
    return [story for edition in editions for story in edition]


def test_the_three_editions_have_nine_eight_and_seven_stories(editions):
    assert [len(edition) for edition in editions] == [9, 8, 7]


def test_each_edition_has_one_sensitive_story(editions):
    assert [sum(story.sensitive for story in edition) for edition in editions] == [1, 1, 1]


def test_today_covers_every_category_in_student_mode(editions):
    assert {story.category for story in editions[0] if not story.sensitive} == set(Category)


def test_no_idiom_is_paired_twice(stories):
    pairs = [(story.positive_idiom_id, story.negative_idiom_id) for story in stories]

    assert len({idiom_id for pair in pairs for idiom_id in pair}) == 48


def test_every_story_links_to_the_example_domain(stories):
    assert {urlsplit(story.source_url).netloc for story in stories} == {"example.com"}


def test_one_story_names_its_author(stories):
    assert sum(story.source_author is not None for story in stories) == 1


def test_translated_rewrites_do_not_quote_their_idiom(stories):
    for story in stories:
        for language in TRANSLATION_LANGUAGES:
            assert story.positive_idiom_id not in story.positive_text_by_lang[language]
            assert story.negative_idiom_id not in story.negative_text_by_lang[language]


def test_the_dictionary_has_enough_four_character_idioms_of_each_polarity(main_entries):
    counts = Counter(entry.polarity for entry in main_entries if len(entry.text) == 4)

    assert counts.total() >= 160
    assert counts[Polarity.POSITIVE] >= 80
    assert counts[Polarity.NEUTRAL] >= 10


@pytest.mark.parametrize("polarities", [set(Polarity), {Polarity.POSITIVE}])
def test_at_least_90_percent_of_idioms_share_a_character_with_another(main_entries, polarities):
    headwords = [entry.text for entry in main_entries if entry.polarity in polarities]
    idiom_counts = Counter(character for headword in headwords for character in set(headword))

    connected_count = sum(
        any(idiom_counts[character] > 1 for character in headword) for headword in headwords
    )

    assert connected_count / len(headwords) >= 0.9


def test_headwords_are_unique_idiom_ids(entries):
    headwords = sorted(entry.text for entry in entries)

    assert headwords == sorted({build_idiom_id(headword) for headword in headwords})


def test_readings_have_one_syllable_per_character(entries):
    for entry in entries:
        character_count = len(entry.text.replace("，", ""))
        assert len(entry.zhuyin.split(" ")) == len(entry.pinyin.split(" ")) == character_count


def test_no_meaning_quotes_its_headword(main_entries):
    for entry in main_entries:
        for meaning in (entry.meaning, *entry.meaning_by_lang.values()):
            assert entry.text not in meaning


def test_no_two_idioms_share_a_meaning(main_entries):
    counts = Counter(
        meaning
        for entry in main_entries
        for meaning in (entry.meaning, *entry.meaning_by_lang.values())
    )

    assert [meaning for meaning, count in counts.items() if count > 1] == []


def test_every_idiom_has_two_examples_that_contain_it(entries):
    for entry in entries:
        sentences = [example[Language.ZH_HANT] for example in entry.examples]
        assert [entry.text in sentence for sentence in sentences] == [True, True], entry.text


@pytest.mark.parametrize("language", TRANSLATION_LANGUAGES)
def test_every_meaning_and_example_is_translated(main_entries, entries, language):
    meanings = [entry.meaning_by_lang for entry in main_entries]
    examples = [example for entry in entries for example in entry.examples]

    for texts in meanings + examples:
        assert list(check_script(texts[language], language, headwords=())) == []


def test_the_idioms_of_the_first_three_stories_have_origin_stories(editions, entries):
    origin_stories = {entry.text: entry.origin_story for entry in entries}

    for story in editions[0][:3]:
        assert origin_stories[story.positive_idiom_id]
        assert origin_stories[story.negative_idiom_id]
