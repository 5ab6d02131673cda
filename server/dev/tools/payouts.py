"""Simulates the bank or payout service."""

from django.contrib import messages
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.urls import path
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.tools.workers import DevAPIView
from fernpay.core.errors import DomainError
from fernpay.core.serializers import CamelCaseSerializer, validate_input
from fernpay.withdrawals.choices import OPEN_STATES, FailureCode, PayoutState
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.references import generate_reference
from fernpay.withdrawals.serializers import WithdrawalSerializer
from fernpay.withdrawals.services.manual_settlement import mark_failed, mark_paid, mark_returned

LISTED_PAYOUT_COUNT = 30


def settle_payout(payout: Withdrawal, outcome: str) -> Withdrawal:
    if outcome == PayoutState.PAID:
        return mark_paid(withdrawal_id=payout.id, payout_reference=generate_reference("DEV"))
    if outcome == PayoutState.FAILED:
        return mark_failed(withdrawal_id=payout.id, failure_code=FailureCode.INVALID_DETAILS)
    return mark_returned(
        withdrawal_id=payout.id,
        returned_cents=payout.source_cents,
        failure_code=FailureCode.ACCOUNT_CLOSED,
    )


def show_payouts(request: HttpRequest) -> HttpResponse:
    if request.method == "POST":
        payout = get_object_or_404(Withdrawal, reference=request.POST["reference"])
        try:
            payout = settle_payout(payout, request.POST["outcome"])
            messages.success(request, f"Marked {payout} as {payout.state}.")
        except DomainError as error:
            messages.error(request, error.reason)
        return redirect(request.path)
    payouts = Withdrawal.objects.select_related("user").order_by("-created_at")
    context = {"payouts": payouts[:LISTED_PAYOUT_COUNT], "open_states": OPEN_STATES}
    return render(request, "dev/payouts.html", context)


class PayoutOutcomeSerializer(CamelCaseSerializer):
    email = serializers.EmailField()
    outcome = serializers.ChoiceField([PayoutState.PAID, PayoutState.FAILED, PayoutState.RETURNED])


class LatestPayoutView(DevAPIView):
    def post(self, request: Request) -> Response:
        """Settle the most recent withdrawal of the worker with `email`."""
        values = validate_input(PayoutOutcomeSerializer, request.data)
        payout = (
            Withdrawal.objects.filter(user__email=values["email"]).order_by("created_at").last()
        )
        if payout is None:
            raise Http404
        return Response(WithdrawalSerializer(settle_payout(payout, values["outcome"])).data)


urlpatterns = [path("payouts", show_payouts), path("payouts/latest", LatestPayoutView.as_view())]
