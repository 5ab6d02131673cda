from datetime import timedelta

import pytest
from django.db.models import Sum
from django.utils import timezone

from fernpay.cards.models import CardSpend
from fernpay.cards.services.controls import set_card_frozen
from fernpay.cards.services.issuing import replace_card
from fernpay.cards.services.settlement import capture_spend, refund_spend, reverse_spend
from fernpay.cards.tasks import release_expired_authorizations
from fernpay.cards.tests.factories import create_spend, request_spend
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.fx.tests.factories import set_rates
from fernpay.ledger.accounts import close_wallet
from fernpay.ledger.models import HeldCredit, LedgerAccount, SystemAccount
from fernpay.ledger.tests.factories import get_balances
from fernpay.notifications.models import OperatorAlert

AUTHORIZATION_ID = "auth-1"


def authorize_amount(card, amount_minor, **fields):
    request_spend(card, amount_minor, authorization_id=AUTHORIZATION_ID, **fields)


def capture_amount(amount_minor):
    return capture_spend(authorization_id=AUTHORIZATION_ID, amount_minor=amount_minor)


def refund_amount(amount_minor, refund_id="refund-1"):
    return refund_spend(
        authorization_id=AUTHORIZATION_ID, refund_id=refund_id, amount_minor=amount_minor
    )


def get_net_loss_cents():
    losses = LedgerAccount.objects.get(id=SystemAccount.LOSSES)
    total = Sum("amount_cents", default=0)
    return (
        losses.debits.aggregate(cents=total)["cents"]
        - losses.credits.aggregate(cents=total)["cents"]
    )


@pytest.fixture
def hold(card):
    """An authorization of $30 against a balance of $500."""
    authorize_amount(card, 3000)


@pytest.mark.parametrize("captured_cents", [2000, 3000, 3600])
def test_capture_releases_hold_and_debits_captured_amount(worker, hold, captured_cents):
    transaction = capture_amount(captured_cents).transaction

    assert get_balances(worker) == (50_000 - captured_cents, 0)
    assert (transaction.status, transaction.amount_cents) == ("completed", -captured_cents)


def test_capture_uses_rate_of_authorization(card):
    set_rates(GBP="0.79")
    authorize_amount(card, 1240, currency="GBP")
    set_rates(GBP="0.5")

    assert capture_amount(1240).transaction.amount_cents == -1570


def test_repeated_capture_debits_once(worker, hold):
    capture_amount(3000)
    capture_amount(3000)

    assert get_balances(worker) == (47_000, 0)


def test_second_capture_of_other_amount_is_refused(hold):
    capture_amount(3000)

    with raises_domain_error("already_captured"):
        capture_amount(1000)


def test_capture_of_decline_is_refused(card):
    authorize_amount(card, 60_000)

    with raises_domain_error("authorization_declined"):
        capture_amount(60_000)


def test_late_capture_debits_available_balance(worker, hold):
    reverse_spend(authorization_id=AUTHORIZATION_ID)

    capture_amount(3000)

    assert get_balances(worker) == (47_000, 0)


def test_losses_account_covers_shortfall(worker, hold):
    capture_amount(52_000)

    assert get_balances(worker) == (0, 0)
    assert get_net_loss_cents() == 2000


def test_shortfall_leaves_other_holds_untouched(worker, card, hold):
    request_spend(card, 10_000)

    capture_amount(52_000)

    assert get_balances(worker) == (0, 10_000)


def test_shortfall_alerts_operator(hold):
    capture_amount(52_000)

    assert "$20.00" in OperatorAlert.objects.get().body


def test_repeated_reversal_restores_balance_once(worker, hold):
    reverse_spend(authorization_id=AUTHORIZATION_ID)
    spend = reverse_spend(authorization_id=AUTHORIZATION_ID)

    assert get_balances(worker) == (50_000, 0)
    assert spend.transaction.status == "reversed"


def test_reversal_after_capture_is_refused(hold):
    capture_amount(3000)

    with raises_domain_error("already_captured"):
        reverse_spend(authorization_id=AUTHORIZATION_ID)


@pytest.mark.parametrize(
    ("age", "expected_balances"),
    [(timedelta(days=6, hours=23), (47_000, 3000)), (timedelta(days=7), (50_000, 0))],
)
def test_hold_is_released_after_seven_days(worker, card, time_machine, age, expected_balances):
    time_machine.move_to("2027-03-01T12:00:00Z", tick=False)
    authorize_amount(card, 3000)
    time_machine.shift(age)

    release_expired_authorizations()

    assert get_balances(worker) == expected_balances


def test_failing_release_does_not_delay_other_holds(worker, card, time_machine):
    invalid_spend = create_spend(card, 100)
    CardSpend.objects.filter(id=invalid_spend.id).update(net_cents=1_000_000)
    authorize_amount(card, 3000)
    time_machine.move_to(timezone.now() + timedelta(days=8))

    release_expired_authorizations()

    assert get_balances(worker) == (49_900, 100)


def test_refund_is_linked_to_its_spend(hold):
    capture_amount(3000)

    refund = refund_amount(1200).transaction.refunds.get()

    assert (refund.type, refund.status, refund.amount_cents) == ("refund", "completed", 1200)


def test_repeated_refund_credits_once(worker, hold):
    capture_amount(3000)

    refund_amount(1200)
    refund_amount(1200)

    assert get_balances(worker) == (48_200, 0)


def test_refund_id_with_other_amount_is_refused(hold):
    capture_amount(3000)
    refund_amount(1200)

    with raises_domain_error("refund_id_reused"):
        refund_amount(1300)


def test_refunds_may_not_exceed_capture(hold):
    capture_amount(3000)
    refund_amount(2000)

    with raises_domain_error("refund_exceeds_capture"):
        refund_amount(1001, "refund-2")


def test_partial_foreign_refunds_return_exact_debit(worker, card):
    set_rates(GBP="0.79")
    authorize_amount(card, 300, currency="GBP")
    capture_amount(300)

    for index in range(3):
        refund_amount(100, f"refund-{index}")

    assert get_balances(worker) == (50_000, 0)


def test_refund_reaches_frozen_card(worker, card, hold):
    capture_amount(3000)
    set_card_frozen(card=card, frozen=True)

    refund_amount(3000)

    assert get_balances(worker) == (50_000, 0)


def test_refund_reaches_cancelled_card(worker, card, hold):
    capture_amount(3000)
    replace_card(card=card)

    refund_amount(3000)

    assert get_balances(worker) == (50_000, 0)


def test_refund_repays_losses_account_before_wallet(worker, hold):
    capture_amount(52_000)

    refund_amount(5000)

    assert get_net_loss_cents() == 0
    assert get_balances(worker) == (3000, 0)


def test_refund_to_closed_wallet_is_held(worker, hold):
    capture_amount(50_000)
    close_wallet(user=worker)

    refund_amount(5000)

    assert HeldCredit.objects.get().transfer.amount_cents == 5000
