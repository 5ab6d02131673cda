"""The PDF of a contract. It is stored once per revision, so its SHA-256 stays true."""

import hashlib
import io
from typing import IO
from uuid import uuid4

from django.core.files import File
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils.text import slugify
from pypdf import PdfReader
from pypdf.errors import FileNotDecryptedError

from fernpay.contracts.models import Contract
from fernpay.contracts.notices import notify_worker
from fernpay.contracts.services.locks import lock_contract
from fernpay.contracts.services.revisions import discard_document, start_revision
from fernpay.core.errors import DomainError
from fernpay.core.pdf import render_pdf

MAX_DOCUMENT_MEGABYTES = 10
MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MEGABYTES * 1024 * 1024


def read_document(*, contract: Contract) -> bytes:
    """Return the PDF of `contract`: the employer's upload, or else one rendered from the terms."""
    ensure_document(contract=contract)
    with contract.document.open("rb") as file:
        content: bytes = file.read()
    return content


def get_document_file_name(*, contract: Contract) -> str:
    return f"{slugify(f'contract {contract.employer.name}', allow_unicode=True)}.pdf"


def ensure_document(*, contract: Contract) -> None:
    """Render and store the PDF of `contract` unless it has one. This can reload `contract`."""
    # The update matches no row if the terms changed or another request stored a PDF meanwhile.
    while not contract.document:
        content = render_pdf("contracts/contract.html", {"title": "Contract", "contract": contract})
        stored_name = _store_document(contract, content)
        unchanged = Contract.objects.filter(id=contract.id, revision=contract.revision, document="")
        if not unchanged.update(document=stored_name, document_sha256=_hash_document(content)):
            default_storage.delete(stored_name)
        contract.refresh_from_db()


def attach_document(*, contract: Contract, file: "File[bytes] | IO[bytes]") -> None:
    """Make the employer's PDF the document of a contract that was not signed in the app."""
    content = file.read(MAX_DOCUMENT_BYTES + 1)
    _validate_pdf(content)
    stored_name = _store_document(contract, content)
    with transaction.atomic():
        lock_contract(contract)
        if contract.signed_name:
            default_storage.delete(stored_name)
            raise DomainError("document_signed", "A signed document can’t be replaced.")
        if contract.document:
            notify_worker(
                contract,
                title="Your contract has a new document",
                body=f"{contract.employer.name} replaced the document of your contract.",
            )
        discard_document(contract)
        contract.document = stored_name
        contract.document_sha256 = _hash_document(content)
        contract.is_document_uploaded = True
        start_revision(contract)


def _store_document(contract: Contract, content: bytes) -> str:
    # S3 overwrites a file of the same name, which could be a signed one.
    return default_storage.save(f"contracts/{contract.id}/{uuid4().hex}.pdf", ContentFile(content))


def _hash_document(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()


def _validate_pdf(content: bytes) -> None:
    if len(content) > MAX_DOCUMENT_BYTES:
        raise _build_upload_error(f"Choose a PDF of up to {MAX_DOCUMENT_MEGABYTES} MB.")
    try:
        page_count = len(PdfReader(io.BytesIO(content)).pages)
    except FileNotDecryptedError as error:
        raise _build_upload_error("Remove the password from this PDF first.") from error
    except Exception as error:
        # pypdf raises built-in exceptions as well as its own on malformed input.
        raise _build_upload_error("This file isn’t a readable PDF.") from error
    if not page_count:
        raise _build_upload_error("This PDF has no pages.")


def _build_upload_error(reason: str) -> DomainError:
    return DomainError("invalid_document", reason, field="document")
