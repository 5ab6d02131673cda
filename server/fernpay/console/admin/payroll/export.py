from collections.abc import Iterator

from fernpay.core.downloads import render_csv
from fernpay.core.money import to_decimal
from fernpay.payroll.models import LineKind, PayrollRun

HEADER = ["Payday", "Name", "Email", "Role", "Type", "Description", "Detail", "Amount (USD)"]


def render_run_csv(run: PayrollRun) -> bytes:
    """Return a row per line. The amounts add up to the total of `run`."""
    return render_csv(HEADER, _iterate_rows(run))


def _iterate_rows(run: PayrollRun) -> Iterator[list[object]]:
    entries = run.entries.order_by("contract__full_name", "id").values_list(
        "lines", "net_cents", "contract__full_name", "contract__email", "contract__role"
    )
    for lines, net_cents, *worker_cells in entries.iterator():
        for line in lines:
            yield [
                run.payday,
                *worker_cells,
                LineKind(line["kind"]).label,
                line["description"],
                "; ".join(filter(None, [line["detail"], line["conversion"]])),
                to_decimal(line["usd_cents"]),
            ]
        if net_cents < 0:
            kind = LineKind.CARRIED_FORWARD.label
            yield [run.payday, *worker_cells, kind, "To the next run", "", to_decimal(-net_cents)]
