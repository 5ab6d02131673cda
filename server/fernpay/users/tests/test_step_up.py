from datetime import timedelta

import pytest
from django.utils import timezone

from fernpay.core.tests.assertions import raises_domain_error
from fernpay.users.sessions import create_session
from fernpay.users.step_up import create_step_up_token, verify_step_up_token


@pytest.fixture
def credentials(worker):
    return create_session(user=worker)


@pytest.fixture
def token(credentials):
    return create_step_up_token(
        session=credentials.session, device_secret=credentials.device_secret
    )


def test_wrong_device_secret_gets_no_token(credentials):
    with raises_domain_error("step_up_required"):
        create_step_up_token(session=credentials.session, device_secret="wrong")


def test_token_expires_after_60_seconds(credentials, token, time_machine):
    time_machine.move_to(timezone.now() + timedelta(seconds=61))

    with raises_domain_error("step_up_required"):
        verify_step_up_token(session=credentials.session, token=token)


def test_token_is_bound_to_its_session(worker, token):
    other_session = create_session(user=worker).session

    with raises_domain_error("step_up_required"):
        verify_step_up_token(session=other_session, token=token)
