from pathlib import Path
from typing import Any

from django.template.loader import render_to_string

ICON_PATH = Path(__file__).parent / "static" / "core" / "icon.svg"


def render_pdf(template_name: str, context: dict[str, Any]) -> bytes:
    """Render a template that extends core/document.html. The template can load no URL."""
    # WeasyPrint takes about a second to import, which would delay every process start.
    from weasyprint import HTML, URLFetcher

    html = render_to_string(template_name, {**context, "icon_svg": ICON_PATH.read_text()})
    pdf: bytes = HTML(string=html, url_fetcher=URLFetcher(allowed_protocols=["data"])).write_pdf()
    return pdf
