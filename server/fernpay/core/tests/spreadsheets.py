import io

import openpyxl


def build_workbook(*sheets):
    """Return an XLSX file with one worksheet for each list of rows."""
    workbook = openpyxl.Workbook(write_only=True)
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
