import re

from django.contrib.admin.models import LogEntry

from fernpay.cards.services.erasure import erase_cards
from fernpay.contracts.services.endings import close_worker_contracts
from fernpay.core.models import BaseModel, IdempotencyRecord
from fernpay.expenses.models import Expense, ExpenseStatus
from fernpay.expenses.services.receipts import erase_unreimbursed_receipts
from fernpay.insurance.services.policies import erase_insurance
from fernpay.privacy.worker_tables import WORKER_TABLES
from fernpay.timeoff.models import TimeOffRequest, TimeOffStatus
from fernpay.users.models import User
from fernpay.withdrawals.services.destinations import erase_destinations

REDACTION = "[deleted]"
RETAINED_USER_FIELDS = {"id", "created_at", "deletion_status"}


def erase_worker_data(*, user: User) -> None:
    """Erase all but the ledger and the employer's records, in the caller's transaction."""
    _redact_audit_log(user)
    close_worker_contracts(user=user)
    _erase_expenses(user)
    _erase_time_off(user)
    erase_cards(user=user)
    erase_destinations(user=user)
    # This can post a refund, and ledger accounts are locked last.
    erase_insurance(user=user)
    user.notifications.all().delete()
    user.notification_preferences.all().delete()
    user.sessions.all().delete()
    IdempotencyRecord.objects.filter(owner_id=user.id).delete()
    _erase_profile(user)


def _erase_expenses(user: User) -> None:
    """An approved expense keeps its amount, because the employer still owes it."""
    erase_unreimbursed_receipts(user=user)
    expenses = Expense.objects.filter(contract__user=user).exclude(status=ExpenseStatus.REIMBURSED)
    expenses.update(note="", reviewer_note="")
    expenses.exclude(status=ExpenseStatus.APPROVED).delete()


def _erase_time_off(user: User) -> None:
    """A reviewed request keeps its dates, because payslips depend on them."""
    requests = TimeOffRequest.objects.filter(contract__user=user)
    requests.update(note="", reviewer_note="")
    requests.filter(status=TimeOffStatus.PENDING).delete()


def _erase_profile(user: User) -> None:
    for field in User._meta.fields:
        if field.name not in RETAINED_USER_FIELDS:
            setattr(user, field.name, field.get_default())
    user.save()


def _redact_audit_log(user: User) -> None:
    """Remove the worker's names and addresses from the entries about the worker's rows."""
    row_ids = [
        str(row_id)
        for table in WORKER_TABLES
        if issubclass(table.model, BaseModel)
        for row_id in table.get_rows(user).values_list("id", flat=True)
    ]
    identifier_pattern = _compile_identifier_pattern(user)
    entries = list(LogEntry.objects.filter(object_id__in=row_ids))
    for entry in entries:
        entry.object_repr = identifier_pattern.sub(REDACTION, entry.object_repr)[:200]
        entry.change_message = identifier_pattern.sub(REDACTION, entry.change_message)
    LogEntry.objects.bulk_update(entries, ["object_repr", "change_message"], batch_size=500)


def _compile_identifier_pattern(user: User) -> re.Pattern[str]:
    identifiers = {user.full_name, user.email}
    for contract in user.contracts.all():
        identifiers |= {contract.full_name, contract.email}
    longest_first = sorted(identifiers - {""}, key=len, reverse=True)
    return re.compile(rf"(?<!\w)({'|'.join(map(re.escape, longest_first))})(?!\w)")
