import pytest

from tests.accounts.users import SignedInUser


@pytest.fixture
def user(client):
    return SignedInUser(client)
