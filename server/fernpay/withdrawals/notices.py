"""What the worker is told about a withdrawal."""

from django.conf import settings

from fernpay.core.dates import format_date
from fernpay.core.money import format_money
from fernpay.ledger.status_text import COUNTERPARTY_PHRASES
from fernpay.notifications.models import Category, Notification, Resource
from fernpay.withdrawals.models import Withdrawal


def build_confirmation_notice(withdrawal: Withdrawal) -> Notification:
    return _build_notice(
        withdrawal,
        f"{_format_target_amount(withdrawal)} is on its way",
        f"{_describe_withdrawal(withdrawal)} should arrive by "
        f"{format_date(withdrawal.expected_on)}.",
    )


def build_paid_notice(withdrawal: Withdrawal) -> Notification:
    return _build_notice(
        withdrawal,
        f"{_format_target_amount(withdrawal)} was paid out",
        f"{_describe_withdrawal(withdrawal)} is complete.",
    )


def build_failed_notice(withdrawal: Withdrawal) -> Notification:
    return _build_notice(
        withdrawal,
        "Your withdrawal didn’t go through",
        f"{withdrawal.get_failure_code_display()}. The full "
        f"{format_money(withdrawal.source_cents)} is back in your balance.",
    )


def build_return_notice(withdrawal: Withdrawal, returned_cents: int) -> Notification:
    return _build_notice(
        withdrawal,
        "Your withdrawal was returned",
        f"{withdrawal.get_failure_code_display()}. We received {format_money(returned_cents)} "
        "back and added it to your balance.",
    )


def build_overdue_notice(withdrawal: Withdrawal) -> Notification:
    return _build_notice(
        withdrawal,
        "Your withdrawal is taking longer than expected",
        f"{_describe_withdrawal(withdrawal)} was due by {format_date(withdrawal.expected_on)}. "
        f"We’re looking into it. For help, email {settings.SUPPORT_EMAIL} and quote "
        f"{withdrawal.reference}.",
    )


def build_unclaimed_notice(withdrawal: Withdrawal) -> Notification:
    provider_name = withdrawal.get_provider_display()
    return _build_notice(
        withdrawal,
        f"Claim your {_format_target_amount(withdrawal)} at {provider_name}",
        f"{provider_name} has emailed a link to {withdrawal.destination_summary}. If you don’t "
        "claim the money in 30 days, it comes back to your balance.",
    )


def _format_target_amount(withdrawal: Withdrawal) -> str:
    return format_money(withdrawal.target_amount_minor, withdrawal.target_currency)


def _describe_withdrawal(withdrawal: Withdrawal) -> str:
    counterparty = withdrawal.get_destination_type_display()
    recipient = COUNTERPARTY_PHRASES.get(counterparty, counterparty)
    return f"Your {format_money(withdrawal.source_cents)} withdrawal to {recipient}"


def _build_notice(withdrawal: Withdrawal, title: str, body: str) -> Notification:
    return Notification(
        user_id=withdrawal.user_id,
        category=Category.WITHDRAWALS,
        title=title,
        body=body,
        link=f"transactions/{withdrawal.transaction_id}",
        resources=[Resource.WALLET, Resource.DESTINATIONS],
    )
