from collections.abc import Callable
from functools import partial
from typing import Any

from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils import timezone
from django.utils.safestring import SafeString
from unfold.decorators import action
from unfold.enums import ActionVariant

from fernpay.core.consoles.admin import ActionResult, ServiceAdmin
from fernpay.core.consoles.display import build_column, render_money, render_with_caption
from fernpay.core.consoles.sections import Section
from fernpay.operations.admin.payouts.forms import (
    FailedForm,
    PaidForm,
    ReturnedForm,
    SettlementForm,
)
from fernpay.operations.admin.payouts.sections import (
    build_payout_sections,
    render_state,
    summarize_payout,
)
from fernpay.operations.site import operations_site
from fernpay.withdrawals.choices import OPEN_STATES, PayoutState
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.selectors import list_exportable_payouts
from fernpay.withdrawals.services import manual_settlement
from fernpay.withdrawals.services.batches import create_payout_batch


class ProgressFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [(name, name.replace("-", " ").capitalize()) for name in self.get_conditions()]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return queryset.filter(self.get_conditions().get(self.value() or "", Q()))

    def get_conditions(self) -> dict[str, Q]:
        is_open, is_waiting = Q(state__in=OPEN_STATES), Q(state=PayoutState.QUEUED)
        is_late_in_utc = Q(transaction__expected_on__lt=timezone.now().date())
        return {
            "waiting": is_waiting,
            "in-progress": is_open & ~is_waiting,
            "needs-attention": ~Q(review_reason=""),
            "overdue": is_open & (is_late_in_utc | Q(overdue_notified_at__isnull=False)),
        }


@admin.register(Withdrawal, site=operations_site)
class PayoutAdmin(ServiceAdmin):
    empty_title = "No payouts here"
    empty_text = "A payout appears when a worker confirms a withdrawal."
    list_display = [
        "reference",
        "get_worker_name",
        "render_recipient",
        "provider",
        "expected_by",
        "render_status",
        "render_amount",
    ]
    list_filter = [ProgressFilter, "state", "destination_type", "provider"]
    search_fields = ["reference", "user__full_name", "user__email", "payout_reference"]
    search_help_text = "Search by reference or worker"
    ordering = ["-created_at", "-id"]
    actions_list = ["export_batch"]
    actions_detail = ["export_payout", "mark_failed", "mark_returned", "mark_paid"]

    expected_by = build_column("Expected by", "transaction.expected_on")

    def get_queryset(self, request: HttpRequest) -> QuerySet[Withdrawal]:
        return Withdrawal.objects.select_related("user", "transaction")

    def get_sections(self, request: HttpRequest, payout: Withdrawal) -> list[Section]:
        return build_payout_sections(payout)

    @admin.display(description="Worker", ordering="user__full_name")
    def get_worker_name(self, payout: Withdrawal) -> str:
        return str(payout.user)

    @admin.display(description="To", ordering="destination_type")
    def render_recipient(self, payout: Withdrawal) -> SafeString:
        return render_with_caption(
            payout.get_destination_type_display(), payout.destination_summary
        )

    @admin.display(description="Status", ordering="state")
    def render_status(self, payout: Withdrawal) -> SafeString:
        return render_state(payout)

    @admin.display(description="Amount", ordering="source_cents")
    def render_amount(self, payout: Withdrawal) -> SafeString:
        return render_money(payout.target_amount_minor, payout.target_currency)

    def is_action_available(self, request: HttpRequest, payout: Withdrawal, name: str) -> bool:
        if name == "export_payout":
            return list_exportable_payouts().filter(id=payout.id).exists()
        if name == "mark_returned":
            return payout.state == PayoutState.PAID
        is_with_provider = manual_settlement.is_in_progress_at_provider(payout)
        return payout.state in OPEN_STATES and not is_with_provider

    @action(description="Export batch", url_path="export", variant=ActionVariant.PRIMARY)
    def export_batch(self, request: HttpRequest) -> HttpResponse:
        return redirect("operations:withdrawals_payoutbatch_export_batch")

    @action(description="Export", url_path="export")
    def export_payout(self, request: HttpRequest, object_id: str) -> HttpResponse:
        payout = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            batch = create_payout_batch(
                destination_type=payout.destination_type, withdrawal_id=payout.id
            )
            message = f"Exported payout {payout} in {batch}."
            return ActionResult(payout, message, self.get_page_url("change", payout.id))

        return self.run_action(
            request,
            title="Export payout",
            description="It becomes a batch of one, shows its full details and is yours to pay.",
            summary=summarize_payout(payout),
            submit_label="Export",
            submit=submit,
        )

    @action(description="Mark as paid", url_path="paid", variant=ActionVariant.PRIMARY)
    def mark_paid(self, request: HttpRequest, object_id: str) -> HttpResponse:
        return self.run_settlement(
            request,
            object_id,
            state=PayoutState.PAID,
            description="Do this only after the money has left.",
            form_class=PaidForm,
            settle=manual_settlement.mark_paid,
        )

    @action(description="Mark as failed", url_path="failed")
    def mark_failed(self, request: HttpRequest, object_id: str) -> HttpResponse:
        return self.run_settlement(
            request,
            object_id,
            state=PayoutState.FAILED,
            description=(
                "The worker gets the whole amount back, fee included. Do this only if you are "
                "sure that no money has left or will leave. It cannot be undone."
            ),
            form_class=FailedForm,
            settle=manual_settlement.mark_failed,
        )

    @action(description="Mark as returned", url_path="returned")
    def mark_returned(self, request: HttpRequest, object_id: str) -> HttpResponse:
        return self.run_settlement(
            request,
            object_id,
            state=PayoutState.RETURNED,
            description="The worker is credited what came back. It cannot be undone.",
            form_class=ReturnedForm,
            settle=manual_settlement.mark_returned,
        )

    def run_settlement(
        self,
        request: HttpRequest,
        object_id: str,
        *,
        state: PayoutState,
        description: str,
        form_class: type[SettlementForm],
        settle: Callable[..., Withdrawal],
    ) -> HttpResponse:
        payout = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            settle(withdrawal_id=payout.id, **values)
            message = f"Marked payout {payout} as {state}."
            return ActionResult(payout, message, self.get_page_url("change", payout.id))

        return self.run_action(
            request,
            title=f"Mark as {state}",
            description=description,
            summary=summarize_payout(payout),
            form_class=partial(form_class, payout=payout),
            submit_label=f"Mark as {state}",
            is_destructive=state != PayoutState.PAID,
            submit=submit,
        )
