"""Normalization of a feed entry's text, link and date."""

import re
from datetime import datetime
from email.utils import parsedate_to_datetime
from html.parser import HTMLParser
from urllib.parse import urlsplit

from quebao.clock import TAIPEI
from quebao.stories.models import MAX_SOURCE_URL_LENGTH

BLOCK_TAGS = {"blockquote", "br", "div", "h1", "h2", "h3", "h4", "h5", "h6", "li", "p", "td", "tr"}
HIDDEN_TAGS = {"figcaption", "script", "style"}
INVISIBLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1b\x7f\xad\u200b-\u200f\u202a-\u202e\u2060\ufeff]")
BYLINE_PATTERN = re.compile(
    r"^(?:[（(〔【\[][^）)〕】\]]{0,40}(?:[日專]電|報導)[）)〕】\]]|記者\w{2,4}[／/]\w{2,8}?報導)\s*"
)
TRACKING_PARAMETER_PATTERN = re.compile(
    r"(?:utm_\w*|fbclid|gclid|dclid|msclkid|igshid|mc_cid|mc_eid|_ga)(?:=|$)", re.IGNORECASE
)


class _TextCollector(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.parts: list[str] = []
        self._is_hidden = False

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag in HIDDEN_TAGS:
            self._is_hidden = True
        elif tag in BLOCK_TAGS:
            self.parts.append(" ")

    def handle_endtag(self, tag: str) -> None:
        if tag in HIDDEN_TAGS:
            self._is_hidden = False
        elif tag in BLOCK_TAGS:
            self.parts.append(" ")

    def handle_data(self, data: str) -> None:
        if not self._is_hidden:
            self.parts.append(data)


def extract_text(html: str) -> str:
    """Return the visible text of `html` on one line."""
    collector = _TextCollector()
    # HTMLParser withholds text that ends in what could be a character reference, as "AT&T" does.
    collector.feed(html + " ")
    collector.close()
    return " ".join(INVISIBLE_PATTERN.sub("", "".join(collector.parts)).split())


def remove_byline(text: str) -> str:
    return BYLINE_PATTERN.sub("", text)


def normalize_link(link: str) -> str | None:
    """Return `link` without tracking parameters, or None unless it is a usable http(s) link."""
    try:
        parts = urlsplit(link.strip().replace(" ", "%20"))
    except ValueError:
        return None
    if parts.scheme not in {"http", "https"} or not parts.hostname or "@" in parts.netloc:
        return None
    # The other parameters are kept undecoded: they can be Big5, and can identify the article.
    parameters = [
        item for item in parts.query.split("&") if not TRACKING_PARAMETER_PATTERN.match(item)
    ]
    # A fragment identifies an article only as the route of a single-page site.
    fragment = parts.fragment if parts.fragment.startswith(("/", "!")) else ""
    url = parts._replace(
        netloc=parts.netloc.lower(), query="&".join(parameters), fragment=fragment
    ).geturl()
    return url if len(url) <= MAX_SOURCE_URL_LENGTH else None


def parse_timestamp(value: str) -> datetime | None:
    """Parse an ISO 8601 or RFC 822 `value`. With no zone, or with CST, it is Taipei time."""
    # The RFC 822 parser reads CST as US Central time, and -0000 as no zone.
    value = value.strip().replace("/", "-").replace(" CST", "").replace(" -0000", " +0000")
    for parse in (datetime.fromisoformat, parsedate_to_datetime):
        try:
            timestamp = parse(value)
            return timestamp.replace(tzinfo=timestamp.tzinfo or TAIPEI).astimezone(TAIPEI)
        except (ValueError, OverflowError):
            continue
    return None
