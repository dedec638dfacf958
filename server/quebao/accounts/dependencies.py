from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from quebao.accounts.errors import InvalidSessionError
from quebao.accounts.sessions import decode_session_id
from quebao.accounts.verifier import TokenVerifier
from quebao.dependencies import ResourcesDep

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_session_id(resources: ResourcesDep, bearer: BearerDep) -> str:
    if bearer is None:
        raise InvalidSessionError("the Authorization header has no Bearer token")
    return decode_session_id(settings=resources.settings, session_token=bearer.credentials)


SessionIdDep = Annotated[str, Depends(get_session_id)]


async def get_token_verifier(request: Request) -> TokenVerifier:
    verifier: TokenVerifier = request.app.state.token_verifier
    return verifier


TokenVerifierDep = Annotated[TokenVerifier, Depends(get_token_verifier)]
