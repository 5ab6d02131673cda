import subprocess
import sys

import pytest
from celery import Celery
from django.core.exceptions import ImproperlyConfigured
from django.core.management import call_command
from django.utils.module_loading import import_string

from config.schedule import PERIODIC_TASKS
from config.settings.base import BASE_DIR
from tests.production_settings import PRODUCTION_VARIABLES, load_production_settings


def test_production_settings_pass_deployment_check():
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"]

    result = subprocess.run(
        command, cwd=BASE_DIR, env=PRODUCTION_VARIABLES, capture_output=True, text=True
    )

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "short"),
        ("ENCRYPTION_KEYS", ""),
        ("ENCRYPTION_KEYS", "not-a-key"),
        ("PUBLIC_URL", "http://api.fernpay.example"),
        ("GOOGLE_CLIENT_IDS", ","),
        ("CARD_BIN", "4999"),
        ("S3_BUCKET", ""),
    ],
)
def test_production_refuses_unsafe_variable(name, value):
    with pytest.raises(ImproperlyConfigured, match=f"^{name} "):
        load_production_settings(**{name: value})


def test_list_variable_may_have_spaces():
    settings = load_production_settings(GOOGLE_CLIENT_IDS="ios-client, android-client")

    assert settings["GOOGLE_CLIENT_IDS"] == ["ios-client", "android-client"]


def test_blank_optional_variable_has_its_default():
    settings = load_production_settings(PAYPAL_API_URL="")

    assert settings["PAYPAL_API_URL"] == "https://api-m.paypal.com"


@pytest.mark.parametrize(
    ("task_name", "expected_queue"),
    [
        ("fernpay.payroll.tasks.process_payroll_run", "payroll"),
        ("fernpay.auto_withdrawals.tasks.run_auto_withdrawal", "auto_withdrawals"),
        ("fernpay.notifications.tasks.send_pushes", "notifications"),
        ("fernpay.withdrawals.tasks.submit_payout", "payouts"),
        ("fernpay.fx.tasks.refresh_rates", "default"),
    ],
)
def test_task_is_routed_to_its_queue(task_name, expected_queue):
    app = Celery(set_as_current=False, fixups=[])
    app.config_from_object("config.settings.queues", namespace="CELERY")

    route = app.amqp.router.route({}, import_string(task_name).name)

    assert route["queue"].name == expected_queue


@pytest.mark.parametrize("task_name", PERIODIC_TASKS)
def test_scheduled_task_exists(task_name):
    assert import_string(task_name).name == task_name


def test_no_migration_is_missing(db, capsys):
    call_command("makemigrations", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"


def test_last_middleware_is_synchronous_only(settings):
    assert not getattr(import_string(settings.MIDDLEWARE[-1]), "async_capable", False)
