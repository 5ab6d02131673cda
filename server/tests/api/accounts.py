"""A worker who owns one row of every kind that the API addresses by ID."""

from dataclasses import dataclass
from datetime import timedelta

from dateutil.relativedelta import MO, relativedelta

from fernpay.auto_withdrawals.services.runs import process_credit
from fernpay.auto_withdrawals.tests.factories import enable_auto_withdrawal
from fernpay.cards.tests.factories import create_physical_card, create_spend
from fernpay.contracts.tests.factories import AllowanceFactory
from fernpay.expenses.tests.factories import ExpenseFactory, build_receipt_upload
from fernpay.insurance.tests.factories import create_policy
from fernpay.payroll.tests.runs import run_payroll
from fernpay.timeoff.tests.factories import TimeOffRequestFactory
from fernpay.users.models import User
from fernpay.users.sessions import create_session


@dataclass(frozen=True)
class Account:
    user: User
    ids: dict[str, str]


def create_account():
    policy = create_policy()
    user = policy.user
    today = user.get_today()
    contract = AllowanceFactory(contract__user=user).contract
    rule = enable_auto_withdrawal(user, mode="fixed", fixed_cents=5_000)
    payslip = run_payroll(contract.employer, day=today - timedelta(days=31)).payslips.get()
    process_credit(credit_id=payslip.transaction_id)
    card = create_physical_card(user)
    create_spend(card, 1_240, currency="EUR")
    withdrawal = user.withdrawals.get()
    rows = {
        "card_id": card,
        "contract_id": contract,
        "dependent_id": policy.dependents.first(),
        "destination_id": rule.destination,
        "device_id": create_session(user=user).session,
        "expense_id": ExpenseFactory(
            contract=contract, status="rejected", date=today, receipt=build_receipt_upload()
        ),
        "notification_id": user.notifications.first(),
        "payslip_id": payslip,
        "plan_id": policy.plan,
        "policy_id": policy,
        "time_off_id": TimeOffRequestFactory(
            contract=contract, start_date=today + relativedelta(weeks=4, weekday=MO)
        ),
        "transaction_id": withdrawal.transaction,
        "withdrawal_id": withdrawal,
    }
    return Account(user, {name: str(row.id) for name, row in rows.items()})
