import pytest
from hypothesis import settings as hypothesis_settings

from fernpay.authentication.tests.staff import create_staff_client
from fernpay.contracts.tests.factories import EmployerFactory, EmployerMembershipFactory
from fernpay.ledger.tests.factories import create_worker
from fernpay.users.tests.clients import create_api_client
from fernpay.users.tests.factories import StaffUserFactory

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_stored_files(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def worker(db):
    """A worker with an empty wallet and no contract."""
    return create_worker()


@pytest.fixture
def api_client(worker):
    return create_api_client(worker)


@pytest.fixture
def employer(db):
    return EmployerFactory()


@pytest.fixture
def console_client(employer):
    return create_staff_client(EmployerMembershipFactory(employer=employer).staff_user)


@pytest.fixture
def operator_client(db):
    return create_staff_client(StaffUserFactory(is_operator=True))
