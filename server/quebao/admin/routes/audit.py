from fastapi import APIRouter, Request, Response

from quebao.admin.models import TargetType
from quebao.admin.rendering import render_page
from quebao.admin.routes.parameters import PageNumber, SearchQuery
from quebao.admin.services import audit
from quebao.dependencies import SessionDep

router = APIRouter()


@router.get("/history")
def list_audit_entries(
    request: Request,
    session: SessionDep,
    target_type: TargetType | None = None,
    target_id: str | None = None,
    query: SearchQuery = "",
    page_number: PageNumber = 1,
) -> Response:
    page = audit.list_audit_entries(
        session, target_type=target_type, target_id=target_id, query=query, page_number=page_number
    )
    return render_page(request, "history", page=page)
