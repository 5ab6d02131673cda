"""Lines that settle one row each, in whichever run comes next."""

from decimal import Decimal
from typing import cast

from fernpay.contracts.models import Allowance, AllowanceFrequency
from fernpay.core.currencies import USD
from fernpay.core.dates import format_date
from fernpay.expenses.models import Expense, ExpenseStatus
from fernpay.payroll.calculation.drafts import DraftsByContractId, LineDraft
from fernpay.payroll.models import LineKind, OneOffPayment, Payslip


def add_one_off_allowances(drafts: DraftsByContractId) -> None:
    allowances = Allowance.objects.filter(
        contract__in=drafts, frequency=AllowanceFrequency.ONE_OFF, payslip_lines=None
    )
    for allowance in allowances.order_by("created_at", "id"):
        drafts[allowance.contract_id].add_pay_line(
            allowance.amount_minor,
            kind=LineKind.ONE_OFF_ALLOWANCE,
            description=allowance.name,
            detail="One-off allowance",
            one_off_allowance_id=allowance.id,
        )


def add_one_off_payments(drafts: DraftsByContractId) -> None:
    payments = OneOffPayment.objects.filter(contract__in=drafts, payslip_lines=None)
    for payment in payments.order_by("created_at", "id"):
        drafts[payment.contract_id].add_pay_line(
            payment.amount_minor,
            kind=payment.kind,
            description=payment.description,
            detail=payment.get_kind_display(),
            one_off_payment_id=payment.id,
        )


def add_expenses(drafts: DraftsByContractId) -> None:
    """Reimburse the USD amount that was approved, which has its own rate."""
    expenses = Expense.objects.filter(contract__in=drafts, status=ExpenseStatus.APPROVED)
    for expense in expenses.order_by("date", "id"):
        drafts[expense.contract_id].lines.append(
            LineDraft(
                kind=LineKind.EXPENSE,
                description=expense.merchant,
                detail=f"Expense of {format_date(expense.date)}",
                amount_minor=expense.amount_minor,
                currency=expense.currency,
                rate=cast(Decimal, expense.rate),
                usd_cents=cast(int, expense.usd_cents),
                expense_id=expense.id,
            )
        )


def add_carried_balances(drafts: DraftsByContractId) -> None:
    payslips = Payslip.objects.filter(contract__in=drafts, net_cents__lt=0, carrying_lines=None)
    for payslip in payslips.select_related("run").order_by("created_at"):
        drafts[payslip.contract_id].lines.append(
            LineDraft(
                kind=LineKind.CARRIED_FORWARD,
                description="Balance carried forward",
                detail=str(payslip.run),
                amount_minor=payslip.net_cents,
                currency=USD,
                rate=Decimal(1),
                usd_cents=payslip.net_cents,
                carried_payslip_id=payslip.id,
            )
        )
