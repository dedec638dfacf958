import hashlib
import secrets
from datetime import timedelta

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from pydantic import EmailStr, TypeAdapter, ValidationError
from sqlmodel import Session, col, delete, select

from quebao.admin.models import Moderator, ModeratorSession
from quebao.clock import get_epoch_ms
from quebao.errors import DomainError, NotFoundError

MIN_PASSWORD_LENGTH = 12
SESSION_TTL_SECONDS = int(timedelta(hours=12).total_seconds())

password_hasher = PasswordHasher()


def normalize_email(email: str) -> str:
    return email.strip().lower()


def create_moderator(session: Session, *, email: str, password: str) -> Moderator:
    try:
        address = normalize_email(TypeAdapter(EmailStr).validate_python(email))
    except ValidationError:
        raise DomainError(f"email {email!r} is not a valid address") from None
    if find_moderator(session, email=address):
        raise DomainError(f"moderator {address} already exists")
    moderator = Moderator(email=address, password_hash=_hash_password(password))
    session.add(moderator)
    return moderator


def find_moderator(session: Session, *, email: str) -> Moderator | None:
    return session.get(Moderator, normalize_email(email))


def list_moderator_emails(session: Session) -> list[str]:
    return list(session.exec(select(Moderator.email).order_by(Moderator.email)))


def delete_moderator(session: Session, *, email: str) -> None:
    """Delete the account. The foreign key deletes its sessions."""
    moderator = find_moderator(session, email=email)
    if moderator is None:
        raise NotFoundError(f"moderator {email} does not exist")
    session.delete(moderator)


def verify_credentials(session: Session, *, email: str, password: str) -> Moderator | None:
    moderator = find_moderator(session, email=email)
    if moderator is None:
        # Hashing takes as long as verifying, so response times do not reveal which emails exist.
        password_hasher.hash(password)
        return None
    try:
        password_hasher.verify(moderator.password_hash, password)
    except VerifyMismatchError:
        return None
    return moderator


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def start_session(session: Session, *, moderator: Moderator) -> str:
    """Store a new session of `moderator`, and return its token."""
    now = get_epoch_ms()
    session.exec(delete(ModeratorSession).where(col(ModeratorSession.expires_at) <= now))
    token = generate_token()
    session.add(
        ModeratorSession(
            token_hash=_hash_token(token),
            moderator_email=moderator.email,
            expires_at=now + SESSION_TTL_SECONDS * 1000,
        )
    )
    return token


def find_session_moderator(session: Session, *, token: str) -> Moderator | None:
    statement = (
        select(Moderator)
        .join(ModeratorSession)
        .where(
            ModeratorSession.token_hash == _hash_token(token),
            ModeratorSession.expires_at > get_epoch_ms(),
        )
    )
    return session.exec(statement).first()


def end_session(session: Session, *, token: str) -> None:
    session.exec(delete(ModeratorSession).filter_by(token_hash=_hash_token(token)))


def _hash_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise DomainError(f"password must have at least {MIN_PASSWORD_LENGTH} characters")
    return password_hasher.hash(password)


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
