from typing import Annotated

from fastapi import APIRouter, Query

from quebao.accounts.dependencies import SessionIdDep
from quebao.accounts.sessions import get_session_account
from quebao.dependencies import SessionDep
from quebao.sync.schemas import ChangeBatch, ChangePage, PushResult
from quebao.sync.service import load_change_page, store_change_batch

MAX_SAFE_INTEGER = 2**53 - 1

router = APIRouter(tags=["sync"])


@router.get("/sync")
def pull_changes(
    session: SessionDep,
    session_id: SessionIdDep,
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)] = 0,
) -> ChangePage:
    """Return up to 500 records that changed after the cursor `since`."""
    account = get_session_account(session, session_id=session_id)
    return load_change_page(session, account=account, since=since)


@router.post("/sync")
def push_changes(session: SessionDep, session_id: SessionIdDep, batch: ChangeBatch) -> PushResult:
    """Merge the records into the account. Sending a batch again changes nothing."""
    account = get_session_account(session, session_id=session_id, for_update=True)
    return store_change_batch(session, account=account, batch=batch)
