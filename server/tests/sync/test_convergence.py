from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.accounts.users import SignedInUser
from tests.sync.fake_phone import FakePhone

CLOCK_OFFSETS_MS = (-86_400_000, 20_000, 3_600_000)


@pytest.mark.parametrize("seed", range(5))
def test_three_concurrent_phones_converge_and_miss_no_row(client, monkeypatch, seed):
    monkeypatch.setattr("quebao.sync.service.PAGE_SIZE", 20)
    phones = [
        FakePhone(SignedInUser(client), seed=f"{seed}:{offset}", clock_offset_ms=offset)
        for offset in CLOCK_OFFSETS_MS
    ]
    new_phone = FakePhone(SignedInUser(client), seed=seed, clock_offset_ms=0)

    with ThreadPoolExecutor(len(phones)) as executor:
        list(executor.map(lambda phone: phone.run_random_steps(200), phones))
    for phone in phones:
        while phone.unsent_keys:
            phone.push_changes()
    for phone in (*phones, new_phone):
        phone.pull_all_pages()

    for phone in phones:
        assert phone.records == new_phone.records
        assert phone.uncontested_notes
        for idiom_id, note in phone.uncontested_notes.items():
            assert new_phone.records[(idiom_id,)].note == note
