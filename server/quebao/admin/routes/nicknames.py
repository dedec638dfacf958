from typing import Annotated

from fastapi import APIRouter, Form, Request, Response

from quebao.admin.access import ModeratorDep
from quebao.admin.notices import Notice
from quebao.admin.rendering import build_redirect, render_page
from quebao.admin.routes.parameters import PageNumber, ReturnUrl, SearchQuery
from quebao.admin.services import nicknames
from quebao.dependencies import SessionDep

router = APIRouter(prefix="/nicknames")


@router.get("")
def list_nicknames(
    request: Request,
    session: SessionDep,
    include_generated: bool = False,
    query: SearchQuery = "",
    page_number: PageNumber = 1,
) -> Response:
    page = nicknames.list_accounts(
        session, include_generated=include_generated, query=query, page_number=page_number
    )
    return render_page(request, "nicknames", page=page)


@router.post("/{user_id}/reset")
def reset_nickname(
    session: SessionDep,
    moderator: ModeratorDep,
    user_id: str,
    display_name: Annotated[str, Form()],
    return_url: ReturnUrl,
) -> Response:
    was_reset = nicknames.reset_nickname(
        session, moderator=moderator, user_id=user_id, expected_name=display_name
    )
    return build_redirect(return_url, Notice.NICKNAME_RESET if was_reset else Notice.STALE_NICKNAME)
