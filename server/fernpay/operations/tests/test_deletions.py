import pytest
from django.urls import reverse

from fernpay.core.tests.consoles import submit_action
from fernpay.ledger.tests.factories import credit_wallet
from fernpay.privacy.services.deletion import request_deletion
from fernpay.privacy.tests.deletions import delete_worker


def get_url(view_name, *args):
    return reverse(f"operations:privacy_deletionrequest_{view_name}", args=args)


@pytest.fixture
def deletion(worker):
    return request_deletion(user=worker).deletion_requests.get()


def test_list_names_worker_of_open_request(operator_client, worker, deletion):
    assert worker.email in operator_client.get(get_url("changelist")).text


def test_list_shows_finished_request_as_deleted_worker(operator_client, worker):
    delete_worker(worker)

    assert "Deleted worker" in operator_client.get(get_url("changelist")).text


def test_detail_shows_money_that_arrived(operator_client, worker, deletion):
    credit_wallet(worker, 1250)

    assert "$12.50" in operator_client.get(get_url("change", deletion.id)).text


def test_cancel_action_keeps_account(operator_client, worker, deletion):
    submit_action(operator_client, get_url("cancel_request", deletion.id))

    worker.refresh_from_db()
    assert worker.deletion_status == "none"
