from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.authentication import BaseAuthentication
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.activity.filters import TransactionFilter
from fernpay.activity.selectors import get_home
from fernpay.activity.serializers import (
    HomeSerializer,
    TransactionDetailSerializer,
    TransactionSerializer,
)
from fernpay.core.pagination import NewestFirstPagination
from fernpay.ledger.models import Transaction
from fernpay.users.authentication import SessionTokenAuthentication, get_user


class HomeView(APIView):
    # Requests share one instance: building its fields costs more than rendering with them.
    serializer = HomeSerializer()

    def get_authenticators(self) -> list[BaseAuthentication]:
        """Select the wallet's balances with the session, which saves a query."""
        related_fields = ["user__wallet__available_account", "user__wallet__pending_account"]
        return [SessionTokenAuthentication(related_fields)]

    @extend_schema(operation_id="getHome", responses=HomeSerializer)
    def get(self, request: Request) -> Response:
        return Response(self.serializer.to_representation(get_home(user=get_user(request))))


@extend_schema_view(get=extend_schema(operation_id="listTransactions"))
class TransactionListView(ListAPIView[Transaction]):
    # drf-spectacular reads the model from this attribute; requests use get_queryset.
    queryset = Transaction.objects.none()
    serializer_class = TransactionSerializer
    pagination_class = NewestFirstPagination
    filterset_class = TransactionFilter

    def get_queryset(self) -> QuerySet[Transaction]:
        return get_user(self.request).wallet.transactions.all()


class TransactionDetailView(APIView):
    @extend_schema(operation_id="getTransaction", responses=TransactionDetailSerializer)
    def get(self, request: Request, transaction_id: UUID) -> Response:
        transactions = Transaction.objects.filter(wallet__user=get_user(request)).select_related(
            "original", "withdrawal__user", "card_spend__card", "payslip"
        )
        transaction = get_object_or_404(transactions, id=transaction_id)
        return Response(TransactionDetailSerializer(transaction).data)
