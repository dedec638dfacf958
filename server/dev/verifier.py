class StubTokenVerifier:
    pass
