"""Reads an RSS, Atom or RDF feed from an address or a file."""

import time
from dataclasses import dataclass
from datetime import datetime
from io import BytesIO
from pathlib import Path
from typing import Any

import feedparser
import httpx

from quebao.pipeline.errors import FeedError
from quebao.pipeline.feed_fields import extract_text, normalize_link, parse_timestamp, remove_byline

FEED_TIMEOUT_SECONDS = 20.0
MAX_FEED_BYTES = 5 * 1024 * 1024
USER_AGENT = "Quebao/1.0 (feed reader)"
# feedparser ends with these when the declared encoding fails. They garble Chinese text.
FALLBACK_ENCODINGS = {"windows-1252", "iso-8859-2"}


@dataclass(frozen=True)
class FeedItem:
    title: str
    summary: str
    url: str | None
    published_at: datetime | None
    author: str | None


@dataclass(frozen=True)
class Feed:
    title: str
    items: list[FeedItem]


def read_feed(address: str, *, timeout_seconds: float = FEED_TIMEOUT_SECONDS) -> Feed:
    """Return the feed at `address`, an http(s) URL or a path, or raise `FeedError`."""
    if address.lower().startswith(("http://", "https://")):
        content, headers = _download_feed(address, timeout_seconds)
    else:
        content, headers = _read_file(Path(address)), {}
    if not content:
        raise FeedError("the feed is empty (0 bytes)")
    if len(content) > MAX_FEED_BYTES:
        raise FeedError(f"the feed is larger than {MAX_FEED_BYTES} bytes")
    return _parse_feed(content, headers)


def _read_file(path: Path) -> bytes:
    try:
        with path.open("rb") as file:
            return file.read(MAX_FEED_BYTES + 1)
    except OSError as error:
        raise FeedError(f"the file cannot be read: {error.strerror}") from None


def _download_feed(url: str, timeout_seconds: float) -> tuple[bytes, dict[str, str]]:
    """Return the body, cut soon after MAX_FEED_BYTES, and the headers that feedparser needs."""
    # httpx applies its timeout to each read, so a slow stream needs a deadline too.
    deadline = time.monotonic() + timeout_seconds
    content = bytearray()
    try:
        with httpx.stream(
            "GET",
            url,
            headers={"User-Agent": USER_AGENT},
            timeout=timeout_seconds,
            follow_redirects=True,
        ) as response:
            if not response.is_success:
                raise FeedError(f"the server answered HTTP {response.status_code}")
            for chunk in response.iter_bytes():
                content += chunk
                if len(content) > MAX_FEED_BYTES:
                    break
                if time.monotonic() > deadline:
                    raise TimeoutError
    except (httpx.TimeoutException, TimeoutError):
        raise FeedError(f"the feed did not arrive within {timeout_seconds:g} seconds") from None
    except (httpx.HTTPError, httpx.InvalidURL, UnicodeError) as error:
        raise FeedError(f"the request failed: {error}") from None
    return bytes(content), {
        "content-location": str(response.url),
        "content-type": f"application/xml; charset={response.charset_encoding or ''}",
    }


def _parse_feed(content: bytes, headers: dict[str, str]) -> Feed:
    try:
        # Given bytes instead of a stream, feedparser first tries them as a file name.
        document = feedparser.parse(
            BytesIO(content),
            response_headers=headers,
            sanitize_html=False,
            resolve_relative_uris=False,
        )
        title = extract_text(document.feed.get("title", ""))
        items = [_build_item(entry) for entry in document.entries]
    # Both parsers raise these on malformed markup, such as "&#xD800;" or "<![x[".
    except (AssertionError, OverflowError, ValueError) as error:
        raise FeedError(f"the feed is malformed: {error}") from None
    if not document.get("version"):
        kind = "an HTML page" if b"<html" in content[:2048].lower() else "the content"
        raise FeedError(f"{kind} is not an RSS, Atom or RDF feed")
    if document.bozo and document.encoding in FALLBACK_ENCODINGS:
        raise FeedError("the feed is not in the encoding that it declares (UTF-8 if none)")
    if document.bozo and not items:
        raise FeedError(f"the feed is malformed: {document.bozo_exception}")
    return Feed(title=title, items=items)


def _build_item(entry: dict[str, Any]) -> FeedItem:
    bodies = [entry.get("summary", ""), *(part["value"] for part in entry.get("content", []))]
    timestamps = (entry[key] for key in ("published", "updated") if key in entry)
    title = entry.get("title", "")
    if entry.get("title_detail", {}).get("type") == "text/plain":
        title = title.replace("<", "&lt;")
    return FeedItem(
        title=extract_text(title),
        summary=remove_byline(max(map(extract_text, bodies), key=len)),
        url=normalize_link(entry.get("feedburner_origlink") or entry.get("link", "")),
        published_at=parse_timestamp(next(filter(None, timestamps), "")),
        author=extract_text(entry.get("author_detail", {}).get("name", "")) or None,
    )
