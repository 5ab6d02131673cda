import io
from collections.abc import Iterable, Sequence

from defusedcsv import csv
from django.http import HttpResponse
from django.utils.http import content_disposition_header


def render_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    """Return a CSV file in which no cell is evaluated as a formula.

    The byte order mark makes Excel read the file as UTF-8.
    """
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(header)
    writer.writerows(rows)
    return output.getvalue().encode("utf-8-sig")


def build_file_response(
    content: bytes, *, file_name: str, content_type: str, as_attachment: bool = True
) -> HttpResponse:
    """Return a download. FileResponse is avoided because ASGI buffers its iterator anyway."""
    return HttpResponse(
        content,
        content_type=content_type,
        headers={"Content-Disposition": content_disposition_header(as_attachment, file_name)},
    )
