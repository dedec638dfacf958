import json

from tests.processes import run_script


def test_beat_schedule_names_only_registered_tasks(settings):
    script = (
        "import json; from quebao.worker import app;"
        "scheduled = [entry['task'] for entry in app.conf.beat_schedule.values()];"
        "print(json.dumps([scheduled, list(app.tasks)]))"
    )

    scheduled_names, registered_names = json.loads(run_script(settings, script).stdout)

    assert set() < set(scheduled_names) <= set(registered_names)


def test_worker_logs_json(settings):
    script = (
        "import logging; from quebao.worker import app;"
        "app.log.setup(logging.INFO); logging.getLogger('quebao').info('started')"
    )

    assert json.loads(run_script(settings, script).stderr)["message"] == "started"
