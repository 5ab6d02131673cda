from typing import NamedTuple

from django.urls import reverse

from fernpay.contracts.models import ContractStatus, Employer
from fernpay.core.consoles.navigation import Queue
from fernpay.expenses.models import Expense, ExpenseStatus
from fernpay.timeoff.models import TimeOffRequest, TimeOffStatus


class EmployerQueues(NamedTuple):
    expenses: Queue
    time_off: Queue
    unsigned_contracts: Queue


def get_queues(employer: Employer) -> EmployerQueues:
    expenses = Expense.objects.filter(contract__employer=employer)
    time_off = TimeOffRequest.objects.filter(contract__employer=employer)
    unsigned = ContractStatus.PENDING_SIGNATURE
    return EmployerQueues(
        Queue(
            "Expenses to review",
            expenses.filter(status=ExpenseStatus.SUBMITTED),
            reverse("console:expenses_expense_changelist"),
        ),
        Queue(
            "Time off to review",
            time_off.filter(status=TimeOffStatus.PENDING),
            reverse("console:timeoff_timeoffrequest_changelist"),
        ),
        Queue(
            "Unsigned contracts",
            employer.contracts.filter(status=unsigned),
            reverse("console:contracts_contract_changelist", query={"status__exact": unsigned}),
        ),
    )
