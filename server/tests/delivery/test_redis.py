import uuid

import aiohttp
import pytest

from fernpay.contracts.tests.factories import ContractFactory
from fernpay.ledger.tests.factories import create_worker, get_balances
from fernpay.notifications.live import register_connection
from fernpay.notifications.tasks import deliver_pending_notifications
from fernpay.users.sessions import create_session
from tests.delivery.deployment import TIMEOUT_SECONDS, wait_until

pytestmark = pytest.mark.django_db(transaction=True)

SALARY_CENTS = 200_000


@pytest.fixture
def worker():
    user = create_worker(email=f"{uuid.uuid4()}@example.com")
    ContractFactory(user=user, base_salary_minor=SALARY_CENTS)
    return user


@pytest.fixture
def credentials(worker):
    return create_session(user=worker)


@pytest.fixture
async def socket(deployment, credentials):
    async with (
        aiohttp.ClientSession() as client,
        client.ws_connect(deployment.socket_url) as socket,
    ):
        await socket.send_str(credentials.session_token)
        assert await socket.receive_json(timeout=TIMEOUT_SECONDS) == {"type": "ready"}
        yield socket


async def test_pay_posted_in_another_process_reaches_socket(deployment, worker, socket):
    deployment.run_payroll(worker)

    message = await socket.receive_json(timeout=TIMEOUT_SECONDS)

    assert "wallet" in message["resources"]


def test_celery_worker_mails_pay_notification(deployment, worker):
    deployment.run_payroll(worker)

    [message] = wait_until(lambda: deployment.list_mail(worker))

    assert "$2,000.00" in message["html"]


async def test_open_socket_learns_of_pay_during_redis_outage(
    deployment, worker, socket, redis_proxy
):
    redis_proxy.stop()

    deployment.run_payroll(worker)

    messages = [await socket.receive_json(timeout=TIMEOUT_SECONDS) for _ in range(2)]
    assert messages == [{"type": "heartbeat"}, {"type": "ready"}]


def test_pay_is_posted_during_redis_outage(deployment, worker, credentials, redis_proxy):
    register_connection(session=credentials.session, channel_name="specific.process!socket")
    redis_proxy.stop()

    response = deployment.run_payroll(worker)

    assert response.status_code == 201
    assert get_balances(worker) == (SALARY_CENTS, 0)


def test_notification_is_delivered_after_redis_outage(deployment, worker, redis_proxy):
    redis_proxy.stop()
    deployment.run_payroll(worker)
    assert deployment.list_mail(worker) == []

    redis_proxy.start()
    deployment.enqueue_task(deliver_pending_notifications.name)

    wait_until(worker.notifications.filter(push_due_at=None, email_due_at=None).exists)
    assert len(deployment.list_mail(worker)) == 1
