from typing import Any

from celery import shared_task
from celery.schedules import crontab

from quebao.accounts.apple_grants import revoke_orphaned_grants
from quebao.accounts.verifier import create_token_verifier
from quebao.resources import get_worker_resources

RETRY_REVOCATIONS_TASK = "accounts.retry_apple_revocations"

BEAT_SCHEDULE: dict[str, Any] = {
    RETRY_REVOCATIONS_TASK: {"task": RETRY_REVOCATIONS_TASK, "schedule": crontab(minute="40")}
}


@shared_task(name=RETRY_REVOCATIONS_TASK)
def retry_apple_revocations() -> None:
    resources = get_worker_resources()
    revoke_orphaned_grants(resources, verifier=create_token_verifier(resources.settings))
