import uuid

from django.db import models
from django.utils import timezone

from fernpay.core.encryption import EncryptedJSONField


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


class IdempotencyRecord(BaseModel):
    """The result of a write, committed in the same database transaction as the write."""

    owner_id = models.UUIDField(help_text="ID of the worker or staff user that scopes the key.")
    key = models.CharField(max_length=100)
    fingerprint = models.CharField(max_length=64)
    result = EncryptedJSONField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["owner_id", "key"], name="idempotency_key_unique"),
        ]

    def __str__(self) -> str:
        return self.key
