from dataclasses import dataclass

from django.db.models import BigIntegerField, F, OuterRef, Subquery, Sum
from django.db.models.functions import Coalesce

from fernpay.ledger.models import AccountKind, LedgerAccount, Transfer


@dataclass(frozen=True)
class BalanceMismatch:
    account_id: int
    stored_cents: int
    expected_cents: int

    def __str__(self) -> str:
        return (
            f"account {self.account_id}: balance_cents is {self.stored_cents}, "
            f"but its transfers sum to {self.expected_cents}"
        )


def find_balance_mismatches() -> list[BalanceMismatch]:
    """Recompute every balance. One statement reads one snapshot, so writes can go on meanwhile."""
    rows = (
        LedgerAccount.objects.exclude(kind=AccountKind.SYSTEM)
        .annotate(expected_cents=_sum_transfers("destination") - _sum_transfers("source"))
        .exclude(balance_cents=F("expected_cents"))
    )
    return [BalanceMismatch(row.id, row.get_balance_cents(), row.expected_cents) for row in rows]


def _sum_transfers(account_field: str) -> Coalesce:
    totals = (
        Transfer.objects.filter(**{account_field: OuterRef("id")})
        .values(account_field)
        .annotate(total_cents=Sum("amount_cents"))
        .values("total_cents")
    )
    return Coalesce(Subquery(totals), 0, output_field=BigIntegerField())
