from typing import Any

from aiosmtplib import SMTPException
from celery import shared_task
from celery.schedules import crontab
from fastapi_mail.errors import ConnectionErrors

from quebao.admin import mail
from quebao.admin.services import uploads
from quebao.locks import acquire_lock
from quebao.resources import get_worker_resources

LOAD_UPLOADS_TASK = "admin.load_pending_uploads"
SEND_DIGEST_TASK = "admin.send_report_digest"
SEND_ALERT_TASK = "admin.send_story_shortage_alert"

UPLOAD_RETRY_INTERVAL_SECONDS = 5 * 60
# Outlasts a holder that has found no pending upload and is about to release the lock.
UPLOAD_LOCK_TIMEOUT_SECONDS = 5

# Hours are Taipei time.
BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    SEND_DIGEST_TASK: {"task": SEND_DIGEST_TASK, "schedule": crontab(minute="*/15")},
    SEND_ALERT_TASK: {"task": SEND_ALERT_TASK, "schedule": crontab(minute=0, hour=12)},
    LOAD_UPLOADS_TASK: {
        "task": LOAD_UPLOADS_TASK,
        "schedule": UPLOAD_RETRY_INTERVAL_SECONDS,
        "options": {"expires": UPLOAD_RETRY_INTERVAL_SECONDS},
    },
}


@shared_task(name=LOAD_UPLOADS_TASK)
def load_pending_uploads() -> None:
    resources = get_worker_resources()
    with acquire_lock(
        resources.engine, LOAD_UPLOADS_TASK, timeout_seconds=UPLOAD_LOCK_TIMEOUT_SECONDS
    ) as is_acquired:
        if is_acquired:
            uploads.load_pending_uploads(resources)


@shared_task(name=SEND_DIGEST_TASK)
def send_report_digest() -> None:
    resources = get_worker_resources()
    with acquire_lock(resources.engine, SEND_DIGEST_TASK) as is_acquired:
        if is_acquired:
            mail.send_report_digest(resources)


@shared_task(
    name=SEND_ALERT_TASK,
    autoretry_for=(ConnectionErrors, SMTPException),
    default_retry_delay=10 * 60,
    max_retries=12,
)
def send_story_shortage_alert() -> None:
    mail.send_story_shortage_alert(get_worker_resources())
