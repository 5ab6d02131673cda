from datetime import date
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from fernpay.core.models import BaseModel


class ThemePreference(models.TextChoices):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


class DeletionStatus(models.TextChoices):
    NONE = "none"
    REQUESTED = "requested"
    PROCESSING = "processing"
    DONE = "done"


class User(BaseModel):
    """A worker, identified by a Google account. A worker can never sign in to a console."""

    # DRF's permission and throttle classes read this attribute of request.user.
    is_authenticated = True

    google_subject = models.CharField(max_length=255, unique=True, null=True, blank=True)
    email = models.EmailField(db_index=True, help_text="In lower case.")
    is_email_confirmed = models.BooleanField(
        default=False, help_text="Google is authoritative for the address, or a link confirmed it."
    )
    full_name = models.CharField(max_length=200)
    country = models.CharField(max_length=2, blank=True)
    time_zone = models.CharField(max_length=64, default="UTC")
    theme_pref = models.CharField(choices=ThemePreference, default=ThemePreference.SYSTEM)
    deletion_status = models.CharField(choices=DeletionStatus, default=DeletionStatus.NONE)
    suspension_reason = models.CharField(
        max_length=300, blank=True, help_text="If set, withdrawals and card spends are refused."
    )

    class Meta:
        verbose_name = "worker"

    def __str__(self) -> str:
        return self.full_name or "Deleted worker"

    def get_today(self) -> date:
        return timezone.localdate(timezone=ZoneInfo(self.time_zone))


class DeviceSession(BaseModel):
    """One sign-in on one phone. Every request checks this row, so revocation is immediate."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    device_name = models.CharField(max_length=100, blank=True)
    device_secret_hash = models.CharField(max_length=64)
    last_used_at = models.DateTimeField(default=timezone.now)
    revoked_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return self.device_name


class StaffUser(BaseModel, AbstractBaseUser):
    """A console login: an operator, or the admin of one employer."""

    USERNAME_FIELD = "email"

    email = models.EmailField(unique=True)
    full_name = models.CharField(max_length=200)
    is_active = models.BooleanField(default=True)
    is_operator = models.BooleanField(default=False)

    objects = BaseUserManager["StaffUser"]()

    class Meta:
        constraints = [models.UniqueConstraint(Lower("email"), name="staff_email_unique")]

    def __str__(self) -> str:
        return self.full_name

    def get_full_name(self) -> str:
        return self.full_name
