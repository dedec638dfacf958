"""Query and form parameters that several pages share."""

from typing import Annotated

from fastapi import Form, Query
from pydantic import BeforeValidator

# A browser submits an unset filter as an empty string.
EMPTY_AS_NONE = BeforeValidator(lambda value: value or None)

PageNumber = Annotated[int, Query(alias="page")]
SearchQuery = Annotated[str, Query(alias="q", max_length=100)]
ReturnUrl = Annotated[str, Form()]
# The time of the newest report on the submitted page. A later report stays open.
LastReportedAt = Annotated[int, Form(ge=0, lt=2**63)]
