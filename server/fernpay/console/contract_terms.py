"""The input rules of a contract, shared by the form and the import."""

from datetime import date
from decimal import Decimal
from typing import Any

from django import forms
from django.core.validators import MaxValueValidator, MinValueValidator, RegexValidator

from fernpay.contracts.models import ContractType, PayFrequency
from fernpay.contracts.terms import DEFAULT_ANNUAL_LEAVE_DAYS, ContractTerms, validate_terms
from fernpay.core.amount_parser import parse_amount
from fernpay.core.currencies import USD, get_currencies
from fernpay.timeoff.day_counts import HALF_DAY

MAX_WORKING_DAYS_PER_YEAR = 262
TEXT_VALIDATORS = [
    RegexValidator(r"[\x01-\x1f\x7f]", "Remove the hidden control characters.", inverse_match=True)
]
DATE_VALIDATORS = [
    MinValueValidator(date(1970, 1, 1), "Check the year."),
    MaxValueValidator(date(2099, 12, 31), "Check the year."),
]


class AnnualLeaveField(forms.DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(step_size=HALF_DAY, **kwargs)

    def validate(self, value: Decimal) -> None:
        """Check the range before the step validator, which raises ValueError for 1e999."""
        super().validate(value)
        if not 0 <= value <= MAX_WORKING_DAYS_PER_YEAR:
            raise forms.ValidationError(f"Enter 0 to {MAX_WORKING_DAYS_PER_YEAR} days.")

    def clean(self, value: Any) -> Decimal:
        days: Decimal = super().clean(value)
        return round(days, 1)


class TermsForm(forms.Form):
    full_name = forms.CharField(max_length=200, validators=TEXT_VALIDATORS)
    email = forms.EmailField(max_length=254, help_text="The address of their Google account.")
    role = forms.CharField(max_length=200, validators=TEXT_VALIDATORS)
    type = forms.ChoiceField(
        choices=ContractType.choices,
        error_messages={"invalid_choice": "Use ongoing, fixed or milestone."},
    )
    start_date = forms.DateField(validators=DATE_VALIDATORS)
    end_date = forms.DateField(
        required=False, validators=DATE_VALIDATORS, help_text="Required for a fixed term."
    )
    base_salary = forms.CharField(
        label="Salary per pay period",
        required=False,
        max_length=40,
        help_text="Leave empty for a milestone contract.",
    )
    pay_currency = forms.ChoiceField(
        initial=USD,
        choices=[
            (code, f"{code} · {currency.name}")
            for code, currency in get_currencies().items()
            if not currency.is_stablecoin
        ],
        error_messages={"invalid_choice": "Use a three-letter currency code, such as USD."},
    )
    pay_frequency = forms.ChoiceField(
        choices=PayFrequency.choices,
        error_messages={"invalid_choice": "Use monthly, biweekly or weekly."},
    )
    annual_leave_days = AnnualLeaveField(initial=DEFAULT_ANNUAL_LEAVE_DAYS)


def build_terms(values: dict[str, Any], *, group_separator: str = ",") -> ContractTerms:
    """Combine the cleaned `values` of TermsForm, or raise DomainError for the field at fault."""
    terms = ContractTerms(
        email=values["email"].lower(),
        full_name=values["full_name"],
        role=values["role"],
        type=values["type"],
        start_date=values["start_date"],
        end_date=values["end_date"],
        base_salary_minor=parse_amount(
            values["base_salary"] or "0",
            currency=values["pay_currency"],
            group_separator=group_separator,
            field="base_salary",
        ),
        pay_currency=values["pay_currency"],
        pay_frequency=values["pay_frequency"],
        annual_leave_days=values["annual_leave_days"],
    )
    validate_terms(terms)
    return terms
