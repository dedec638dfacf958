"""Runs the real command line and the real worker against the test database."""

import subprocess
import sys
import time
from contextlib import contextmanager

from dev.environment import build_process_environment
from quebao.settings import SERVER_DIRECTORY


def run_command(settings, *arguments, **options):
    return _run_python(settings, ["-m", "quebao", *map(str, arguments)], **options)


def run_script(settings, script, **options):
    return _run_python(settings, ["-c", script], **options)


def _run_python(settings, arguments, *, environment=None, stdin_text=None):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_process_environment(settings) | (environment or {}),
        input=stdin_text,
        capture_output=True,
        text=True,
        timeout=300,
        # Without a controlling terminal, a password prompt reads standard input.
        start_new_session=True,
    )


@contextmanager
def start_worker(settings, *, environment=None, concurrency=2):
    arguments = ["-A", "quebao.worker", "worker", "--without-mingle", "--without-gossip"]
    process = subprocess.Popen(
        [sys.executable, "-m", "celery", *arguments, f"--concurrency={concurrency}"],
        cwd=SERVER_DIRECTORY,
        env=build_process_environment(settings) | (environment or {}),
        start_new_session=True,
    )
    try:
        yield process
    finally:
        process.terminate()
        process.wait(timeout=60)


def wait_until(get_value, *, timeout_seconds=90):
    """Poll `get_value` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"no truthy value within {timeout_seconds} seconds"
        time.sleep(0.1)
    return value
