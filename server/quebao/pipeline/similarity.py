"""Recognizes one event under similar titles. Triage catches those that are worded differently."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache
from itertools import pairwise

# The Dice coefficient of two titles' character bigrams.
MIN_SIMILARITY = 0.6


def find_similar_title(title: str, other_titles: Iterable[str]) -> str | None:
    bigrams = _build_bigrams(title)
    for other_title in other_titles:
        other_bigrams = _build_bigrams(other_title)
        total_count = len(bigrams) + len(other_bigrams)
        if total_count and 2 * len(bigrams & other_bigrams) / total_count >= MIN_SIMILARITY:
            return other_title
    return None


@lru_cache(maxsize=4096)
def _build_bigrams(title: str) -> frozenset[tuple[str, str]]:
    normalized = unicodedata.normalize("NFKC", title).casefold().replace("臺", "台")
    return frozenset(pairwise(re.sub(r"\W", "", normalized)))
