from collections import Counter
from datetime import UTC, date, datetime
from unittest.mock import Mock

import pytest
import typer
from sqlmodel import select

from dev.sample.idioms import seed_idioms
from dev.sample.seed import seed_content
from dev.sample.stories import SampleStoryError, seed_stories
from quebao.clock import TAIPEI
from quebao.idioms.models import DictionaryName, Idiom, Polarity
from quebao.stories.ids import build_story_id
from quebao.stories.models import NewsStory, StoryStatus
from tests.builders import build_idiom
from tests.dictionary.workbooks import IDIOMS_FILE_NAME, MEANING, build_main_row, write_workbook

FIRST_STORY_ID = build_story_id("https://example.com/news/pumping-stations")
START_TIMES = [
    datetime(2030, 3, 10, hour, minute, tzinfo=TAIPEI)
    for hour, minute in [(0, 1), (9, 41), (23, 59)]
]


def read_rows(resources, model):
    with resources.begin_session() as session:
        return {row.id: row for row in session.exec(select(model))}


def read_undated_content(resources):
    rows = read_rows(resources, Idiom) | read_rows(resources, NewsStory)
    return {key: row.model_dump(exclude={"date", "created_at"}) for key, row in rows.items()}


@pytest.fixture
def reseed_stories(resources, editions):
    seed_content(resources)

    def reseed(now):
        with resources.begin_session() as session:
            seed_stories(session, editions=editions, now=now)
        return list(read_rows(resources, NewsStory).values())

    return reseed


def test_every_story_passes_validation_and_is_live(resources):
    seed_content(resources)

    statuses = [story.status for story in read_rows(resources, NewsStory).values()]
    assert statuses == [StoryStatus.LIVE] * 24


def test_a_story_that_fails_validation_is_refused(session, main_entries, editions):
    seed_idioms(session, main_entries=main_entries)
    story = editions[0][0].model_copy(update={"positive_idiom_id": "杯水車薪"})

    with pytest.raises(SampleStoryError, match=r"pumping-stations: .*not a positive idiom"):
        seed_stories(session, editions=[[story]], now=START_TIMES[0])


def test_every_entry_is_labelled_as_the_projects_own(resources, entries):
    seed_content(resources)

    dictionaries = [idiom.dictionary for idiom in read_rows(resources, Idiom).values()]
    assert dictionaries == [DictionaryName.QUEBAO] * len(entries)


def test_the_api_serves_a_variant_with_its_main_entrys_meaning(resources, client):
    seed_content(resources)

    variant = client.get("/idioms/𠟃足適履").json()
    main_entry = client.get(f"/idioms/{variant['mainEntryId']}").json()

    assert main_entry["text"] == "削足適履"
    assert variant["meaningByLang"]["en"] == main_entry["meaningByLang"]["en"]


def test_seeding_twice_changes_nothing_but_dates(resources):
    seed_content(resources)
    expected = read_undated_content(resources)

    seed_content(resources)

    assert read_undated_content(resources) == expected


def test_a_later_start_moves_the_stories_to_the_last_three_taipei_days(reseed_stories):
    stories = reseed_stories(datetime(2030, 3, 9, 17, tzinfo=UTC))

    expected = {date(2030, 3, 10): 9, date(2030, 3, 9): 8, date(2030, 3, 8): 7}
    assert Counter(story.date for story in stories) == expected


@pytest.mark.parametrize("now", START_TIMES)
def test_a_story_is_created_in_the_past_on_its_own_date(reseed_stories, now):
    for story in reseed_stories(now):
        created_at = datetime.fromtimestamp(story.created_at / 1000, TAIPEI)
        assert created_at < now
        assert created_at.date() == story.date


@pytest.mark.parametrize("now", START_TIMES)
def test_stories_are_created_in_file_order_newest_first(reseed_stories, editions, now):
    stories = sorted(reseed_stories(now), key=lambda story: -story.created_at)

    expected = [story.source_url for edition in editions for story in edition]
    assert [story.source_url for story in stories] == expected


def test_a_hidden_story_stays_hidden(resources):
    seed_content(resources)
    with resources.begin_session() as session:
        session.get(NewsStory, FIRST_STORY_ID).status = StoryStatus.HIDDEN

    seed_content(resources)

    assert read_rows(resources, NewsStory)[FIRST_STORY_ID].status == StoryStatus.HIDDEN


def test_a_corrected_polarity_survives_although_a_story_uses_the_idiom(resources):
    seed_content(resources)
    with resources.begin_session() as session:
        idiom = session.get(Idiom, "未雨綢繆")
        idiom.polarity = Polarity.NEUTRAL
        idiom.corrected_fields = ["polarity"]

    seed_content(resources)

    assert read_rows(resources, Idiom)["未雨綢繆"].polarity == Polarity.NEUTRAL


def test_a_ministry_entry_is_not_overwritten(resources, insert_rows):
    insert_rows(build_idiom(meaning=MEANING))

    seed_content(resources)

    idiom = read_rows(resources, Idiom)["未雨綢繆"]
    assert (idiom.dictionary, idiom.meaning) == (DictionaryName.IDIOMS, MEANING)


def test_dictionary_path_loads_a_workbook_over_the_sample(resources, tmp_path):
    path = write_workbook(tmp_path / IDIOMS_FILE_NAME, [build_main_row()])

    seed_content(resources, dictionary_path=path)

    idiom = read_rows(resources, Idiom)["未雨綢繆"]
    assert (idiom.dictionary, idiom.meaning) == (DictionaryName.IDIOMS, MEANING)
    assert idiom.meaning_by_lang["en"] == "To get ready before trouble comes."


def test_a_missing_workbook_is_reported_with_the_variable(resources, tmp_path, capsys):
    with pytest.raises(typer.Exit):
        seed_content(resources, dictionary_path=tmp_path / "missing.zip")

    assert "DICTIONARY_PATH: missing.zip" in capsys.readouterr().err


def test_a_configured_model_starts_the_pipeline_instead_of_the_stories(resources, monkeypatch):
    monkeypatch.setattr(resources.settings, "llm_base_url", "https://model.invalid/v1")
    monkeypatch.setattr(resources.celery, "send_task", Mock())

    seed_content(resources)

    resources.celery.send_task.assert_called_once_with("pipeline.start_run")
    assert read_rows(resources, NewsStory) == {}
