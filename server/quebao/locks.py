import hashlib
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, func, select


@contextmanager
def acquire_lock(engine: Engine, name: str, *, timeout_seconds: int = 0) -> Iterator[bool]:
    """Yield whether the lock `name` was acquired. MySQL releases it if this process is killed."""
    # Lock names are shared by all databases of a server, and have at most 64 characters.
    key = hashlib.sha256(f"{engine.url.database}:{name}".encode()).hexdigest()
    with engine.connect() as connection:
        try:
            yield bool(connection.scalar(select(func.get_lock(key, timeout_seconds))))
        finally:
            connection.execute(select(func.release_lock(key)))


@contextmanager
def wait_for_lock(engine: Engine, name: str, *, timeout_seconds: int = 60) -> Iterator[None]:
    with acquire_lock(engine, name, timeout_seconds=timeout_seconds) as is_acquired:
        if not is_acquired:
            raise TimeoutError(f"lock {name!r} was not released within {timeout_seconds} seconds")
        yield
