from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
import time_machine
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.rivals import RIVAL_COUNT, seed_rivals
from quebao.accounts.service import reset_display_name
from quebao.leaderboard.periods import list_current_dates
from tests.accounts.users import SignedInUser, count_queries
from tests.leaderboard.boards import create_player, list_rows


def test_equal_counts_share_a_rank(client):
    players = [create_player(client, str(index), count) for index, count in enumerate([9, 5, 5, 2])]

    assert [entry["rank"] for entry in players[0].get_leaderboard()["entries"]] == [1, 2, 2, 4]
    assert [player.get_leaderboard()["me"]["rank"] for player in players] == [1, 2, 2, 4]


def test_board_marks_only_the_caller_and_has_no_user_ids(client):
    noor, theo = create_player(client, "Noor", 9), create_player(client, "Theo", 5)
    noor.get_leaderboard()

    assert theo.get_leaderboard() == {
        "entries": [
            {"rank": 1, "displayName": "Noor", "learnedCount": 9, "isMe": False},
            {"rank": 2, "displayName": "Theo", "learnedCount": 5, "isMe": True},
        ],
        "me": {"rank": 2, "displayName": "Theo", "learnedCount": 5},
        "participantCount": 2,
    }


def test_caller_with_no_idioms_has_no_rank(client):
    user = SignedInUser(client)
    user.submit_score(0)

    assert user.get_leaderboard() == {
        "entries": [],
        "me": {"rank": None, "displayName": user.generated_name, "learnedCount": 0},
        "participantCount": 0,
    }


def test_caller_below_the_top_50_gets_a_rank(client):
    for index in range(52):
        SignedInUser(client, str(index)).submit_score(index + 2)

    board = create_player(client, "Noor", 1).get_leaderboard()

    assert [entry["learnedCount"] for entry in board["entries"]] == list(range(53, 3, -1))
    assert board["me"]["rank"] == 53


@time_machine.travel(datetime(2027, 1, 11, 12, tzinfo=UTC))
def test_week_starts_on_monday(client):
    sunday, monday, tuesday = "2027-01-10", "2027-01-11", "2027-01-12"
    user = SignedInUser(client)
    for date, count in [(sunday, 1), (monday, 10), (tuesday, 100)]:
        user.submit_score(count, date)
        user.get_leaderboard(range="week", date=date)

    assert user.get_leaderboard(range="week", date=sunday)["me"]["learnedCount"] == 1
    assert user.get_leaderboard(range="week", date=monday)["me"]["learnedCount"] == 110


def test_day_board_holds_only_its_date(client):
    user = SignedInUser(client)
    for count, date in enumerate(list_current_dates(), 1):
        user.submit_score(count, date)

    assert user.get_leaderboard(range="day")["me"]["learnedCount"] == 2


@pytest.mark.parametrize("date", ["0001-01-01", "9999-12-31"])
def test_date_outside_the_window_is_refused(client, date):
    response = SignedInUser(client).send_request("GET", f"/leaderboard?range=week&date={date}")

    assert response.json()["code"] == "date_out_of_range"


def test_student_sees_other_people_under_generated_nicknames(client):
    noor, theo = create_player(client, "Noor", 9), create_player(client, "Theo", 5)
    noor.get_leaderboard(student=True)
    theo.get_leaderboard()

    board = theo.get_leaderboard(student=True)

    assert list_rows(board) == [(1, noor.generated_name, 9), (2, "Theo", 5)]


def test_new_score_shows_in_the_next_read(client):
    noor, theo = create_player(client, "Noor", 9), create_player(client, "Theo", 5)
    noor.get_leaderboard()

    theo.submit_score(10)

    assert list_rows(noor.get_leaderboard()) == [(1, "Theo", 10), (2, "Noor", 9)]


def test_reset_nickname_shows_in_the_next_read(client, resources):
    player, viewer = create_player(client, "Offensive", 9), SignedInUser(client)
    viewer.get_leaderboard()

    with resources.begin_session() as session:
        reset_display_name(session, user_id=player.user_id)

    assert list_rows(viewer.get_leaderboard()) == [(1, player.generated_name, 9)]


def test_deleted_account_leaves_the_board(client):
    noor, theo = create_player(client, "Noor", 9), create_player(client, "Theo", 5)
    theo.get_leaderboard()

    noor.send_request("DELETE", "/account")

    assert list_rows(theo.get_leaderboard()) == [(1, "Theo", 5)]


def test_concurrent_reads_and_writes_on_two_servers_end_in_right_totals(client, settings):
    def raise_score(player):
        for count in range(1, 16):
            player.submit_score(count)
            assert player.get_leaderboard()["me"]["learnedCount"] == count

    with TestClient(create_dev_app(settings)) as second_client, ThreadPoolExecutor(6) as executor:
        clients = [client, second_client] * 3
        players = [SignedInUser(client, str(index)) for index, client in enumerate(clients)]
        list(executor.map(raise_score, players))

    entries = players[0].get_leaderboard()["entries"]
    assert [entry["learnedCount"] for entry in entries] == [15] * 6


def test_query_counts_are_independent_of_the_row_count(client):
    player = create_player(client, "Noor", 1)

    def count_route_queries(learned_count):
        score_count = count_queries(lambda: player.submit_score(learned_count))
        return score_count, count_queries(player.get_leaderboard)

    player.get_leaderboard()
    expected_counts = count_route_queries(2)
    for index in range(30):
        SignedInUser(client, str(index)).submit_score(5)

    assert count_route_queries(3) == expected_counts


def test_seeding_twice_leaves_one_set_of_rivals_on_every_current_date(client, resources):
    user = SignedInUser(client)
    user.get_leaderboard()

    seed_rivals(resources)
    seed_rivals(resources)

    boards = [user.get_leaderboard(date=str(date)) for date in list_current_dates()]
    assert [board["participantCount"] for board in boards] == [RIVAL_COUNT] * 3
