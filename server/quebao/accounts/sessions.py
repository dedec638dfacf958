"""Session tokens: signed JWTs that name a revocable `AccountSession` row."""

from datetime import timedelta
from uuid import uuid4

import jwt
from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, select

from quebao.accounts.errors import ExpiredSessionError, RevokedSessionError
from quebao.accounts.models import Account, AccountSession
from quebao.clock import get_epoch_ms
from quebao.settings import Settings

SESSION_LIFETIME = timedelta(days=365)
ALGORITHM = "HS256"
AUDIENCE = "quebao-api"

# FOR UPDATE would lock a joined session row before the account, the reverse of deletion's order.
IS_SESSION_ACCOUNT = (
    Account.id
    == select(AccountSession.user_id)
    .where(AccountSession.id == bindparam("session_id"))
    .scalar_subquery()
)
ACCOUNT_QUERY = select(Account).where(IS_SESSION_ACCOUNT)


def create_session_token(session: Session, *, settings: Settings, user_id: str) -> str:
    now = get_epoch_ms()
    session.exec(
        delete(AccountSession).where(
            col(AccountSession.user_id) == user_id, col(AccountSession.expires_at) < now
        )
    )
    expires_at = now + SESSION_LIFETIME // timedelta(milliseconds=1)
    session_id = uuid4().hex
    session.add(AccountSession(id=session_id, user_id=user_id, expires_at=expires_at))
    claims = {"jti": session_id, "aud": AUDIENCE, "exp": expires_at // 1000}
    return jwt.encode(claims, _load_signing_key(settings))


def decode_session_id(*, settings: Settings, session_token: str) -> str:
    try:
        claims = jwt.decode(session_token, _load_signing_key(settings), audience=AUDIENCE)
    except jwt.InvalidTokenError:
        raise ExpiredSessionError("the session token is invalid or expired") from None
    return str(claims["jti"])


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.session_secret.get_secret_value(), ALGORITHM)


def get_session_account(session: Session, *, session_id: str, for_update: bool = False) -> Account:
    """Return the account of `session_id`; `for_update` locks it until the transaction ends.

    Routes call this themselves. As a dependency it would hold a connection while the route waits
    for a thread, which deadlocks once all threads wait for connections.
    """
    statement = ACCOUNT_QUERY.with_for_update() if for_update else ACCOUNT_QUERY
    account = session.exec(statement, params={"session_id": session_id}).first()
    if account is None:
        raise RevokedSessionError
    return account


def revoke_session(session: Session, *, session_id: str) -> None:
    session.exec(delete(AccountSession).where(col(AccountSession.id) == session_id))
