from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """A camelCase body. Response fields have no defaults, so generated types require them."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


def reject_nul(text: str) -> str:
    if "\0" in text:
        raise ValueError("character U+0000 is not allowed")
    return text
