import uuid
from unittest.mock import Mock

import pytest

from fernpay.core.errors import DomainError
from fernpay.core.idempotency import run_once
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

OWNER_ID = uuid.uuid4()


def run_with_key(operation, *, payload="body", owner_id=OWNER_ID):
    return run_once(owner_id=owner_id, key="key-1", payload=payload, operation=operation)


def test_repeat_returns_first_result():
    run_with_key(lambda: "first")

    assert run_with_key(lambda: "second") == "first"


def test_repeat_with_other_payload_is_a_conflict():
    run_with_key(lambda: "first")

    with raises_domain_error("idempotency_key_reused"):
        run_with_key(lambda: "second", payload="other body")


def test_key_is_scoped_to_its_owner():
    run_with_key(lambda: "first")

    assert run_with_key(lambda: "second", owner_id=uuid.uuid4()) == "second"


def test_key_of_refused_operation_can_be_used_again():
    with raises_domain_error("refused"):
        run_with_key(Mock(side_effect=DomainError("refused", "Refused.")))

    assert run_with_key(lambda: "second") == "second"


def test_repeat_is_recognized_after_secret_key_rotation(settings):
    run_with_key(lambda: "first")
    settings.SECRET_KEY_FALLBACKS = [settings.SECRET_KEY]
    settings.SECRET_KEY = "rotated"

    assert run_with_key(lambda: "second") == "first"


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_run_operation_once():
    operation = Mock(return_value="result")

    results = run_concurrently([lambda: run_with_key(operation)] * 8)

    assert results == ["result"] * 8
    assert operation.call_count == 1
