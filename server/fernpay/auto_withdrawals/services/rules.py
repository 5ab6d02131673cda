from uuid import UUID

from django.db.transaction import atomic

from fernpay.auto_withdrawals.models import AmountMode, AutoWithdrawalRule
from fernpay.auto_withdrawals.notices import notify_rule_deleted, notify_rule_saved
from fernpay.core.errors import DomainError
from fernpay.core.money import format_money
from fernpay.users.models import User
from fernpay.withdrawals.models import Destination
from fernpay.withdrawals.services.destinations import lock_destination
from fernpay.withdrawals.services.payout_methods import MINIMUM_WITHDRAWAL_CENTS


@atomic
def save_rule(
    *,
    user: User,
    destination_id: UUID,
    mode: str,
    percentage: int | None = None,
    fixed_cents: int | None = None,
) -> AutoWithdrawalRule:
    """Switch auto-withdraw on, or change it. The amount that `mode` does not use is ignored."""
    if mode == AmountMode.PERCENTAGE and not 1 <= (percentage or 0) <= 100:
        raise DomainError(
            "invalid_percentage", "Enter a percentage from 1 to 100.", field="percentage"
        )
    if mode == AmountMode.FIXED and (fixed_cents or 0) < MINIMUM_WITHDRAWAL_CENTS:
        reason = f"The minimum withdrawal is {format_money(MINIMUM_WITHDRAWAL_CENTS)}."
        raise DomainError("below_minimum", reason, field="fixed_cents")
    destination = lock_destination(user=user, destination_id=destination_id)
    check_verified(destination)
    rule, is_new = AutoWithdrawalRule.objects.update_or_create(
        user=user,
        defaults={
            "destination": destination,
            "mode": mode,
            "percentage": percentage if mode == AmountMode.PERCENTAGE else None,
            "fixed_cents": fixed_cents if mode == AmountMode.FIXED else None,
        },
    )
    notify_rule_saved(rule, destination, is_new=is_new)
    return rule


@atomic
def delete_rule(*, user: User) -> None:
    deleted_count, _ = AutoWithdrawalRule.objects.filter(user=user).delete()
    if deleted_count:
        notify_rule_deleted(user)


def check_verified(destination: Destination) -> None:
    if not destination.verified:
        raise DomainError(
            "destination_unverified",
            "A payout to your destination was refused. Check its details or choose another.",
            field="destination_id",
        )
