from django.db.models import Q, QuerySet
from django.utils import timezone

from fernpay.withdrawals.choices import PayoutState, Provider
from fernpay.withdrawals.models import Withdrawal

# A suspension holds the payouts that have not left yet.
IS_READY_TO_SEND = Q(state=PayoutState.QUEUED, user__suspension_reason="")


def list_exportable_payouts() -> QuerySet[Withdrawal]:
    return Withdrawal.objects.filter(IS_READY_TO_SEND, provider=Provider.OPERATOR)


def list_due_submissions() -> QuerySet[Withdrawal]:
    return _list_due_calls().filter(IS_READY_TO_SEND | Q(state=PayoutState.SUBMITTING))


def list_due_polls() -> QuerySet[Withdrawal]:
    states = [PayoutState.SUBMITTED, PayoutState.UNCONFIRMED, PayoutState.PAID]
    return _list_due_calls().filter(state__in=states)


def _list_due_calls() -> QuerySet[Withdrawal]:
    return Withdrawal.objects.filter(next_call_at__lte=timezone.now()).order_by("next_call_at")
