"""The Celery entry point: `celery -A quebao.worker worker` and `celery -A quebao.worker beat`."""

from celery.signals import setup_logging

from quebao.accounts import tasks as account_tasks
from quebao.admin import tasks as admin_tasks
from quebao.logs import configure_logging
from quebao.pipeline import tasks as pipeline_tasks
from quebao.resources import create_celery
from quebao.settings import load_settings

app = create_celery(load_settings())
app.set_default()
app.conf.beat_schedule = (
    pipeline_tasks.BEAT_SCHEDULE | admin_tasks.BEAT_SCHEDULE | account_tasks.BEAT_SCHEDULE
)


@setup_logging.connect
def configure_worker_logging(loglevel: int, **_: object) -> None:
    configure_logging(loglevel)
