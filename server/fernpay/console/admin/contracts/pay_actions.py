from typing import Any
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from unfold.decorators import action

from fernpay.console.admin.contracts import forms
from fernpay.console.admin.contracts.base import BaseContractAdmin
from fernpay.core.dates import format_date
from fernpay.core.money import format_money
from fernpay.payroll.services import contract_changes, one_off_payments


class PayActions(BaseContractAdmin):
    """Changes to what the next payroll runs pay."""

    @action(description="Change salary", url_path="salary", icon="trending_up")
    def change_salary(self, request: HttpRequest, object_id: str) -> HttpResponse:
        contract = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> str:
            contract_changes.change_salary(
                contract=contract,
                effective_date=values["start_date"],
                base_salary_minor=values["amount"],
            )
            salary = format_money(values["amount"], contract.pay_currency)
            start = format_date(values["start_date"])
            return f"Changed the salary of {contract.full_name} to {salary} from {start}."

        return self.run_contract_action(
            request,
            contract,
            title="Change salary",
            description="To correct a period that has been paid, add an adjustment.",
            form_class=forms.SalaryForm,
            submit_label="Change salary",
            submit=submit,
        )

    @action(description="Add allowance", url_path="allowance", icon="add_card")
    def add_allowance(self, request: HttpRequest, object_id: str) -> HttpResponse:
        contract = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> str:
            contract_changes.add_allowance(
                contract=contract,
                name=values["name"],
                amount_minor=values["amount"],
                frequency=values["frequency"],
                start_date=values["start_date"],
            )
            amount = format_money(values["amount"], contract.pay_currency)
            return f"Added the allowance “{values['name']}” of {amount} for {contract.full_name}."

        return self.run_contract_action(
            request,
            contract,
            title="Add allowance",
            description="A one-off allowance is paid with the next run, whatever the period.",
            form_class=forms.AllowanceForm,
            submit_label="Add allowance",
            submit=submit,
        )

    def end_allowance(
        self, request: HttpRequest, object_id: str, allowance_id: UUID
    ) -> HttpResponse:
        contract = self.get_object_or_404(request, object_id)
        allowance = get_object_or_404(contract.allowances, id=allowance_id)

        def submit(values: dict[str, Any]) -> str:
            contract_changes.end_allowance(allowance=allowance, end_date=values["end_date"])
            last_day = format_date(values["end_date"])
            return f"Set the allowance “{allowance}” of {contract.full_name} to end on {last_day}."

        return self.run_contract_action(
            request,
            contract,
            title=f"End “{allowance}”",
            description="The allowance is paid up to and including its last day.",
            form_class=forms.LastDayForm,
            submit_label="End allowance",
            submit=submit,
        )

    @action(description="Add milestone", url_path="milestone", icon="flag")
    def add_milestone(self, request: HttpRequest, object_id: str) -> HttpResponse:
        contract = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> str:
            payment = one_off_payments.add_milestone(
                contract=contract, description=values["description"], amount_minor=values["amount"]
            )
            amount = format_money(payment.amount_minor, contract.pay_currency)
            return f"Added the milestone “{payment}” of {amount} for {contract.full_name}."

        return self.run_contract_action(
            request,
            contract,
            title="Add milestone",
            description="Add a milestone once it is complete. The next payroll run pays it.",
            form_class=forms.MilestoneForm,
            submit_label="Add milestone",
            submit=submit,
        )

    @action(description="Add adjustment", url_path="adjustment", icon="exposure")
    def add_adjustment(self, request: HttpRequest, object_id: str) -> HttpResponse:
        contract = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> str:
            payment = one_off_payments.add_adjustment(
                contract=contract,
                description=values["description"],
                amount_minor=-values["amount"] if values["is_deduction"] else values["amount"],
            )
            amount = format_money(payment.amount_minor, contract.pay_currency)
            return f"Added the adjustment “{payment}” of {amount} for {contract.full_name}."

        return self.run_contract_action(
            request,
            contract,
            title="Add adjustment",
            description="A bonus or a correction. The next payroll run applies it once.",
            form_class=forms.AdjustmentForm,
            submit_label="Add adjustment",
            submit=submit,
        )

    def remove_payment(
        self, request: HttpRequest, object_id: str, payment_id: UUID
    ) -> HttpResponse:
        contract = self.get_object_or_404(request, object_id)
        payment = get_object_or_404(contract.one_off_payments, id=payment_id)
        amount = format_money(payment.amount_minor, contract.pay_currency)

        def submit(values: dict[str, Any]) -> str:
            one_off_payments.remove_one_off_payment(payment=payment)
            return f"Removed “{payment}” of {amount} from the next pay of {contract.full_name}."

        return self.run_contract_action(
            request,
            contract,
            title=f"Remove “{payment}”",
            description=f"The next payroll run will leave out this {amount}.",
            submit_label="Remove",
            is_destructive=True,
            submit=submit,
        )
