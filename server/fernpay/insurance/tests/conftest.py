import pytest

from fernpay.insurance.tasks import renew_policies


@pytest.fixture(autouse=True)
def set_clock(db, time_machine):
    time_machine.move_to("2027-01-01T12:00Z", tick=True)


@pytest.fixture
def set_date(time_machine):
    return lambda day: time_machine.move_to(f"{day}T12:00Z")


@pytest.fixture
def run_renewals(set_date):
    def run_task(*days):
        for day in days:
            set_date(day)
            renew_policies()

    return run_task
