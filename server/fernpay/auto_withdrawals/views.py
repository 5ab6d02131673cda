from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.auto_withdrawals.models import AutoWithdrawalRun
from fernpay.auto_withdrawals.selectors import get_auto_withdrawal
from fernpay.auto_withdrawals.serializers import (
    AutoWithdrawalRunSerializer,
    AutoWithdrawalSerializer,
    AutoWithdrawalTermsSerializer,
)
from fernpay.auto_withdrawals.services.rules import delete_rule, save_rule
from fernpay.core.pagination import NewestFirstPagination
from fernpay.core.serializers import validate_input
from fernpay.users.authentication import get_user
from fernpay.users.step_up import require_step_up


class AutoWithdrawalView(APIView):
    @extend_schema(operation_id="getAutoWithdrawal", responses=AutoWithdrawalSerializer)
    def get(self, request: Request) -> Response:
        return Response(AutoWithdrawalSerializer(get_auto_withdrawal(user=get_user(request))).data)

    @extend_schema(
        operation_id="saveAutoWithdrawal",
        request=AutoWithdrawalTermsSerializer,
        responses=AutoWithdrawalSerializer,
    )
    @require_step_up
    def put(self, request: Request) -> Response:
        terms = validate_input(AutoWithdrawalTermsSerializer, request.data)
        save_rule(user=get_user(request), **terms)
        return self.get(request)

    @extend_schema(operation_id="disableAutoWithdrawal", responses={200: AutoWithdrawalSerializer})
    @require_step_up
    def delete(self, request: Request) -> Response:
        delete_rule(user=get_user(request))
        return self.get(request)


@extend_schema_view(get=extend_schema(operation_id="listAutoWithdrawalRuns"))
class AutoWithdrawalRunListView(ListAPIView[AutoWithdrawalRun]):
    queryset = AutoWithdrawalRun.objects.select_related("credit", "withdrawal__transaction")
    serializer_class = AutoWithdrawalRunSerializer
    pagination_class = NewestFirstPagination

    def get_queryset(self) -> QuerySet[AutoWithdrawalRun]:
        return super().get_queryset().filter(user=get_user(self.request))
