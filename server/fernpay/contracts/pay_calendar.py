from dataclasses import dataclass
from datetime import date, timedelta
from fractions import Fraction

from django.utils import timezone

from fernpay.contracts.models import Contract, ContractStatus, ContractType, PayFrequency
from fernpay.core.dates import ONE_DAY, get_last_working_day, get_month_end

PERIOD_DAY_COUNTS: dict[str, int] = {PayFrequency.WEEKLY: 7, PayFrequency.BIWEEKLY: 14}
PERIODS_PER_MONTH: dict[str, Fraction] = {
    PayFrequency.MONTHLY: Fraction(1),
    PayFrequency.BIWEEKLY: Fraction(26, 12),
    PayFrequency.WEEKLY: Fraction(52, 12),
}


@dataclass(frozen=True)
class PayPeriod:
    start_date: date
    end_date: date

    @property
    def payday(self) -> date:
        return get_last_working_day(self.end_date)


def get_pay_period(*, day: date, frequency: str, anchor_date: date) -> PayPeriod:
    """Return the period that contains `day`."""
    if frequency == PayFrequency.MONTHLY:
        return PayPeriod(day.replace(day=1), get_month_end(day))
    day_count = PERIOD_DAY_COUNTS[frequency]
    start_date = day - timedelta(days=(day - anchor_date).days % day_count)
    return PayPeriod(start_date, start_date + timedelta(days=day_count - 1))


def get_contract_period(*, contract: Contract, day: date) -> PayPeriod:
    return get_pay_period(
        day=day, frequency=contract.pay_frequency, anchor_date=contract.employer.pay_anchor_date
    )


def get_contract_today(*, contract: Contract) -> date:
    """Return the worker's date, or the UTC date while `contract` has no worker."""
    return contract.user.get_today() if contract.user else timezone.localdate()


def get_next_payday(*, contract: Contract, today: date) -> date | None:
    """Return the first payday of `contract` on or after `today`, or None if it has no more."""
    if contract.status != ContractStatus.ACTIVE or contract.type == ContractType.MILESTONE:
        return None
    first_day = max(today, contract.start_date)
    period = get_contract_period(contract=contract, day=first_day)
    if period.payday < first_day:
        period = get_contract_period(contract=contract, day=period.end_date + ONE_DAY)
    if contract.end_date and contract.end_date < period.start_date:
        return None
    return period.payday


def get_salary_minor(*, contract: Contract, day: date) -> int:
    """Return the salary per pay period on `day`. Uses prefetched salary_changes."""
    changes = [change for change in contract.salary_changes.all() if change.effective_date <= day]
    return changes[-1].base_salary_minor if changes else contract.base_salary_minor
