import pytest

from fernpay.core.tests.assertions import raises_domain_error
from fernpay.ledger.accounts import close_wallet
from fernpay.ledger.models import HeldCredit
from fernpay.ledger.services import pay_out_held_credit
from fernpay.ledger.tests.factories import credit_wallet, get_balances


@pytest.fixture
def held_credit(worker):
    close_wallet(user=worker)
    credit_wallet(worker, 500)
    return HeldCredit.objects.get()


def test_wallet_with_balance_cannot_be_closed(worker):
    credit_wallet(worker, 1)

    with raises_domain_error("wallet_not_empty"):
        close_wallet(user=worker)


def test_credit_to_closed_wallet_is_held(worker, held_credit):
    assert held_credit.transfer.amount_cents == 500
    assert get_balances(worker) == (0, 0)


def test_held_credit_is_paid_out_once(held_credit):
    pay_out_held_credit(held_credit=held_credit, reference="WIRE-1")

    with raises_domain_error("already_paid_out"):
        pay_out_held_credit(held_credit=held_credit, reference="WIRE-2")
