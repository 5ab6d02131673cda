from typing import Any

from django import forms

from fernpay.core.consoles.forms import ActionForm, UsdAmountField
from fernpay.withdrawals.choices import FailureCode
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.services.batch_results import MAX_PAYOUT_REFERENCE_LENGTH
from fernpay.withdrawals.services.manual_settlement import was_sent_to_provider


class SettlementForm(ActionForm):
    provider_confirmation = forms.CharField(
        max_length=200, help_text="The support case or statement entry that proves this outcome."
    )

    def __init__(self, *args: Any, payout: Withdrawal, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if was_sent_to_provider(payout):
            label = f"{payout.get_provider_display()}’s confirmation"
            self.fields["provider_confirmation"].label = label
        else:
            del self.fields["provider_confirmation"]


class PaidForm(SettlementForm):
    payout_reference = forms.CharField(
        label="Payout reference or transaction hash",
        max_length=MAX_PAYOUT_REFERENCE_LENGTH,
        help_text="The worker sees this, and can use it to trace the payment.",
    )


class FailedForm(SettlementForm):
    failure_code = forms.ChoiceField(
        label="Reason",
        choices=[("", "Choose a reason"), *FailureCode.choices],
        help_text="The worker sees this.",
    )


class ReturnedForm(FailedForm):
    returned_cents = UsdAmountField(
        label="Amount received back, in USD", help_text="After any bank charges and conversion."
    )
