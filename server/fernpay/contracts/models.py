import pgtrigger
from django.db import models
from django.db.models import F, Q

from fernpay.core.models import BaseModel
from fernpay.ledger.models import LedgerAccount, Transfer
from fernpay.users.models import StaffUser, User


class Employer(BaseModel):
    name = models.CharField(max_length=200, unique=True)
    pay_anchor_date = models.DateField(help_text="First day of any weekly or biweekly pay period.")
    funding_account = models.OneToOneField(
        LedgerAccount, on_delete=models.PROTECT, related_name="+"
    )

    def __str__(self) -> str:
        return self.name


class EmployerMembership(BaseModel):
    """Makes a staff user an admin of one employer."""

    employer = models.ForeignKey(Employer, on_delete=models.PROTECT, related_name="memberships")
    staff_user = models.OneToOneField(
        StaffUser, on_delete=models.PROTECT, related_name="membership"
    )

    class Meta:
        verbose_name = "admin"

    def __str__(self) -> str:
        return str(self.staff_user)


class Deposit(BaseModel):
    employer = models.ForeignKey(Employer, on_delete=models.PROTECT, related_name="deposits")
    transfer = models.OneToOneField(Transfer, on_delete=models.PROTECT, related_name="+")
    reference = models.CharField(max_length=100, help_text="The bank's reference of the payment.")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["employer", "reference"], name="deposit_reference_unique"
            ),
        ]

    def __str__(self) -> str:
        return self.reference


class ContractType(models.TextChoices):
    ONGOING = "ongoing"
    FIXED = "fixed", "Fixed term"
    MILESTONE = "milestone"


class ContractStatus(models.TextChoices):
    PENDING_SIGNATURE = "pending_signature", "Awaiting signature"
    ACTIVE = "active"
    ENDED = "ended"
    TERMINATED = "terminated"


class PayFrequency(models.TextChoices):
    MONTHLY = "monthly"
    BIWEEKLY = "biweekly"
    WEEKLY = "weekly"


class Contract(BaseModel):
    employer = models.ForeignKey(Employer, on_delete=models.PROTECT, related_name="contracts")
    user = models.ForeignKey(
        User,
        null=True,
        on_delete=models.PROTECT,
        related_name="contracts",
        help_text="Empty until a worker proves that `email` is theirs.",
    )
    email = models.EmailField(db_index=True)
    full_name = models.CharField(max_length=200)
    role = models.CharField(max_length=200)
    type = models.CharField(choices=ContractType)
    status = models.CharField(choices=ContractStatus)
    start_date = models.DateField()
    end_date = models.DateField(
        null=True, help_text="Before `start_date` if the contract was terminated before it began."
    )
    base_salary_minor = models.BigIntegerField(help_text="Per pay period, until a salary change.")
    pay_currency = models.CharField(max_length=3)
    pay_frequency = models.CharField(choices=PayFrequency)
    annual_leave_days = models.DecimalField(max_digits=4, decimal_places=1)
    signed_at = models.DateTimeField(null=True, help_text="A contract without it is never paid.")
    signed_name = models.CharField(
        max_length=200, blank=True, help_text="As the worker typed it. Empty if signed elsewhere."
    )
    declined_at = models.DateTimeField(null=True)
    termination_note = models.CharField(
        max_length=500, blank=True, help_text="The worker's if declined, otherwise the employer's."
    )
    revision = models.PositiveIntegerField(
        default=1, help_text="Identifies the terms and document that the worker reads and signs."
    )
    document = models.FileField(blank=True, help_text="Empty until uploaded or first rendered.")
    document_sha256 = models.CharField(max_length=64, blank=True)
    is_document_uploaded = models.BooleanField(default=False)
    is_invitation_pending = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["created_at"],
                condition=Q(is_invitation_pending=True),
                name="contract_invitation_queue",
            ),
        ]
        triggers = [
            pgtrigger.Protect(
                name="signed_document_immutable",
                operation=pgtrigger.Update,
                condition=~pgtrigger.Q(old__signed_name="")
                & (
                    pgtrigger.Q(old__document__df=pgtrigger.F("new__document"))
                    | pgtrigger.Q(old__document_sha256__df=pgtrigger.F("new__document_sha256"))
                ),
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(end_date__gte=F("start_date")) | Q(status=ContractStatus.TERMINATED),
                name="contract_dates_ordered",
            ),
            models.CheckConstraint(
                condition=Q(base_salary_minor__gte=0), name="contract_salary_not_negative"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.full_name}, {self.role}"


class SalaryChange(BaseModel):
    contract = models.ForeignKey(Contract, on_delete=models.PROTECT, related_name="salary_changes")
    effective_date = models.DateField(help_text="First day of a pay period.")
    base_salary_minor = models.PositiveBigIntegerField()

    class Meta:
        ordering = ["effective_date"]
        constraints = [
            models.UniqueConstraint(
                fields=["contract", "effective_date"], name="salary_change_date_unique"
            ),
        ]

    def __str__(self) -> str:
        return f"Salary from {self.effective_date}"


class AllowanceFrequency(models.TextChoices):
    MONTHLY = "monthly"
    ONE_OFF = "one_off", "One-off"


class Allowance(BaseModel):
    contract = models.ForeignKey(Contract, on_delete=models.PROTECT, related_name="allowances")
    name = models.CharField(max_length=100)
    amount_minor = models.PositiveBigIntegerField(help_text="In the contract's pay currency.")
    frequency = models.CharField(choices=AllowanceFrequency)
    start_date = models.DateField(help_text="First day on which a monthly allowance accrues.")
    end_date = models.DateField(null=True, help_text="Last such day.")

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.CheckConstraint(
                condition=Q(end_date__gte=F("start_date")), name="allowance_dates_ordered"
            ),
        ]

    def __str__(self) -> str:
        return self.name
