from django_filters import rest_framework as filters

from fernpay.ledger.models import TransactionStatus, TransactionType


class TransactionFilter(filters.FilterSet):
    type = filters.ChoiceFilter(choices=TransactionType.choices)
    status = filters.ChoiceFilter(choices=TransactionStatus.choices)
    search = filters.CharFilter(
        field_name="counterparty",
        lookup_expr="unaccent__icontains",
        max_length=100,
        help_text="Part of the counterparty, ignoring letter case and accents.",
    )
