import logging
from http import HTTPStatus

import kombu.exceptions
from fastapi import APIRouter, HTTPException, Request, Response
from starlette.datastructures import UploadFile

from quebao.admin.access import ModeratorDep, VerifiedFormDep
from quebao.admin.models import UploadStatus
from quebao.admin.notices import Notice
from quebao.admin.rendering import build_redirect, build_url, render_page
from quebao.admin.routes.parameters import PageNumber
from quebao.admin.services import uploads
from quebao.admin.tasks import LOAD_UPLOADS_TASK
from quebao.dependencies import ResourcesDep, SessionDep
from quebao.dictionary.archive import MAX_PACKED_BYTES

logger = logging.getLogger(__name__)

UPLOAD_URL = build_url("/dictionary")

router = APIRouter(prefix="/dictionary")


@router.get("")
def show_dictionary(
    request: Request,
    session: SessionDep,
    status: UploadStatus | None = None,
    page_number: PageNumber = 1,
) -> Response:
    return render_page(
        request,
        "dictionary",
        page=uploads.list_uploads(session, status=status, page_number=page_number),
        entry_counts=uploads.count_entries_by_dictionary(session),
    )


# FastAPI would read a declared `UploadFile` parameter before it checks the session.
@router.post("")
def upload_dictionary(
    resources: ResourcesDep, moderator: ModeratorDep, form: VerifiedFormDep
) -> Response:
    file = form.get("file")
    if not isinstance(file, UploadFile) or not file.size:
        return build_redirect(UPLOAD_URL, Notice.UPLOAD_EMPTY)
    if file.size > MAX_PACKED_BYTES:
        raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
    with resources.begin_session() as session:
        uploads.store_upload(
            session, moderator=moderator, file_name=file.filename or "", file=file.file
        )
    try:
        resources.celery.send_task(LOAD_UPLOADS_TASK)
    except kombu.exceptions.OperationalError:
        logger.warning("Redis is unavailable; the upload waits for the scheduled task")
    return build_redirect(UPLOAD_URL, Notice.UPLOAD_QUEUED)
