"""Two daphne processes and a Celery worker that share the test database and Redis."""

import os
import socket
import subprocess
import sys
import time
from contextlib import ExitStack

import requests
from django.conf import settings

TIMEOUT_SECONDS = 90
CELERY_COMMAND = [sys.executable, "-m", "celery", "--app=config", "--quiet"]


class Deployment(ExitStack):
    def __init__(self, *, database_url, redis_url):
        super().__init__()
        self.environment = os.environ | {
            "DJANGO_SETTINGS_MODULE": "dev.settings",
            "DATABASE_URL": database_url,
            "REDIS_URL": redis_url,
        }
        self.api_port, self.socket_port = find_free_port(), find_free_port()
        self.socket_url = f"ws://127.0.0.1:{self.socket_port}/live"

    def start(self):
        self._start_process([*CELERY_COMMAND, "worker", "--pool=solo", "--without-mingle"])
        for port in (self.api_port, self.socket_port):
            self._start_process(
                [sys.executable, "-m", "daphne", f"--port={port}", "config.asgi:application"]
            )
        wait_until(lambda: is_port_open(self.api_port) and is_port_open(self.socket_port))

    def run_payroll(self, worker):
        url = f"http://127.0.0.1:{self.api_port}/dev/payroll"
        return requests.post(url, json={"email": worker.email}, timeout=TIMEOUT_SECONDS)

    def list_mail(self, worker):
        url = f"http://127.0.0.1:{self.api_port}/dev/mail/messages"
        return requests.get(url, {"to": worker.email}, timeout=TIMEOUT_SECONDS).json()

    def enqueue_task(self, task_name):
        assert self._start_process([*CELERY_COMMAND, "call", task_name]).wait(TIMEOUT_SECONDS) == 0

    def _start_process(self, command):
        process = subprocess.Popen(command, cwd=settings.BASE_DIR, env=self.environment)
        self.enter_context(process)
        self.callback(process.kill)
        return process


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_until(get_result):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result within {TIMEOUT_SECONDS} seconds"
        time.sleep(0.1)
    return result
