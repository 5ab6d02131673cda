from functools import partial

from dev.payroll import fund_and_pay_month
from dev.seed.scenario import Scenario, SeedEvent
from fernpay.contracts.services.employers import record_deposit
from fernpay.core.dates import get_last_working_day, get_month_end

CURRENT_MONTH_DEPOSIT_CENTS = 5_000_000


def list_events(scenario: Scenario) -> list[SeedEvent]:
    employer = scenario.employer
    paydays = [get_last_working_day(get_month_end(month)) for month in scenario.past_months]
    fund_current_month = partial(
        record_deposit,
        employer=employer,
        amount_cents=CURRENT_MONTH_DEPOSIT_CENTS,
        reference="NW-0002",
    )
    return [
        *(
            SeedEvent(payday, 9, partial(fund_and_pay_month, employer=employer, day=payday))
            for payday in paydays
        ),
        SeedEvent(paydays[-1], 15, fund_current_month),
    ]
