"""The engine, the base class of all tables, and shared column types."""

import json
from enum import StrEnum
from functools import partial
from typing import Any

from sqlalchemy import Column, Engine, Enum, exc, make_url
from sqlmodel import SQLModel, create_engine

# A server can default to utf8mb3, and the _ai_ci collations make "mā" equal "mǎ".
CHARSET = "utf8mb4"
COLLATION = "utf8mb4_bin"
TABLE_OPTIONS = {"mysql_charset": CHARSET, "mysql_collate": COLLATION}
# MySQL is unreachable, or so slow that the pool has no free connection.
DATABASE_OUTAGE_ERRORS = (exc.InterfaceError, exc.OperationalError, exc.TimeoutError)

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
}


class TableModel(SQLModel):
    """A table that sets its own `__table_args__` ends that tuple with `TABLE_OPTIONS`."""

    __table_args__: Any = TABLE_OPTIONS


def build_enum_column(enum_type: type[StrEnum], *, nullable: bool = False) -> Column[str]:
    """Return a VARCHAR column that stores the members' values; the default stores their names."""
    column_type = Enum(
        enum_type,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(column_type, nullable=nullable)


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="mysql+pymysql"),
        connect_args={"charset": CHARSET, "collation": COLLATION, "connect_timeout": 5},
        # A transaction that waited for a row lock must see what the lock's holder committed.
        isolation_level="READ COMMITTED",
        json_serializer=partial(json.dumps, ensure_ascii=False),
        # Statement parameters include users' notes, which must stay out of logged exceptions.
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=10,
        max_overflow=30,
    )
