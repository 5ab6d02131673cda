import io

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from fernpay.expenses.models import ExpenseStatus
from fernpay.expenses.services.receipts import erase_unreimbursed_receipts
from fernpay.expenses.tests.factories import ExpenseFactory, build_receipt_upload


@pytest.fixture
def count_stored_files(settings):
    return lambda: len(list(settings.MEDIA_ROOT.rglob("*.jp*g")))


@pytest.fixture
def rejected_expense(contract):
    return ExpenseFactory(
        contract=contract, status=ExpenseStatus.REJECTED, receipt=build_receipt_upload()
    )


def download_receipt(api_client, expense_response):
    response = api_client.get(expense_response.json()["receiptUri"])
    return Image.open(io.BytesIO(response.content))


def test_png_is_stored_as_jpeg(api_client, post_expense):
    response = post_expense(receipt=build_receipt_upload(image_format="PNG"))

    assert download_receipt(api_client, response).format == "JPEG"


def test_rotated_photo_is_stored_upright(api_client, post_expense):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = post_expense(receipt=build_receipt_upload(size=(80, 60), exif=exif))

    assert download_receipt(api_client, response).size == (60, 80)


def test_location_data_is_removed(api_client, post_expense):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51, 30, 0)}

    response = post_expense(receipt=build_receipt_upload(exif=exif))

    assert not download_receipt(api_client, response).getexif()


def test_file_that_is_not_an_image_is_a_field_error(post_expense):
    response = post_expense(receipt=SimpleUploadedFile("receipt.jpg", b"<svg/>"))

    assert list(response.json()["fieldErrors"]) == ["receipt"]


def test_retried_upload_stores_one_file(api_client, post_expense, count_stored_files):
    headers = api_client.build_headers()
    post_expense(headers, receipt=build_receipt_upload())

    response = post_expense(headers, receipt=build_receipt_upload())

    assert (response.status_code, count_stored_files()) == (201, 1)


def test_refused_upload_stores_no_file(post_expense, count_stored_files):
    post_expense(date="2027-04-01", receipt=build_receipt_upload())

    assert count_stored_files() == 0


def test_edit_keeps_the_receipt(api_client, rejected_expense):
    path = f"/expenses/{rejected_expense.id}"

    response = api_client.patch(path, {"note": "Team lunch"}, format="multipart")

    assert response.json()["receiptUri"] is not None


def test_replaced_receipt_gets_a_new_uri(api_client, rejected_expense):
    path = f"/expenses/{rejected_expense.id}"
    previous_uri = api_client.get(path).json()["receiptUri"]

    response = api_client.patch(path, {"receipt": build_receipt_upload()}, format="multipart")

    assert response.json()["receiptUri"] != previous_uri


@pytest.mark.parametrize(("method", "body"), [("patch", {"removeReceipt": True}), ("delete", None)])
def test_file_is_deleted_with_its_reference(
    api_client,
    rejected_expense,
    count_stored_files,
    django_capture_on_commit_callbacks,
    method,
    body,
):
    with django_capture_on_commit_callbacks(execute=True):
        getattr(api_client, method)(f"/expenses/{rejected_expense.id}", body)

    assert count_stored_files() == 0


def test_receipt_is_served_to_an_image_loader(api_client, rejected_expense):
    response = api_client.get(
        f"/expenses/{rejected_expense.id}/receipt", headers={"Accept": "image/*,*/*;q=0.8"}
    )

    assert response["Content-Type"] == "image/jpeg"


def test_receipt_of_another_worker_is_not_found(api_client):
    expense = ExpenseFactory(receipt=build_receipt_upload())

    assert api_client.get(f"/expenses/{expense.id}/receipt").status_code == 404


@pytest.mark.parametrize(
    ("status", "expected_file_count"), [(ExpenseStatus.APPROVED, 0), (ExpenseStatus.REIMBURSED, 1)]
)
def test_erasure_keeps_only_reimbursed_receipts(
    contract, count_stored_files, django_capture_on_commit_callbacks, status, expected_file_count
):
    ExpenseFactory(contract=contract, status=status, receipt=build_receipt_upload())

    with django_capture_on_commit_callbacks(execute=True):
        erase_unreimbursed_receipts(user=contract.user)

    assert count_stored_files() == expected_file_count
