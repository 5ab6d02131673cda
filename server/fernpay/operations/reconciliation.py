from collections import Counter
from dataclasses import dataclass

from django.db.models import CharField, Sum
from django.db.models.functions import Cast

from fernpay.ledger.models import AccountKind, LedgerAccount, SystemAccount, Transfer
from fernpay.payroll.selectors import get_held_payslips


@dataclass(frozen=True)
class Reconciliation:
    """Cents by label. A flow is positive if the money came in."""

    flows: dict[str, int]
    liabilities: dict[str, int]

    @property
    def net_flow_cents(self) -> int:
        return sum(self.flows.values())

    @property
    def owed_cents(self) -> int:
        return sum(self.liabilities.values())

    @property
    def difference_cents(self) -> int:
        return self.net_flow_cents - self.owed_cents


def reconcile_ledger() -> Reconciliation:
    """Compare the stored balances with the transfers to and from the outside world."""
    totals = _sum_accounts()
    system_cents = {account: totals[str(account.value)] for account in SystemAccount}
    held_pay_cents = get_held_payslips().aggregate(cents=Sum("net_cents", default=0))["cents"]
    return Reconciliation(
        flows={
            "Employer deposits": -system_cents[SystemAccount.DEPOSITS],
            "Losses covered by Fernpay": -system_cents[SystemAccount.LOSSES],
            "Payouts, less returns": -system_cents[SystemAccount.PAYOUTS],
            "Card payments, less refunds": -system_cents[SystemAccount.CARD_SETTLEMENT],
            "Insurance premiums, less refunds": -system_cents[SystemAccount.INSURER],
            "Fees earned by Fernpay": -system_cents[SystemAccount.FEES],
        },
        liabilities={
            "Workers’ available balances": totals[AccountKind.AVAILABLE],
            "Pending withdrawals and card payments": totals[AccountKind.PENDING],
            "Pay held until a worker signs in": held_pay_cents,
            "Credits to closed wallets": system_cents[SystemAccount.HELD_CREDITS],
            "Employers’ funding": totals[AccountKind.FUNDING] - held_pay_cents,
        },
    )


def _sum_accounts() -> Counter[str]:
    """Return cents by account kind and by system account ID, from one snapshot."""
    accounts = LedgerAccount.objects.exclude(kind=AccountKind.SYSTEM)
    credits = Transfer.objects.filter(destination_id__in=SystemAccount.values)
    debits = Transfer.objects.filter(source_id__in=SystemAccount.values)
    balances = accounts.values_list("kind").annotate(cents=Sum("balance_cents"))
    rows = balances.union(
        credits.values_list(Cast("destination", CharField())).annotate(cents=Sum("amount_cents")),
        debits.values_list(Cast("source", CharField())).annotate(cents=-Sum("amount_cents")),
        all=True,
    )
    totals: Counter[str] = Counter()
    for key, cents in rows:
        totals[key] += int(cents)
    return totals
