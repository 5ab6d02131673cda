from dataclasses import dataclass
from typing import Any

from django.conf import settings
from django.core import checks

from fernpay.withdrawals.choices import DestinationType, Provider
from fernpay.withdrawals.providers.base import PayoutProvider
from fernpay.withdrawals.providers.paypal import PayPalProvider
from fernpay.withdrawals.providers.wise import WiseProvider


@dataclass(frozen=True)
class Registration:
    provider: PayoutProvider
    destination_types: set[str]
    required_settings: list[str]


REGISTRATIONS: dict[str, Registration] = {
    Provider.PAYPAL: Registration(
        PayPalProvider(), {DestinationType.PAYPAL}, ["PAYPAL_CLIENT_ID", "PAYPAL_CLIENT_SECRET"]
    ),
    Provider.WISE: Registration(
        WiseProvider(),
        {DestinationType.BANK, DestinationType.WISE},
        ["WISE_API_TOKEN", "WISE_PROFILE_ID"],
    ),
}


def get_configured_provider(destination_type: str) -> Provider:
    """Return who pays new withdrawals to `destination_type`."""
    return Provider(settings.PAYOUT_PROVIDERS.get(destination_type, Provider.OPERATOR))


def get_provider(name: str) -> PayoutProvider:
    return REGISTRATIONS[name].provider


def check_provider_settings(**kwargs: Any) -> list[checks.Error]:
    """A Django system check: each entry of PAYOUT_PROVIDERS is possible and has credentials."""
    messages = []
    for destination_type, name in settings.PAYOUT_PROVIDERS.items():
        registration = REGISTRATIONS.get(name)
        if registration is None or destination_type not in registration.destination_types:
            messages.append(f"provider {name!r} cannot pay destination type {destination_type!r}")
            continue
        messages += [
            f"provider {name!r} requires {setting_name}"
            for setting_name in registration.required_settings
            if not getattr(settings, setting_name)
        ]
    return [checks.Error(f"PAYOUT_PROVIDERS: {text}", id="withdrawals.E001") for text in messages]
