from datetime import date
from typing import Any, cast

from django import forms

from fernpay.console.contract_terms import DATE_VALIDATORS, TermsForm
from fernpay.contracts.models import AllowanceFrequency, Contract
from fernpay.contracts.pay_calendar import get_contract_period
from fernpay.contracts.services.pay_changes import get_default_allowance_start
from fernpay.core.consoles.forms import ActionForm, clean_amount
from fernpay.core.dates import ONE_DAY
from fernpay.payroll.formatting import format_date_range
from fernpay.payroll.selectors import get_paid_through_date

PERIOD_CHOICE_COUNT = 26


class SignatureForm(ActionForm):
    is_signed_elsewhere = forms.BooleanField(
        label="Already signed elsewhere",
        required=False,
        help_text="Payroll can then start at once. Otherwise the worker signs in the app first.",
    )


class NewContractForm(SignatureForm, TermsForm):
    half_width_fields = list(TermsForm.base_fields)


class ContractActionForm(ActionForm):
    def __init__(self, *args: Any, contract: Contract, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.contract = contract


class AmountForm(ContractActionForm):
    """Cleans `amount` to minor units of the contract's pay currency."""

    amount = forms.CharField(label="Amount", max_length=40)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        field = self.fields["amount"]
        field.label = f"{field.label}, in {self.contract.pay_currency}"

    def clean_amount(self) -> int:
        return clean_amount(self.cleaned_data["amount"], self.contract.pay_currency)


class PeriodAmountForm(AmountForm):
    start_date = forms.TypedChoiceField(label="From the pay period", coerce=date.fromisoformat)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        field = cast(forms.ChoiceField, self.fields["start_date"])
        field.choices = list_unpaid_period_choices(self.contract)


class SalaryForm(PeriodAmountForm):
    amount = forms.CharField(label="New salary per pay period", max_length=40)


class AllowanceForm(PeriodAmountForm):
    field_order = ["name", "amount", "frequency"]
    half_width_fields = ["amount", "frequency"]

    name = forms.CharField(max_length=100, help_text="As the payslip shows it, such as “Internet”.")
    frequency = forms.ChoiceField(choices=AllowanceFrequency.choices)


class MilestoneForm(AmountForm):
    field_order = ["description"]

    description = forms.CharField(max_length=200, help_text="The payslip shows this.")


class AdjustmentForm(MilestoneForm):
    is_deduction = forms.BooleanField(label="Deduct this amount from pay", required=False)


class LastDayForm(ContractActionForm):
    end_date = forms.DateField(label="Last day", validators=DATE_VALIDATORS)


class TerminationForm(ContractActionForm):
    note = forms.CharField(
        label="Reason", max_length=500, widget=forms.Textarea, help_text="The worker sees this."
    )


class DocumentForm(ContractActionForm):
    document = forms.FileField(label="PDF", widget=forms.ClearableFileInput({"accept": ".pdf"}))


class EmailForm(ContractActionForm):
    email = TermsForm.base_fields["email"]


def list_unpaid_period_choices(contract: Contract) -> list[tuple[str, str]]:
    """Return the first day and the label of the next pay periods that have not been paid."""
    if paid_through_date := get_paid_through_date(contract=contract):
        first_day = paid_through_date + ONE_DAY
    else:
        first_day = get_default_allowance_start(contract=contract)
    choices: list[tuple[str, str]] = []
    while len(choices) < PERIOD_CHOICE_COUNT and first_day <= (contract.end_date or date.max):
        last_day = get_contract_period(contract=contract, day=first_day).end_date
        choices.append((first_day.isoformat(), format_date_range(first_day, last_day)))
        first_day = last_day + ONE_DAY
    return choices
