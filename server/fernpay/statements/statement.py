"""A statement of the available balance, built from the ledger's transfers."""

from dataclasses import dataclass
from datetime import date, datetime, time
from itertools import groupby
from zoneinfo import ZoneInfo

from django.db.models import Case, F, Q, Sum, When

from fernpay.core.dates import ONE_DAY
from fernpay.core.errors import DomainError
from fernpay.ledger.models import Transaction, TransactionType, Transfer
from fernpay.users.models import User


@dataclass(frozen=True)
class StatementEntry:
    day: date
    description: str
    counterparty: str
    amount_cents: int
    balance_cents: int


@dataclass(frozen=True)
class Statement:
    start_date: date
    end_date: date
    opening_cents: int
    entries: list[StatementEntry]

    @property
    def entry_count(self) -> int:
        return len(self.entries)

    @property
    def inflow_cents(self) -> int:
        return sum(max(entry.amount_cents, 0) for entry in self.entries)

    @property
    def outflow_cents(self) -> int:
        return sum(min(entry.amount_cents, 0) for entry in self.entries)

    @property
    def closing_cents(self) -> int:
        return self.opening_cents + self.inflow_cents + self.outflow_cents


def build_statement(*, user: User, start_date: date, end_date: date) -> Statement:
    """Return the statement of whole days in the time zone of `user`, up to today."""
    end_date = min(end_date, user.get_today())
    if start_date > end_date:
        raise DomainError(
            "invalid_period",
            "Choose a start date that isn’t after the end date or today.",
            field="start_date",
        )
    time_zone = ZoneInfo(user.time_zone)
    start_time = datetime.combine(start_date, time.min, time_zone)
    end_time = datetime.combine(end_date + ONE_DAY, time.min, time_zone)

    account_id = user.wallet.available_account_id
    transfers = Transfer.objects.filter(Q(source=account_id) | Q(destination=account_id)).annotate(
        change_cents=F("amount_cents") * Case(When(source=account_id, then=-1), default=1)
    )
    earlier_transfers = transfers.filter(created_at__lt=start_time)
    opening_cents = earlier_transfers.aggregate(cents=Sum("change_cents", default=0))["cents"]
    period_transfers = transfers.filter(created_at__gte=start_time, created_at__lt=end_time)

    entries = []
    balance_cents = opening_cents
    # A card capture releases its hold and debits again: only the difference is an entry.
    for (day, transaction), group in groupby(
        period_transfers.select_related("transaction").order_by("created_at", "id"),
        key=lambda row: (row.created_at.astimezone(time_zone).date(), row.transaction),
    ):
        if amount_cents := sum(transfer.change_cents for transfer in group):
            balance_cents += amount_cents
            description = _describe_movement(transaction, amount_cents)
            counterparty = transaction.counterparty if transaction else ""
            entries.append(
                StatementEntry(day, description, counterparty, amount_cents, balance_cents)
            )
    return Statement(start_date, end_date, opening_cents, entries)


def _describe_movement(transaction: Transaction | None, amount_cents: int) -> str:
    if transaction is None:
        return "Balance adjustment"
    if transaction.type == TransactionType.CARD_SPEND and amount_cents > 0:
        return "Card hold released"
    return TransactionType(transaction.type).label
