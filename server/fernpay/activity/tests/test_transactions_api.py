from base64 import b64encode

import pytest

from fernpay.ledger.services import set_transaction_status
from fernpay.ledger.tests.factories import create_transaction, create_worker


def list_counterparties(api_client, **parameters):
    results = api_client.get("/transactions", parameters).json()["results"]
    return [transaction["counterparty"] for transaction in results]


def get_timeline(api_client, transaction):
    steps = api_client.get(f"/transactions/{transaction.id}").json()["timeline"]
    return [(step["title"], step["state"]) for step in steps]


@pytest.fixture
def withdrawal_transaction(worker):
    return create_transaction(
        worker, type="withdrawal", status="processing", amount_cents=-1000, counterparty="Wise"
    )


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({"type": "withdrawal"}, ["Wise"]),
        ({"status": "completed"}, ["Café Lumen"]),
        ({"search": " CAFE "}, ["Café Lumen"]),
        ({"search": "%"}, []),
        ({"type": "", "status": ""}, ["Café Lumen", "Wise"]),
    ],
)
def test_list_applies_filter(api_client, worker, withdrawal_transaction, parameters, expected):
    create_transaction(worker, type="card_spend", counterparty="Café Lumen")

    assert list_counterparties(api_client, **parameters) == expected


def test_list_rejects_unknown_type(api_client):
    assert "type" in api_client.get("/transactions?type=gift").json()["fieldErrors"]


def test_cursor_continues_after_first_page(api_client, worker):
    for index in range(52):
        create_transaction(worker, counterparty=str(index))
    cursor = api_client.get("/transactions").json()["next"]

    assert list_counterparties(api_client, cursor=cursor) == ["1", "0"]


def test_cursor_with_invalid_position_gets_404(api_client):
    cursor = b64encode(b"p=2027-01").decode()

    assert api_client.get("/transactions", {"cursor": cursor}).status_code == 404


def test_list_omits_transactions_of_other_workers(api_client):
    create_transaction(create_worker())

    assert list_counterparties(api_client) == []


def test_detail_of_other_worker_gets_404(api_client):
    transaction = create_transaction(create_worker())

    assert api_client.get(f"/transactions/{transaction.id}").status_code == 404


def test_detail_has_status_sentence(api_client, withdrawal_transaction):
    detail = api_client.get(f"/transactions/{withdrawal_transaction.id}").json()

    assert detail["statusText"] == "Your withdrawal is on its way to Wise"


def test_timeline_of_unsettled_transaction_has_upcoming_step(api_client, withdrawal_transaction):
    assert get_timeline(api_client, withdrawal_transaction) == [
        ("Withdrawal confirmed", "done"),
        ("On its way to Wise", "current"),
        ("Arrives in your account", "upcoming"),
    ]


def test_timeline_keeps_earlier_statuses(api_client, withdrawal_transaction):
    set_transaction_status(transaction=withdrawal_transaction, status="failed")

    assert get_timeline(api_client, withdrawal_transaction) == [
        ("Withdrawal confirmed", "done"),
        ("On its way to Wise", "done"),
        ("Couldn’t be paid out", "failed"),
    ]
