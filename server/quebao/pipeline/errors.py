from pydantic import ValidationError

from quebao.pipeline.models import ReasonCode

MAX_LISTED_PROBLEM_COUNT = 3


class ConfigurationError(Exception):
    """A setting, the feeds file or an empty dictionary keeps the pipeline from running."""


class FeedError(Exception):
    """A feed could not be fetched or parsed."""


class ModelError(Exception):
    """A model call gave no usable reply. It is not a rejection, and the call may be repeated."""

    reason_code = ReasonCode.MODEL_UNAVAILABLE


class InvalidReplyError(ModelError):
    reason_code = ReasonCode.INVALID_REPLY


class SkipError(Exception):
    """The item cannot become a card, and another attempt would not change that."""

    def __init__(self, reason_code: ReasonCode, reason: str) -> None:
        super().__init__(reason)
        self.reason_code = reason_code


def describe_validation_error(error: ValidationError) -> str:
    """Return the first problems of `error` in one line, without the input values."""
    return "; ".join(
        f"{'.'.join(map(str, problem['loc']))}: {problem['msg']}".removeprefix(": ")
        for problem in error.errors()[:MAX_LISTED_PROBLEM_COUNT]
    )
