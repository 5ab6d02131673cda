import pytest
from django.db import transaction
from django.test import override_settings

from tests.api.accounts import create_account


@pytest.fixture(scope="module")
def module_transaction(django_db_setup, django_db_blocker, tmp_path_factory):
    """Keep rows and files for all tests of a module. Each test's own writes are rolled back."""
    with (
        django_db_blocker.unblock(),
        override_settings(MEDIA_ROOT=tmp_path_factory.mktemp("media"), ROOT_URLCONF="config.urls"),
        transaction.atomic(),
    ):
        yield
        transaction.set_rollback(True)


@pytest.fixture(autouse=True)
def isolate_stored_files(module_transaction, db):
    """Replace the root fixture, which would hide the module's files."""


@pytest.fixture(scope="module")
def account(module_transaction):
    return create_account()


@pytest.fixture(scope="module")
def other_account(module_transaction):
    return create_account()
