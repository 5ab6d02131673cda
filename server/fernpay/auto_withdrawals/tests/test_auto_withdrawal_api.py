import pytest

from fernpay.auto_withdrawals.tasks import run_auto_withdrawals
from fernpay.auto_withdrawals.tests.factories import enable_auto_withdrawal, pay_worker
from fernpay.ledger.tests.factories import create_worker
from fernpay.withdrawals.tests.factories import add_destination


def put_rule(api_client, destination, *, step_up=True, **terms):
    body = {"destinationId": destination.id, "mode": "all", **terms}
    headers = api_client.build_headers(step_up=step_up)
    return api_client.put("/auto-withdrawal", body, headers=headers)


def test_auto_withdrawal_is_off_by_default(api_client):
    assert api_client.get("/auto-withdrawal").json()["rule"] is None


def test_put_stores_only_the_amount_of_the_chosen_mode(api_client, worker):
    put_rule(api_client, add_destination(worker), mode="percentage", percentage=40, fixedCents=5000)

    rule = api_client.get("/auto-withdrawal").json()["rule"]

    assert (rule["mode"], rule["percentage"], rule["fixedCents"]) == ("percentage", 40, None)


def test_put_requires_step_up(api_client, worker):
    assert put_rule(api_client, add_destination(worker), step_up=False).status_code == 403


def test_put_rejects_destination_of_another_worker(api_client):
    assert put_rule(api_client, add_destination(create_worker())).status_code == 404


@pytest.mark.parametrize(
    ("terms", "expected_field"),
    [
        ({"mode": "percentage"}, "percentage"),
        ({"mode": "percentage", "percentage": 0}, "percentage"),
        ({"mode": "percentage", "percentage": 101}, "percentage"),
        ({"mode": "fixed"}, "fixedCents"),
        ({"mode": "fixed", "fixedCents": 999}, "fixedCents"),
        ({"mode": "fixed", "fixedCents": 2**63}, "fixedCents"),
    ],
)
def test_put_rejects_invalid_amount(api_client, worker, terms, expected_field):
    response = put_rule(api_client, add_destination(worker), **terms)

    assert list(response.json()["fieldErrors"]) == [expected_field]


def test_put_sends_a_security_notification(api_client, worker):
    put_rule(api_client, add_destination(worker))

    assert worker.notifications.get(title="Auto-withdraw is on").category == "security"


def test_delete_switches_it_off(api_client, worker):
    enable_auto_withdrawal(worker)

    response = api_client.delete("/auto-withdrawal", headers=api_client.build_headers(step_up=True))

    assert response.json()["rule"] is None


def test_delete_requires_step_up(api_client):
    assert api_client.delete("/auto-withdrawal").status_code == 403


def test_history_lists_sent_and_skipped_runs_newest_first(api_client, worker):
    enable_auto_withdrawal(worker)
    pay_worker(worker, 200_000)
    pay_worker(worker, 500)
    run_auto_withdrawals()

    skipped, sent = api_client.get("/auto-withdrawal/runs").json()["results"]

    assert (skipped["withdrawal"], sent["withdrawal"]["amountCents"]) == (None, -200_000)


def test_history_excludes_other_workers(api_client):
    other_worker = create_worker()
    enable_auto_withdrawal(other_worker)
    pay_worker(other_worker)
    run_auto_withdrawals()

    assert api_client.get("/auto-withdrawal/runs").json()["results"] == []


def test_history_has_a_constant_query_count(api_client, worker, django_assert_num_queries):
    enable_auto_withdrawal(worker)
    for _ in range(3):
        pay_worker(worker)
    run_auto_withdrawals()

    with django_assert_num_queries(2):
        api_client.get("/auto-withdrawal/runs")
