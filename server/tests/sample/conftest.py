import pytest

from dev.sample.content import read_editions, read_main_entries


@pytest.fixture(scope="session")
def main_entries():
    return read_main_entries()


@pytest.fixture(scope="session")
def entries(main_entries):
    return [entry for main_entry in main_entries for entry in (main_entry, *main_entry.variants)]


@pytest.fixture(scope="session")
def editions():
    return read_editions()
