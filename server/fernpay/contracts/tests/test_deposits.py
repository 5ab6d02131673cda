from fernpay.contracts.services.employers import record_deposit
from fernpay.core.tests.assertions import raises_domain_error


def test_deposit_raises_funding_balance(employer):
    record_deposit(employer=employer, amount_cents=500_000, reference="WIRE-1")

    employer.funding_account.refresh_from_db()
    assert employer.funding_account.balance_cents == 500_000


def test_reference_is_recorded_once_in_any_spelling(employer):
    record_deposit(employer=employer, amount_cents=500_000, reference="WIRE-1")

    with raises_domain_error("duplicate_deposit"):
        record_deposit(employer=employer, amount_cents=500_000, reference=" wire-1")
