"""What the worker is told about auto-withdraw."""

from uuid import UUID

from fernpay.auto_withdrawals.models import AutoWithdrawalRule, AutoWithdrawalRun
from fernpay.core.money import format_money
from fernpay.notifications.models import Category, Notification, Resource
from fernpay.notifications.services import announce_changes, notify
from fernpay.users.models import User
from fernpay.withdrawals.models import Destination


def notify_rule_saved(rule: AutoWithdrawalRule, destination: Destination, *, is_new: bool) -> None:
    _notify_worker(
        rule.user_id,
        Category.SECURITY,
        "Auto-withdraw is on" if is_new else "Auto-withdraw was changed",
        f"On each payday we’ll send {_describe_amount(rule)} of your pay to "
        f"{destination.get_type_display()} ({destination.summary}, {destination.currency}). "
        "If this wasn’t you, turn it off and contact us right away.",
    )


def notify_rule_deleted(user: User) -> None:
    _notify_worker(
        user.id,
        Category.WITHDRAWALS,
        "Auto-withdraw is off",
        "Your pay will stay in your balance until you withdraw it.",
    )


def notify_run(run: AutoWithdrawalRun) -> None:
    if run.withdrawal_id:
        # The withdrawal has its own notification.
        announce_changes(user_ids=[run.user_id], resources=[Resource.AUTO_WITHDRAWAL])
    else:
        _notify_worker(
            run.user_id,
            Category.WITHDRAWALS,
            "Auto-withdraw was skipped",
            f"We sent none of your {format_money(run.credit.amount_cents)} pay. {run.reason}",
        )


def _describe_amount(rule: AutoWithdrawalRule) -> str:
    if rule.percentage is not None:
        return f"{rule.percentage}%"
    return format_money(rule.fixed_cents) if rule.fixed_cents else "all"


def _notify_worker(user_id: UUID, category: Category, title: str, body: str) -> None:
    notify(
        Notification(
            user_id=user_id,
            category=category,
            title=title,
            body=body,
            link="auto-withdraw",
            resources=[Resource.AUTO_WITHDRAWAL],
        )
    )
