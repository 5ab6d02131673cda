from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.urls import reverse
from unfold.decorators import action, display
from unfold.enums import ActionVariant

from fernpay.core.consoles.admin import ActionResult, ServiceAdmin
from fernpay.core.consoles.display import (
    build_column,
    build_money_column,
    render_badge,
    render_link,
)
from fernpay.core.consoles.forms import ActionForm
from fernpay.core.consoles.sections import FactList, Section
from fernpay.core.money import format_money
from fernpay.ledger.models import HeldCredit
from fernpay.ledger.services import pay_out_held_credit
from fernpay.operations.site import operations_site
from fernpay.users.models import User


class PayoutForm(ActionForm):
    reference = forms.CharField(label="Payment reference", max_length=200)


@admin.register(HeldCredit, site=operations_site)
class HeldCreditAdmin(ServiceAdmin):
    list_description = (
        "Money that arrived after a worker closed their wallet. Pay it to them outside Fernpay, "
        "then record the payment here."
    )
    empty_title = "No held credits"
    empty_text = "No money has arrived for a closed wallet."
    list_display = ["arrived", "origin", "amount", "render_status"]
    list_select_related = ["transfer__transaction"]
    ordering = ["-paid_out_at", "created_at"]
    sortable_by = ()
    actions_detail = ["record_payout"]

    arrived = build_column("Arrived", "created_at")
    origin = build_column("From", "transfer.transaction")
    amount = build_money_column("Amount", "transfer.amount_cents")

    @display(description="Status")
    def render_status(self, credit: HeldCredit) -> str:
        if credit.paid_out_at:
            return render_badge("Paid out", "success")
        return render_badge("Waiting", "warning")

    def get_sections(self, request: HttpRequest, credit: HeldCredit) -> list[Section]:
        user = User.objects.get(wallet__available_account=credit.account_id)
        contract = user.contracts.order_by("start_date").last()
        facts = [
            ("Status", self.render_status(credit)),
            ("Amount", format_money(credit.transfer.amount_cents)),
            ("From", credit.transfer.transaction),
            ("Arrived", credit.created_at),
            ("Paid out", credit.paid_out_at),
            ("Payment reference", credit.payout_reference),
        ]
        owner_facts = [
            ("Worker", render_link(user, reverse("operations:users_user_change", args=[user.id]))),
            ("Last employer, who can reach them", contract and contract.employer),
        ]
        return [FactList("Credit", facts), FactList("Owner", owner_facts)]

    def is_action_available(self, request: HttpRequest, credit: HeldCredit, name: str) -> bool:
        return credit.paid_out_at is None

    @action(description="Record payment", url_path="pay", variant=ActionVariant.PRIMARY)
    def record_payout(self, request: HttpRequest, object_id: str) -> HttpResponse:
        credit = self.get_object_or_404(request, object_id)
        amount = format_money(credit.transfer.amount_cents)

        def submit(values: dict[str, Any]) -> ActionResult:
            pay_out_held_credit(held_credit=credit, reference=values["reference"])
            message = f"Recorded the payment of a held credit of {amount} ({values['reference']})."
            return ActionResult(credit, message)

        return self.run_action(
            request,
            title="Record payment",
            description="Record it only after the money has been sent. This cannot be undone.",
            summary=[("Amount", amount), ("From", credit.transfer.transaction)],
            form_class=PayoutForm,
            submit_label="Record payment",
            submit=submit,
        )
