from typing import Any

from django.conf import settings
from django.utils import timezone

from fernpay.core.downloads import render_csv
from fernpay.core.errors import DomainError
from fernpay.core.money import to_decimal
from fernpay.core.pdf import render_pdf
from fernpay.ledger.status_text import get_status_text
from fernpay.payroll.formatting import format_rate
from fernpay.statements.income import build_income_summary, get_attested_name
from fernpay.statements.statement import Statement
from fernpay.users.models import User
from fernpay.withdrawals.models import Withdrawal

MAX_PDF_ENTRY_COUNT = 1000
CSV_HEADER = ["Date", "Type", "Counterparty", "Amount (USD)", "Balance (USD)"]


def render_statement_pdf(*, user: User, statement: Statement) -> bytes:
    if statement.entry_count > MAX_PDF_ENTRY_COUNT:
        raise DomainError(
            "statement_too_long",
            f"A PDF holds up to {MAX_PDF_ENTRY_COUNT:,} entries, and this period has "
            f"{statement.entry_count:,}. Choose a shorter period, or CSV.",
        )
    return _render_document(user, "statement.html", title="Statement", statement=statement)


def render_statement_csv(*, statement: Statement) -> bytes:
    entry_rows = [
        [
            entry.day,
            entry.description,
            entry.counterparty,
            to_decimal(entry.amount_cents),
            to_decimal(entry.balance_cents),
        ]
        for entry in statement.entries
    ]
    return render_csv(
        CSV_HEADER,
        [
            [statement.start_date, "Opening balance", "", "", to_decimal(statement.opening_cents)],
            *entry_rows,
            [statement.end_date, "Closing balance", "", "", to_decimal(statement.closing_cents)],
        ],
    )


def render_income_letter(*, user: User, addressee: str) -> bytes:
    summary = build_income_summary(user=user)
    if not summary.compensations:
        raise DomainError("no_contract", "A letter needs a signed contract from the last year.")
    return _render_document(
        user, "income_letter.html", title="Proof of income", summary=summary, addressee=addressee
    )


def render_withdrawal_receipt(*, withdrawal: Withdrawal) -> bytes:
    return _render_document(
        withdrawal.user,
        "withdrawal_receipt.html",
        title="Withdrawal receipt",
        withdrawal=withdrawal,
        rate=format_rate(withdrawal.rate, withdrawal.target_currency),
        status_text=get_status_text(withdrawal.transaction).sentence,
    )


def _render_document(user: User, template_name: str, **context: Any) -> bytes:
    context |= {
        "worker_name": get_attested_name(user=user),
        "time_zone": user.time_zone,
        "support_email": settings.SUPPORT_EMAIL,
    }
    with timezone.override(user.time_zone):
        return render_pdf(f"statements/{template_name}", context)
