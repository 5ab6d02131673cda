import pytest
from django.contrib.admin.models import LogEntry
from django.urls import reverse

from fernpay.core.tests.assertions import raises_domain_error
from fernpay.core.tests.consoles import submit_action
from fernpay.operations.services import suspend_worker
from fernpay.privacy.tests.deletions import delete_worker

REASON = "We are checking a sign-in from a new country."


@pytest.fixture
def suspended_worker(operator_client, worker):
    url = reverse("operations:users_user_suspend_worker", args=[worker.id])
    submit_action(operator_client, url, reason=REASON)
    worker.refresh_from_db()
    return worker


def test_suspension_stores_the_reason(suspended_worker):
    assert suspended_worker.suspension_reason == REASON


def test_worker_is_notified_of_the_reason(suspended_worker):
    assert REASON in suspended_worker.notifications.get().body


def test_audit_log_does_not_name_the_worker(suspended_worker):
    assert suspended_worker.full_name not in str(LogEntry.objects.values().get())


def test_reference_in_the_audit_log_finds_the_worker(operator_client, suspended_worker):
    reference = LogEntry.objects.get().change_message.removesuffix(".").split()[-1]

    response = operator_client.get(reverse("operations:users_user_changelist"), {"q": reference})

    assert list(response.context["cl"].result_list) == [suspended_worker]


def test_suspension_can_be_lifted(operator_client, suspended_worker):
    url = reverse("operations:users_user_lift_suspension", args=[suspended_worker.id])

    submit_action(operator_client, url)

    suspended_worker.refresh_from_db()
    assert suspended_worker.suspension_reason == ""


def test_reason_is_not_stored_for_deleted_worker(worker):
    delete_worker(worker)

    with raises_domain_error("worker_deleted"):
        suspend_worker(user=worker, reason=REASON)
