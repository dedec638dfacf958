"""The list of feeds, read from the file that FEEDS_PATH names."""

import tomllib
from pathlib import Path

from pydantic import BaseModel, ConfigDict, Field, ValidationError

from quebao.pipeline.errors import ConfigurationError, describe_validation_error
from quebao.pipeline.models import MAX_FEED_ADDRESS_LENGTH
from quebao.stories.models import MAX_SOURCE_NAME_LENGTH, Category


class FeedConfig(BaseModel):
    model_config = ConfigDict(extra="forbid")

    name: str = Field(min_length=1, max_length=MAX_SOURCE_NAME_LENGTH)
    address: str = Field(min_length=1, max_length=MAX_FEED_ADDRESS_LENGTH)
    category: Category
    license: str = Field(min_length=1)
    show_author: bool = False
    enabled: bool = True


class FeedsFile(BaseModel):
    feeds: list[FeedConfig]


def load_feed_configs(path: Path) -> list[FeedConfig]:
    try:
        return FeedsFile.model_validate(tomllib.loads(path.read_text("utf-8-sig"))).feeds
    except ValidationError as error:
        raise ConfigurationError(f"FEEDS_PATH {path}: {describe_validation_error(error)}") from None
    except (OSError, ValueError) as error:
        raise ConfigurationError(f"FEEDS_PATH {path}: {error}") from None
