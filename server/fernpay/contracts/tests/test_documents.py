import io

import pytest
from django.core.files.storage import default_storage
from pypdf import PdfWriter

from fernpay.contracts.models import Contract
from fernpay.contracts.services.documents import MAX_DOCUMENT_BYTES, attach_document, read_document
from fernpay.contracts.services.pay_changes import add_allowance
from fernpay.contracts.services.signing import sign_contract
from fernpay.contracts.tests.factories import OfferFactory
from fernpay.core.errors import DomainError
from fernpay.core.tests.assertions import raises_domain_error
from fernpay.core.tests.pdf import extract_text


def build_pdf(*, page_count=1, **passwords):
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(595, 842)
    if passwords:
        writer.encrypt(**passwords, algorithm="AES-256")
    output = io.BytesIO()
    writer.write(output)
    return output.getvalue()


def read_document_text(contract):
    return extract_text(read_document(contract=contract))


def test_rendered_document_states_salary(offer):
    assert "$3,000.00" in read_document_text(offer)


def test_markup_in_terms_stays_text(db):
    assert "<b>Lead</b>" in read_document_text(OfferFactory(role="<b>Lead</b>"))


def test_document_of_stale_terms_is_not_stored(offer):
    stale_offer = Contract.objects.prefetch_related("allowances").get()
    add_allowance(contract=offer, name="Internet", amount_minor=5_000, frequency="monthly")

    assert "Internet" in read_document_text(stale_offer)


def test_change_of_terms_deletes_outdated_file(offer, django_capture_on_commit_callbacks):
    read_document(contract=offer)
    outdated_name = offer.document.name

    with django_capture_on_commit_callbacks(execute=True):
        add_allowance(contract=offer, name="Internet", amount_minor=5_000, frequency="monthly")

    assert not default_storage.exists(outdated_name)


def test_upload_replaces_rendered_document(offer):
    read_document(contract=offer)
    upload = build_pdf()

    attach_document(contract=offer, file=io.BytesIO(upload))

    assert read_document(contract=offer) == upload


def test_url_of_replaced_document_is_refused(api_client, offer):
    document_url = api_client.get(f"/contracts/{offer.id}").json()["documentUrl"]
    attach_document(contract=offer, file=io.BytesIO(build_pdf()))

    assert api_client.get(document_url).json()["code"] == "contract_changed"


def test_pdf_that_is_locked_only_against_editing_is_accepted(offer):
    upload = build_pdf(user_password="", owner_password="secret")

    attach_document(contract=offer, file=io.BytesIO(upload))

    assert offer.is_document_uploaded


@pytest.mark.parametrize(
    ("build_content", "expected_reason"),
    [
        (lambda: b"", "isn’t a readable PDF"),
        (lambda: b"PK\x03\x04 a Word file", "isn’t a readable PDF"),
        (lambda: build_pdf()[:200], "isn’t a readable PDF"),
        (lambda: build_pdf(page_count=0), "no pages"),
        (lambda: build_pdf(user_password="secret"), "password"),
        (lambda: bytes(MAX_DOCUMENT_BYTES + 1), "up to 10 MB"),
    ],
)
def test_unusable_upload_is_refused_with_cause(offer, build_content, expected_reason):
    with pytest.raises(DomainError, match=expected_reason):
        attach_document(contract=offer, file=io.BytesIO(build_content()))


def test_signed_document_cannot_be_replaced(offer):
    attach_document(contract=offer, file=io.BytesIO(build_pdf()))
    sign_contract(contract=offer, signed_name="Amara Okafor", revision=offer.revision)

    with raises_domain_error("document_signed"):
        attach_document(contract=offer, file=io.BytesIO(build_pdf(page_count=2)))
