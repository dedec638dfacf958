"""A signed-in client, shared by the account, sync and leaderboard tests."""

from datetime import UTC, datetime
from unittest.mock import patch

from pymysql.connections import Connection

from dev.verifier import SUBJECT_PREFIX


def get_utc_date():
    return datetime.now(UTC).date()


def count_queries(operation):
    """Return the number of statements that the driver sends to MySQL during `operation`."""
    with patch.object(Connection, "query", autospec=True, side_effect=Connection.query) as query:
        operation()
    return query.call_count


class SignedInUser:
    def __init__(self, client, subject="user"):
        body = {"provider": "google", "idToken": SUBJECT_PREFIX + subject}
        result = client.post("/auth/login", json=body).raise_for_status().json()
        self.client = client
        self.user_id = result["userId"]
        self.generated_name = result["displayName"]
        self.token = result["sessionToken"]

    def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", "Content-Type": "application/json"}
        return self.client.request(method, path, headers=headers, **options)

    def fetch_json(self, method, path, **options):
        return self.send_request(method, path, **options).raise_for_status().json()

    def set_name(self, display_name):
        return self.fetch_json("PATCH", "/account", json={"displayName": display_name})

    def push_changes(self, favorites=(), wrong_items=()):
        body = {"favorites": favorites, "wrongItems": wrong_items}
        return self.fetch_json("POST", "/sync", json=body)

    def pull_changes(self, since=0):
        return self.fetch_json("GET", "/sync", params={"since": since})

    def submit_score(self, learned_count, date=None):
        body = {"date": str(date or get_utc_date()), "learnedCount": learned_count}
        return self.fetch_json("POST", "/score", json=body)

    def get_leaderboard(self, **parameters):
        parameters = {"date": str(get_utc_date())} | parameters
        return self.fetch_json("GET", "/leaderboard", params=parameters)
