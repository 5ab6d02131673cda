import uuid

import pytest
from cryptography.fernet import Fernet
from django.core.management import call_command
from django.db.models import TextField
from django.db.models.functions import Cast

from fernpay.core.models import IdempotencyRecord

DETAILS = {"iban": "DE89370400440532013000"}


@pytest.fixture
def record(db):
    return IdempotencyRecord.objects.create(owner_id=uuid.uuid4(), key="key-1", result=DETAILS)


def test_column_holds_no_plain_text(record):
    stored = IdempotencyRecord.objects.values_list(Cast("result", TextField()), flat=True).get()

    assert DETAILS["iban"] not in stored


def test_rotation_makes_previous_key_unnecessary(record, settings):
    new_key = Fernet.generate_key().decode()
    settings.ENCRYPTION_KEYS = [new_key, *settings.ENCRYPTION_KEYS]

    call_command("rotate_encryption_key")

    settings.ENCRYPTION_KEYS = [new_key]
    assert IdempotencyRecord.objects.get().result == DETAILS
