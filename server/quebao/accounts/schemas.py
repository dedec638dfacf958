from typing import Annotated

from pydantic import AfterValidator, Field

from quebao.accounts.display_names import parse_display_name
from quebao.accounts.models import MAX_DISPLAY_NAME_LENGTH, Provider
from quebao.schemas import ApiModel

Credential = Annotated[str, Field(max_length=8192, pattern=r"^[ -~]+$")]


class LoginRequest(ApiModel):
    provider: Provider
    id_token: Credential
    nonce: Credential | None = Field(
        default=None,
        description="A random value whose lowercase hex SHA-256 was given to the provider as its "
        "nonce. Required for Apple.",
    )
    authorization_code: Credential | None = Field(
        default=None, description="Apple's single-use code, needed to revoke access on deletion."
    )


class AccountProfile(ApiModel):
    user_id: str
    provider: Provider
    display_name: str


class LoginResult(AccountProfile):
    session_token: str


class AccountUpdate(ApiModel):
    display_name: Annotated[str, AfterValidator(parse_display_name)] = Field(
        description=f"At most {MAX_DISPLAY_NAME_LENGTH} code points after trimming, not blank, "
        "without control or format characters other than U+200C and U+200D."
    )
