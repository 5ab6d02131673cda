from http import HTTPStatus
from typing import Any

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.core.downloads import build_file_response
from fernpay.core.idempotency import idempotent
from fernpay.core.serializers import validate_input
from fernpay.privacy.selectors import get_deletion_overview
from fernpay.privacy.serializers import (
    ClosingEstimateSerializer,
    ClosingWithdrawalSerializer,
    DeletionOverviewSerializer,
)
from fernpay.privacy.services.deletion import cancel_deletion, request_deletion
from fernpay.privacy.services.export import export_worker_data
from fernpay.users.authentication import get_user
from fernpay.users.models import User
from fernpay.users.step_up import require_step_up
from fernpay.withdrawals.models import Destination
from fernpay.withdrawals.serializers import WithdrawalSerializer
from fernpay.withdrawals.services.quotes import create_closing_quote
from fernpay.withdrawals.services.withdrawals import create_closing_withdrawal


def build_overview_response(user: User) -> Response:
    return Response(DeletionOverviewSerializer(get_deletion_overview(user=user)).data)


def get_destination(user: User, data: Any) -> Destination:
    values = validate_input(ClosingWithdrawalSerializer, data)
    return get_object_or_404(user.destinations, id=values["destination_id"])


class DeletionView(APIView):
    @extend_schema(operation_id="getDeletionOverview", responses=DeletionOverviewSerializer)
    def get(self, request: Request) -> Response:
        return build_overview_response(get_user(request))

    @extend_schema(
        operation_id="requestDeletion", request=None, responses=DeletionOverviewSerializer
    )
    @idempotent
    @require_step_up
    def post(self, request: Request) -> Response:
        return build_overview_response(request_deletion(user=get_user(request)))

    @extend_schema(operation_id="cancelDeletion", responses={200: DeletionOverviewSerializer})
    def delete(self, request: Request) -> Response:
        return build_overview_response(cancel_deletion(user=get_user(request)))


class ClosingWithdrawalView(APIView):
    @extend_schema(
        operation_id="getClosingEstimate",
        parameters=[ClosingWithdrawalSerializer],
        responses=ClosingEstimateSerializer,
    )
    def get(self, request: Request) -> Response:
        user = get_user(request)
        destination = get_destination(user, request.query_params)
        quote = create_closing_quote(user=user, destination=destination)
        return Response(ClosingEstimateSerializer(quote).data)

    @extend_schema(
        operation_id="createClosingWithdrawal",
        request=ClosingWithdrawalSerializer,
        responses={201: WithdrawalSerializer},
    )
    @idempotent
    @require_step_up
    def post(self, request: Request) -> Response:
        user = get_user(request)
        destination = get_destination(user, request.data)
        withdrawal = create_closing_withdrawal(user=user, destination=destination)
        return Response(WithdrawalSerializer(withdrawal).data, status=HTTPStatus.CREATED)


class DataExportView(APIView):
    throttle_scope = "data_export"

    @extend_schema(
        operation_id="exportData", responses={(200, "application/zip"): OpenApiTypes.BINARY}
    )
    @require_step_up
    def get(self, request: Request) -> HttpResponse:
        user = get_user(request)
        return build_file_response(
            export_worker_data(user=user),
            file_name=f"fernpay-data-{user.get_today()}.zip",
            content_type="application/zip",
        )
