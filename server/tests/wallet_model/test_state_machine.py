"""Applies random operations to a real wallet and to ModelWallet, and compares after each."""

import uuid
from contextlib import ExitStack, nullcontext
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from django.db import transaction
from django.db.models import Q, Sum
from django.utils import timezone
from hypothesis import HealthCheck, settings, stateful
from hypothesis import strategies as st
from hypothesis.stateful import Bundle, initialize, invariant, multiple, rule

from fernpay.cards.services import settlement
from fernpay.cards.tests.factories import create_virtual_card, request_spend
from fernpay.contracts.tests.factories import ContractFactory
from fernpay.core.errors import DomainError
from fernpay.insurance.services import purchases, renewals
from fernpay.insurance.tests.factories import PlanFactory
from fernpay.ledger.models import SystemAccount, Transfer
from fernpay.ledger.tests.factories import get_balances
from fernpay.ledger.verification import find_balance_mismatches
from fernpay.payroll.models import RunKind
from fernpay.payroll.services.one_off_payments import add_milestone
from fernpay.payroll.tests.runs import run_payroll
from fernpay.withdrawals.tests import factories as payouts
from tests.example_counts import EXAMPLE_COUNT_FACTOR
from tests.wallet_model.model import PREMIUM_CENTS, ModelWallet

START_TIME = datetime(2027, 1, 20, 12, tzinfo=UTC)
SALARY_CENTS = 20_000

amounts = st.sampled_from([999, 1_000, 2_500]) | st.integers(1, 30_000)
# Added to a balance or to an earlier amount, so that both sides of each limit are reached.
offsets = st.sampled_from([0, 1, -1]) | st.integers(-20_000, 20_000)


def expect_outcome(is_accepted):
    return nullcontext() if is_accepted else pytest.raises(DomainError)


def sum_cents(rows):
    return rows.aggregate(total=Sum("amount_cents", default=0))["total"]


def get_system_balance(account):
    credits = Transfer.objects.filter(destination=account)
    return sum_cents(credits) - sum_cents(Transfer.objects.filter(source=account))


class WalletMachine(stateful.RuleBasedStateMachine):
    withdrawal_keys = Bundle("withdrawal_keys")
    spend_keys = Bundle("spend_keys")

    def __init__(self):
        super().__init__()
        self.cleanup = ExitStack()
        self.clock = self.cleanup.enter_context(time_machine.travel(START_TIME, tick=False))
        self.cleanup.enter_context(transaction.atomic())
        self.cleanup.callback(transaction.set_rollback, True)

        self.contract = ContractFactory(base_salary_minor=SALARY_CENTS)
        self.user = self.contract.user
        self.card = create_virtual_card(self.user)
        self.destination = payouts.add_destination(self.user, type="bank", currency="USD")
        self.plan = PlanFactory(premium_cents=PREMIUM_CENTS)
        self.withdrawals = {}
        self.paid_months = set()
        self.model = ModelWallet()

    def teardown(self):
        self.cleanup.close()

    @initialize()
    def pay_first_salary(self):
        self.pay_salary()

    @rule()
    def pay_salary(self):
        month = timezone.localdate().replace(day=1)
        with expect_outcome(month not in self.paid_months):
            run_payroll(self.contract.employer, month)
            self.paid_months.add(month)
            self.model.available_cents += SALARY_CENTS

    @rule(cents=amounts)
    def pay_milestone(self, cents):
        add_milestone(contract=self.contract, description="Release", amount_minor=cents)
        run_payroll(self.contract.employer, timezone.localdate(), RunKind.OFF_CYCLE)
        self.model.available_cents += cents

    @rule(target=withdrawal_keys, cents=amounts)
    def withdraw_amount(self, cents):
        key = str(uuid.uuid4())
        with expect_outcome(self.model.start_withdrawal(key, cents)):
            self.withdrawals[key] = payouts.withdraw_funds(
                self.user, cents, destination=self.destination
            )
            return key
        return multiple()

    @rule(target=withdrawal_keys, offset=offsets)
    def withdraw_balance(self, offset):
        return self.withdraw_amount(max(self.model.available_cents + offset, 1))

    @rule(key=withdrawal_keys, is_paid=st.booleans())
    def settle_withdrawal(self, key, is_paid):
        settle_payout = payouts.pay_payout if is_paid else payouts.fail_payout
        with expect_outcome(self.model.settle_withdrawal(key, is_paid=is_paid)):
            settle_payout(self.withdrawals[key])

    @rule(key=withdrawal_keys, offset=offsets)
    def return_withdrawal(self, key, offset):
        cents = max(self.model.withdrawals[key].cents + offset, 1)
        with expect_outcome(self.model.return_withdrawal(key, cents)):
            payouts.return_payout(self.withdrawals[key], cents)

    @rule(target=spend_keys, cents=amounts)
    def spend_amount(self, cents):
        key = str(uuid.uuid4())
        decision = request_spend(self.card, cents, authorization_id=key)
        assert decision.approved == self.model.authorize_spend(key, cents, timezone.localdate())
        return key if decision.approved else multiple()

    @rule(target=spend_keys, offset=offsets)
    def spend_balance(self, offset):
        return self.spend_amount(max(self.model.available_cents + offset, 1))

    @rule(key=spend_keys, offset=offsets)
    def capture_spend(self, key, offset):
        spend = self.model.spends[key]
        cents = max(spend.held_cents + spend.captured_cents + offset, 1)
        with expect_outcome(self.model.capture_spend(key, cents)):
            settlement.capture_spend(authorization_id=key, amount_minor=cents)

    @rule(key=spend_keys)
    def reverse_spend(self, key):
        with expect_outcome(self.model.reverse_spend(key)):
            settlement.reverse_spend(authorization_id=key)

    @rule(key=spend_keys, refund_number=st.integers(1, 3), offset=offsets)
    def refund_spend(self, key, refund_number, offset):
        refund_id = f"{key}-{refund_number}"
        cents = max(self.model.spends[key].captured_cents // 2 + offset, 1)
        with expect_outcome(self.model.refund_spend(key, refund_id, cents)):
            settlement.refund_spend(authorization_id=key, refund_id=refund_id, amount_minor=cents)

    @rule()
    def buy_policy(self):
        with expect_outcome(self.model.buy_policy(timezone.localdate())):
            purchases.buy_policy(user=self.user, plan=self.plan, dependents=[])

    @rule(day_count=st.sampled_from([1, 6, 7, 12, 31]))
    def advance_clock(self, day_count):
        self.clock.shift(timedelta(days=day_count))
        settlement.release_expired_holds()
        renewals.settle_due_policies()
        self.model.advance_to(timezone.localdate())

    @invariant()
    def check_balances(self):
        assert get_balances(self.user) == (self.model.available_cents, self.model.pending_cents)

    @invariant()
    def check_fees_and_losses(self):
        assert get_system_balance(SystemAccount.FEES) == self.model.fee_cents
        assert get_system_balance(SystemAccount.LOSSES) == -self.model.loss_cents

    @invariant()
    def check_history_sums_to_balance(self):
        is_void = Q(type="card_spend", status__in=["failed", "reversed"])
        assert (
            sum_cents(self.user.wallet.transactions.exclude(is_void)) == self.model.available_cents
        )

    @invariant()
    def check_ledger(self):
        assert find_balance_mismatches() == []


def test_wallet_agrees_with_model(db):
    run_settings = settings(
        max_examples=12 * EXAMPLE_COUNT_FACTOR,
        stateful_step_count=35,
        suppress_health_check=list(HealthCheck),
    )

    stateful.run_state_machine_as_test(WalletMachine, settings=run_settings)
