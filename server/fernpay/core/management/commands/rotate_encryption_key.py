from typing import Any

from django.apps import apps
from django.core.management.base import BaseCommand
from django.db import transaction
from django.db.models import Model

from fernpay.core.consoles.authenticators import reencrypt_authenticators
from fernpay.core.encryption import EncryptedJSONField


class Command(BaseCommand):
    help = "Encrypts every encrypted column again with the first of ENCRYPTION_KEYS."

    def handle(self, *args: Any, **options: Any) -> None:
        for model in apps.get_models():
            field_names = [
                field.name for field in model._meta.fields if isinstance(field, EncryptedJSONField)
            ]
            if field_names:
                row_count = reencrypt_rows(model, field_names)
                self.stdout.write(f"{model._meta.label}: {row_count} rows encrypted again")
        self.stdout.write(f"Console authenticators: {reencrypt_authenticators()} encrypted again")


def reencrypt_rows(model: type[Model], field_names: list[str]) -> int:
    row_count = 0
    for primary_key in model._base_manager.values_list("pk", flat=True).iterator():
        # The row lock prevents overwriting a concurrent update with the value read here.
        with transaction.atomic():
            row = model._base_manager.filter(pk=primary_key)
            if values := row.select_for_update().values(*field_names).first():
                row_count += row.update(**values)
    return row_count
