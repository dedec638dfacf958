import hashlib

from quebao.stories.models import STORY_ID_LENGTH


def build_story_id(source_url: str) -> str:
    return hashlib.sha256(source_url.encode()).hexdigest()[:STORY_ID_LENGTH]
