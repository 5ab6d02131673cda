import pytest
from django.core import mail
from django.db.models import TextField
from django.db.models.functions import Cast

from fernpay.ledger.tests.factories import create_worker
from fernpay.withdrawals.models import Destination
from fernpay.withdrawals.services import destinations
from fernpay.withdrawals.tests.factories import add_destination, withdraw_funds

BANK_DETAILS = {
    "holderName": "Amara Okafor",
    "holderAddress": {
        "line1": "12 Fern Road",
        "line2": "",
        "city": "London",
        "region": "",
        "postalCode": "N1 9GU",
        "country": "GB",
    },
    "iban": "DE75512108001245126199",
}


def post_destination(client, type="bank", currency="EUR", details=BANK_DETAILS):
    body = {"type": type, "currency": currency, "details": details}
    return client.post("/destinations", body, headers=client.build_headers(step_up=True))


def send_to_destination(client, method, destination_id, body=None):
    headers = client.build_headers(step_up=True)
    return getattr(client, method)(f"/destinations/{destination_id}", body, headers=headers)


@pytest.mark.parametrize(
    ("type", "currency", "details"),
    [
        ("bank", "eur", BANK_DETAILS),
        ("wise", "EUR", {"holderName": "Amara Okafor", "email": "amara@example.com"}),
        ("paypal", "USD", {"email": "amara@example.com"}),
        ("payoneer", "USD", {"email": "amara@example.com"}),
        ("crypto", "USDC", {"network": "base", "address": "0x" + "12" * 20}),
    ],
)
def test_each_destination_type_is_created_verified(api_client, type, currency, details):
    response = post_destination(api_client, type, currency, details)

    assert (response.status_code, response.json()["verified"]) == (201, True)


def test_invalid_detail_is_reported_by_path(api_client):
    response = post_destination(api_client, details=BANK_DETAILS | {"iban": "DE00"})

    assert list(response.json()["fieldErrors"]) == ["details.iban"]


@pytest.mark.parametrize(
    ("type", "currency"), [("bank", "RUB"), ("bank", "USDT"), ("paypal", "NGN"), ("crypto", "USD")]
)
def test_currency_must_be_offered_for_type(api_client, type, currency):
    assert list(post_destination(api_client, type, currency).json()["fieldErrors"]) == ["currency"]


def test_destination_count_is_limited(worker, api_client, monkeypatch):
    monkeypatch.setattr(destinations, "MAX_DESTINATION_COUNT", 1)
    add_destination(worker)

    assert post_destination(api_client).json()["code"] == "too_many_destinations"


def test_list_masks_details(worker, api_client):
    add_destination(worker)

    response = api_client.get("/destinations")

    assert [row["summary"] for row in response.json()] == ["am•••@example.com"]
    assert b"amara@" not in response.content


def test_detail_returns_full_details(api_client):
    destination_id = post_destination(api_client).json()["id"]

    assert send_to_destination(api_client, "get", destination_id).json()["details"] == BANK_DETAILS


def test_details_are_encrypted_at_rest(worker):
    withdraw_funds(worker)

    columns = Destination.objects.values_list(
        Cast("details", TextField()), Cast("withdrawals__destination_details", TextField())
    ).get()

    assert "example.com" not in "".join(columns)


@pytest.mark.parametrize(
    ("method", "path"),
    [("post", "/destinations"), ("get", "/destinations/{}"), ("patch", "/destinations/{}")],
)
def test_step_up_is_required(worker, api_client, method, path):
    url = path.format(add_destination(worker).id)

    assert getattr(api_client, method)(url, headers=api_client.build_headers()).status_code == 403


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_destination_of_another_worker_is_not_found(api_client, method):
    destination = add_destination(create_worker())

    assert send_to_destination(api_client, method, destination.id).status_code == 404


def test_editing_label_keeps_details(worker, api_client):
    destination = add_destination(worker, "bank")

    body = send_to_destination(api_client, "patch", destination.id, {"label": "Rent"}).json()

    assert (body["label"], body["summary"]) == ("Rent", "DE •••• 6199")


def test_editing_requires_complete_address(worker, api_client):
    change = {"details": BANK_DETAILS | {"holderAddress": {"city": "Leeds"}}}

    response = send_to_destination(api_client, "patch", add_destination(worker, "bank").id, change)

    assert "details.holderAddress.country" in response.json()["fieldErrors"]


@pytest.mark.parametrize(("method", "expected_word"), [("patch", "changed"), ("delete", "deleted")])
def test_change_is_confirmed_by_email(
    worker, api_client, django_capture_on_commit_callbacks, method, expected_word
):
    with django_capture_on_commit_callbacks(execute=True):
        send_to_destination(api_client, method, add_destination(worker).id, {"currency": "GBP"})

    assert {message.subject for message in mail.outbox} == {
        "Withdrawal destination added",
        f"Withdrawal destination {expected_word}",
    }


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_change_does_not_rewrite_withdrawal(worker, api_client, method):
    withdrawal = withdraw_funds(worker, type="paypal")

    change = {"details": {"email": "other@example.com"}}
    assert (
        send_to_destination(api_client, method, withdrawal.destination_id, change).status_code < 300
    )

    withdrawal.refresh_from_db()
    assert withdrawal.destination_details == {"email": "amara@example.com"}
