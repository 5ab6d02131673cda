from collections.abc import Sequence

from django.db import connection, transaction

from fernpay.expenses.services.reimbursement import mark_expenses_reimbursed
from fernpay.ledger.accounts import lock_accounts
from fernpay.ledger.models import Transfer
from fernpay.ledger.services import InsufficientFundsError, post_transfers
from fernpay.payroll.calculation.calculator import RunCalculator
from fernpay.payroll.calculation.drafts import PayslipDraft
from fernpay.payroll.errors import FundingShortError, PreviewOutdatedError
from fernpay.payroll.models import PayrollRun, Payslip, PayslipLine
from fernpay.payroll.selectors import get_available_funding_cents
from fernpay.payroll.services.credits import record_credits


@transaction.atomic
def post_run(*, run: PayrollRun, calculator: RunCalculator) -> None:
    """Pay everyone in `run`, or raise DomainError and pay no one."""
    transfers: list[Transfer] = []
    for drafts in calculator.iterate_chunks():
        transfers += _issue_payslips(run, drafts)
    if calculator.get_fingerprint() != run.fingerprint:
        raise PreviewOutdatedError

    # Check the deferred foreign keys now: at commit, that would prolong the wallets' locks.
    connection.check_constraints()
    try:
        post_transfers(transfers)
    except InsufficientFundsError as error:
        raise FundingShortError(missing_cents=error.missing_cents) from error
    _check_held_pay_is_funded(run)


def _issue_payslips(run: PayrollRun, drafts: Sequence[PayslipDraft]) -> list[Transfer]:
    payslips = [
        Payslip(
            run=run,
            contract=draft.contract,
            start_date=draft.start_date,
            end_date=draft.end_date,
            net_cents=draft.net_cents,
        )
        for draft in drafts
    ]
    lines = [
        PayslipLine(payslip_id=payslip.id, **vars(line))
        for payslip, draft in zip(payslips, drafts, strict=True)
        for line in draft.lines
    ]
    transfers = record_credits(payslips)
    Payslip.objects.bulk_create(payslips)
    PayslipLine.objects.bulk_create(lines)
    mark_expenses_reimbursed(expense_ids=[line.expense_id for line in lines if line.expense_id])
    return transfers


def _check_held_pay_is_funded(run: PayrollRun) -> None:
    # The lock keeps `release_held_pay` from committing between the two reads of the selector.
    lock_accounts([run.employer.funding_account_id])
    available_cents = get_available_funding_cents(employer=run.employer)
    if available_cents < 0:
        raise FundingShortError(missing_cents=-available_cents)
