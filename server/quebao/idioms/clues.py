"""Excerpts a dictionary's sense for cards, quizzes and crosswords."""

import re

# Polarity labels, citations, and hints on a character's reading.
NOTE_PATTERN = re.compile(
    r"(?<=。)(?:多[具含])?[褒貶]義。?|(?<=。)(?:語或?[本出]|典出)[^。]*。?|（.，音[^）]*）"
)
SENTENCE_PATTERN = re.compile(r"[^。]+(?:。[」』）]*)?")


def excerpt_clue(meaning: str, *, headword: str) -> str:
    """Return the part of `meaning` that explains `headword` without quoting it."""
    meaning = NOTE_PATTERN.sub("", meaning)
    if headword not in meaning:
        return meaning
    # 簡編本 glosses single characters first, and then the whole: "甲，…。甲乙丙丁比喻…。".
    subject = rf"(?:^|。)「?{re.escape(headword)}」?，?(?=[本今後]?(?:比喻|形容|指))"
    meaning = re.split(subject, meaning, maxsplit=1)[-1]
    sentences = [item for item in SENTENCE_PATTERN.findall(meaning) if headword not in item]
    return "".join(sentences) or meaning.replace(headword, "～")
