from datetime import date

from django.db import transaction

from fernpay.contracts.models import Employer
from fernpay.contracts.services.employers import record_deposit
from fernpay.payroll.models import PayrollRun, RunKind
from fernpay.payroll.services.processing import process_run
from fernpay.payroll.services.runs import confirm_run, start_run


@transaction.atomic
def fund_and_pay_month(*, employer: Employer, day: date) -> PayrollRun:
    """Preview the month of `day`, deposit its cost and pay it, without waiting for Celery."""
    run = start_run(employer=employer, kind=RunKind.MONTHLY, day=day)
    process_run(run_id=run.id)
    run.refresh_from_db()
    if run.total_cents:
        reference = f"PAYROLL-{employer.deposits.count() + 1:04}"
        record_deposit(employer=employer, amount_cents=run.total_cents, reference=reference)
    confirm_run(run=run, fingerprint=run.fingerprint)
    process_run(run_id=run.id)
    run.refresh_from_db()
    return run
