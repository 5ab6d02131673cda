from datetime import date
from functools import partial

import pytest

from fernpay.contracts.models import ContractStatus
from fernpay.contracts.services.endings import terminate_contract
from fernpay.contracts.tests.factories import ContractFactory
from fernpay.core.tests.concurrency import run_concurrently
from fernpay.expenses.models import Expense
from fernpay.expenses.services import submission


def test_submission_stores_usd_cents_and_rate(post_expense):
    expense = post_expense().json()

    assert (expense["status"], expense["usdCents"], expense["rate"]) == ("submitted", 1570, "0.79")


def test_usd_cents_of_the_client_is_ignored(post_expense):
    assert post_expense(usdCents=99_999).json()["usdCents"] == 1570


def test_usd_cents_is_null_without_a_rate(post_expense):
    expense = post_expense(currency="CHF").json()

    assert (expense["status"], expense["usdCents"]) == ("submitted", None)


@pytest.mark.parametrize(("day", "expected_status"), [("2027-03-02", 201), ("2027-03-03", 422)])
def test_today_is_the_date_in_the_workers_time_zone(post_expense, worker, day, expected_status):
    worker.time_zone = "Pacific/Auckland"
    worker.save()

    assert post_expense(date=day).status_code == expected_status


@pytest.mark.parametrize(("day", "expected_status"), [("2026-03-01", 201), ("2026-02-28", 422)])
def test_date_is_at_most_365_days_old(post_expense, day, expected_status):
    assert post_expense(date=day).status_code == expected_status


@pytest.mark.parametrize(
    ("amount", "currency", "expected_amount"),
    [("12.345", "KWD", "12.345"), ("3.000", "JPY", "3"), (80.6, "usd", "80.60")],
)
def test_amount_keeps_the_digits_of_its_currency(post_expense, amount, currency, expected_amount):
    assert post_expense(amount=amount, currency=currency).json()["amount"] == expected_amount


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"amount": "0"}, "amount"),
        ({"amount": "-5"}, "amount"),
        ({"amount": "NaN"}, "amount"),
        ({"amount": "9" * 15}, "amount"),
        ({"amount": "60.25", "currency": "JPY"}, "amount"),
        ({"currency": "ABC"}, "currency"),
        ({"currency": "USDT"}, "currency"),
        ({"merchant": "  "}, "merchant"),
        ({"category": "gifts"}, "category"),
        ({"ocrConfidence": "NaN"}, "ocrConfidence"),
    ],
)
def test_invalid_input_is_a_field_error(post_expense, overrides, expected_field):
    assert list(post_expense(**overrides).json()["fieldErrors"]) == [expected_field]


@pytest.mark.parametrize(
    ("day", "expected_status"), [("2026-11-30", 422), ("2027-01-31", 201), ("2027-02-01", 422)]
)
def test_ended_contract_accepts_only_dates_within_it(post_expense, worker, day, expected_status):
    ended_contract = ContractFactory(
        user=worker,
        status=ContractStatus.ENDED,
        start_date=date(2026, 12, 1),
        end_date=date(2027, 1, 31),
    )

    assert post_expense(contractId=ended_contract.id, date=day).status_code == expected_status


@pytest.mark.parametrize("start_date", [date(2027, 3, 1), date(2027, 4, 1)])
def test_contract_terminated_today_refuses_a_date_before_its_start(
    post_expense, worker, start_date
):
    terminated_contract = ContractFactory(user=worker, start_date=start_date)
    terminate_contract(contract=terminated_contract, note="Role closed")

    response = post_expense(contractId=terminated_contract.id, date="2027-02-26")

    assert response.json()["code"] == "date_outside_contract"


def test_contract_id_is_required_with_two_contracts(post_expense, worker):
    ContractFactory(user=worker)

    assert post_expense().json()["code"] == "contract_required"


def test_contract_of_another_worker_is_not_found(post_expense):
    assert post_expense(contractId=ContractFactory().id).status_code == 404


def test_unreimbursed_expenses_are_limited(post_expense, monkeypatch):
    monkeypatch.setattr(submission, "MAX_UNREIMBURSED_COUNT", 1)
    post_expense()

    assert post_expense().json()["code"] == "too_many_expenses"


def test_retry_is_replayed_after_the_date_has_become_too_old(
    post_expense, api_client, time_machine
):
    headers = api_client.build_headers()
    first_response = post_expense(headers, date="2026-03-01")
    time_machine.move_to("2027-03-05T12:00Z")

    assert post_expense(headers, date="2026-03-01").json() == first_response.json()


def test_edited_body_with_a_used_key_creates_no_second_expense(post_expense, api_client):
    headers = api_client.build_headers()
    post_expense(headers)

    response = post_expense(headers, amount="14.00")

    assert (response.status_code, Expense.objects.count()) == (409, 1)


def test_refused_key_is_accepted_with_a_corrected_body(post_expense, api_client):
    headers = api_client.build_headers()
    post_expense(headers, date="2027-04-01")

    assert post_expense(headers).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_create_one_expense(post_expense, api_client):
    run_concurrently([partial(post_expense, api_client.build_headers())] * 4)

    assert Expense.objects.count() == 1
