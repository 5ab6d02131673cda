from typing import NamedTuple

from django.urls import reverse

from fernpay.cards.models import Card, CardKind, CardState
from fernpay.core.consoles.navigation import Queue
from fernpay.ledger.models import HeldCredit
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.selectors import list_exportable_payouts


class OperatorQueues(NamedTuple):
    payouts: Queue
    payout_reviews: Queue
    card_orders: Queue
    held_credits: Queue


def get_queues() -> OperatorQueues:
    payouts_url = reverse("operations:withdrawals_withdrawal_changelist")
    return OperatorQueues(
        Queue(
            "Payouts to send",
            list_exportable_payouts(),
            f"{payouts_url}?status=waiting",
        ),
        Queue(
            "Payouts to check",
            Withdrawal.objects.exclude(review_reason=""),
            f"{payouts_url}?status=needs-attention",
        ),
        Queue(
            "Cards to ship",
            Card.objects.filter(kind=CardKind.PHYSICAL, state=CardState.ORDERED),
            reverse("operations:cards_card_changelist", query={"state": CardState.ORDERED}),
        ),
        Queue(
            "Held credits",
            HeldCredit.objects.filter(paid_out_at=None),
            reverse("operations:ledger_heldcredit_changelist"),
        ),
    )
