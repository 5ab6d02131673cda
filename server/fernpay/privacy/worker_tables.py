"""The tables that hold rows about a worker. A test fails when a new one is missing here."""

from dataclasses import dataclass
from typing import Any

from django.apps import apps
from django.db.models import Model, QuerySet

from fernpay.users.models import User


@dataclass(frozen=True)
class WorkerTable:
    """`secret_fields` are left out of the export, and `related_fields` are added to it."""

    name: str
    model_label: str
    user_path: str = "user"
    secret_fields: tuple[str, ...] = ()
    related_fields: tuple[str, ...] = ()

    @property
    def model(self) -> type[Model]:
        return apps.get_model(self.model_label)

    def get_rows(self, user: User) -> QuerySet[Any]:
        return self.model._default_manager.filter(**{self.user_path: user.id})


WORKER_TABLES = [
    WorkerTable("profile", "users.User", "id"),
    WorkerTable("devices", "users.DeviceSession", secret_fields=("device_secret_hash",)),
    WorkerTable(
        "push_registrations", "notifications.PushToken", "session__user", secret_fields=("token",)
    ),
    WorkerTable("notifications", "notifications.Notification"),
    WorkerTable("notification_preferences", "notifications.NotificationPreference"),
    WorkerTable(
        "wallet",
        "ledger.Wallet",
        related_fields=("available_account__balance_cents", "pending_account__balance_cents"),
    ),
    WorkerTable("transactions", "ledger.Transaction", "wallet__user"),
    WorkerTable("transaction_events", "ledger.TransactionEvent", "transaction__wallet__user"),
    WorkerTable("destinations", "withdrawals.Destination"),
    WorkerTable("withdrawals", "withdrawals.Withdrawal", secret_fields=("review_reason",)),
    WorkerTable("auto_withdrawal", "auto_withdrawals.AutoWithdrawalRule"),
    WorkerTable("auto_withdrawal_runs", "auto_withdrawals.AutoWithdrawalRun"),
    WorkerTable(
        "cards", "cards.Card", secret_fields=("number", "number_hash", "last4", "pin_hash")
    ),
    WorkerTable("card_payments", "cards.CardSpend", "card__user"),
    WorkerTable("card_refunds", "cards.CardRefund", "spend__card__user"),
    WorkerTable("contracts", "contracts.Contract", related_fields=("employer__name",)),
    WorkerTable("allowances", "contracts.Allowance", "contract__user"),
    WorkerTable("salary_changes", "contracts.SalaryChange", "contract__user"),
    WorkerTable("one_off_payments", "payroll.OneOffPayment", "contract__user"),
    WorkerTable("payslips", "payroll.Payslip", "contract__user", related_fields=("run__payday",)),
    WorkerTable("payslip_lines", "payroll.PayslipLine", "payslip__contract__user"),
    WorkerTable("expenses", "expenses.Expense", "contract__user"),
    WorkerTable("time_off", "timeoff.TimeOffRequest", "contract__user"),
    WorkerTable("leave_entitlements", "timeoff.LeaveEntitlement", "contract__user"),
    WorkerTable("insurance_policies", "insurance.Policy", related_fields=("plan__name",)),
    WorkerTable("dependents", "insurance.Dependent", "policy__user"),
    WorkerTable("deletion_requests", "privacy.DeletionRequest"),
]
