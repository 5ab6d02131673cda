from collections.abc import Iterable
from fractions import Fraction
from typing import Any

from fernpay.core.errors import DomainError
from fernpay.core.money import format_money, round_half_up
from fernpay.withdrawals.choices import DestinationType
from fernpay.withdrawals.currencies import (
    SANCTIONED_CURRENCIES,
    UNTRADED_CURRENCIES,
    get_eligible_currencies,
)
from fernpay.withdrawals.models import PayoutMethod

MINIMUM_WITHDRAWAL_CENTS = 1000
BASIS_POINTS_PER_UNIT = 10_000

DEFAULT_TERMS = {
    DestinationType.BANK: {"fixed_fee_cents": 300, "business_days": 3},
    DestinationType.WISE: {"fee_basis_points": 50, "business_days": 1},
    DestinationType.PAYPAL: {"fee_basis_points": 200, "business_days": 1},
    DestinationType.PAYONEER: {"fee_basis_points": 100, "business_days": 2},
    DestinationType.CRYPTO: {"fixed_fee_cents": 200, "business_days": 1},
}
DEFAULT_CURRENCIES = {
    DestinationType.WISE: {
        "AED", "AUD", "BDT", "BRL", "CAD", "CHF", "CLP", "CNY", "COP", "CZK", "DKK", "EGP", "EUR",
        "GBP", "GEL", "HKD", "HUF", "IDR", "ILS", "INR", "JPY", "KES", "KRW", "LKR", "MAD", "MXN",
        "MYR", "NGN", "NOK", "NPR", "NZD", "PHP", "PKR", "PLN", "RON", "SEK", "SGD", "THB", "TRY",
        "TZS", "UAH", "UGX", "USD", "UYU", "VND", "ZAR",
    },
    DestinationType.PAYONEER: {"AUD", "CAD", "EUR", "GBP", "JPY", "USD"},
}  # fmt: skip


def create_default_payout_methods(**kwargs: Any) -> None:
    """Create the missing methods. Existing ones keep the operator's edits."""
    methods = []
    for destination_type, terms in DEFAULT_TERMS.items():
        currencies = DEFAULT_CURRENCIES.get(destination_type) or get_eligible_currencies(
            destination_type
        )
        offered_currencies = sorted(currencies - SANCTIONED_CURRENCIES - UNTRADED_CURRENCIES)
        methods.append(PayoutMethod(type=destination_type, currencies=offered_currencies, **terms))
    PayoutMethod.objects.bulk_create(methods, ignore_conflicts=True)


def list_payout_methods() -> list[PayoutMethod]:
    methods = PayoutMethod.objects.in_bulk()
    return [methods[destination_type] for destination_type in DestinationType]


def get_payout_method(*, destination_type: str, currency: str) -> PayoutMethod:
    """Return the method for `destination_type`, provided that it offers `currency`."""
    method = PayoutMethod.objects.get(type=destination_type)
    if currency not in method.currencies:
        raise DomainError(
            "currency_not_supported",
            f"{method} withdrawals aren’t available in {currency}.",
            field="currency",
        )
    return method


def compute_fee_cents(*, method: PayoutMethod, source_cents: int) -> int:
    percentage_fee = Fraction(source_cents * method.fee_basis_points, BASIS_POINTS_PER_UNIT)
    return method.fixed_fee_cents + round_half_up(percentage_fee)


def update_payout_method(
    *,
    destination_type: str,
    fixed_fee_cents: int,
    fee_basis_points: int,
    business_days: int,
    currencies: Iterable[str],
) -> PayoutMethod:
    """Replace the terms. Quotes that were already issued keep theirs."""
    method = PayoutMethod(
        type=destination_type,
        fixed_fee_cents=fixed_fee_cents,
        fee_basis_points=fee_basis_points,
        business_days=business_days,
        currencies=sorted(set(currencies)),
    )
    if ineligible := sorted(set(method.currencies) - get_eligible_currencies(destination_type)):
        raise DomainError(
            "currency_not_supported",
            f"{method} payouts can’t be made in {', '.join(ineligible)}.",
            field="currencies",
        )
    minimum_cents = MINIMUM_WITHDRAWAL_CENTS
    if compute_fee_cents(method=method, source_cents=minimum_cents) >= minimum_cents:
        raise DomainError(
            "fee_too_high",
            f"These fees would use up the minimum withdrawal of {format_money(minimum_cents)}.",
        )
    method.save()
    return method
