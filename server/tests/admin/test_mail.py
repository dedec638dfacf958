import email
import email.policy
import socket
from dataclasses import replace

import pytest
from aiosmtpd.controller import Controller
from aiosmtplib import SMTPException

from quebao.admin.mail import send_report_digest, send_story_shortage_alert
from quebao.admin.models import Moderator
from quebao.admin.tasks import SEND_ALERT_TASK, SEND_DIGEST_TASK
from quebao.reports.models import ReportReason
from tests.admin.records import MARKUP, build_report, build_titled_story
from tests.processes import start_worker, wait_until

RECIPIENTS = ["jun@example.com", "mei@example.com"]


class FakeMailbox:
    def __init__(self):
        self.messages = []
        self.recipients = []
        self.is_refusing = False
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.port = listener.getsockname()[1]

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.is_refusing:
            return "451 Try again later"
        self.recipients += envelope.rcpt_tos
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"

    def list_subjects(self):
        return [message["Subject"] for message in self.messages]


@pytest.fixture(autouse=True)
def insert_moderators(insert_rows, story):
    insert_rows(*(Moderator(email=address, password_hash="unused") for address in RECIPIENTS))


@pytest.fixture
def mailbox():
    mailbox = FakeMailbox()
    controller = Controller(mailbox, hostname="127.0.0.1", port=mailbox.port)
    controller.start()
    yield mailbox
    controller.stop()


@pytest.fixture
def mail_settings(mailbox):
    return {
        "mail_server": "127.0.0.1",
        "mail_port": mailbox.port,
        "mail_starttls": False,
        "mail_from": "console@example.com",
        "public_url": "https://quebao.example.com/",
    }


@pytest.fixture
def mail_resources(resources, mail_settings):
    return replace(resources, settings=resources.settings.model_copy(update=mail_settings))


def test_worker_delivers_the_digest_and_the_alert(resources, insert_rows, mailbox, mail_settings):
    insert_rows(build_report())
    environment = {name.upper(): str(value) for name, value in mail_settings.items()}
    resources.celery.send_task(SEND_DIGEST_TASK)
    resources.celery.send_task(SEND_ALERT_TASK)

    with start_worker(resources.settings, environment=environment):
        wait_until(lambda: len(mailbox.messages) == 2)

    assert sorted(mailbox.list_subjects()) == [
        "Quebao: 1 new report",
        "Quebao: students have 1 story today",
    ]


def test_digest_reaches_every_moderator(mail_resources, insert_rows, mailbox):
    insert_rows(build_report())

    send_report_digest(mail_resources)

    assert mailbox.recipients == RECIPIENTS


def test_digest_links_to_the_console(mail_resources, insert_rows, mailbox):
    insert_rows(build_report())

    send_report_digest(mail_resources)

    body = mailbox.messages[0].get_body().get_content()
    assert "https://quebao.example.com/admin/reports" in body


def test_markup_in_a_digest_stays_text(mail_resources, insert_rows, mailbox):
    insert_rows(build_report(text=f"{MARKUP}\nsecond line"))

    send_report_digest(mail_resources)

    body = mailbox.messages[0].get_body()
    assert body.get_content_type() == "text/plain"
    assert f"> {MARKUP} second line" in body.get_content()


def test_subject_names_offensive_content(mail_resources, insert_rows, mailbox):
    insert_rows(build_report(), build_report(reason=ReportReason.OFFENSIVE))

    send_report_digest(mail_resources)

    assert mailbox.list_subjects() == ["Quebao: 2 new reports, including offensive content"]


def test_report_is_mailed_once(mail_resources, insert_rows, mailbox):
    insert_rows(build_report())

    send_report_digest(mail_resources)
    send_report_digest(mail_resources)

    assert len(mailbox.messages) == 1


def test_reviewed_report_is_not_mailed(mail_resources, insert_rows, mailbox):
    insert_rows(build_report(reviewed_at=1))

    send_report_digest(mail_resources)

    assert mailbox.messages == []


def test_refused_digest_is_sent_by_the_next_task(mail_resources, insert_rows, mailbox):
    insert_rows(build_report())
    mailbox.is_refusing = True
    with pytest.raises(SMTPException):
        send_report_digest(mail_resources)
    mailbox.is_refusing = False

    send_report_digest(mail_resources)

    assert mailbox.list_subjects() == ["Quebao: 1 new report"]


def test_mail_is_off_without_a_sender(mail_resources, insert_rows, mailbox):
    insert_rows(build_report())
    mail_resources.settings.mail_from = None

    send_report_digest(mail_resources)

    assert mailbox.messages == []


@pytest.mark.parametrize(
    ("is_sensitive", "expected_subjects"),
    [(False, []), (True, ["Quebao: students have 2 stories today"])],
)
def test_alert_counts_only_stories_that_students_see(
    mail_resources, insert_rows, mailbox, is_sensitive, expected_subjects
):
    insert_rows(build_titled_story("第二則"), build_titled_story("第三則", sensitive=is_sensitive))

    send_story_shortage_alert(mail_resources)

    assert mailbox.list_subjects() == expected_subjects
