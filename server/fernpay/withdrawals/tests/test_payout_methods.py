import pytest

from fernpay.core.tests.assertions import raises_domain_error
from fernpay.withdrawals.models import PayoutMethod
from fernpay.withdrawals.services.payout_methods import (
    create_default_payout_methods,
    update_payout_method,
)
from fernpay.withdrawals.tests.factories import add_destination, quote_destination

TERMS = {"fixed_fee_cents": 100, "fee_basis_points": 25, "business_days": 2, "currencies": ["EUR"]}


@pytest.fixture
def methods(api_client):
    return {row["type"]: row for row in api_client.get("/payout-methods").json()["methods"]}


def test_default_fees_and_business_days(methods):
    terms = {
        type: (row["fixedFeeCents"], row["feeBasisPoints"], row["businessDays"])
        for type, row in methods.items()
    }

    assert terms == {
        "bank": (300, 0, 3),
        "wise": (0, 50, 1),
        "paypal": (0, 200, 1),
        "payoneer": (0, 100, 2),
        "crypto": (200, 0, 1),
    }


def test_bank_offers_more_than_90_currencies(methods):
    assert len(methods["bank"]["currencies"]) > 90


@pytest.mark.parametrize("currency", ["CUP", "IRR", "KPW", "RUB"])
def test_sanctioned_currency_is_not_offered(methods, currency):
    assert not any(currency in row["currencies"] for row in methods.values())


def test_crypto_lists_currencies_of_each_network(methods):
    assert {"code": "tron", "name": "Tron", "currencies": ["USDT"]} in methods["crypto"]["networks"]


def test_edited_fee_applies_to_next_quote(worker):
    update_payout_method(destination_type="wise", **TERMS)

    assert quote_destination(add_destination(worker)).fee_cents == 125


def test_removed_currency_refuses_quote_for_saved_destination(worker):
    destination = add_destination(worker, currency="GBP")
    update_payout_method(destination_type="wise", **TERMS)

    with raises_domain_error("currency_not_supported"):
        quote_destination(destination)


def test_fee_cannot_use_up_minimum_withdrawal(db):
    with raises_domain_error("fee_too_high"):
        update_payout_method(destination_type="bank", **TERMS | {"fixed_fee_cents": 1000})


def test_currency_must_be_possible_for_type(db):
    with raises_domain_error("currency_not_supported"):
        update_payout_method(destination_type="crypto", **TERMS)


def test_migrating_keeps_edited_terms(db):
    update_payout_method(destination_type="wise", **TERMS)

    create_default_payout_methods()

    assert PayoutMethod.objects.get(type="wise").fixed_fee_cents == 100
