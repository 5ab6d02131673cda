import io
from collections.abc import Sequence

import openpyxl


def build_workbook(*sheets: Sequence[Sequence[object]]) -> bytes:
    """Return an XLSX file with one worksheet for each list of rows."""
    workbook = openpyxl.Workbook(write_only=True)
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
