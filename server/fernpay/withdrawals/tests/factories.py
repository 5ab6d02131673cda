from fernpay.fx.services import find_rate
from fernpay.fx.tests.factories import set_rates
from fernpay.withdrawals.services.destinations import create_destination
from fernpay.withdrawals.services.quotes import create_quote
from fernpay.withdrawals.services.settlement import (
    complete_withdrawal,
    fail_withdrawal,
    return_withdrawal,
)
from fernpay.withdrawals.services.withdrawals import create_withdrawal

HOLDER = {
    "holder_name": "Amara Okafor",
    "holder_address": {
        "line1": "12 Fern Road",
        "line2": "",
        "city": "London",
        "region": "",
        "postal_code": "N1 9GU",
        "country": "GB",
    },
}
DETAILS_BY_TYPE = {
    "bank": {**HOLDER, "iban": "DE75512108001245126199"},
    "wise": {"holder_name": "Amara Okafor", "email": "amara@example.com"},
    "paypal": {"email": "amara@example.com"},
    "payoneer": {"email": "amara@example.com"},
    "crypto": {"network": "ethereum", "address": "0x" + "12" * 20},
}


def add_destination(user, type="wise", currency=None, details=None):
    """Save a valid destination, in EUR or for crypto in USDC."""
    return create_destination(
        user=user,
        type=type,
        currency=currency or ("USDC" if type == "crypto" else "EUR"),
        details=details or DETAILS_BY_TYPE[type],
    )


def quote_destination(destination, source_cents=10_000):
    """Quote at the stored rate, or at 0.92 if there is none."""
    if find_rate(destination.currency) is None:
        set_rates(**{destination.currency: "0.92"})
    return create_quote(
        user=destination.user,
        source_cents=source_cents,
        currency=destination.currency,
        destination=destination,
    )


def withdraw_funds(user, source_cents=10_000, *, destination=None, **destination_fields):
    """Create a processing withdrawal, by default to a new Wise destination in EUR."""
    destination = destination or add_destination(user, **destination_fields)
    return create_withdrawal(user=user, quote=quote_destination(destination, source_cents))


def pay_payout(withdrawal):
    return complete_withdrawal(withdrawal_id=withdrawal.id, payout_reference="WIRE-1")


def fail_payout(withdrawal, failure_code="invalid_details"):
    return fail_withdrawal(withdrawal_id=withdrawal.id, failure_code=failure_code)


def return_payout(withdrawal, returned_cents):
    return return_withdrawal(
        withdrawal_id=withdrawal.id, returned_cents=returned_cents, failure_code="account_closed"
    )
