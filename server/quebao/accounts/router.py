from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Request
from limits import RateLimitItemPerMinute

from quebao.accounts import apple_grants, service
from quebao.accounts.dependencies import SessionIdDep, TokenVerifierDep
from quebao.accounts.models import Account, Provider
from quebao.accounts.schemas import AccountProfile, AccountUpdate, LoginRequest, LoginResult
from quebao.accounts.sessions import create_session_token, get_session_account, revoke_session
from quebao.dependencies import ResourcesDep, SessionDep
from quebao.leaderboard.rankings import erase_ranking_member
from quebao.rate_limit import limit_by_address

# Several school classes can sign in at once from one address.
LOGIN_LIMIT = RateLimitItemPerMinute(300)

router = APIRouter(tags=["accounts"])


@router.post("/auth/login")
def log_in(
    request: Request,
    resources: ResourcesDep,
    session: SessionDep,
    verifier: TokenVerifierDep,
    login: LoginRequest,
) -> LoginResult:
    limit_by_address(request, LOGIN_LIMIT, scope="login")
    identity = verifier.verify_id_token(
        provider=login.provider, id_token=login.id_token, nonce=login.nonce
    )
    # Apple is called before the first query, so no connection or lock waits for it.
    refresh_token = None
    if login.provider is Provider.APPLE and login.authorization_code:
        refresh_token = apple_grants.fetch_refresh_token(
            verifier, client_id=identity.client_id, authorization_code=login.authorization_code
        )
    account = service.get_or_create_account(
        session, provider=login.provider, subject=identity.subject
    )
    if refresh_token:
        apple_grants.store_grant(
            session, user_id=account.id, client_id=identity.client_id, refresh_token=refresh_token
        )
    return LoginResult(
        session_token=create_session_token(
            session, settings=resources.settings, user_id=account.id
        ),
        **dict(_build_profile(account)),
    )


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
def log_out(session: SessionDep, session_id: SessionIdDep) -> None:
    revoke_session(session, session_id=session_id)


@router.get("/account")
def get_account(session: SessionDep, session_id: SessionIdDep) -> AccountProfile:
    return _build_profile(get_session_account(session, session_id=session_id))


@router.patch("/account")
def update_account(
    session: SessionDep, session_id: SessionIdDep, update: AccountUpdate
) -> AccountProfile:
    account = get_session_account(session, session_id=session_id, for_update=True)
    service.set_display_name(session, account=account, display_name=update.display_name)
    return _build_profile(account)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(
    resources: ResourcesDep,
    session: SessionDep,
    session_id: SessionIdDep,
    verifier: TokenVerifierDep,
    background_tasks: BackgroundTasks,
) -> None:
    account = get_session_account(session, session_id=session_id, for_update=True)
    grants = apple_grants.list_grants(session, user_id=account.id)
    service.delete_account_records(session, account=account)
    background_tasks.add_task(erase_ranking_member, resources, user_id=account.id)
    background_tasks.add_task(
        apple_grants.revoke_grants, resources, verifier=verifier, grants=grants
    )


def _build_profile(account: Account) -> AccountProfile:
    return AccountProfile(
        user_id=account.id, provider=account.provider, display_name=account.display_name
    )
