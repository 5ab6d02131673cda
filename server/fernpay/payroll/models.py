from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from fernpay.contracts.constraints import build_no_overlap_constraint
from fernpay.contracts.models import Allowance, Contract, Employer
from fernpay.contracts.pay_calendar import PayPeriod
from fernpay.core.dates import format_date
from fernpay.core.models import BaseModel
from fernpay.expenses.models import Expense
from fernpay.ledger.models import Transaction
from fernpay.payroll.formatting import format_conversion, format_period
from fernpay.timeoff.models import TimeOffRequest


class OneOffKind(models.TextChoices):
    MILESTONE = "milestone"
    ADJUSTMENT = "adjustment"


class OneOffPayment(BaseModel):
    """A milestone or an adjustment. It is paid once it has a payslip line."""

    contract = models.ForeignKey(
        Contract, on_delete=models.PROTECT, related_name="one_off_payments"
    )
    kind = models.CharField(choices=OneOffKind)
    description = models.CharField(max_length=200)
    amount_minor = models.BigIntegerField(help_text="In the contract's pay currency.")

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.CheckConstraint(condition=~Q(amount_minor=0), name="one_off_amount_not_zero"),
        ]

    def __str__(self) -> str:
        return self.description


class RunKind(models.TextChoices):
    """Each kind except OFF_CYCLE has the value of the PayFrequency that it pays."""

    MONTHLY = "monthly"
    BIWEEKLY = "biweekly"
    WEEKLY = "weekly"
    OFF_CYCLE = "off_cycle", "Off-cycle"


class RunStatus(models.TextChoices):
    CALCULATING = "calculating"
    READY = "ready", "Ready to confirm"
    PAYING = "paying"
    PAID = "paid"
    FAILED = "failed", "Needs attention"


PROCESSING_STATUSES = (RunStatus.CALCULATING, RunStatus.PAYING)


class PayrollRun(BaseModel):
    employer = models.ForeignKey(Employer, on_delete=models.PROTECT, related_name="payroll_runs")
    kind = models.CharField(choices=RunKind)
    start_date = models.DateField(help_text="All three dates of an off-cycle run are the same.")
    end_date = models.DateField()
    payday = models.DateField()
    status = models.CharField(choices=RunStatus, default=RunStatus.CALCULATING)
    failure_reason = models.TextField(blank=True, help_text="Why the last attempt was refused.")
    fingerprint = models.CharField(blank=True, help_text="SHA-256 of the previewed payslips.")
    payslip_count = models.PositiveIntegerField(default=0)
    total_cents = models.PositiveBigIntegerField(default=0)
    confirmed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["employer", "kind", "start_date"],
                condition=~Q(status=RunStatus.PAID),
                name="run_one_open_per_period",
            ),
            models.UniqueConstraint(
                fields=["employer"], condition=Q(status=RunStatus.PAYING), name="run_one_paying"
            ),
        ]

    def __str__(self) -> str:
        if self.kind == RunKind.OFF_CYCLE:
            return f"Off-cycle, {format_date(self.payday)}"
        return format_period(self.period)

    @property
    def period(self) -> PayPeriod:
        return PayPeriod(self.start_date, self.end_date)


class RunEntry(models.Model):
    """One contract's part of a preview, as the admin saw it. It moves no money."""

    run = models.ForeignKey(
        PayrollRun, on_delete=models.CASCADE, related_name="entries", db_index=False
    )
    contract = models.ForeignKey(Contract, on_delete=models.PROTECT, related_name="run_entries")
    net_cents = models.BigIntegerField()
    previous_net_cents = models.BigIntegerField(null=True)
    lines = models.JSONField(help_text="A list of EntryLine dictionaries.")
    changes = ArrayField(models.TextField(), help_text="Differences from the previous period.")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["run", "contract"], name="entry_unique")]

    def __str__(self) -> str:
        return f"Entry {self.id}"


class Payslip(BaseModel):
    """Created only when its run is paid.

    Without a `transaction`, a positive `net_cents` is held until the worker signs in, and a
    negative one carries forward to the contract's next payslip.
    """

    run = models.ForeignKey(PayrollRun, on_delete=models.PROTECT, related_name="payslips")
    contract = models.ForeignKey(
        Contract, on_delete=models.PROTECT, related_name="payslips", db_index=False
    )
    start_date = models.DateField(null=True, help_text="First paid day. Empty without a salary.")
    end_date = models.DateField(null=True)
    net_cents = models.BigIntegerField(help_text="The sum of its lines.")
    transaction = models.OneToOneField(
        Transaction, null=True, on_delete=models.PROTECT, related_name="payslip"
    )

    class Meta:
        indexes = [
            models.Index(
                fields=["contract"], condition=Q(net_cents__lt=0), name="payslip_negative"
            ),
            models.Index(fields=["contract", "-created_at", "-id"], name="payslip_newest_first"),
        ]
        constraints = [
            build_no_overlap_constraint(
                name="payslip_no_overlap", condition=Q(start_date__isnull=False)
            ),
            models.CheckConstraint(
                condition=Q(end_date__gte=F("start_date")), name="payslip_dates_ordered"
            ),
            models.CheckConstraint(
                condition=Q(net_cents__gt=0) | Q(transaction=None), name="payslip_credit_positive"
            ),
        ]

    def __str__(self) -> str:
        return f"Payslip {self.id}"


class LineKind(models.TextChoices):
    SALARY = "salary"
    ALLOWANCE = "allowance"
    ONE_OFF_ALLOWANCE = "one_off_allowance", "One-off allowance"
    MILESTONE = "milestone"
    ADJUSTMENT = "adjustment"
    UNPAID_LEAVE = "unpaid_leave", "Unpaid leave"
    REVOKED_LEAVE = "revoked_leave", "Unpaid leave revoked"
    EXPENSE = "expense"
    CARRIED_FORWARD = "carried_forward", "Carried forward"


def _build_paid_once_constraint(source: str, *fields: str) -> models.UniqueConstraint:
    return models.UniqueConstraint(
        fields=[source, *fields],
        condition=Q((f"{source}__isnull", False)),
        name=f"line_{source}_once",
    )


class PayslipLine(models.Model):
    """A line that settles another row refers to it, and a unique index settles that row once."""

    payslip = models.ForeignKey(Payslip, on_delete=models.PROTECT, related_name="lines")
    kind = models.CharField(choices=LineKind)
    description = models.CharField()
    detail = models.CharField(blank=True)
    amount_minor = models.BigIntegerField(help_text="Negative for a deduction.")
    currency = models.CharField(max_length=3)
    rate = models.DecimalField(max_digits=20, decimal_places=10, help_text="Units per US dollar.")
    usd_cents = models.BigIntegerField()

    one_off_allowance = models.ForeignKey(Allowance, models.PROTECT, null=True, db_index=False)
    one_off_payment = models.ForeignKey(OneOffPayment, models.PROTECT, null=True, db_index=False)
    expense = models.ForeignKey(Expense, models.PROTECT, null=True, db_index=False)
    leave = models.ForeignKey(TimeOffRequest, models.PROTECT, null=True, db_index=False)
    leave_end_date = models.DateField(null=True, help_text="Last day of `leave` in this line.")
    carried_payslip = models.ForeignKey(
        Payslip, models.PROTECT, null=True, db_index=False, related_name="carrying_lines"
    )

    class Meta:
        default_related_name = "payslip_lines"
        ordering = ["id"]
        constraints = [
            _build_paid_once_constraint("one_off_allowance"),
            _build_paid_once_constraint("one_off_payment"),
            _build_paid_once_constraint("expense"),
            _build_paid_once_constraint("leave", "leave_end_date", "kind"),
            _build_paid_once_constraint("carried_payslip"),
        ]

    def __str__(self) -> str:
        return self.description

    @property
    def conversion_text(self) -> str:
        return format_conversion(self.amount_minor, self.currency, self.rate)
