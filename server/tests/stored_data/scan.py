"""Searches every table and stored file, including those that no model describes."""

import re
from pathlib import Path

from django.conf import settings
from django.db import connection
from pypdf import PdfReader

from fernpay.core.encryption import get_cipher

FERNET_TOKEN_PATTERN = re.compile(r"gAAAAA[\w-]{90,}=*")


def find_tables(value, *, decrypt=True):
    return {
        table_name
        for table_name in connection.introspection.table_names()
        if value.casefold() in read_table_text(table_name, decrypt).casefold()
    }


def find_stored_files(value):
    media_root = Path(settings.MEDIA_ROOT)
    return {
        str(path.relative_to(media_root))
        for path in media_root.rglob("*")
        if path.is_file() and value.casefold() in read_file_text(path).casefold()
    }


def read_table_text(table_name, decrypt):
    with connection.cursor() as cursor:
        cursor.execute(f'SELECT entry::text FROM "{table_name}" AS entry')
        text = "\n".join(row_text for (row_text,) in cursor.fetchall())
    if not decrypt:
        return text
    return FERNET_TOKEN_PATTERN.sub(lambda token: get_cipher().decrypt(token[0]).decode(), text)


def read_file_text(path):
    if path.suffix == ".pdf":
        return "\n".join(page.extract_text() for page in PdfReader(path).pages)
    return path.read_text(errors="ignore")
