from datetime import timedelta
from fractions import Fraction
from uuid import UUID

from django.db.models import F, QuerySet
from django.db.transaction import atomic
from django.utils import timezone

from fernpay.auto_withdrawals.models import AutoWithdrawalRule, AutoWithdrawalRun
from fernpay.auto_withdrawals.notices import notify_run
from fernpay.auto_withdrawals.services.rules import check_verified
from fernpay.core.errors import DomainError
from fernpay.core.money import format_money, round_half_up
from fernpay.fx.services import find_rate
from fernpay.insurance.selectors import get_next_premium_cents
from fernpay.ledger.accounts import lock_wallet
from fernpay.ledger.models import Transaction, TransactionType
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.services.destinations import lock_destinations
from fernpay.withdrawals.services.payout_methods import MINIMUM_WITHDRAWAL_CENTS
from fernpay.withdrawals.services.quotes import create_quote
from fernpay.withdrawals.services.withdrawals import create_withdrawal

# Bounds the search for pending credits, so that its cost does not grow with the history.
MAX_CREDIT_AGE = timedelta(days=14)


def get_pending_credits() -> QuerySet[Transaction]:
    """Return the pay credited since auto-withdraw was switched on that has no run yet."""
    return Transaction.objects.filter(
        type=TransactionType.PAYROLL_IN,
        created_at__gte=timezone.now() - MAX_CREDIT_AGE,
        wallet__user__auto_withdrawal__created_at__lte=F("created_at"),
        wallet__available_account__is_closed=False,
        auto_withdrawal_run=None,
    ).order_by("created_at")


@atomic
def process_credit(*, credit_id: UUID) -> None:
    """Withdraw from the credit, or record why not. A credit that is not pending is ignored."""
    pending_credits = get_pending_credits().filter(id=credit_id)
    credit = pending_credits.select_related("wallet__user").first()
    if credit is None:
        return
    user = credit.wallet.user
    lock_destinations(user.destinations.all())
    rule = AutoWithdrawalRule.objects.select_for_update().filter(user=user).first()
    if rule is None or not pending_credits.exists():
        return

    run = AutoWithdrawalRun(user=user, credit=credit)
    try:
        run.withdrawal, run.reason = _withdraw_share(rule, credit)
    except DomainError as error:
        run.reason = error.reason
    run.save()
    notify_run(run)


def _withdraw_share(rule: AutoWithdrawalRule, credit: Transaction) -> tuple[Withdrawal, str]:
    """Return the withdrawal and, if it was reduced, the reason. Raise DomainError to skip."""
    user, destination = credit.wallet.user, rule.destination
    if destination is None:
        raise DomainError("destination_deleted", "Your destination was deleted. Choose another.")
    check_verified(destination)
    if find_rate(destination.currency) is None:
        reason = f"We had no current exchange rate for {destination.currency}."
        raise DomainError("rate_unavailable", reason)

    # The premium is read under the wallet's lock, which a purchase of insurance also takes.
    available_cents = lock_wallet(user=user).available_cents
    source_cents, reason = _limit_amount(
        _compute_requested_cents(rule, credit.amount_cents),
        credit_cents=credit.amount_cents,
        available_cents=available_cents,
        premium_cents=get_next_premium_cents(user=user),
    )
    if source_cents < MINIMUM_WITHDRAWAL_CENTS:
        minimum = format_money(MINIMUM_WITHDRAWAL_CENTS)
        raise DomainError(
            "below_minimum", f"{reason} The amount to send was under the {minimum} minimum.".strip()
        )
    quote = create_quote(
        user=user, source_cents=source_cents, currency=destination.currency, destination=destination
    )
    return create_withdrawal(user=user, quote=quote), reason


def _compute_requested_cents(rule: AutoWithdrawalRule, credit_cents: int) -> int:
    if rule.percentage is not None:
        return round_half_up(Fraction(credit_cents * rule.percentage, 100))
    return rule.fixed_cents or credit_cents


def _limit_amount(
    requested_cents: int, *, credit_cents: int, available_cents: int, premium_cents: int
) -> tuple[int, str]:
    """Return the amount to send, with the reason if it is less than `requested_cents`."""
    balance_reason = (
        f"Your next insurance premium of {format_money(premium_cents)} comes first."
        if premium_cents and available_cents >= min(requested_cents, credit_cents)
        else "Some of this pay had already left your balance."
    )
    limits = [
        (requested_cents, ""),
        (credit_cents, "This pay was less than your fixed amount."),
        (available_cents - premium_cents, balance_reason),
    ]
    return min(limits, key=lambda limit: limit[0])
