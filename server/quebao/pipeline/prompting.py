"""Builds a step's instructions and reply schema. The instructions are the files in prompts/."""

import json
from functools import cache
from pathlib import Path
from typing import Any

from quebao.pipeline.models import Step
from quebao.pipeline.replies import Reply

PROMPT_DIRECTORY = Path(__file__).parent / "prompts"


@cache
def build_system_prompt(step: Step, reply_type: type[Reply]) -> str:
    common, instructions = (
        (PROMPT_DIRECTORY / f"{name}.txt").read_text("utf-8") for name in ("common", step)
    )
    # Some servers ignore `response_format`, so the prompt repeats the schema.
    schema = json.dumps(build_reply_schema(reply_type), separators=(",", ":"))
    return f"{common}\n{instructions}\nReply with only a JSON object of this schema:\n{schema}"


@cache
def build_reply_schema(reply_type: type[Reply]) -> dict[str, Any]:
    """Return the JSON Schema of `reply_type`, without `$ref` and titles."""
    root = reply_type.model_json_schema()

    def inline_references(node: dict[str, Any]) -> dict[str, Any]:
        if "$ref" in node:
            node = root["$defs"][node["$ref"].removeprefix("#/$defs/")]
        keywords = ("type", "enum", "required", "additionalProperties")
        schema = {keyword: node[keyword] for keyword in keywords if keyword in node}
        if "items" in node:
            schema["items"] = inline_references(node["items"])
        if "properties" in node:
            schema["properties"] = {
                name: inline_references(child) for name, child in node["properties"].items()
            }
        return schema

    return inline_references(root)
