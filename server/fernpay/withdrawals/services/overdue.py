from django.db.transaction import atomic
from django.utils import timezone

from fernpay.notifications.services import alert_operator, notify
from fernpay.withdrawals.choices import OPEN_STATES
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.notices import build_overdue_notice


@atomic
def notify_overdue_withdrawals() -> None:
    """Tell each worker, once, that a withdrawal has passed its expected date in their time zone."""
    candidates = (
        Withdrawal.objects.filter(
            state__in=OPEN_STATES,
            overdue_notified_at=None,
            transaction__expected_on__lte=timezone.now().date(),
        )
        .select_related("transaction", "user")
        .select_for_update(of=["self"], no_key=True, skip_locked=True)
    )
    overdue = [withdrawal for withdrawal in candidates if withdrawal.is_overdue]
    if not overdue:
        return
    overdue_ids = [withdrawal.id for withdrawal in overdue]
    Withdrawal.objects.filter(id__in=overdue_ids).update(overdue_notified_at=timezone.now())
    notify(*map(build_overdue_notice, overdue))
    alert_operator(
        subject="Payouts are overdue",
        body=f"{len(overdue)} more passed their expected date. Payouts lists them under Overdue.",
    )
