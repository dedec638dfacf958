from sqlmodel import Session, col, select

from quebao.accounts.models import Account
from quebao.accounts.service import reset_display_name
from quebao.admin.listing import Page, build_search_condition, load_page
from quebao.admin.models import AuditAction, Moderator, TargetType
from quebao.admin.services.audit import AuditTarget, list_changes, record_action


def list_accounts(
    session: Session, *, include_generated: bool, query: str, page_number: int
) -> Page[Account]:
    statement = select(Account).order_by(col(Account.created_at).desc(), Account.id)
    if not include_generated:
        statement = statement.where(Account.display_name != Account.generated_name)
    if query:
        statement = statement.where(build_search_condition(query, col(Account.display_name)))
    return load_page(session, statement, page_number=page_number)


def reset_nickname(
    session: Session, *, moderator: Moderator, user_id: str, expected_name: str
) -> bool:
    """Reset the account's nickname, and return False if it is no longer `expected_name`."""
    account = session.get(Account, user_id, with_for_update=True)
    if account is None or account.display_name != expected_name:
        return False
    new_name = reset_display_name(session, user_id=user_id).display_name
    record_action(
        session,
        moderator=moderator,
        action=AuditAction.RESET,
        # The entry outlives the account, so it holds no user id.
        target=AuditTarget(TargetType.NICKNAME, new_name),
        changes=list_changes({"display_name": expected_name}, {"display_name": new_name}),
    )
    return True
