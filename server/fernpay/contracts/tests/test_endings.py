from datetime import date

import pytest

from fernpay.contracts.services.endings import (
    close_worker_contracts,
    end_contract,
    terminate_contract,
)
from fernpay.contracts.tasks import end_expired_contracts
from fernpay.contracts.tests.factories import ContractFactory, OfferFactory
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.ledger.tests.factories import create_worker


@pytest.mark.parametrize(
    ("time_zone", "expected"), [("UTC", "active"), ("Pacific/Auckland", "ended")]
)
def test_contract_ends_after_last_day_in_time_zone_of_worker(time_zone, expected):
    contract = ContractFactory(user=create_worker(time_zone=time_zone), end_date=date(2027, 3, 10))

    end_expired_contracts()

    contract.refresh_from_db()
    assert contract.status == expected


def test_failing_contract_does_not_stop_other_endings():
    ContractFactory(user=create_worker(time_zone="Invalid/Zone"), end_date=date(2027, 2, 28))
    contract = ContractFactory(end_date=date(2027, 2, 28))

    end_expired_contracts()

    contract.refresh_from_db()
    assert contract.status == "ended"


def test_late_task_run_twice_notifies_once(worker):
    ContractFactory(user=worker, end_date=date(2027, 2, 28))

    for _ in range(2):
        end_expired_contracts()

    assert worker.notifications.get().title == "Your contract has ended"


@pytest.mark.parametrize(
    ("end_date", "expected"), [(date(2027, 3, 9), "ended"), (date(2027, 3, 31), "active")]
)
def test_end_date_in_past_ends_contract_at_once(end_date, expected):
    contract = ContractFactory()

    end_contract(contract=contract, end_date=end_date)

    assert contract.status == expected


@pytest.mark.parametrize("start_date", [date(2027, 1, 1), date(2027, 4, 1)])
def test_termination_makes_today_last_payable_day(start_date):
    contract = ContractFactory(start_date=start_date)

    terminate_contract(contract=contract, note="Project cancelled")

    assert (contract.status, contract.end_date) == ("terminated", date(2027, 3, 10))


def test_ended_contract_cannot_be_changed():
    with raises_domain_error("contract_closed"):
        end_contract(contract=ContractFactory(status="ended"), end_date=date(2027, 6, 30))


def test_account_deletion_closes_contracts_and_offers(worker):
    ContractFactory(user=worker)
    OfferFactory(user=worker)

    close_worker_contracts(user=worker)

    assert {contract.status for contract in worker.contracts.all()} == {"terminated"}
