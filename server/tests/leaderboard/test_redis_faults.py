import socket
from contextlib import contextmanager

import pytest

from dev.environment import delete_redis_keys
from quebao.leaderboard import rankings
from quebao.leaderboard.periods import Period
from quebao.leaderboard.scores import load_totals
from tests.accounts.users import get_utc_date
from tests.leaderboard.boards import create_player, list_rows


@pytest.fixture
def disconnect_redis(app, monkeypatch):
    """Return a context in which the app's Redis connections are refused."""
    pool = app.state.resources.redis.connection_pool

    @contextmanager
    def disconnect():
        with socket.socket() as closed_socket, monkeypatch.context() as patch:
            closed_socket.bind(("127.0.0.1", 0))
            host, port = closed_socket.getsockname()
            patch.setitem(pool.connection_kwargs, "host", host)
            patch.setitem(pool.connection_kwargs, "port", port)
            pool.disconnect()
            pool.reset()
            yield
        pool.reset()

    return disconnect


@pytest.fixture
def players(client):
    noor, theo = create_player(client, "Noor", 9), create_player(client, "Theo", 5)
    theo.get_leaderboard()
    return noor, theo


@pytest.fixture
def ranking_key(resources):
    return rankings.build_ranking_key(resources, Period(get_utc_date(), get_utc_date()))


def test_emptied_redis_is_rebuilt(players, settings):
    _, theo = players
    delete_redis_keys(settings)

    theo.submit_score(10)

    assert list_rows(theo.get_leaderboard()) == [(1, "Theo", 10), (2, "Noor", 9)]


def test_redis_emptied_during_a_refresh_is_rebuilt(players, settings, monkeypatch):
    def empty_redis_and_load_totals(*arguments, **options):
        delete_redis_keys(settings)
        return load_totals(*arguments, **options)

    _, theo = players
    theo.submit_score(10)
    monkeypatch.setattr(rankings, "load_totals", empty_redis_and_load_totals)

    assert list_rows(theo.get_leaderboard()) == [(1, "Theo", 10), (2, "Noor", 9)]


def test_redis_restored_from_an_old_snapshot_catches_up(players, resources, ranking_key):
    _, theo = players
    snapshot = resources.redis.dump(ranking_key)
    theo.submit_score(10)
    theo.get_leaderboard()

    resources.redis.restore(ranking_key, 0, snapshot, replace=True)

    assert theo.get_leaderboard()["me"]["rank"] == 1


def test_board_reports_a_redis_outage(players, disconnect_redis):
    with disconnect_redis():
        response = players[0].send_request("GET", "/leaderboard")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_scores_submitted_during_an_outage_are_ranked_after_it(client, players, disconnect_redis):
    _, theo = players

    with disconnect_redis():
        theo.submit_score(10)
        create_player(client, "Mei", 1)

    assert list_rows(theo.get_leaderboard()) == [(1, "Theo", 10), (2, "Noor", 9), (3, "Mei", 1)]


def test_account_deleted_during_an_outage_is_unranked_after_it(players, disconnect_redis):
    noor, theo = players

    with disconnect_redis():
        noor.send_request("DELETE", "/account").raise_for_status()

    assert list_rows(theo.get_leaderboard()) == [(1, "Theo", 5)]


def test_deletion_erases_the_user_id_from_redis(players, resources, ranking_key):
    noor, theo = players

    noor.send_request("DELETE", "/account")

    assert resources.redis.zmscore(ranking_key, [noor.user_id, theo.user_id]) == [None, 5]
