"""Reference data that the app cannot get from Intl."""

from functools import cache
from typing import Any

from babel.numbers import get_territory_currencies
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.core.addresses import get_address_format
from fernpay.core.countries import get_country_names
from fernpay.core.currencies import USD, get_currencies
from fernpay.core.serializers import CamelCaseSerializer


class CurrencySerializer(CamelCaseSerializer):
    code = serializers.CharField()
    name = serializers.CharField()
    digits = serializers.IntegerField()
    is_stablecoin = serializers.BooleanField()


class AddressFieldFormatSerializer(CamelCaseSerializer):
    label = serializers.CharField()  # type: ignore[assignment]
    is_required = serializers.BooleanField()
    example = serializers.CharField()


class CountrySerializer(CamelCaseSerializer):
    code = serializers.CharField()
    name = serializers.CharField()
    currency = serializers.CharField()
    region = AddressFieldFormatSerializer(source="address_format.region", allow_null=True)
    postal_code = AddressFieldFormatSerializer(source="address_format.postal_code", allow_null=True)


class CurrencyListView(APIView):
    @extend_schema(operation_id="listCurrencies", responses=CurrencySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(CurrencySerializer(get_currencies().values(), many=True).data)


class CountryListView(APIView):
    @extend_schema(operation_id="listCountries", responses=CountrySerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(CountrySerializer(list_countries(), many=True).data)


@cache
def list_countries() -> list[dict[str, Any]]:
    return [
        {
            "code": code,
            "name": name,
            "currency": get_country_currency(code),
            "address_format": get_address_format(code),
        }
        for code, name in get_country_names().items()
    ]


def get_country_currency(country: str) -> str:
    codes = (code for code in get_territory_currencies(country) if code in get_currencies())
    return next(codes, USD)
