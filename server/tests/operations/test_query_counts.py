"""Routes that have no such test beside their feature's."""

from functools import partial

import pytest
from fastapi.testclient import TestClient

from benchmarks.bench_routes import CONSOLE_PATHS, send_report, send_request
from benchmarks.dataset import DatasetSize, insert_dataset
from benchmarks.harness import open_empty_storage
from dev.app import create_dev_app
from tests.accounts.users import SignedInUser, count_queries
from tests.admin.pages import start_moderator_session

PATHS = ("/stories", "/stories?student=true", "/idioms", "/idioms/{idiom}", *CONSOLE_PATHS)
OPERATIONS = {
    **{path: partial(send_request, method="GET", path=path) for path in PATHS},
    "POST /reports": send_report,
    "POST /auth/login": SignedInUser,
    "PATCH /account": lambda client: SignedInUser(client).set_name("Noor"),
    "GET /leaderboard with a rebuild": lambda client: SignedInUser(client).get_leaderboard(),
}


def count_queries_by_operation(row_count):
    size = DatasetSize(
        generated_idiom_count=row_count,
        story_count=row_count,
        report_count=row_count,
        account_count=row_count,
        run_count=row_count,
    )
    with (
        open_empty_storage("queries") as resources,
        TestClient(create_dev_app(resources.settings)) as client,
    ):
        insert_dataset(resources, size)
        start_moderator_session(client, resources, "mei@example.com")
        # Opening the first connection sends queries of its own.
        client.get("/health")
        return {name: count_queries(partial(send, client)) for name, send in OPERATIONS.items()}


@pytest.fixture(scope="module")
def query_counts():
    return count_queries_by_operation(2), count_queries_by_operation(60)


@pytest.mark.parametrize("name", OPERATIONS)
def test_query_count_is_independent_of_the_row_count(query_counts, name):
    small_counts, large_counts = query_counts

    assert large_counts[name] == small_counts[name] > 0
