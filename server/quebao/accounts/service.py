from uuid import NAMESPACE_URL, uuid5

from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, select

from quebao.accounts.display_names import generate_display_name
from quebao.accounts.models import Account, Provider
from quebao.clock import get_epoch_ms
from quebao.errors import NotFoundError
from quebao.leaderboard.scores import delete_scores
from quebao.leaderboard.versions import increment_version


def get_or_create_account(session: Session, *, provider: Provider, subject: str) -> Account:
    name = generate_display_name()
    account = Account(
        # After a deletion, another phone can still hold unsent notes under this id.
        id=uuid5(NAMESPACE_URL, f"quebao:{provider}:{subject}").hex,
        provider=provider,
        subject=subject,
        display_name=name,
        generated_name=name,
        created_at=get_epoch_ms(),
    )
    # The no-op update makes concurrent first sign-ins share one row.
    session.exec(
        insert(Account).values(account.model_dump()).on_duplicate_key_update(subject=subject)
    )
    return session.exec(
        select(Account).where(Account.provider == provider, Account.subject == subject)
    ).one()


def set_display_name(session: Session, *, account: Account, display_name: str) -> None:
    if display_name != account.display_name:
        account.display_name = display_name
        session.flush()
        increment_version(session)


def reset_display_name(session: Session, *, user_id: str) -> Account:
    """Give the account its generated nickname again."""
    account = session.get(Account, user_id, with_for_update=True, populate_existing=True)
    if account is None:
        raise NotFoundError(f"user_id {user_id!r} has no account")
    set_display_name(session, account=account, display_name=account.generated_name)
    return account


def delete_account_records(session: Session, *, account: Account) -> None:
    """Delete `account`. Foreign keys delete its sessions and synced records."""
    delete_scores(session, user_ids=[account.id])
    session.delete(account)
