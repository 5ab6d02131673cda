from uuid import UUID

from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from fernpay.ledger.models import Transaction, TransactionStatus, TransactionType


class TransactionFilter(filters.FilterSet):
    type = filters.ChoiceFilter(choices=TransactionType.choices)
    status = filters.ChoiceFilter(choices=TransactionStatus.choices)
    search = filters.CharFilter(
        field_name="counterparty",
        lookup_expr="unaccent__icontains",
        max_length=100,
        help_text="Part of the counterparty, ignoring letter case and accents.",
    )
    cardId = filters.UUIDFilter(method="filter_by_card")  # noqa: N815

    def filter_by_card(
        self, queryset: QuerySet[Transaction], name: str, card_id: UUID
    ) -> QuerySet[Transaction]:
        """Keep the spends of the card and their refunds."""
        return queryset.filter(Q(card_spend__card=card_id) | Q(original__card_spend__card=card_id))
