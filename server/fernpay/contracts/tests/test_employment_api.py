from datetime import date

import pytest

from fernpay.contracts.services.pay_changes import change_salary, end_allowance
from fernpay.contracts.tests.factories import AllowanceFactory, ContractFactory, OfferFactory


def get_employment(client):
    (employment,) = client.get("/employment").json()
    return employment


@pytest.mark.parametrize(
    ("frequency", "currency", "expected"),
    [
        ("monthly", "USD", "2000.00"),
        ("biweekly", "USD", "4333.33"),
        ("weekly", "USD", "8666.67"),
        ("biweekly", "JPY", "433333"),
    ],
)
def test_monthly_total_scales_salary_by_frequency(
    api_client, worker, frequency, currency, expected
):
    ContractFactory(
        user=worker, base_salary_minor=200_000, pay_frequency=frequency, pay_currency=currency
    )

    assert get_employment(api_client)["totalMonthly"] == expected


@pytest.mark.parametrize(
    ("allowance_fields", "expected_list", "expected_total"),
    [
        ({}, "allowances", "3150.00"),
        ({"frequency": "one_off"}, "oneOffAllowances", "3000.00"),
        ({"start_date": date(2027, 4, 1)}, "upcomingAllowances", "3000.00"),
    ],
)
def test_monthly_total_counts_only_running_monthly_allowances(
    api_client, contract, allowance_fields, expected_list, expected_total
):
    AllowanceFactory(contract=contract, **allowance_fields)

    employment = get_employment(api_client)

    assert employment[expected_list][0]["amount"] == "150.00"
    assert employment["totalMonthly"] == expected_total


def test_ended_allowance_leaves_monthly_total(api_client, contract):
    end_allowance(allowance=AllowanceFactory(contract=contract), end_date=date(2027, 2, 28))

    assert get_employment(api_client)["totalMonthly"] == "3000.00"


def test_future_salary_is_listed_as_upcoming(api_client, contract):
    change_salary(contract=contract, effective_date=date(2027, 4, 1), base_salary_minor=350_000)

    employment = get_employment(api_client)

    assert employment["baseSalary"] == "3000.00"
    assert employment["upcomingSalaryChanges"][0]["baseSalary"] == "3500.00"


def test_employment_omits_unsigned_contract(api_client, worker):
    OfferFactory(user=worker)

    assert api_client.get("/employment").json() == []


def test_contract_list_takes_constant_query_count(
    api_client, worker, django_assert_max_num_queries
):
    AllowanceFactory.create_batch(5, contract__user=worker)

    with django_assert_max_num_queries(4):
        assert len(api_client.get("/contracts").json()) == 5
