import csv
import io
from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.urls import reverse
from pytest_django.asserts import assertContains, assertNotContains

from fernpay.contracts.models import PayFrequency
from fernpay.contracts.tests.factories import ContractFactory
from fernpay.core.tests.consoles import submit_action
from fernpay.ledger.tests.factories import get_balances
from fernpay.payroll.models import PayrollRun, RunKind
from fernpay.payroll.services.one_off_payments import add_adjustment, add_milestone
from fernpay.payroll.services.runs import start_run
from fernpay.payroll.tests.runs import (
    APRIL,
    MARCH,
    finish_step,
    fund_employer,
    preview_run,
    run_payroll,
)


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime(2027, 4, 30, 9, tzinfo=UTC))


@pytest.fixture
def contract(employer, worker):
    return ContractFactory(employer=employer, user=worker)


def get_url(view_name, run=None):
    return reverse(f"console:payroll_payrollrun_{view_name}", args=[run.id] if run else [])


def export_rows(client, run):
    content = client.get(get_url("export", run)).content
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))


def test_start_form_selects_the_period_after_the_last_paid_one(console_client, employer, contract):
    run_payroll(employer, date(2027, 2, 1))

    form = console_client.get(get_url("start")).context["form"]

    assert form["period"].value() == "monthly:2027-03-01"


@pytest.mark.parametrize(
    ("period", "expected_title"),
    [
        ("monthly:2027-03-01", "March 2027"),
        ("biweekly:2027-04-26", "26 Apr – 9 May 2027"),
        ("off_cycle:2027-04-30", "Off-cycle, 30 April 2027"),
    ],
)
def test_start_form_creates_the_chosen_run(
    console_client, employer, contract, period, expected_title
):
    ContractFactory(employer=employer, pay_frequency=PayFrequency.BIWEEKLY)

    submit_action(console_client, get_url("start"), period=period)

    assert str(PayrollRun.objects.get()) == expected_title


def test_run_in_progress_shows_a_page_that_refreshes(console_client, employer):
    run = start_run(employer=employer, kind=RunKind.MONTHLY, day=MARCH)

    response = console_client.get(get_url("change", run))

    assertContains(response, "Calculating the preview")
    assert response["Refresh"] == "2"


def test_preview_shows_what_changed(console_client, employer, contract):
    run_payroll(employer, MARCH)
    add_milestone(contract=contract, description="Launch", amount_minor=80_000)

    response = console_client.get(get_url("change", preview_run(employer, APRIL)))

    assertContains(response, "Launch: new, $800.00")


def test_preview_lists_a_worker_who_is_no_longer_paid(console_client, employer, contract):
    ContractFactory(employer=employer, full_name="Mateo Silva", end_date=date(2027, 3, 31))
    run_payroll(employer, MARCH)

    response = console_client.get(get_url("change", preview_run(employer, APRIL)))

    assertContains(response, "In the last run but not in this one (1)")
    assertContains(response, "Mateo Silva")


def test_preview_warns_about_a_skipped_period(console_client, employer, contract):
    run_payroll(employer, date(2027, 2, 1))

    response = console_client.get(get_url("change", preview_run(employer, APRIL)))

    assertContains(response, "You haven’t paid March 2027")


def test_preview_search_narrows_the_entries(console_client, employer, contract):
    ContractFactory(employer=employer, full_name="Mateo Silva")

    response = console_client.get(get_url("change", preview_run(employer)), {"q": "silva"})

    assertContains(response, "Mateo Silva")
    assertNotContains(response, contract.full_name)


def test_preview_names_the_missing_funding(console_client, employer, contract):
    fund_employer(employer, 100_000)

    response = console_client.get(get_url("change", preview_run(employer)))

    assertContains(response, "Your funding is $2,000.00 short")


def test_preview_query_count_does_not_grow_with_entries(console_client, employer):
    query_counts = []
    for added_count in (1, 30):
        ContractFactory.create_batch(added_count, employer=employer)
        url = get_url("change", preview_run(employer))
        console_client.get(url)
        with CaptureQueriesContext(connection) as queries:
            console_client.get(url, {"page": 2})
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]


def test_confirmation_pays_the_run(console_client, employer, contract, worker):
    fund_employer(employer, 300_000)
    run = preview_run(employer)

    submit_action(console_client, get_url("confirm", run), fingerprint=run.fingerprint)
    finish_step(run)

    assert get_balances(worker) == (300_000, 0)


def test_confirming_a_paid_run_says_so(console_client, employer, contract):
    run = run_payroll(employer)

    response = submit_action(console_client, get_url("confirm", run), fingerprint=run.fingerprint)

    assertContains(response, "This run has already been paid.")


def test_recalculation_updates_the_preview(console_client, employer, contract):
    run = preview_run(employer)
    add_milestone(contract=contract, description="Launch", amount_minor=80_000)

    submit_action(console_client, get_url("recalculate", run))

    assert finish_step(run).total_cents == 380_000


def test_discarding_removes_the_preview(console_client, employer, contract):
    submit_action(console_client, get_url("discard", preview_run(employer)))

    assert not PayrollRun.objects.exists()


def test_list_warns_about_a_missed_contract(console_client, employer, contract):
    run_payroll(employer, MARCH)
    ContractFactory(employer=employer)

    assertContains(console_client.get(get_url("changelist")), "after you paid March 2027")


def test_export_keeps_a_formula_name_as_text(console_client, employer):
    ContractFactory(employer=employer, full_name="=SUM(A1)")

    (row,) = export_rows(console_client, run_payroll(employer))

    assert row["Name"] == "'=SUM(A1)"


def test_exported_amounts_add_up_to_the_total(console_client, employer, contract):
    add_adjustment(contract=contract, description="Advance", amount_minor=-340_000)
    ContractFactory(employer=employer)

    rows = export_rows(console_client, run_payroll(employer))

    assert sum(Decimal(row["Amount (USD)"]) for row in rows) == 3000


@pytest.mark.parametrize("view_name", ["change", "confirm", "recalculate", "discard", "export"])
def test_run_of_another_employer_is_not_found(console_client, view_name):
    run = preview_run(ContractFactory().employer)

    assert console_client.get(get_url(view_name, run)).status_code == 404
