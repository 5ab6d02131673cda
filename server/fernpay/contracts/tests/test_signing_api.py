import hashlib

import pytest
from django.db import DatabaseError

from fernpay.contracts.models import Contract
from fernpay.contracts.services.endings import terminate_contract
from fernpay.contracts.services.pay_changes import change_salary
from fernpay.contracts.tests.factories import OfferFactory


def download_document(client, contract):
    return client.get(f"/contracts/{contract.id}/document").content


def post_signature(client, contract, headers=None):
    return client.post(
        f"/contracts/{contract.id}/sign",
        {"signedName": " Amara  Okafor", "revision": 1},
        headers=headers or client.build_headers(step_up=True),
    )


def lower_salary(contract):
    change_salary(contract=contract, effective_date=contract.start_date, base_salary_minor=100)


@pytest.fixture
def downloaded_document(api_client, offer):
    return download_document(api_client, offer)


def test_signature_activates_contract(api_client, offer, downloaded_document):
    body = post_signature(api_client, offer).json()

    assert (body["status"], body["signedName"]) == ("active", "Amara Okafor")
    assert body["signedAt"] is not None


def test_signature_records_hash_of_downloaded_document(api_client, offer, downloaded_document):
    body = post_signature(api_client, offer).json()

    assert body["documentSha256"] == hashlib.sha256(downloaded_document).hexdigest()


def test_signature_requires_step_up(api_client, offer):
    assert post_signature(api_client, offer, api_client.build_headers()).status_code == 403


def test_signature_requires_stored_document(api_client, offer):
    assert post_signature(api_client, offer).json()["code"] == "document_not_read"


def test_signature_is_refused_after_terms_change(api_client, offer, downloaded_document):
    lower_salary(offer)

    assert post_signature(api_client, offer).json()["code"] == "contract_changed"


def test_withdrawn_offer_cannot_be_signed(api_client, offer):
    terminate_contract(contract=offer, note="The role was filled.")

    assert post_signature(api_client, offer).json()["code"] == "offer_closed"


def test_signed_document_survives_change_of_terms(api_client, offer, downloaded_document):
    post_signature(api_client, offer)

    lower_salary(offer)

    assert download_document(api_client, offer) == downloaded_document


def test_database_refuses_change_of_signed_hash(api_client, offer, downloaded_document):
    post_signature(api_client, offer)

    with pytest.raises(DatabaseError, match="Cannot update"):
        Contract.objects.update(document_sha256="0" * 64)


def test_declining_terminates_offer_with_note(api_client, offer):
    body = api_client.post(
        f"/contracts/{offer.id}/decline",
        {"note": "Too few hours"},
        headers=api_client.build_headers(),
    ).json()

    assert (body["status"], body["terminationNote"]) == ("terminated", "Too few hours")


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("get", ""), ("get", "/document"), ("post", "/sign"), ("post", "/decline")],
)
def test_contract_of_other_worker_gets_404(api_client, method, suffix):
    url = f"/contracts/{OfferFactory().id}{suffix}"

    response = getattr(api_client, method)(url, headers=api_client.build_headers(step_up=True))

    assert response.status_code == 404
