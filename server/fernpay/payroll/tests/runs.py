"""Helpers that take a run through its steps without Celery."""

import uuid
from datetime import date

from fernpay.contracts.services.employers import record_deposit
from fernpay.payroll.models import RunKind
from fernpay.payroll.services.processing import process_run
from fernpay.payroll.services.runs import confirm_run, start_run

FEBRUARY = date(2027, 2, 1)
MARCH = date(2027, 3, 1)
APRIL = date(2027, 4, 1)
MAY = date(2027, 5, 1)


def fund_employer(employer, amount_cents):
    record_deposit(employer=employer, amount_cents=amount_cents, reference=uuid.uuid4().hex)


def finish_step(run):
    process_run(run_id=run.id)
    run.refresh_from_db()
    return run


def preview_run(employer, day=MARCH, kind=RunKind.MONTHLY):
    return finish_step(start_run(employer=employer, kind=kind, day=day))


def pay_run(run):
    confirm_run(run=run, fingerprint=run.fingerprint)
    return finish_step(run)


def run_payroll(employer, day=MARCH, kind=RunKind.MONTHLY):
    """Preview, deposit exactly the total, and pay."""
    run = preview_run(employer, day, kind)
    if run.total_cents:
        fund_employer(employer, run.total_cents)
    return pay_run(run)


def list_lines(run):
    """Return the (kind, usd_cents) of each line of the only payslip of `run`."""
    return list(run.payslips.get().lines.values_list("kind", "usd_cents"))
