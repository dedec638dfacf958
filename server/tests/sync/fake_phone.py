"""A client that follows the protocol in docs/sync.md over a network that loses responses."""

import random

from quebao.clock import get_epoch_ms
from quebao.sync.merge import merge_records
from quebao.sync.schemas import Favorite, WrongItem
from quebao.sync.storage import FAVORITES, WRONG_ITEMS
from tests.sync.records import build_favorite, build_wrong_item

SHARED_IDIOM_IDS = ("未雨綢繆", "杯水車薪", "日新月異")


def parse_records(body):
    records = {}
    for collection in (FAVORITES, WRONG_ITEMS):
        for value in body[collection.name]:
            record = collection.record_type(**value)
            records[collection.get_key(record)] = record
    return records


class FakePhone:
    def __init__(self, user, *, seed, clock_offset_ms):
        self.user = user
        self.generator = random.Random(seed)
        self.clock_offset_ms = clock_offset_ms
        self.loss_rate = 0.3
        self.records = {}
        self.unsent_keys = set()
        self.cursor = 0
        # Notes on idioms that no other phone edits, by idiom id.
        self.uncontested_notes = {}

    def run_random_steps(self, step_count):
        steps = [
            self.add_uncontested_favorite,
            self.edit_shared_favorite,
            self.edit_wrong_item,
            self.push_changes,
            self.pull_page,
        ]
        for step in self.generator.choices(steps, k=step_count):
            step()

    def add_uncontested_favorite(self):
        idiom_id, note = (f"{self.generator.getrandbits(64):x}" for _ in range(2))
        self.uncontested_notes[idiom_id] = note
        self.save_edit(FAVORITES, build_favorite(idiomId=idiom_id, note=note))

    def edit_shared_favorite(self):
        favorite = build_favorite(
            idiomId=self.generator.choice(SHARED_IDIOM_IDS),
            note=f"note {self.generator.random()}",
            deleted=self.generator.random() < 0.3,
        )
        self.save_edit(FAVORITES, favorite)

    def edit_wrong_item(self):
        item = build_wrong_item(
            refId=self.generator.choice(SHARED_IDIOM_IDS),
            kind=self.generator.choice(["quiz", "crossword"]),
            missCount=self.generator.randrange(100),
        )
        self.save_edit(WRONG_ITEMS, item)

    def save_edit(self, collection, values):
        record = collection.record_type(**values)
        key = collection.get_key(record)
        previous_stamp = self.records[key].updated_at if key in self.records else 0
        record.updated_at = max(get_epoch_ms() + self.clock_offset_ms, previous_stamp + 1)
        self.records[key] = record
        self.unsent_keys.add(key)

    def push_changes(self):
        sent = [self.records[key] for key in sorted(self.unsent_keys)]
        result = self.user.push_changes(
            [record.model_dump() for record in sent if isinstance(record, Favorite)],
            [record.model_dump() for record in sent if isinstance(record, WrongItem)],
        )
        if self.generator.random() >= self.loss_rate:
            self.records |= parse_records(result)
            self.unsent_keys.clear()

    def pull_page(self):
        """Return whether another pull is needed."""
        page = self.user.pull_changes(self.cursor)
        if self.generator.random() < self.loss_rate:
            return True
        for key, record in parse_records(page).items():
            self.records[key] = merge_records(self.records.get(key, record), record)
        self.cursor = page["cursor"]
        return page["hasMore"]

    def pull_all_pages(self):
        while self.pull_page():
            pass
