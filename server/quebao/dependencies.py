from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel import Session

from quebao.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]


def get_session(resources: ResourcesDep) -> Iterator[Session]:
    with resources.begin_session() as session:
        yield session


# The "function" scope commits before the response is sent, so a 2xx answer means stored.
SessionDep = Annotated[Session, Depends(get_session, scope="function")]
