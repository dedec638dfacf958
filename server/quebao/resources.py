"""The connections that one process shares: an API process, a worker or a command."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache

from celery import Celery
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import Engine
from sqlmodel import Session

from quebao.clock import TAIPEI
from quebao.database import create_database_engine
from quebao.settings import Settings, load_settings

REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: Engine
    redis: Redis
    celery: Celery

    @contextmanager
    def begin_session(self) -> Iterator[Session]:
        """Yield a session that commits on exit and rolls back on an exception."""
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            yield session

    def build_redis_key(self, *parts: str) -> str:
        return self.settings.redis_key_prefix + ":".join(parts)

    def close(self) -> None:
        self.celery.close()
        self.redis.close()
        self.engine.dispose()


def create_celery(settings: Settings) -> Celery:
    celery = Celery("quebao", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
        timezone=TAIPEI.key,
        task_ignore_result=True,
        # Tasks are idempotent, so the task of a killed worker is delivered again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
    )
    return celery


def create_resources(settings: Settings) -> Resources:
    return Resources(
        settings=settings,
        engine=create_database_engine(settings.database_url),
        redis=Redis.from_url(
            settings.redis_url,
            decode_responses=True,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=1),
        ),
        celery=create_celery(settings),
    )


@cache
def get_worker_resources() -> Resources:
    """Return this worker process's resources. The first task creates them, after the fork."""
    return create_resources(load_settings())
