from collections import Counter
from collections.abc import Sequence
from typing import TypedDict

from django.db import transaction

from fernpay.core.money import format_money
from fernpay.payroll.calculation.calculator import RunCalculator
from fernpay.payroll.calculation.drafts import LineDraft
from fernpay.payroll.formatting import format_conversion
from fernpay.payroll.models import PayrollRun, RunEntry
from fernpay.payroll.selectors import list_previous_runs


class EntryLine(TypedDict):
    kind: str
    description: str
    detail: str
    conversion: str
    usd_cents: int


@transaction.atomic
def store_preview(*, run: PayrollRun, calculator: RunCalculator) -> None:
    """Replace the entries, totals and fingerprint of `run`."""
    run.entries.all().delete()
    run.payslip_count = run.total_cents = 0
    previous_runs = list_previous_runs(run=run)
    for drafts in calculator.iterate_chunks():
        entries = [
            RunEntry(
                run_id=run.id,
                contract_id=draft.contract.id,
                net_cents=draft.net_cents,
                lines=[_build_entry_line(line) for line in draft.lines],
                changes=[],
            )
            for draft in drafts
        ]
        if previous_runs:
            _compare_entries(entries, previous_runs)
        RunEntry.objects.bulk_create(entries)
        run.payslip_count += len(entries)
        run.total_cents += sum(max(entry.net_cents, 0) for entry in entries)
    run.fingerprint = calculator.get_fingerprint()
    run.save(update_fields=["payslip_count", "total_cents", "fingerprint"])


def _build_entry_line(line: LineDraft) -> EntryLine:
    return EntryLine(
        kind=line.kind,
        description=line.description,
        detail=line.detail,
        conversion=format_conversion(line.amount_minor, line.currency, line.rate),
        usd_cents=line.usd_cents,
    )


def _compare_entries(entries: Sequence[RunEntry], previous_runs: Sequence[PayrollRun]) -> None:
    contract_ids = [entry.contract_id for entry in entries]
    previous_entries = {
        entry.contract_id: entry
        for entry in RunEntry.objects.filter(run__in=previous_runs, contract__in=contract_ids)
    }
    for entry in entries:
        if previous_entry := previous_entries.get(entry.contract_id):
            entry.previous_net_cents = previous_entry.net_cents
            entry.changes = _describe_changes(previous_entry.lines, entry.lines)
        else:
            entry.changes = ["Not in the last run"]


def _describe_changes(previous_lines: list[EntryLine], lines: list[EntryLine]) -> list[str]:
    previous_totals, totals = _sum_by_description(previous_lines), _sum_by_description(lines)
    changes = []
    for description, cents in totals.items():
        previous_cents = previous_totals.pop(description, None)
        if previous_cents is None:
            changes.append(f"{description}: new, {format_money(cents)}")
        elif previous_cents != cents:
            changes.append(f"{description}: {format_money(previous_cents)} → {format_money(cents)}")
    for description, cents in previous_totals.items():
        changes.append(f"{description}: {format_money(cents)} in the last run only")
    return changes


def _sum_by_description(lines: list[EntryLine]) -> Counter[str]:
    totals: Counter[str] = Counter()
    for line in lines:
        totals[line["description"]] += line["usd_cents"]
    return totals
