import io

from pypdf import PdfReader


def extract_text(content):
    """Return the text of a PDF, with each run of whitespace reduced to one space."""
    pages = PdfReader(io.BytesIO(content)).pages
    return " ".join(word for page in pages for word in page.extract_text().split())
