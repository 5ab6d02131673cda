import re
from datetime import timedelta
from urllib.parse import quote, unquote

import pytest
from django.utils import timezone

from fernpay.contracts.tests.factories import OfferFactory
from fernpay.ledger.tests.factories import create_worker
from fernpay.users.models import User
from fernpay.users.tests.clients import create_api_client


@pytest.fixture
def worker(db):
    user = create_worker(is_email_confirmed=False)
    OfferFactory(user=None, email=user.email)
    return user


@pytest.fixture
def mailed_token(api_client, mailoutbox):
    api_client.post("/me/email-confirmation/link")
    return unquote(re.search(r"/confirm-email\?token=(\S+)", mailoutbox[0].body)[1])


def post_token(client, token):
    return client.post("/me/email-confirmation", {"token": token})


def test_mailed_token_links_waiting_contract(api_client, worker, mailed_token):
    post_token(api_client, mailed_token)

    assert worker.contracts.count() == 1


def test_opening_link_only_offers_to_open_app(client, worker, mailed_token):
    response = client.get("/confirm-email", {"token": mailed_token})

    assert f'href="fernpay://confirm-email/{quote(mailed_token)}"' in response.text
    assert not worker.contracts.exists()


def test_mailbox_owner_cannot_confirm_account_that_requested_link(worker, mailed_token):
    mailbox_owner = create_worker(email=worker.email, is_email_confirmed=False)

    response = post_token(create_api_client(mailbox_owner), mailed_token)

    assert response.json()["code"] == "link_invalid"
    assert not worker.contracts.exists()


def test_token_does_not_confirm_changed_address(api_client, mailed_token):
    User.objects.update(email="other@example.com")

    assert post_token(api_client, mailed_token).json()["code"] == "link_invalid"


def test_token_expires_after_one_hour(api_client, mailed_token, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=61))

    assert post_token(api_client, mailed_token).json()["code"] == "link_expired"


def test_sixth_link_in_one_hour_is_throttled(api_client):
    statuses = [api_client.post("/me/email-confirmation/link").status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]
