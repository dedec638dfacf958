import pytest

from dev.environment import (
    DevEnvironmentError,
    build_dev_settings,
    build_process_environment,
    prepare_storage,
)
from quebao.settings import Settings, SettingsError, load_settings, reject_placeholder_secret


def test_missing_setting_is_named(monkeypatch):
    monkeypatch.setitem(Settings.model_config, "env_file", None)
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SettingsError, match="DATABASE_URL: Field required"):
        load_settings()


def test_production_refuses_the_placeholder_secret():
    with pytest.raises(SettingsError, match="SESSION_SECRET"):
        reject_placeholder_secret(build_dev_settings("quebao_dev"))


def test_dev_settings_replace_the_database_of_database_url(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql+pymysql://app@127.0.0.1/production")

    assert build_dev_settings("quebao_dev").database_url.endswith("/quebao_dev")


@pytest.mark.parametrize(
    ("database_name", "expected"), [("quebao_dev", "https://model.invalid"), ("quebao_test", None)]
)
def test_only_the_dev_database_uses_the_developers_model(monkeypatch, database_name, expected):
    monkeypatch.setenv("LLM_BASE_URL", "https://model.invalid")

    assert build_dev_settings(database_name).llm_base_url == expected


def test_test_processes_inherit_no_setting(monkeypatch):
    monkeypatch.setenv("MAIL_SERVER", "mail.invalid")

    assert "MAIL_SERVER" not in build_process_environment(build_dev_settings("quebao_test"))


def test_dev_settings_refuse_other_database_names():
    with pytest.raises(DevEnvironmentError, match="'production'"):
        build_dev_settings("production")


def test_refused_login_names_the_variable_and_the_fix(settings):
    address = settings.database_url.partition("@")[2]
    refused = settings.model_copy(update={"database_url": f"mysql://nobody:wrong@{address}"})

    with pytest.raises(DevEnvironmentError, match=r"as nobody.*DATABASE_URL.*CREATE USER"):
        prepare_storage(refused)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "app:hunter2@127.0.0.1/quebao"),
        ("DATABASE_URL", "mysql://app:hunter2@127.0.0.1"),
        ("REDIS_URL", ":hunter2@127.0.0.1"),
    ],
)
def test_malformed_address_is_named_without_its_password(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SettingsError, match=name) as error_info:
        load_settings()

    assert "hunter2" not in str(error_info.value)
