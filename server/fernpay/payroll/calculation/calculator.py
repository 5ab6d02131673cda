import hashlib
from collections.abc import Callable, Iterator, Sequence
from datetime import date
from functools import cache
from uuid import UUID

from django.db.models import Max

from fernpay.contracts.models import ContractType
from fernpay.core.dates import ONE_DAY, count_working_days
from fernpay.fx.services import get_rate
from fernpay.payroll.calculation import one_off_lines, periodic_pay, unpaid_leave
from fernpay.payroll.calculation.drafts import DraftsByContractId, PayslipDraft
from fernpay.payroll.models import PayrollRun, Payslip, RunKind
from fernpay.payroll.selectors import get_paid_runs

CHUNK_SIZE = 2000
CONTRACT_FIELDS = [
    "employer",
    "user",
    "type",
    "start_date",
    "end_date",
    "base_salary_minor",
    "pay_currency",
    "pay_frequency",
]


class RunCalculator:
    """Calculates the payslips of one run, for its preview and again for its payment."""

    def __init__(self, run: PayrollRun, report_progress: Callable[[int], None]) -> None:
        self._run = run
        self._report_progress = report_progress
        self._get_rate = cache(get_rate)
        self._digest = hashlib.sha256()
        self._paid_run_ids = list(
            get_paid_runs(employer=run.employer)
            .filter(kind=run.kind, start_date=run.start_date)
            .values_list("id", flat=True)
        )

    def get_fingerprint(self) -> str:
        """Return the SHA-256 of the drafts that `iterate_chunks` has yielded."""
        return self._digest.hexdigest()

    def iterate_chunks(self) -> Iterator[list[PayslipDraft]]:
        """Yield the drafts in a stable order, with a constant query count per chunk."""
        contract_ids = self._list_contract_ids()
        for offset in range(0, len(contract_ids), CHUNK_SIZE):
            if offset:
                self._report_progress(100 * offset // len(contract_ids))
            drafts = self._calculate_chunk(contract_ids[offset : offset + CHUNK_SIZE])
            for draft in drafts:
                self._digest.update(draft.serialize())
            yield drafts

    def _list_contract_ids(self) -> list[UUID]:
        run = self._run
        contracts = run.employer.contracts.filter(signed_at__isnull=False)
        if run.kind != RunKind.OFF_CYCLE:
            contracts = contracts.filter(pay_frequency=run.kind, start_date__lte=run.end_date)
        return list(contracts.order_by("id").values_list("id", flat=True))

    def _calculate_chunk(self, contract_ids: Sequence[UUID]) -> list[PayslipDraft]:
        run = self._run
        contracts = run.employer.contracts.filter(id__in=contract_ids).only(*CONTRACT_FIELDS)
        drafts = {
            contract.id: PayslipDraft(contract, self._get_rate)
            for contract in contracts.prefetch_related("salary_changes").order_by("id")
        }
        if run.kind != RunKind.OFF_CYCLE:
            drafts = self._assign_unpaid_dates(drafts)
            periodic_pay.add_salaries(drafts, run.period)
            periodic_pay.add_monthly_allowances(drafts, run.period)
            unpaid_leave.deduct_unpaid_leave(drafts, run.period)
            unpaid_leave.refund_revoked_leave(drafts)
        one_off_lines.add_one_off_allowances(drafts)
        one_off_lines.add_one_off_payments(drafts)
        one_off_lines.add_expenses(drafts)

        # A carried balance alone is no reason for a payslip.
        drafts = {contract_id: draft for contract_id, draft in drafts.items() if draft.lines}
        one_off_lines.add_carried_balances(drafts)
        return list(drafts.values())

    def _assign_unpaid_dates(self, drafts: DraftsByContractId) -> DraftsByContractId:
        """Set the dates to pay, and drop contracts that an earlier run of the period settled."""
        run = self._run
        paid_through_dates: dict[UUID, date | None] = dict(
            Payslip.objects.filter(run__in=self._paid_run_ids, contract__in=drafts)
            .values_list("contract")
            .annotate(Max("end_date"))
        )
        for contract_id, draft in drafts.items():
            contract = draft.contract
            start_date = max(run.start_date, contract.start_date)
            if paid_through_date := paid_through_dates.get(contract_id):
                start_date = paid_through_date + ONE_DAY
            end_date = min(run.end_date, contract.end_date or date.max)
            if contract.type != ContractType.MILESTONE and count_working_days(start_date, end_date):
                draft.start_date, draft.end_date = start_date, end_date
        return {
            contract_id: draft
            for contract_id, draft in drafts.items()
            if draft.start_date or contract_id not in paid_through_dates
        }
