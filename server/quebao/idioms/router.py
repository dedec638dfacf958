from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from quebao.dependencies import SessionDep
from quebao.idioms import service
from quebao.idioms.schemas import IdiomCatalog, IdiomDetail
from quebao.languages import Language
from quebao.response_cache import ResponseCache

CATALOG_TTL_SECONDS = 60

router = APIRouter(tags=["idioms"])


@router.get("/idioms", response_model=IdiomCatalog)
async def list_idioms(request: Request, lang: Language = Language.ZH_HANT) -> Response:
    cache: ResponseCache = request.app.state.catalog_cache
    return await cache.get_response(
        request, lang, lambda session: service.get_catalog(session, language=lang)
    )


@router.get("/idioms/{id}")
def get_idiom(session: SessionDep, idiom_id: Annotated[str, Path(alias="id")]) -> IdiomDetail:
    return service.get_idiom_detail(session, idiom_id=idiom_id)
