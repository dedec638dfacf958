"""Keeps serialized, compressed response bodies in process for a few seconds."""

import asyncio
import gzip
import hashlib
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from http import HTTPStatus

from cachetools import LRUCache, TTLCache
from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel
from sqlmodel import Session

from quebao.resources import Resources

MAX_ENTRY_COUNT = 64

ModelLoader = Callable[[Session], BaseModel]


@dataclass(frozen=True)
class EncodedBody:
    plain: bytes
    compressed: bytes
    etag: str


class ResponseCache:
    def __init__(self, resources: Resources, *, ttl_seconds: float) -> None:
        self._resources = resources
        # Caching the task lets concurrent requests share one query and, in an outage, one failure.
        self._loads: TTLCache[Hashable, asyncio.Task[EncodedBody]] = TTLCache(
            MAX_ENTRY_COUNT, ttl_seconds
        )
        self._keys_by_query: LRUCache[bytes, Hashable] = LRUCache(MAX_ENTRY_COUNT)

    def find_response(self, request: Request) -> Response | None:
        """Answer `request` if `get_response` has seen its query string and that entry is fresh."""
        load = self._loads.get(self._keys_by_query.get(request.scope["query_string"]))
        if load is None or not load.done() or load.exception():
            return None
        return _build_response(request, load.result())

    async def get_response(
        self, request: Request, key: Hashable, load_model: ModelLoader
    ) -> Response:
        """Answer `request` from the entry for `key`, calling `load_model` if it has expired."""
        self._keys_by_query[request.scope["query_string"]] = key
        return _build_response(request, await self._get_body(key, load_model))

    async def _get_body(self, key: Hashable, load_model: ModelLoader) -> EncodedBody:
        load = self._loads.get(key)
        if load is None:
            load = asyncio.create_task(run_in_threadpool(self._load_body, load_model))
            self._loads[key] = load
        try:
            return await asyncio.shield(load)
        except Exception:
            self._loads.pop(key, None)
            raise

    def _load_body(self, load_model: ModelLoader) -> EncodedBody:
        with self._resources.begin_session() as session:
            plain = load_model(session).model_dump_json().encode()
        digest = hashlib.blake2b(plain, digest_size=16).hexdigest()
        return EncodedBody(plain, gzip.compress(plain, compresslevel=6), f'W/"{digest}"')


def _build_response(request: Request, body: EncodedBody) -> Response:
    headers = {"ETag": body.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if body.etag in request.headers.get("if-none-match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if "gzip" in request.headers.get("accept-encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(body.compressed, media_type="application/json", headers=headers)
    return Response(body.plain, media_type="application/json", headers=headers)
