from tests.accounts.users import SignedInUser


def create_player(client, name, learned_count):
    player = SignedInUser(client, name)
    player.set_name(name)
    player.submit_score(learned_count)
    return player


def list_rows(board):
    return [
        (entry["rank"], entry["displayName"], entry["learnedCount"]) for entry in board["entries"]
    ]
