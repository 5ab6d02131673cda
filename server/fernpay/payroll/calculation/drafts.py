from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from fractions import Fraction
from typing import Any
from uuid import UUID

from fernpay.contracts.models import Contract
from fernpay.core.money import convert_to_usd_cents, round_half_up


@dataclass(kw_only=True)
class LineDraft:
    """The fields of a PayslipLine. A preview builds no model instances, which are slower."""

    kind: str
    description: str
    detail: str = ""
    amount_minor: int
    currency: str
    rate: Decimal
    usd_cents: int
    one_off_allowance_id: UUID | None = None
    one_off_payment_id: UUID | None = None
    expense_id: UUID | None = None
    leave_id: UUID | None = None
    leave_end_date: date | None = None
    carried_payslip_id: UUID | None = None


class PayslipDraft:
    def __init__(self, contract: Contract, get_rate: Callable[[str], Decimal]) -> None:
        self.contract = contract
        self.start_date: date | None = None
        self.end_date: date | None = None
        self.lines: list[LineDraft] = []
        self._get_rate = get_rate

    @property
    def net_cents(self) -> int:
        return sum(line.usd_cents for line in self.lines)

    def add_pay_line(self, amount_minor: int | Fraction, **fields: Any) -> None:
        """Add a line from an exact amount in the pay currency, so that it is rounded once."""
        currency = self.contract.pay_currency
        rate = self._get_rate(currency)
        self.lines.append(
            LineDraft(
                amount_minor=round_half_up(amount_minor),
                currency=currency,
                rate=rate,
                usd_cents=convert_to_usd_cents(amount_minor, currency=currency, rate=rate),
                **fields,
            )
        )

    def serialize(self) -> bytes:
        """Return everything that an admin approves, as input to the run's fingerprint."""
        lines = [list(map(str, vars(line).values())) for line in self.lines]
        return f"{self.contract.id} {self.start_date} {self.end_date} {lines}".encode()


DraftsByContractId = dict[UUID, PayslipDraft]
