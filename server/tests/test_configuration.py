import secrets
import subprocess
import sys

import pytest
from cryptography.fernet import Fernet
from django.core.management import call_command
from django.utils.module_loading import import_string

from config.schedule import PERIODIC_TASKS
from config.settings.base import BASE_DIR

PRODUCTION_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
    "PUBLIC_URL": "https://api.fernpay.example",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "redis://127.0.0.1:1",
    "EMAIL_URL": "dummymail://",
    "DEFAULT_FROM_EMAIL": "hello@fernpay.example",
    "OPERATOR_EMAIL": "operations@fernpay.example",
    "SUPPORT_EMAIL": "support@fernpay.example",
    "GOOGLE_CLIENT_IDS": "ios-client,android-client",
    "CARD_BIN": "499999",
}


def run_deployment_check(variables):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"]
    return subprocess.run(command, cwd=BASE_DIR, env=variables, capture_output=True, text=True)


def test_production_settings_pass_deployment_check():
    result = run_deployment_check(PRODUCTION_VARIABLES)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [("SECRET_KEY", ""), ("ENCRYPTION_KEYS", ""), ("PUBLIC_URL", "http://api.fernpay.example")],
)
def test_production_refuses_unsafe_variable(name, value):
    result = run_deployment_check(PRODUCTION_VARIABLES | {name: value})

    assert f"ImproperlyConfigured: {name}" in result.stderr


@pytest.mark.parametrize("task_name", PERIODIC_TASKS)
def test_scheduled_task_exists(task_name):
    assert import_string(task_name).name == task_name


def test_no_migration_is_missing(db, capsys):
    call_command("makemigrations", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"
