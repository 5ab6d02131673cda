from dataclasses import dataclass
from functools import partial

from dev.seed.scenario import Scenario, SeedEvent
from fernpay.core.dates import ONE_DAY, add_working_days, get_month_end
from fernpay.ledger.accounts import get_wallet
from fernpay.users.models import User
from fernpay.withdrawals.choices import DestinationType, FailureCode
from fernpay.withdrawals.models import Withdrawal
from fernpay.withdrawals.services.destinations import create_destination, delete_destination
from fernpay.withdrawals.services.quotes import create_quote
from fernpay.withdrawals.services.settlement import (
    complete_withdrawal,
    fail_withdrawal,
    return_withdrawal,
)
from fernpay.withdrawals.services.withdrawals import create_withdrawal

BANK, OLD_BANK, WISE, PAYPAL, WALLET = "GTBank", "Old savings", "Wise", "PayPal", "My wallet"
BANK_DOLLARS_BY_MONTH = [2400, 2500, 2400, 2650, 2400, 2500, 2300, 2600, 2400, 2500, 2750, 2400]
WISE_DOLLARS_BY_MONTH = [800, 700, 750, 600, 850, 700, 900, 600, 800, 650, 500, 750]
HOME_ADDRESS = {
    "line1": "14 Adeola Close",
    "line2": "Yaba",
    "city": "Lagos",
    "region": "Lagos",
    "postal_code": "101245",
    "country": "NG",
}


@dataclass
class PlannedWithdrawal:
    """Its later events do nothing if funds were short at confirmation."""

    user: User
    label: str
    dollars: int
    withdrawal: Withdrawal | None = None

    def confirm_quote(self) -> None:
        if get_wallet(user=self.user).available_cents < self.dollars * 100:
            return
        destination = self.user.destinations.get(label=self.label)
        quote = create_quote(
            user=self.user,
            source_cents=self.dollars * 100,
            currency=destination.currency,
            destination=destination,
        )
        self.withdrawal = create_withdrawal(user=self.user, quote=quote)

    def mark_paid(self) -> None:
        if self.withdrawal:
            reference = str(self.withdrawal.id.int)[:12]
            complete_withdrawal(withdrawal_id=self.withdrawal.id, payout_reference=reference)

    def mark_failed(self) -> None:
        if self.withdrawal:
            fail_withdrawal(withdrawal_id=self.withdrawal.id, failure_code=FailureCode.NOT_SENT)

    def mark_returned(self) -> None:
        if self.withdrawal:
            return_withdrawal(
                withdrawal_id=self.withdrawal.id,
                returned_cents=self.withdrawal.source_cents - self.withdrawal.fee_cents,
                failure_code=FailureCode.ACCOUNT_CLOSED,
            )


def list_events(scenario: Scenario) -> list[SeedEvent]:
    worker = scenario.worker
    processing = PlannedWithdrawal(worker, WISE, 500)
    return [
        SeedEvent(scenario.past_months[0].replace(day=20), 19, partial(_add_destinations, worker)),
        *_list_monthly_events(scenario),
        *_list_unsuccessful_events(scenario),
        SeedEvent(scenario.today - ONE_DAY, 17, processing.confirm_quote),
    ]


def _list_monthly_events(scenario: Scenario) -> list[SeedEvent]:
    events = []
    for index, month in enumerate(scenario.past_months):
        month_end = get_month_end(month)
        to_bank = PlannedWithdrawal(scenario.worker, BANK, BANK_DOLLARS_BY_MONTH[index])
        to_wise = PlannedWithdrawal(scenario.worker, WISE, WISE_DOLLARS_BY_MONTH[index])
        events += [
            SeedEvent(month_end, 18, to_bank.confirm_quote),
            SeedEvent(add_working_days(month_end, 2), 11, to_bank.mark_paid),
            SeedEvent(add_working_days(month_end, 2), 8, to_wise.confirm_quote),
            SeedEvent(add_working_days(month_end, 2), 14, to_wise.mark_paid),
        ]
    return events


def _list_unsuccessful_events(scenario: Scenario) -> list[SeedEvent]:
    failed = PlannedWithdrawal(scenario.worker, PAYPAL, 150)
    failed_on = add_working_days(scenario.past_months[-2], 10)
    returned = PlannedWithdrawal(scenario.worker, OLD_BANK, 250)
    sent_on = add_working_days(scenario.past_months[-1], 6)
    returned_on = add_working_days(sent_on, 8)
    return [
        SeedEvent(failed_on, 12, failed.confirm_quote),
        SeedEvent(failed_on, 16, failed.mark_failed),
        SeedEvent(sent_on, 13, returned.confirm_quote),
        SeedEvent(add_working_days(sent_on, 2), 10, returned.mark_paid),
        SeedEvent(returned_on, 10, returned.mark_returned),
        SeedEvent(returned_on, 20, partial(_delete_old_bank, scenario.worker)),
    ]


def _add_destinations(user: User) -> None:
    holder = {"holder_name": user.full_name, "holder_address": HOME_ADDRESS, "email": user.email}
    wallet = {"network": "base", "address": "0x7a3f19c4d2b86e05f1c9a4d7e83b52c6f0d91e48"}
    for label, destination_type, currency, details in [
        (WISE, DestinationType.WISE, "EUR", {}),
        (BANK, DestinationType.BANK, "NGN", {"account_number": "0123454821", "bank_code": "058"}),
        (
            OLD_BANK,
            DestinationType.BANK,
            "NGN",
            {"account_number": "0987657730", "bank_code": "044"},
        ),
        (PAYPAL, DestinationType.PAYPAL, "USD", {}),
        (WALLET, DestinationType.CRYPTO, "USDC", wallet),
    ]:
        create_destination(
            user=user,
            type=destination_type,
            label=label,
            currency=currency,
            details=holder | details,
        )


def _delete_old_bank(user: User) -> None:
    delete_destination(user=user, destination_id=user.destinations.get(label=OLD_BANK).id)
