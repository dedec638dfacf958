from quebao.middleware import MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


def test_body_at_the_limit_reaches_validation(client):
    response = client.post("/reports", content=b"{}".ljust(MAX_BODY_BYTES), headers=JSON_HEADERS)

    assert response.status_code == 422


def test_larger_body_is_refused_with_the_limit(client):
    response = client.post("/reports", content=bytes(MAX_BODY_BYTES + 1), headers=JSON_HEADERS)

    assert response.status_code == 413
    assert "4,194,304 bytes" in response.json()["message"]


def test_larger_body_without_a_content_length_is_refused(client):
    chunks = iter([bytes(MAX_BODY_BYTES), b" "])

    assert client.post("/reports", content=chunks, headers=JSON_HEADERS).status_code == 413
