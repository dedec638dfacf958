"""Request limits, counted in Redis across all API processes."""

import logging
import time
from http import HTTPStatus

from fastapi import Request
from limits import RateLimitItem
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from quebao.errors import DomainError
from quebao.resources import Resources

logger = logging.getLogger(__name__)


class RateLimitError(DomainError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, limit: RateLimitItem, *, retry_after_seconds: int) -> None:
        super().__init__(f"the limit of {limit} is exceeded")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class RateLimiter:
    def __init__(self, resources: Resources) -> None:
        storage = RedisStorage(
            resources.settings.redis_url,
            connection_pool=resources.redis.connection_pool,
            key_prefix=resources.build_redis_key("rate-limit"),
        )
        self._shared_counter = FixedWindowRateLimiter(storage)
        self._process_counter = FixedWindowRateLimiter(MemoryStorage())

    def count_request(self, limit: RateLimitItem, *identifiers: str) -> None:
        """Count one request under `identifiers`, and raise `RateLimitError` above `limit`."""
        try:
            _enforce_limit(self._shared_counter, limit, identifiers)
        except RedisError:
            logger.warning("Redis is unavailable; counting requests in this process")
            _enforce_limit(self._process_counter, limit, identifiers)


def _enforce_limit(
    counter: FixedWindowRateLimiter, limit: RateLimitItem, identifiers: tuple[str, ...]
) -> None:
    if not counter.hit(limit, *identifiers):
        reset_time = counter.get_window_stats(limit, *identifiers).reset_time
        raise RateLimitError(limit, retry_after_seconds=max(1, round(reset_time - time.time())))


def limit_by_address(request: Request, limit: RateLimitItem, *, scope: str) -> None:
    """Count `request` against its client's address, which uvicorn takes from a trusted proxy."""
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    rate_limiter.count_request(limit, scope, request.client.host if request.client else "unknown")
