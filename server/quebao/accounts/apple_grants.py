"""Stores Apple's refresh tokens at sign-in and revokes them after account deletion."""

import logging

from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, col, delete, select

from quebao.accounts.errors import ProviderUnavailableError
from quebao.accounts.models import AppleGrant
from quebao.accounts.verifier import TokenVerifier
from quebao.resources import Resources

logger = logging.getLogger(__name__)


def fetch_refresh_token(
    verifier: TokenVerifier, *, client_id: str, authorization_code: str
) -> str | None:
    """Return None if Apple fails: the ID token has already proved the identity."""
    try:
        return verifier.exchange_apple_code(
            client_id=client_id, authorization_code=authorization_code
        )
    except ProviderUnavailableError as error:
        logger.warning("signing in without a refresh token: %s", error)
        return None


def store_grant(session: Session, *, user_id: str, client_id: str, refresh_token: str) -> None:
    session.exec(
        insert(AppleGrant)
        .values(user_id=user_id, client_id=client_id, refresh_token=refresh_token)
        .on_duplicate_key_update(refresh_token=refresh_token)
    )


def list_grants(session: Session, *, user_id: str | None) -> list[AppleGrant]:
    """Return the grants of `user_id`; None selects the grants of deleted accounts."""
    return list(session.exec(select(AppleGrant).where(AppleGrant.user_id == user_id)))


def revoke_grants(
    resources: Resources, *, verifier: TokenVerifier, grants: list[AppleGrant]
) -> None:
    """Revoke and delete each of `grants`. One that Apple does not confirm stays for a retry."""
    for grant in grants:
        try:
            verifier.revoke_apple_token(
                client_id=grant.client_id, refresh_token=grant.refresh_token
            )
        except ProviderUnavailableError as error:
            logger.warning("grant %s is not revoked yet: %s", grant.id, error)
            continue
        with resources.begin_session() as session:
            session.exec(delete(AppleGrant).where(col(AppleGrant.id) == grant.id))


def revoke_orphaned_grants(resources: Resources, *, verifier: TokenVerifier) -> None:
    with resources.begin_session() as session:
        grants = list_grants(session, user_id=None)
    revoke_grants(resources, verifier=verifier, grants=grants)
