from uuid import UUID

from fernpay.contracts.services.locks import lock_employer
from fernpay.core.errors import DomainError
from fernpay.payroll.models import RunStatus


def lock_payroll(*, employer_id: UUID) -> None:
    """Refuse while a run is paying, and let none start paying until the transaction ends."""
    employer = lock_employer(employer_id)
    if employer.payroll_runs.filter(status=RunStatus.PAYING).exists():
        raise DomainError(
            "run_in_progress", "A payroll run is being paid. Wait until it has finished."
        )
