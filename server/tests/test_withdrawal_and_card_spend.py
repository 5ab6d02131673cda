import pytest

from fernpay.cards.tests.factories import create_cardholder, create_virtual_card, request_spend
from fernpay.core.tests.concurrency import run_concurrently
from fernpay.ledger.tests.factories import get_balances
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.services.withdrawals import create_withdrawal
from fernpay.withdrawals.tests.factories import add_destination, quote_destination


@pytest.mark.django_db(transaction=True)
def test_one_of_concurrent_withdrawal_and_card_spend_succeeds():
    worker = create_cardholder(balance_cents=10_000)
    card = create_virtual_card(worker)
    quote = quote_destination(add_destination(worker), 8000)

    withdrawal, decision = run_concurrently(
        [lambda: create_withdrawal(user=worker, quote=quote), lambda: request_spend(card, 8000)]
    )

    assert [isinstance(withdrawal, Withdrawal), decision.approved].count(True) == 1
    assert get_balances(worker) == (2000, 8000)
