import pytest


@pytest.mark.parametrize("path", ["/sync", "/account", "/leaderboard?range=day"])
def test_account_answers_are_not_stored_by_http_caches(client, path):
    login = client.post("/auth/login", json={"provider": "google", "idToken": "any"}).json()

    response = client.get(path, headers={"Authorization": f"Bearer {login['sessionToken']}"})

    assert (response.status_code, response.headers["cache-control"]) == (200, "no-store")
