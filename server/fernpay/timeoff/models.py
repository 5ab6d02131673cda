from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from fernpay.contracts.constraints import build_no_overlap_constraint
from fernpay.contracts.models import Contract
from fernpay.core.dates import format_date
from fernpay.core.models import BaseModel
from fernpay.timeoff.day_counts import format_days
from fernpay.users.models import StaffUser


class LeaveType(models.TextChoices):
    ANNUAL = "annual"
    SICK = "sick"
    UNPAID = "unpaid"
    OTHER = "other"


class TimeOffStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


# A request in one of these statuses occupies its dates and counts against the balance.
ACTIVE_STATUSES = (TimeOffStatus.PENDING, TimeOffStatus.APPROVED)


class TimeOffRequest(BaseModel):
    contract = models.ForeignKey(
        Contract, on_delete=models.PROTECT, related_name="time_off_requests"
    )
    leave_type = models.CharField(choices=LeaveType)
    status = models.CharField(choices=TimeOffStatus)
    start_date = models.DateField()
    end_date = models.DateField()
    half_day = models.BooleanField(default=False)
    days = models.DecimalField(max_digits=4, decimal_places=1, help_text="Working days.")
    note = models.CharField(max_length=1000, blank=True)
    submitted_at = models.DateTimeField(default=timezone.now, help_text="Time of the latest edit.")
    reviewer = models.ForeignKey(StaffUser, null=True, on_delete=models.PROTECT, related_name="+")
    reviewer_note = models.CharField(max_length=1000, blank=True)
    reviewed_at = models.DateTimeField(
        null=True, help_text="A cancelled request has it only if an admin revoked it."
    )

    class Meta:
        verbose_name = "time off request"
        verbose_name_plural = "time off"
        indexes = [
            models.Index(fields=["contract", "-start_date", "-id"], name="time_off_latest_first"),
            models.Index(fields=["contract", "end_date"], name="time_off_balance_years"),
            models.Index(fields=["status", "start_date"], name="time_off_review_queue"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(end_date__gte=F("start_date")), name="time_off_dates_ordered"
            ),
            models.CheckConstraint(
                condition=Q(half_day=False) | Q(end_date=F("start_date")),
                name="time_off_half_day_is_one_date",
            ),
            models.CheckConstraint(condition=Q(days__gt=0), name="time_off_days_positive"),
            build_no_overlap_constraint(
                name="time_off_no_overlap", condition=Q(status__in=ACTIVE_STATUSES)
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_leave_type_display()} leave, {self.format_dates()}"

    def format_dates(self) -> str:
        if self.start_date == self.end_date:
            return format_date(self.start_date)
        return f"{format_date(self.start_date)} to {format_date(self.end_date)}"


class LeaveEntitlement(BaseModel):
    """Overrides the contract's `annual_leave_days`. The newest row that covers a year applies."""

    contract = models.ForeignKey(
        Contract, on_delete=models.PROTECT, related_name="leave_entitlements"
    )
    year = models.PositiveSmallIntegerField()
    covers_later_years = models.BooleanField()
    days = models.DecimalField(max_digits=4, decimal_places=1)

    class Meta:
        ordering = ["-created_at"]
        constraints = [
            models.CheckConstraint(condition=Q(days__gte=0), name="leave_entitlement_not_negative"),
        ]

    def __str__(self) -> str:
        period = "a year from" if self.covers_later_years else "in"
        return f"{format_days(self.days)} {period} {self.year}"


class LeaveContract(Contract):
    """Lets the console register a second page for contracts, which lists their leave balances."""

    class Meta:
        proxy = True
        verbose_name = "leave balance"
