from enum import StrEnum

from sqlalchemy import BigInteger, Text, UniqueConstraint
from sqlmodel import Field

from quebao.database import TABLE_OPTIONS, TableModel, build_enum_column

ID_LENGTH = 32
MAX_DISPLAY_NAME_LENGTH = 20
MAX_CLAIM_LENGTH = 255


class Provider(StrEnum):
    GOOGLE = "google"
    APPLE = "apple"


class Account(TableModel, table=True):
    __table_args__ = (UniqueConstraint("provider", "subject"), TABLE_OPTIONS)

    id: str = Field(primary_key=True, max_length=ID_LENGTH)
    provider: Provider = Field(sa_column=build_enum_column(Provider))
    # The ID token's `sub` claim, which is the same in the sister app.
    subject: str = Field(max_length=MAX_CLAIM_LENGTH)
    display_name: str = Field(max_length=MAX_DISPLAY_NAME_LENGTH)
    generated_name: str = Field(max_length=MAX_DISPLAY_NAME_LENGTH)
    # The sequence number of the account's latest synced change.
    sync_sequence: int = Field(default=0, sa_type=BigInteger)
    created_at: int = Field(sa_type=BigInteger)


class AccountSession(TableModel, table=True):
    """A session token is valid only while its row exists."""

    __tablename__ = "account_session"

    id: str = Field(primary_key=True, max_length=ID_LENGTH)
    user_id: str = Field(
        foreign_key="account.id", ondelete="CASCADE", max_length=ID_LENGTH, index=True
    )
    expires_at: int = Field(sa_type=BigInteger)


class AppleGrant(TableModel, table=True):
    """A refresh token, kept only to be revoked when its account is deleted."""

    __tablename__ = "apple_grant"
    __table_args__ = (UniqueConstraint("user_id", "client_id"), TABLE_OPTIONS)

    id: int | None = Field(default=None, primary_key=True)
    # None from the account's deletion until Apple confirms the revocation.
    user_id: str | None = Field(foreign_key="account.id", ondelete="SET NULL", max_length=ID_LENGTH)
    client_id: str = Field(max_length=MAX_CLAIM_LENGTH)
    refresh_token: str = Field(sa_type=Text)
