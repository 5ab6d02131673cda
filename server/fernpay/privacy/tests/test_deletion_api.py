import pytest

from fernpay.cards.tests.factories import create_virtual_card, request_spend
from fernpay.contracts.tests.factories import ContractFactory
from fernpay.expenses.tests.factories import ExpenseFactory
from fernpay.fx.tests.factories import set_rates
from fernpay.insurance.tests.factories import create_policy
from fernpay.ledger.tests.factories import create_worker, credit_wallet, get_balances
from fernpay.users.tests.clients import create_api_client
from fernpay.withdrawals.tests.factories import add_destination, withdraw_funds


def post_deletion(api_client):
    return api_client.post("/me/deletion", headers=api_client.build_headers(step_up=True))


def post_closing_withdrawal(api_client, destination):
    set_rates(EUR="0.92")
    return api_client.post(
        "/me/closing-withdrawal",
        {"destinationId": destination.id},
        headers=api_client.build_headers(step_up=True),
    )


def list_blockers(api_client):
    blockers = api_client.get("/me/deletion").json()["blockers"]
    return [(blocker["code"], blocker["amountCents"]) for blocker in blockers]


def test_worker_without_money_or_contract_can_request_deletion(api_client):
    assert post_deletion(api_client).json()["deletionStatus"] == "requested"


def test_second_request_keeps_first_due_time(api_client):
    expected_due_at = post_deletion(api_client).json()["dueAt"]

    assert post_deletion(api_client).json()["dueAt"] == expected_due_at


@pytest.mark.parametrize("path", ["/me/deletion", "/me/closing-withdrawal"])
def test_write_requires_step_up(api_client, path):
    assert api_client.post(path, headers=api_client.build_headers()).status_code == 403


def test_balance_blocks_request_with_explanation(worker, api_client):
    credit_wallet(worker, 1000)

    response = post_deletion(api_client)

    assert response.status_code == 422
    assert response.json()["reason"] == "You still have $10.00 in your balance. Withdraw it first."


@pytest.mark.parametrize(
    ("balance_cents", "expected_code"),
    [(1, "small_balance"), (999, "small_balance"), (1000, "balance")],
)
def test_balance_blocker_depends_on_minimum(worker, api_client, balance_cents, expected_code):
    credit_wallet(worker, balance_cents)

    assert list_blockers(api_client) == [(expected_code, balance_cents)]


def test_pending_withdrawal_and_card_spend_are_separate_blockers(worker, api_client):
    ContractFactory(user=worker)
    credit_wallet(worker, 13_000)
    withdraw_funds(worker, 10_000)
    request_spend(create_virtual_card(worker), 3000)

    assert list_blockers(api_client) == [
        ("pending_withdrawal", 10_000),
        ("pending_card_spend", 3000),
    ]


def test_overview_lists_what_is_still_open(db):
    policy = create_policy(remaining_cents=0)
    contract = ContractFactory(user=policy.user)
    ContractFactory(user=policy.user, status="ended")
    ExpenseFactory(contract=contract)
    ExpenseFactory(contract=contract, status="reimbursed")

    overview = create_api_client(policy.user).get("/me/deletion").json()

    assert [item["id"] for item in overview["openContracts"]] == [str(contract.id)]
    assert overview["insurancePlanName"] == policy.plan.name
    assert overview["unpaidExpenseCount"] == 1


def test_cancel_resets_status(api_client):
    post_deletion(api_client)

    assert api_client.delete("/me/deletion").json()["deletionStatus"] == "none"


def test_closing_estimate_converts_whole_balance(worker, api_client):
    credit_wallet(worker, 500)
    set_rates(EUR="0.92")

    response = api_client.get(
        "/me/closing-withdrawal", {"destinationId": add_destination(worker).id}
    )

    assert response.json()["targetAmount"] == "4.60"


def test_closing_withdrawal_takes_whole_balance_without_fee(worker, api_client):
    credit_wallet(worker, 999)

    response = post_closing_withdrawal(api_client, add_destination(worker))

    assert response.json()["feeCents"] == 0
    assert get_balances(worker) == (0, 999)


def test_closing_withdrawal_is_refused_at_minimum(worker, api_client):
    credit_wallet(worker, 1000)

    response = post_closing_withdrawal(api_client, add_destination(worker))

    assert response.json()["code"] == "closing_withdrawal_unavailable"


def test_closing_withdrawal_to_destination_of_other_worker_is_not_found(worker, api_client):
    credit_wallet(worker, 500)

    response = post_closing_withdrawal(api_client, add_destination(create_worker()))

    assert response.status_code == 404
