import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from sqlalchemy import ColumnElement, SQLColumnExpression
from sqlmodel import Session, func, or_, select
from sqlmodel.sql.expression import SelectOfScalar

DEFAULT_PAGE_SIZE = 24
# Unlike the tables' collation, this one ignores case and tone marks.
SEARCH_COLLATION = "utf8mb4_unicode_520_ci"

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    rows: Sequence[ItemT]
    number: int
    page_count: int
    total_row_count: int


def load_page(
    session: Session,
    statement: SelectOfScalar[ItemT],
    *,
    page_number: int,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> Page[ItemT]:
    """Return one page of `statement`. An out-of-range `page_number` gives the nearest page."""
    row_count = count_rows(session, statement)
    page_count = max(1, math.ceil(row_count / page_size))
    number = min(max(page_number, 1), page_count)
    rows = session.exec(statement.offset((number - 1) * page_size).limit(page_size)).all()
    return Page(rows, number, page_count, row_count)


def count_rows(session: Session, statement: SelectOfScalar[ItemT]) -> int:
    return session.exec(select(func.count()).select_from(statement.order_by(None).subquery())).one()


def build_search_condition(query: str, *columns: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """Return the condition that one of the text `columns` contains `query`."""
    return or_(
        *(
            column.collate(SEARCH_COLLATION).contains(query.strip(), autoescape=True)
            for column in columns
        )
    )
