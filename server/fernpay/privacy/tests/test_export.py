import io
import json
from zipfile import ZipFile

from django.core.files.base import ContentFile

from fernpay.cards.tests.factories import create_physical_card
from fernpay.contracts.tests.factories import ContractFactory
from fernpay.expenses.tests.factories import ExpenseFactory
from fernpay.ledger.models import HeldCredit, Transfer
from fernpay.ledger.tests.factories import create_worker
from fernpay.notifications.models import LiveConnection
from fernpay.payroll.models import RunEntry
from fernpay.payroll.tests.runs import run_payroll
from fernpay.privacy.worker_tables import WORKER_TABLES
from fernpay.withdrawals.tests.factories import add_destination

# Bookkeeping that repeats exported rows or lasts only as long as a socket.
INTERNAL_MODELS = {HeldCredit, LiveConnection, RunEntry, Transfer}


def download_files(api_client):
    response = api_client.get("/me/export", headers=api_client.build_headers(step_up=True))
    with ZipFile(io.BytesIO(response.content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def test_every_table_that_refers_to_worker_rows_is_listed():
    listed_models = {table.model for table in WORKER_TABLES}

    referring_models = {
        relation.related_model
        for model in listed_models
        for relation in model._meta.get_fields(include_hidden=True)
        if relation.auto_created and relation.is_relation
    }

    assert referring_models - listed_models - INTERNAL_MODELS == set()


def test_export_requires_step_up(api_client):
    assert api_client.get("/me/export").status_code == 403


def test_export_holds_decrypted_destination_details(worker, api_client):
    destination = add_destination(worker, type="bank")

    [exported] = json.loads(download_files(api_client)["data/destinations.json"])

    assert exported["details"] == destination.details


def test_export_holds_receipts_and_contract_documents(worker, api_client):
    contract = ContractFactory(user=worker)
    expense = ExpenseFactory(contract=contract, receipt=ContentFile(b"image", "receipt.jpg"))

    files = download_files(api_client)

    assert files[f"receipts/{expense.id}.jpg"] == b"image"
    assert files[f"contracts/{contract.id}.pdf"].startswith(b"%PDF")


def test_export_omits_secrets(worker, api_client):
    ContractFactory(user=worker)
    card = create_physical_card(worker)
    secrets = [
        card.number,
        card.number_hash,
        card.pin_hash,
        worker.sessions.get().device_secret_hash,
    ]

    content = b"".join(download_files(api_client).values())

    assert [secret for secret in secrets if secret.encode() in content] == []


def test_export_omits_colleagues(worker, api_client, employer):
    ContractFactory(user=worker, employer=employer)
    colleague_contract = ContractFactory(user=create_worker(), employer=employer)
    run_payroll(employer, worker.get_today())

    content = b"".join(download_files(api_client).values())

    assert str(colleague_contract.id).encode() not in content
    assert str(colleague_contract.user_id).encode() not in content


def test_export_sends_security_notice(worker, api_client):
    download_files(api_client)

    assert worker.notifications.get().title == "Your data was downloaded"


def test_sixth_export_in_an_hour_is_throttled(api_client):
    for _ in range(5):
        download_files(api_client)

    response = api_client.get("/me/export", headers=api_client.build_headers(step_up=True))

    assert response.status_code == 429
