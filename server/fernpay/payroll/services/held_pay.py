from django.db import transaction
from django.db.models import QuerySet

from fernpay.contracts.models import Employer
from fernpay.core.background import process_each
from fernpay.ledger.services import post_transfers
from fernpay.payroll.models import Payslip
from fernpay.payroll.selectors import get_held_payslips
from fernpay.payroll.services.credits import record_credits

RELEASE_BATCH_SIZE = 2000


def release_held_pay() -> None:
    """Credit the held payslips of workers who have signed in since their run."""
    employers = Employer.objects.filter(id__in=_get_releasable_payslips().values("run__employer"))
    process_each(employers, _release_batch)


@transaction.atomic
def _release_batch(employer: Employer) -> None:
    payslips = list(
        _get_releasable_payslips()
        .filter(run__employer=employer)
        .select_related("contract", "run__employer")
        .select_for_update(of=["self"], skip_locked=True)
        .order_by("created_at")[:RELEASE_BATCH_SIZE]
    )
    transfers = record_credits(payslips)
    Payslip.objects.bulk_update(payslips, ["transaction"])
    post_transfers(transfers)


def _get_releasable_payslips() -> QuerySet[Payslip]:
    return get_held_payslips().filter(contract__user__isnull=False)
