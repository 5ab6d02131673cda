"""The money rules in plain arithmetic. A method returns False when the server must refuse."""

import calendar
from dataclasses import dataclass, field
from datetime import date, timedelta

MINIMUM_WITHDRAWAL_CENTS = 1_000
BANK_FEE_CENTS = 300
PREMIUM_CENTS = 8_000
HOLD_DURATION = GRACE_PERIOD = timedelta(days=7)


@dataclass
class ModelWithdrawal:
    cents: int
    state: str = "open"


@dataclass
class ModelSpend:
    authorized_on: date
    held_cents: int
    captured_cents: int = 0
    loss_cents: int = 0
    refunds: dict[str, int] = field(default_factory=dict)


@dataclass
class ModelPolicy:
    renews_on: date
    refund_due_cents: int
    first_failed_on: date | None = None


@dataclass
class ModelWallet:
    available_cents: int = 0
    fee_cents: int = 0
    withdrawals: dict[str, ModelWithdrawal] = field(default_factory=dict)
    spends: dict[str, ModelSpend] = field(default_factory=dict)
    policy: ModelPolicy | None = None

    @property
    def pending_cents(self):
        open_cents = sum(row.cents for row in self.withdrawals.values() if row.state == "open")
        return open_cents + sum(spend.held_cents for spend in self.spends.values())

    @property
    def loss_cents(self):
        return sum(spend.loss_cents for spend in self.spends.values())

    def debit_funds(self, cents):
        if cents > self.available_cents:
            return False
        self.available_cents -= cents
        return True

    def start_withdrawal(self, key, cents):
        if cents < MINIMUM_WITHDRAWAL_CENTS or not self.debit_funds(cents):
            return False
        self.withdrawals[key] = ModelWithdrawal(cents)
        return True

    def settle_withdrawal(self, key, *, is_paid):
        withdrawal = self.withdrawals[key]
        if withdrawal.state != "open":
            return False
        withdrawal.state = "paid" if is_paid else "failed"
        if is_paid:
            self.fee_cents += BANK_FEE_CENTS
        else:
            self.available_cents += withdrawal.cents
        return True

    def return_withdrawal(self, key, cents):
        withdrawal = self.withdrawals[key]
        if withdrawal.state != "paid" or cents > withdrawal.cents:
            return False
        withdrawal.state = "returned"
        self.available_cents += cents
        return True

    def authorize_spend(self, key, cents, today):
        if not self.debit_funds(cents):
            return False
        self.spends[key] = ModelSpend(today, held_cents=cents)
        return True

    def reverse_spend(self, key):
        spend = self.spends[key]
        self.available_cents += spend.held_cents
        spend.held_cents = 0
        return not spend.captured_cents

    def capture_spend(self, key, cents):
        spend = self.spends[key]
        if spend.captured_cents:
            return cents == spend.captured_cents
        self.reverse_spend(key)
        spend.captured_cents = cents
        spend.loss_cents = max(cents - self.available_cents, 0)
        self.available_cents -= cents - spend.loss_cents
        return True

    def refund_spend(self, key, refund_id, cents):
        spend = self.spends[key]
        if refund_id in spend.refunds:
            return cents == spend.refunds[refund_id]
        if sum(spend.refunds.values()) + cents > spend.captured_cents:
            return False
        spend.refunds[refund_id] = cents
        recovered_cents = min(cents, spend.loss_cents)
        spend.loss_cents -= recovered_cents
        self.available_cents += cents - recovered_cents
        return True

    def buy_policy(self, today):
        if self.policy or not self.debit_funds(PREMIUM_CENTS):
            return False
        _, day_count = calendar.monthrange(today.year, today.month)
        refund_cents = (2 * PREMIUM_CENTS * (today.day - 1) + day_count) // (2 * day_count)
        self.policy = ModelPolicy(get_next_month(today), refund_cents)
        return True

    def advance_to(self, today):
        for key, spend in self.spends.items():
            if today - spend.authorized_on >= HOLD_DURATION:
                self.reverse_spend(key)
        if self.policy and self.policy.renews_on <= today:
            self._renew_policy(self.policy, today)

    def _renew_policy(self, policy, today):
        self.available_cents += policy.refund_due_cents
        policy.refund_due_cents = 0
        while policy.renews_on <= today and self.debit_funds(PREMIUM_CENTS):
            policy.renews_on, policy.first_failed_on = get_next_month(policy.renews_on), None
        if policy.renews_on <= today:
            policy.first_failed_on = policy.first_failed_on or today
            if today - policy.first_failed_on >= GRACE_PERIOD:
                self.policy = None


def get_next_month(day):
    return (day.replace(day=1) + timedelta(days=31)).replace(day=1)
