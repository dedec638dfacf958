import pytest

from quebao.admin.models import Moderator
from quebao.admin.services.moderators import create_moderator, verify_credentials
from quebao.errors import DomainError
from tests.processes import run_command

PASSWORD = "a long enough password"


def test_create_moderator_stores_an_argon2_hash(settings, session):
    stdin_text = f"{PASSWORD}\n" * 2
    run_command(settings, "create-moderator", "Lin@example.com", stdin_text=stdin_text)

    moderator = verify_credentials(session, email="lin@example.com", password=PASSWORD)
    assert moderator.password_hash.startswith("$argon2id$")


def test_create_moderator_exits_with_one_line_for_a_short_password(settings):
    result = run_command(settings, "create-moderator", "lin@example.com", stdin_text="short\n" * 2)

    assert result.returncode == 1
    assert result.stderr.endswith("error: password must have at least 12 characters\n")


def test_invalid_email_is_refused(session):
    with pytest.raises(DomainError, match="'lin' is not a valid address"):
        create_moderator(session, email="lin", password=PASSWORD)


def test_existing_moderator_is_not_replaced(session, insert_rows):
    insert_rows(Moderator(email="lin@example.com", password_hash="unused"))

    with pytest.raises(DomainError, match="already exists"):
        create_moderator(session, email="LIN@example.com", password=PASSWORD)


def test_delete_moderator_ends_their_session(settings, console):
    run_command(settings, "delete-moderator", "mei@example.com")

    assert console.get("/admin/reports").url.path == "/admin/login"
