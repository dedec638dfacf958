from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from quebao.dependencies import SessionDep
from quebao.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: SessionDep) -> Health:
    session.exec(select(1))
    return Health(status="ok")
