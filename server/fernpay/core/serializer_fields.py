from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from fernpay.core.countries import get_country_names
from fernpay.core.currencies import get_currencies


@cache
def get_time_zone_names() -> set[str]:
    # "localtime" is a link to the host's own zone, and does not exist on every host.
    return available_timezones() - {"localtime"}


class CurrencyField(serializers.CharField):
    """An ISO 4217 code in any letter case; also USDT and USDC if `allow_stablecoins` is true."""

    def __init__(self, *, allow_stablecoins: bool = False, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.allow_stablecoins = allow_stablecoins

    def to_internal_value(self, data: Any) -> str:
        currency = get_currencies().get(super().to_internal_value(data).upper())
        if currency is None or (currency.is_stablecoin and not self.allow_stablecoins):
            raise serializers.ValidationError("Choose a currency from the list.")
        return currency.code


class CountryField(serializers.CharField):
    """An ISO 3166-1 alpha-2 code in any letter case."""

    def to_internal_value(self, data: Any) -> str:
        code = super().to_internal_value(data).upper()
        if code not in get_country_names():
            raise serializers.ValidationError("Choose a country from the list.")
        return code


class TimeZoneField(serializers.CharField):
    """An IANA time zone name."""

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        if name not in get_time_zone_names():
            raise serializers.ValidationError("We don’t know this time zone.")
        return name
