"""Mail to moderators. It is plain text, so markup in a report stays text."""

import asyncio

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail, SecretStr
from sqlmodel import and_, col, select, update

from quebao.admin.rendering import templates
from quebao.admin.services.moderators import list_moderator_emails
from quebao.admin.services.pipeline import MIN_STUDENT_STORY_COUNT, count_todays_stories
from quebao.admin.services.reports import IS_OPEN, list_report_groups
from quebao.clock import get_epoch_ms, get_taipei_date
from quebao.reports.models import Report
from quebao.resources import Resources
from quebao.settings import Settings

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 20


def send_report_digest(resources: Resources) -> None:
    """Mail the open reports that no digest has listed. A failure leaves them for the next one."""
    recipients = _list_recipients(resources)
    with resources.begin_session() as session:
        is_new = and_(IS_OPEN, col(Report.mailed_at).is_(None))
        report_ids = session.exec(select(Report.id).where(is_new)).all()
        if not (recipients and report_ids):
            return
        is_in_digest = col(Report.id).in_(report_ids)
        page = list_report_groups(session, condition=is_in_digest)
    _send_mail(resources.settings, recipients, "digest", page=page, report_count=len(report_ids))
    with resources.begin_session() as session:
        session.exec(update(Report).where(is_in_digest).values(mailed_at=get_epoch_ms()))


def send_story_shortage_alert(resources: Resources) -> None:
    recipients = _list_recipients(resources)
    with resources.begin_session() as session:
        student_story_count = count_todays_stories(session, student=True)
        story_count = count_todays_stories(session, student=False)
    if recipients and student_story_count < MIN_STUDENT_STORY_COUNT:
        _send_mail(
            resources.settings,
            recipients,
            "story_shortage",
            date=get_taipei_date(),
            story_count=story_count,
            student_story_count=student_story_count,
            min_student_story_count=MIN_STUDENT_STORY_COUNT,
        )


def _list_recipients(resources: Resources) -> list[str]:
    """Return every moderator's address, or none while mail is not configured."""
    if not (resources.settings.mail_server and resources.settings.mail_from):
        return []
    with resources.begin_session() as session:
        return list_moderator_emails(session)


def _send_mail(
    settings: Settings, recipients: list[str], template_name: str, **context: object
) -> None:
    """Send the template `template_name`, whose first line is the subject."""
    public_url = (settings.public_url or "").rstrip("/")
    template = templates.get_template(f"mail/{template_name}.txt.jinja")
    subject, _, body = template.render(context, public_url=public_url).partition("\n")
    message = MessageSchema(
        recipients=[NameEmail("", address) for address in recipients],
        subject=subject,
        body=body.strip(),
        subtype=MessageType.plain,
    )
    asyncio.run(FastMail(_build_connection_config(settings)).send_message(message))


def _build_connection_config(settings: Settings) -> ConnectionConfig:
    uses_implicit_tls = settings.mail_port == IMPLICIT_TLS_PORT
    return ConnectionConfig(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_SSL_TLS=uses_implicit_tls,
        MAIL_STARTTLS=settings.mail_starttls and not uses_implicit_tls,
        USE_CREDENTIALS=settings.mail_username is not None,
        MAIL_USERNAME=settings.mail_username or "",
        MAIL_PASSWORD=settings.mail_password or SecretStr(""),
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Quebao",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
