"""Calls to the Chat Completions endpoint that LLM_BASE_URL names.

`openai` takes about a second to import, so only the functions that use it import it. The API and
the other commands load this module too.
"""

import json
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from typing import TYPE_CHECKING, TypeVar

from pydantic import BaseModel, Field, ValidationError

from quebao.pipeline.errors import (
    ConfigurationError,
    InvalidReplyError,
    ModelError,
    SkipError,
    describe_validation_error,
)
from quebao.pipeline.models import ReasonCode, Step
from quebao.pipeline.prompting import build_reply_schema, build_system_prompt
from quebao.pipeline.replies import Reply
from quebao.pipeline.usage import record_call
from quebao.resources import Resources
from quebao.settings import Settings

if TYPE_CHECKING:
    from openai import OpenAI

MAX_QUOTED_LENGTH = 200
# Without a key the client would read OPENAI_API_KEY and send it to LLM_BASE_URL.
PLACEHOLDER_API_KEY = "no-api-key"

ReplyT = TypeVar("ReplyT", bound=Reply)


# The client builds its own response types without validating them.
class _Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None = None


class _Usage(BaseModel):
    prompt_tokens: int | None = None
    completion_tokens: int | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)
    usage: _Usage | None = None


@dataclass(frozen=True)
class ModelClient:
    resources: Resources
    api: "OpenAI"
    model: str
    # The run to which tokens are added.
    run_id: int | None = None

    def request_reply(
        self, step: Step, payload: Mapping[str, object], reply_type: type[ReplyT]
    ) -> ReplyT:
        """Send `payload` in a new conversation. Raise `ModelError`, or `SkipError` on a refusal."""
        completion = self._request_completion(step, payload, reply_type)
        usage = completion.usage or _Usage()
        with self.resources.begin_session() as session:
            record_call(
                session,
                step=step,
                run_id=self.run_id,
                prompt_token_count=usage.prompt_tokens or 0,
                completion_token_count=usage.completion_tokens or 0,
            )
        return _parse_reply(step, completion.choices[0], reply_type)

    def _request_completion(
        self, step: Step, payload: Mapping[str, object], reply_type: type[Reply]
    ) -> _Completion:
        import openai

        schema = build_reply_schema(reply_type)
        try:
            response = self.api.chat.completions.with_raw_response.create(
                model=self.model,
                messages=[
                    {"role": "system", "content": build_system_prompt(step, reply_type)},
                    {"role": "user", "content": json.dumps(payload, ensure_ascii=False)},
                ],
                response_format={
                    "type": "json_schema",
                    "json_schema": {"name": step.value, "strict": True, "schema": schema},
                },
            )
            return _Completion.model_validate_json(response.content)
        except openai.APITimeoutError:
            timeout = self.resources.settings.llm_timeout_seconds
            raise ModelError(f"{step}: no reply within LLM_TIMEOUT_SECONDS={timeout:g}") from None
        except openai.APIConnectionError as error:
            cause = self._quote_error(str(error.__cause__))
            raise ModelError(f"{step}: LLM_BASE_URL is unreachable: {cause}") from None
        except openai.APIStatusError as error:
            body = self._quote_error(error.response.text)
            raise ModelError(f"{step}: HTTP {error.status_code}: {body}") from None
        except ValidationError as error:
            problems = describe_validation_error(error)
            raise InvalidReplyError(f"{step}: not a chat completion: {problems}") from None

    def _quote_error(self, text: str) -> str:
        # Moderators read stored reasons, and some servers repeat a refused key.
        return " ".join(text.replace(self.api.api_key, "***").split())[:MAX_QUOTED_LENGTH]


def _parse_reply(step: Step, choice: _Choice, reply_type: type[ReplyT]) -> ReplyT:
    if choice.message.refusal or choice.finish_reason == "content_filter":
        refusal = (choice.message.refusal or "content filter")[:MAX_QUOTED_LENGTH]
        raise SkipError(ReasonCode.MODEL_REFUSED, f"{step}: the model refused: {refusal}")
    if choice.finish_reason == "length":
        raise InvalidReplyError(f"{step}: the reply was cut off at the model's token limit")
    # A server that ignores `response_format` can wrap the object in a Markdown code block.
    content = (choice.message.content or "").strip().removeprefix("```json").strip("`")
    try:
        return reply_type.model_validate_json(content)
    except ValidationError as error:
        problems = describe_validation_error(error)
        raise InvalidReplyError(f"{step}: the reply breaks its schema: {problems}") from None


def get_model_endpoint(settings: Settings) -> tuple[str, str]:
    """Return the base URL and the model's name, or raise `ConfigurationError`."""
    if not settings.llm_base_url:
        raise ConfigurationError("LLM_BASE_URL is not set; set it to a Chat Completions endpoint")
    if not settings.llm_model:
        raise ConfigurationError("LLM_MODEL is not set; set it to a model that LLM_BASE_URL serves")
    return settings.llm_base_url, settings.llm_model


@contextmanager
def open_model_client(resources: Resources) -> Iterator[ModelClient]:
    import openai

    settings = resources.settings
    base_url, model = get_model_endpoint(settings)
    api_key = settings.llm_api_key.get_secret_value() if settings.llm_api_key else None
    with openai.OpenAI(
        base_url=base_url,
        api_key=api_key or PLACEHOLDER_API_KEY,
        timeout=settings.llm_timeout_seconds,
    ) as api:
        yield ModelClient(resources, api, model)
