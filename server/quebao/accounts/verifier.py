from typing import Protocol

from quebao.settings import Settings


class TokenVerifier(Protocol):
    pass


def create_token_verifier(settings: Settings) -> TokenVerifier:
    raise NotImplementedError
