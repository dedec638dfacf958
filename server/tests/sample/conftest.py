import pytest

from dev.sample.content import read_editions, read_main_entries
from dev.sample.seed import SampleSettings


@pytest.fixture(scope="session")
def main_entries():
    return read_main_entries()


@pytest.fixture(scope="session")
def entries(main_entries):
    return [entry for main_entry in main_entries for entry in (main_entry, *main_entry.variants)]


@pytest.fixture(scope="session")
def editions():
    return read_editions()


@pytest.fixture
def default_environment(settings, monkeypatch):
    """Hide the developer's own DICTIONARY_PATH and LLM_BASE_URL."""
    monkeypatch.delenv("DICTIONARY_PATH", raising=False)
    monkeypatch.setitem(SampleSettings.model_config, "env_file", None)
    monkeypatch.setattr(settings, "llm_base_url", None)
