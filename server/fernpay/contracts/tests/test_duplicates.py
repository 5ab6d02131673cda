from datetime import date

import pytest

from fernpay.contracts.services.contracts import create_contract, resend_invitation
from fernpay.contracts.services.endings import end_contract, terminate_contract
from fernpay.contracts.tests.factories import EmployerFactory, TermsFactory
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.core.tests.concurrency import count_successes, run_concurrently


@pytest.fixture
def add_contract(employer):
    def create_signed_contract(**overrides):
        terms = TermsFactory(**overrides)
        return create_contract(employer=employer, terms=terms, is_signed_elsewhere=True)

    return create_signed_contract


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({}, id="identical"),
        pytest.param({"base_salary_minor": 350_000}, id="other pay"),
        pytest.param({"email": "linh.nguyen@example.com"}, id="other address"),
        pytest.param({"start_date": date(2027, 3, 2)}, id="other start"),
        pytest.param(
            {"full_name": "Linh", "email": "Linh@Example.com", "role": "DATA  ENGINEER"},
            id="other spelling",
        ),
    ],
)
def test_same_person_cannot_be_added_twice(add_contract, overrides):
    add_contract()

    with raises_domain_error("duplicate_contract"):
        add_contract(**overrides)


@pytest.mark.parametrize("overrides", [{"role": "Advisor"}, {"start_date": date(2027, 4, 1)}])
def test_second_role_or_later_term_is_allowed(add_contract, employer, overrides):
    add_contract(end_date=date(2027, 3, 31))

    add_contract(**overrides)

    assert employer.contracts.count() == 2


def test_contract_with_another_employer_is_no_duplicate(add_contract, employer):
    create_contract(employer=EmployerFactory(), terms=TermsFactory(), is_signed_elsewhere=True)

    add_contract()

    assert employer.contracts.count() == 1


def test_days_that_a_terminated_contract_pays_cannot_be_added_again(add_contract):
    terminate_contract(contract=add_contract(), note="Wrong currency")

    with raises_domain_error("duplicate_contract"):
        add_contract(pay_currency="EUR")


def test_contract_terminated_before_its_start_can_be_added_again(add_contract, employer):
    terminate_contract(contract=add_contract(start_date=date(2027, 4, 1)), note="Wrong currency")

    add_contract(start_date=date(2027, 4, 1), pay_currency="EUR")

    assert employer.contracts.count() == 2


def test_contract_cannot_be_extended_into_its_renewal(add_contract):
    contract = add_contract(end_date=date(2027, 3, 31))
    add_contract(start_date=date(2027, 4, 1))

    with raises_domain_error("duplicate_contract"):
        end_contract(contract=contract, end_date=date(2027, 4, 1))


def test_address_cannot_be_corrected_to_that_of_an_overlapping_contract(add_contract):
    contract = add_contract()
    mistyped_contract = add_contract(full_name="Linh", email="lihn@example.com")

    with raises_domain_error("duplicate_contract"):
        resend_invitation(contract=mistyped_contract, email=contract.email)


@pytest.mark.django_db(transaction=True)
def test_one_of_several_concurrent_additions_succeeds(add_contract):
    assert count_successes(run_concurrently([add_contract] * 4)) == 1
