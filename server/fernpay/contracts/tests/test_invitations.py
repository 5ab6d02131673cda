from smtplib import SMTPRecipientsRefused, SMTPServerDisconnected
from unittest.mock import patch

import pytest

from fernpay.contracts.models import Contract
from fernpay.contracts.services.contracts import create_contract, resend_invitation
from fernpay.contracts.services.endings import terminate_contract
from fernpay.contracts.tasks import send_pending_invitations
from fernpay.contracts.tests.factories import TermsFactory
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.ledger.tests.factories import create_worker

SEND_MESSAGES_PATH = "django.core.mail.backends.locmem.EmailBackend.send_messages"


def invite_worker(employer, email="new@example.com", **overrides):
    return create_contract(
        employer=employer, terms=TermsFactory(email=email, **overrides), is_signed_elsewhere=False
    )


def test_unknown_address_is_mailed_once(employer, mailoutbox):
    invite_worker(employer)

    for _ in range(2):
        send_pending_invitations()

    assert [message.to for message in mailoutbox] == [["new@example.com"]]


def test_existing_worker_is_notified_for_address_in_any_case(employer, worker):
    contract = invite_worker(employer, worker.email.upper())

    assert worker.notifications.get().link == f"contracts/{contract.id}"


def test_invitation_stays_pending_while_mail_server_is_down(employer):
    invite_worker(employer)

    with (
        patch(SEND_MESSAGES_PATH, side_effect=SMTPServerDisconnected),
        pytest.raises(SMTPServerDisconnected),
    ):
        send_pending_invitations()

    assert Contract.objects.get().is_invitation_pending


def test_refused_address_does_not_block_queue(employer):
    refusal = SMTPRecipientsRefused({"mistyped@example.com": (550, b"No such user")})
    invite_worker(employer, "mistyped@example.com", full_name="Ken Sato")
    invite_worker(employer)

    with patch(SEND_MESSAGES_PATH, side_effect=[refusal, 1]):
        send_pending_invitations()

    assert not Contract.objects.filter(is_invitation_pending=True).exists()


def test_withdrawn_offer_is_not_mailed(employer, mailoutbox):
    terminate_contract(contract=invite_worker(employer), note="Sent by mistake")

    send_pending_invitations()

    assert mailoutbox == []


def test_task_links_contract_that_first_sign_in_missed(employer):
    invite_worker(employer)
    worker = create_worker(email="new@example.com")

    send_pending_invitations()

    assert worker.contracts.count() == 1


def test_corrected_address_links_contract(employer, worker):
    resend_invitation(contract=invite_worker(employer), email=worker.email)

    assert worker.contracts.count() == 1


def test_address_of_linked_contract_cannot_change(employer, worker):
    with raises_domain_error("contract_linked"):
        resend_invitation(contract=invite_worker(employer, worker.email), email="a@example.com")
