from django.db import models
from django.db.models import Q

from fernpay.core.models import BaseModel
from fernpay.users.models import User


class RequestStatus(models.TextChoices):
    REQUESTED = "requested"
    PROCESSING = "processing"
    DONE = "done"
    CANCELLED = "cancelled"
    LAPSED = "lapsed"


class DeletionRequest(BaseModel):
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="deletion_requests")
    status = models.CharField(choices=RequestStatus, default=RequestStatus.REQUESTED)
    due_at = models.DateTimeField(help_text="End of the period in which it can be cancelled.")
    closed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user"], condition=Q(closed_at=None), name="deletion_request_one_open"
            ),
        ]

    def __str__(self) -> str:
        return "Deletion request"
