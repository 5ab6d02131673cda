"""Quotes are not stored: their signed token carries every value that the worker agreed to."""

import uuid
from dataclasses import asdict, dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from fractions import Fraction
from uuid import UUID

from django.core import signing
from django.utils import timezone

from fernpay.core.currencies import get_digits
from fernpay.core.dates import add_working_days
from fernpay.core.errors import DomainError
from fernpay.core.money import format_money, round_half_up
from fernpay.fx.services import get_rate
from fernpay.ledger.accounts import get_wallet
from fernpay.ledger.services import InsufficientFundsError
from fernpay.users.models import User
from fernpay.withdrawals.choices import DestinationType
from fernpay.withdrawals.currencies import get_payout_digits, to_payout_decimal
from fernpay.withdrawals.models import Destination
from fernpay.withdrawals.services.payout_methods import (
    MINIMUM_WITHDRAWAL_CENTS,
    compute_fee_cents,
    get_payout_method,
)

QUOTE_TTL_SECONDS = 60


@dataclass(frozen=True)
class Quote:
    id: UUID
    destination_id: UUID | None
    destination_version: int | None
    destination_type: str
    source_cents: int
    fee_cents: int
    rate: Decimal
    target_currency: str
    target_amount_minor: int
    expected_on: date
    expires_at: datetime

    @property
    def target_amount(self) -> Decimal:
        return to_payout_decimal(
            self.target_amount_minor,
            destination_type=self.destination_type,
            currency=self.target_currency,
        )


def create_quote(
    *, user: User, source_cents: int, currency: str, destination: Destination | None = None
) -> Quote:
    """Price a withdrawal. Without `destination`, it uses the bank fee and cannot be accepted."""
    check_not_suspended(user)
    if destination and destination.currency != currency:
        raise DomainError(
            "currency_mismatch",
            f"This destination receives {destination.currency}, not {currency}.",
            field="currency",
        )
    if source_cents < MINIMUM_WITHDRAWAL_CENTS:
        raise DomainError(
            "below_minimum",
            f"The minimum withdrawal is {format_money(MINIMUM_WITHDRAWAL_CENTS)}",
            field="amount_cents",
        )
    available_cents = get_wallet(user=user).available_cents
    if source_cents > available_cents:
        raise InsufficientFundsError(
            balance_cents=available_cents, missing_cents=source_cents - available_cents
        )
    return _build_quote(user, source_cents, currency, destination, has_fee=True)


def create_closing_quote(*, user: User, destination: Destination) -> Quote:
    """Price the withdrawal of a whole balance that is under the minimum, without a fee."""
    available_cents = get_wallet(user=user).available_cents
    if not 0 < available_cents < MINIMUM_WITHDRAWAL_CENTS:
        raise DomainError(
            "closing_withdrawal_unavailable",
            "A closing withdrawal is only for a remaining balance under "
            f"{format_money(MINIMUM_WITHDRAWAL_CENTS)}.",
        )
    return _build_quote(user, available_cents, destination.currency, destination, has_fee=False)


def check_not_suspended(user: User) -> None:
    if user.suspension_reason:
        raise DomainError(
            "account_suspended",
            "Withdrawals are paused on your account. Contact support to sort this out.",
        )


def sign_quote(*, user: User, quote: Quote) -> str:
    values = {name: str(value) for name, value in asdict(quote).items()}
    return _get_signer(user).sign_object(values, compress=True)


def load_quote(*, user: User, quote_token: str) -> Quote:
    """Return the quote in a token that `sign_quote` issued to `user`. It may have expired."""
    try:
        values = _get_signer(user).unsign_object(quote_token)
    except signing.BadSignature as error:
        raise DomainError("invalid_quote", "This quote isn’t valid. Get a new one.") from error
    return Quote(
        id=UUID(values["id"]),
        destination_id=UUID(values["destination_id"]),
        destination_version=int(values["destination_version"]),
        destination_type=values["destination_type"],
        source_cents=int(values["source_cents"]),
        fee_cents=int(values["fee_cents"]),
        rate=Decimal(values["rate"]),
        target_currency=values["target_currency"],
        target_amount_minor=int(values["target_amount_minor"]),
        expected_on=date.fromisoformat(values["expected_on"]),
        expires_at=datetime.fromisoformat(values["expires_at"]),
    )


def _get_signer(user: User) -> signing.Signer:
    return signing.Signer(salt=f"quote:{user.id}")


def _build_quote(
    user: User, source_cents: int, currency: str, destination: Destination | None, *, has_fee: bool
) -> Quote:
    destination_type = destination.type if destination else DestinationType.BANK
    method = get_payout_method(destination_type=destination_type, currency=currency)
    fee_cents = compute_fee_cents(method=method, source_cents=source_cents) if has_fee else 0
    rate = get_rate(currency)
    target_amount_minor = _convert_to_minor(
        source_cents - fee_cents, rate, destination_type, currency
    )
    if not target_amount_minor:
        raise DomainError(
            "amount_too_small",
            f"This is too little to send in {currency}. Choose a destination in another currency.",
        )
    return Quote(
        id=uuid.uuid4(),
        destination_id=destination.id if destination else None,
        destination_version=destination.version if destination else None,
        destination_type=destination_type,
        source_cents=source_cents,
        fee_cents=fee_cents,
        rate=rate,
        target_currency=currency,
        target_amount_minor=target_amount_minor,
        expected_on=add_working_days(user.get_today(), method.business_days),
        expires_at=timezone.now() + timedelta(seconds=QUOTE_TTL_SECONDS),
    )


def _convert_to_minor(usd_cents: int, rate: Decimal, destination_type: str, currency: str) -> int:
    """Return ISO 4217 minor units of `currency`, rounded once to the destination's digits."""
    payout_digits = get_payout_digits(destination_type, currency)
    payout_units = round_half_up(Fraction(usd_cents, 100) * Fraction(rate) * 10**payout_digits)
    return int(payout_units * 10 ** (get_digits(currency) - payout_digits))
