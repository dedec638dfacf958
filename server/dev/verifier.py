from quebao.accounts.id_tokens import Identity
from quebao.accounts.models import MAX_CLAIM_LENGTH, Provider

# A test that needs an account of its own sends the ID token "subject:<name>".
SUBJECT_PREFIX = "subject:"
DEFAULT_SUBJECT = "test-account"


class StubTokenVerifier:
    """Accepts any ID token, and gives one fixed account per provider."""

    def verify_id_token(self, *, provider: Provider, id_token: str, nonce: str | None) -> Identity:
        subject = (
            id_token[:MAX_CLAIM_LENGTH] if id_token.startswith(SUBJECT_PREFIX) else DEFAULT_SUBJECT
        )
        return Identity(subject=subject, client_id="stub-client")

    def exchange_apple_code(self, *, client_id: str, authorization_code: str) -> str:
        return "stub-refresh-token"

    def revoke_apple_token(self, *, client_id: str, refresh_token: str) -> None:
        pass
