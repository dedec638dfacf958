import json

import pytest

from quebao.settings import SERVER_DIRECTORY
from quebao.sync.merge import merge_records
from quebao.sync.storage import FAVORITES, WRONG_ITEMS

CASES = json.loads((SERVER_DIRECTORY.parent / "test/fixtures/mergeCases.json").read_bytes())


@pytest.mark.parametrize(
    ("record_type", "case"),
    [
        pytest.param(collection.record_type, case, id=f"{collection.name}: {case['name']}")
        for collection in (FAVORITES, WRONG_ITEMS)
        for case in CASES[collection.name]
    ],
)
def test_winner_is_the_same_in_either_order(record_type, case):
    winner, loser = record_type(**case["winner"]), record_type(**case["loser"])

    assert merge_records(winner, loser) == merge_records(loser, winner) == winner
