import io

import openpyxl
import pytest
from django.contrib.admin.models import LogEntry
from django.core.files.uploadedfile import SimpleUploadedFile
from django.urls import reverse

from fernpay.core.tests.consoles import submit_action
from fernpay.ledger.tests.factories import create_worker
from fernpay.withdrawals.models import PayoutBatch
from fernpay.withdrawals.tests.factories import HOLDER, withdraw_funds


def post_action(client, view_name, *args, **values):
    url = reverse(f"operations:withdrawals_payoutbatch_{view_name}", args=args)
    return submit_action(client, url, **values)


@pytest.fixture
def batch(operator_client):
    details = HOLDER | {"holder_name": "=1+1", "account_number": "00123456", "bank_code": "040004"}
    withdraw_funds(
        create_worker(balance_cents=10_000), type="bank", currency="GBP", details=details
    )
    post_action(operator_client, "export_batch", destination_type="bank")
    return PayoutBatch.objects.get()


def download_file(client, batch, file_format="csv", **values):
    return post_action(client, "download_file", batch.id, file_format=file_format, **values)


def test_csv_does_not_contain_formulas(operator_client, batch):
    assert ",'=1+1," in download_file(operator_client, batch).text


def test_workbook_keeps_every_value_as_text(operator_client, batch):
    content = download_file(operator_client, batch, "xlsx").content

    cells = openpyxl.load_workbook(io.BytesIO(content)).active[2]
    assert {"=1+1", "00123456"} <= {cell.value for cell in cells if cell.data_type == "s"}


def test_download_is_written_to_audit_log(operator_client, batch):
    download_file(operator_client, batch)

    assert LogEntry.objects.filter(change_message=f"Downloaded {batch}.").exists()


def test_repeated_download_asks_for_confirmation(operator_client, batch):
    download_file(operator_client, batch)

    page = download_file(operator_client, batch).text

    assert "already downloaded" in page
    assert "00123456" not in page


def test_confirmed_repeat_is_named_as_copy(operator_client, batch):
    download_file(operator_client, batch)

    response = download_file(operator_client, batch, is_copy_confirmed="on")

    assert f"COPY-OF-{batch}.csv" in response["Content-Disposition"]


def test_completed_file_is_imported(operator_client, batch):
    content = download_file(operator_client, batch).content.replace(b",,,\r\n", b",paid,FPS-1,\r\n")
    file = SimpleUploadedFile("results.csv", content)

    response = post_action(operator_client, "import_results", batch.id, file=file)

    page = operator_client.get(response.url).text
    assert "1 paid, 0 failed, 0 still without a result" in page


def test_employer_admin_cannot_download_batch(console_client, batch):
    assert "00123456" not in download_file(console_client, batch).text
