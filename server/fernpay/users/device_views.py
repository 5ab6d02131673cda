"""The API of a worker's signed-in devices."""

from http import HTTPStatus
from uuid import UUID

from django.db.models import Q
from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.core.serializers import OutputSerializer
from fernpay.users.authentication import get_session, get_user
from fernpay.users.models import DeviceSession
from fernpay.users.sessions import get_active_sessions, revoke_sessions


class DeviceSerializer(OutputSerializer[DeviceSession]):
    is_current = serializers.BooleanField()

    class Meta:
        model = DeviceSession
        fields = ["id", "device_name", "is_current", "created_at", "last_used_at"]


class DeviceListView(APIView):
    @extend_schema(operation_id="listDevices", responses=DeviceSerializer(many=True))
    def get(self, request: Request) -> Response:
        sessions = (
            get_active_sessions()
            .filter(user=get_user(request))
            .annotate(is_current=Q(id=get_session(request).id))
            .order_by("-is_current", "-last_used_at")
        )
        return Response(DeviceSerializer(sessions, many=True).data)

    @extend_schema(operation_id="signOutOtherDevices", responses={HTTPStatus.NO_CONTENT: None})
    def delete(self, request: Request) -> Response:
        revoke_sessions(sessions=get_user(request).sessions.exclude(id=get_session(request).id))
        return Response(status=HTTPStatus.NO_CONTENT)


class DeviceDetailView(APIView):
    @extend_schema(operation_id="signOutDevice", responses={HTTPStatus.NO_CONTENT: None})
    def delete(self, request: Request, device_id: UUID) -> Response:
        sessions = get_user(request).sessions.filter(id=device_id)
        if not sessions.exists():
            raise Http404
        revoke_sessions(sessions=sessions)
        return Response(status=HTTPStatus.NO_CONTENT)
