from datetime import date
from decimal import Decimal
from functools import partial

import pytest

from fernpay.contracts.tests.factories import ContractFactory
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.core.tests.concurrency import count_successes, run_concurrently
from fernpay.timeoff.balances import get_entitled_days
from fernpay.timeoff.models import LeaveType, TimeOffRequest, TimeOffStatus
from fernpay.timeoff.services.entitlements import set_entitlement
from fernpay.timeoff.services.requests import TimeOffDetails, request_time_off
from fernpay.timeoff.tests.factories import TimeOffRequestFactory


def get_annual_balances(api_client):
    balances = api_client.get("/timeoff/balances").json()
    return {balance["year"]: balance for balance in balances if balance["leaveType"] == "annual"}


def test_used_days_are_approved_plus_pending_days(api_client, contract):
    for day, status in enumerate(TimeOffStatus, start=8):
        TimeOffRequestFactory(contract=contract, start_date=date(2027, 3, day), status=status)

    balance = get_annual_balances(api_client)[2027]

    assert (balance["entitledDays"], balance["usedDays"], balance["pendingDays"]) == (20, 2, 1)


def test_previous_year_includes_leave_that_began_before_it(api_client, contract):
    TimeOffRequestFactory(
        contract=contract, start_date=date(2025, 12, 31), end_date=date(2026, 1, 2)
    )

    assert get_annual_balances(api_client)[2026]["usedDays"] == 2


def test_pending_days_count_against_the_cap(post_time_off, worker):
    ContractFactory(user=worker, annual_leave_days=3)
    post_time_off("2027-03-08", "2027-03-09")

    assert post_time_off("2027-03-15", "2027-03-16").json()["reason"] == (
        "This needs 2 days, and you have 1 day of annual leave left in 2027."
    )


def test_request_over_the_cap_is_not_stored(post_time_off, worker):
    ContractFactory(user=worker, annual_leave_days=2)

    post_time_off("2027-03-08", "2027-03-10")

    assert not TimeOffRequest.objects.exists()


def test_request_equal_to_the_balance_is_allowed(post_time_off, worker):
    ContractFactory(user=worker, annual_leave_days=2)

    assert post_time_off("2027-03-08", "2027-03-09").status_code == 201


@pytest.mark.parametrize("leave_type", ["sick", "unpaid", "other"])
def test_only_annual_leave_is_capped(post_time_off, worker, leave_type):
    ContractFactory(user=worker, annual_leave_days=0)

    assert post_time_off("2027-03-08", "2027-04-30", leaveType=leave_type).status_code == 201


def test_request_across_new_year_is_charged_to_each_year(api_client, post_time_off, contract):
    post_time_off("2027-12-27", "2028-01-07")

    balances = get_annual_balances(api_client)

    assert (balances[2027]["usedDays"], balances[2028]["usedDays"]) == (5, 5)


def test_request_across_new_year_is_capped_in_each_year(post_time_off, contract):
    set_entitlement(contract=contract, year=2028, days=Decimal(4))

    assert post_time_off("2027-12-27", "2028-01-07").json()["code"] == "insufficient_leave"


@pytest.mark.django_db(transaction=True)
def test_cap_holds_under_concurrent_requests(worker):
    ContractFactory(user=worker, annual_leave_days=2)
    days = [date(2027, 3, day) for day in range(8, 13)]
    requests = [
        TimeOffDetails(leave_type=LeaveType.ANNUAL, start_date=day, end_date=day) for day in days
    ]

    results = run_concurrently(
        [
            partial(request_time_off, user=worker, contract_id=None, details=details)
            for details in requests
        ]
    )

    assert count_successes(results) == 2


@pytest.mark.parametrize(
    ("covers_later_years", "expected_days"), [(False, [20, 25, 20]), (True, [20, 25, 25])]
)
def test_entitlement_covers_its_years(contract, covers_later_years, expected_days):
    set_entitlement(
        contract=contract, year=2027, days=Decimal(25), covers_later_years=covers_later_years
    )

    days = [get_entitled_days(contract=contract, year=year) for year in (2026, 2027, 2028)]

    assert days == expected_days


def test_newest_entitlement_applies(contract):
    set_entitlement(contract=contract, year=2027, days=Decimal(25))
    set_entitlement(contract=contract, year=2027, days=Decimal(22))

    assert get_entitled_days(contract=contract, year=2027) == 22


def test_entitlement_cannot_be_less_than_the_days_booked_in_a_covered_year(contract):
    TimeOffRequestFactory(contract=contract, start_date=date(2028, 3, 6), end_date=date(2028, 3, 8))

    with raises_domain_error("entitlement_below_used"):
        set_entitlement(contract=contract, year=2027, days=Decimal(2), covers_later_years=True)
