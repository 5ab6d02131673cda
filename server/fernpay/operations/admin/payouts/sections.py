from django.urls import reverse
from django.utils.safestring import SafeString

from fernpay.core.consoles.display import Tone, render_badge, render_link
from fernpay.core.consoles.sections import FactList, Figure, FigureRow, Notice, Section
from fernpay.core.money import format_money
from fernpay.withdrawals.choices import OPEN_STATES, PayoutState, Provider
from fernpay.withdrawals.details import label_details
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.services.manual_settlement import is_in_progress_at_provider

STATE_TONES: dict[str, Tone] = {
    PayoutState.QUEUED: "warning",
    PayoutState.PAID: "success",
    PayoutState.FAILED: "danger",
    PayoutState.RETURNED: "neutral",
}


def render_state(payout: Withdrawal) -> SafeString:
    if payout.review_reason:
        return render_badge("Needs attention", "danger")
    if is_on_hold(payout):
        return render_badge("On hold")
    return render_badge(payout.get_state_display(), STATE_TONES.get(payout.state, "info"))


def is_on_hold(payout: Withdrawal) -> bool:
    return payout.state == PayoutState.QUEUED and bool(payout.user.suspension_reason)


def summarize_payout(payout: Withdrawal) -> list[tuple[str, object]]:
    return [
        ("Payout", payout),
        ("Worker", payout.user),
        (payout.get_destination_type_display(), payout.destination_summary),
        ("Amount", format_money(payout.target_amount_minor, payout.target_currency)),
        ("From their balance", format_money(payout.source_cents)),
    ]


def build_payout_sections(payout: Withdrawal) -> list[Section]:
    figures = [
        Figure(
            "Worker receives",
            format_money(payout.target_amount_minor, payout.target_currency),
            caption=f"$1 = {payout.rate.normalize():,f} {payout.target_currency}",
            is_primary=True,
        ),
        Figure("From their balance", format_money(payout.source_cents)),
        Figure("Fee", format_money(payout.fee_cents)),
    ]
    return [
        *_build_notices(payout),
        FigureRow(figures),
        _build_fact_list("Progress", _describe_progress(payout)),
        _build_fact_list("Destination", _describe_destination(payout)),
    ]


def _build_notices(payout: Withdrawal) -> list[Notice]:
    if payout.review_reason:
        return [Notice(payout.review_reason, "danger")]
    if is_on_hold(payout):
        return [Notice("The worker is suspended, so this is neither sent nor exported.", "warning")]
    if payout.reroute_reason and payout.state in OPEN_STATES:
        return [Notice(payout.reroute_reason, "warning")]
    if is_in_progress_at_provider(payout):
        return [Notice(f"This settles when {payout.get_provider_display()} reports the outcome.")]
    if payout.state == PayoutState.QUEUED and payout.provider == Provider.OPERATOR:
        return [Notice("Export this payout to get its full details, so that nobody else pays it.")]
    return []


def _build_fact_list(title: str, facts: dict[str, object]) -> FactList:
    return FactList(title, [(label, value) for label, value in facts.items() if value])


def _describe_progress(payout: Withdrawal) -> dict[str, object]:
    return {
        "Status": render_state(payout),
        "Confirmed": payout.created_at,
        "Expected by": payout.expected_on,
        "Settled": payout.transaction.settled_at,
        "Paid by": payout.get_provider_display(),
        "Batch": payout.batch
        and render_link(
            payout.batch,
            reverse("operations:withdrawals_payoutbatch_change", args=[payout.batch_id]),
        ),
        "Provider’s reference": payout.provider_payout_id,
        "Provider’s status": payout.provider_status.replace("_", " ").capitalize(),
        "Provider’s confirmation": payout.provider_confirmation,
        "Payout reference": payout.payout_reference,
        "Reason": payout.get_failure_code_display(),
        "Received back": payout.returned_cents and format_money(payout.returned_cents),
    }


def _describe_destination(payout: Withdrawal) -> dict[str, object]:
    details = {"Details": payout.destination_summary}
    if payout.state == PayoutState.EXPORTED:
        details = label_details(payout.destination_type, payout.destination_details)
    return {"Worker": payout.user, "Method": payout.get_destination_type_display(), **details}
