from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.core.idempotency import idempotent
from fernpay.core.pagination import NewestFirstPagination
from fernpay.core.serializers import validate_input
from fernpay.timeoff.models import TimeOffRequest
from fernpay.timeoff.selectors import list_worker_balances, list_worker_requests
from fernpay.timeoff.serializers import (
    LeaveBalanceSerializer,
    NewTimeOffSerializer,
    TimeOffChangesSerializer,
    TimeOffSerializer,
)
from fernpay.timeoff.services.requests import (
    TimeOffDetails,
    cancel_time_off,
    request_time_off,
    update_time_off,
)
from fernpay.users.authentication import get_user


class LatestLeaveFirstPagination(NewestFirstPagination):
    ordering = ("-start_date", "-id")


@extend_schema_view(get=extend_schema(operation_id="listTimeOff"))
class TimeOffListView(ListAPIView[TimeOffRequest]):
    queryset = TimeOffRequest.objects.none()
    serializer_class = TimeOffSerializer
    pagination_class = LatestLeaveFirstPagination

    def get_queryset(self) -> QuerySet[TimeOffRequest]:
        return list_worker_requests(user=get_user(self.request))

    @extend_schema(
        operation_id="requestTimeOff",
        request=NewTimeOffSerializer,
        responses={201: TimeOffSerializer},
    )
    @idempotent
    def post(self, request: Request) -> Response:
        values = validate_input(NewTimeOffSerializer, request.data)
        contract_id = values.pop("contract_id", None)
        time_off = request_time_off(
            user=get_user(request), contract_id=contract_id, details=TimeOffDetails(**values)
        )
        return Response(TimeOffSerializer(time_off).data, status=HTTPStatus.CREATED)


class TimeOffDetailView(APIView):
    @extend_schema(operation_id="getTimeOff", responses=TimeOffSerializer)
    def get(self, request: Request, time_off_id: UUID) -> Response:
        return Response(TimeOffSerializer(_get_time_off(request, time_off_id)).data)

    @extend_schema(
        operation_id="updateTimeOff", request=TimeOffChangesSerializer, responses=TimeOffSerializer
    )
    def patch(self, request: Request, time_off_id: UUID) -> Response:
        time_off = update_time_off(
            user=get_user(request),
            time_off=_get_time_off(request, time_off_id),
            changes=validate_input(TimeOffChangesSerializer, request.data),
        )
        return Response(TimeOffSerializer(time_off).data)

    @extend_schema(operation_id="cancelTimeOff", responses={200: TimeOffSerializer})
    def delete(self, request: Request, time_off_id: UUID) -> Response:
        """Cancel a pending request. It stays in the list."""
        time_off = cancel_time_off(time_off=_get_time_off(request, time_off_id))
        return Response(TimeOffSerializer(time_off).data)


class LeaveBalanceListView(APIView):
    @extend_schema(operation_id="listLeaveBalances", responses=LeaveBalanceSerializer(many=True))
    def get(self, request: Request) -> Response:
        balances = list_worker_balances(user=get_user(request))
        return Response(LeaveBalanceSerializer(balances, many=True).data)


def _get_time_off(request: Request, time_off_id: UUID) -> TimeOffRequest:
    return get_object_or_404(list_worker_requests(user=get_user(request)), id=time_off_id)
