"""Loads a ministry workbook into the idiom table."""

from collections import Counter
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from sqlmodel import Session, delete, select

from quebao.dictionary.entries import SkipReason
from quebao.dictionary.errors import DictionaryFormatError
from quebao.dictionary.merge import build_idiom, merge_entry
from quebao.dictionary.models import CharacterReading
from quebao.dictionary.parser import parse_workbook
from quebao.dictionary.speech import update_speech_texts
from quebao.dictionary.workbook import read_workbook
from quebao.idioms.derivation import inherit_from_main_entry
from quebao.idioms.models import DictionaryName, Idiom
from quebao.locks import wait_for_lock
from quebao.resources import Resources

BATCH_SIZE = 500
LOAD_LOCK_TIMEOUT_SECONDS = 600
PRECEDENCE = {DictionaryName.QUEBAO: 0, DictionaryName.CONCISED: 1, DictionaryName.IDIOMS: 2}

# Takes the number of processed entries and the total number.
ProgressCallback = Callable[[int, int], None]


@dataclass
class LoadSummary:
    dictionary: DictionaryName
    version: str
    skipped_counts: Counter[SkipReason]
    added_count: int = 0
    changed_count: int = 0
    unchanged_count: int = 0


@contextmanager
def begin_load_session(resources: Resources) -> Iterator[Session]:
    """Yield a session once other loads have committed. Row locks do not cover new entries."""
    with (
        wait_for_lock(
            resources.engine, "load-dictionary", timeout_seconds=LOAD_LOCK_TIMEOUT_SECONDS
        ),
        resources.begin_session() as session,
    ):
        yield session


def load_dictionary(
    session: Session, *, path: Path, report_progress: ProgressCallback | None = None
) -> LoadSummary:
    """Add and update the entries of the workbook at `path`, whose name gives the version.

    Raises DictionaryFormatError before any write. `begin_load_session` gives `session`.
    """
    workbook = read_workbook(path)
    parsed = parse_workbook(workbook)
    entries = list(parsed.entries.values())
    if not entries:
        reasons = "".join(f"; {reason}: {count}" for reason, count in parsed.skipped_counts.items())
        raise DictionaryFormatError(f"{path.name}: no usable entry{reasons}")
    dictionary, version = workbook.dictionary, workbook.version
    summary = LoadSummary(dictionary, version, parsed.skipped_counts)

    # The row locks keep a concurrent enrichment or correction from being overwritten.
    idioms = {idiom.id: idiom for idiom in session.exec(select(Idiom).with_for_update())}
    for start_index in range(0, len(entries), BATCH_SIZE):
        batch = entries[start_index : start_index + BATCH_SIZE]
        for entry in batch:
            idiom = idioms.get(entry.id)
            if idiom is None:
                idioms[entry.id] = build_idiom(entry, dictionary=dictionary, version=version)
                session.add(idioms[entry.id])
                summary.added_count += 1
            elif PRECEDENCE[idiom.dictionary] > PRECEDENCE[dictionary]:
                summary.skipped_counts[SkipReason.LOWER_PRECEDENCE] += 1
            elif merge_entry(idiom, entry, dictionary=dictionary, version=version):
                summary.changed_count += 1
            else:
                summary.unchanged_count += 1
        session.flush()
        if report_progress:
            report_progress(start_index + len(batch), len(entries))

    if parsed.character_readings:
        session.exec(delete(CharacterReading))
        session.add_all(parsed.character_readings)
    _update_all_variants(idioms)
    update_speech_texts(session, idioms=idioms.values())
    session.flush()
    return summary


def _update_all_variants(idioms: Mapping[str, Idiom]) -> None:
    for idiom in idioms.values():
        if idiom.main_entry_id and idiom.main_entry_id in idioms:
            inherit_from_main_entry(idiom, idioms[idiom.main_entry_id])
