from dataclasses import dataclass
from datetime import date
from fractions import Fraction

from dateutil.relativedelta import relativedelta

from fernpay.contracts.compensation import Compensation, get_compensation
from fernpay.contracts.selectors import get_contracts
from fernpay.core.money import round_half_up
from fernpay.payroll.earnings import list_monthly_earnings
from fernpay.users.models import User

MAX_MONTH_COUNT = 12


@dataclass(frozen=True)
class MonthlyIncome:
    month: date
    income_cents: int


@dataclass(frozen=True)
class IncomeSummary:
    worker_name: str
    issued_on: date
    compensations: list[Compensation]
    months: list[MonthlyIncome]

    @property
    def total_cents(self) -> int:
        return sum(month.income_cents for month in self.months)

    @property
    def average_cents(self) -> int:
        return round_half_up(Fraction(self.total_cents, len(self.months) or 1))

    @property
    def month_count(self) -> int:
        return len(self.months)

    @property
    def employer_names(self) -> list[str]:
        return sorted({compensation.contract.employer.name for compensation in self.compensations})


def get_attested_name(*, user: User) -> str:
    """Return the name on the latest signed contract, which the worker cannot edit."""
    contract = user.contracts.filter(signed_at__isnull=False).order_by("signed_at").last()
    return contract.full_name if contract else user.full_name


def build_income_summary(*, user: User) -> IncomeSummary:
    """Summarize the last 12 months. Reimbursed expenses are not income."""
    today = user.get_today()
    income_by_month = {
        earnings.month: earnings.paid_cents - earnings.expense_cents
        for earnings in list_monthly_earnings(user=user)
    }
    # The current month counts only once it has a payslip, so that it does not lower the average.
    last_month = max([today + relativedelta(months=-1, day=1), *income_by_month])
    months = [last_month - relativedelta(months=offset) for offset in range(MAX_MONTH_COUNT)]
    first_paid_month = min(income_by_month, default=date.max)
    contracts = (
        get_contracts(user=user).filter(signed_at__isnull=False).exclude(end_date__lt=months[-1])
    )
    return IncomeSummary(
        worker_name=get_attested_name(user=user),
        issued_on=today,
        compensations=[
            get_compensation(contract=contract, today=today)
            for contract in contracts
            if contract.start_date <= (contract.end_date or date.max)
        ],
        months=[
            MonthlyIncome(month, income_by_month.get(month, 0))
            for month in months
            if month >= first_paid_month
        ],
    )
