import io

from django.db import models
from django.http import HttpResponse
from openpyxl import Workbook
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, TYPE_STRING, WriteOnlyCell
from openpyxl.styles.numbers import FORMAT_TEXT

from fernpay.core.downloads import build_file_response, render_csv
from fernpay.withdrawals.services.batches import BatchFile

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


class FileFormat(models.TextChoices):
    CSV = "csv", "CSV, to upload to a bank or payout service"
    XLSX = "xlsx", "Excel, to open in a spreadsheet"


def build_batch_response(batch_file: BatchFile, file_format: str) -> HttpResponse:
    if file_format == FileFormat.CSV:
        content, content_type = render_csv(batch_file.header, batch_file.rows), "text/csv"
    else:
        content, content_type = _render_workbook(batch_file), XLSX_CONTENT_TYPE
    return build_file_response(
        content, file_name=f"{batch_file.name}.{file_format}", content_type=content_type
    )


def _render_workbook(batch_file: BatchFile) -> bytes:
    """Write text cells. In a CSV file, spreadsheets drop an account number's leading zeros."""
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Payouts")
    for values in [batch_file.header, *batch_file.rows]:
        cells = [WriteOnlyCell(sheet, ILLEGAL_CHARACTERS_RE.sub("", value)) for value in values]
        for cell in cells:
            cell.data_type = TYPE_STRING
            cell.number_format = FORMAT_TEXT
        sheet.append(cells)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
