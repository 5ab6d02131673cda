from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.core.pagination import NewestFirstPagination
from fernpay.core.serializers import validate_input
from fernpay.notifications.models import Notification
from fernpay.notifications.preferences import list_preferences, update_preference
from fernpay.notifications.selectors import count_unread_notifications
from fernpay.notifications.serializers import (
    MarkReadSerializer,
    NotificationPreferenceChangeSerializer,
    NotificationPreferenceSerializer,
    NotificationSerializer,
    PushTokenSerializer,
    UnreadCountSerializer,
)
from fernpay.notifications.services import mark_read, register_push_token
from fernpay.users.authentication import get_session, get_user


@extend_schema_view(get=extend_schema(operation_id="listNotifications"))
class NotificationListView(ListAPIView[Notification]):
    queryset = Notification.objects.none()
    serializer_class = NotificationSerializer
    pagination_class = NewestFirstPagination

    def get_queryset(self) -> QuerySet[Notification]:
        return get_user(self.request).notifications.all()


class UnreadCountView(APIView):
    @extend_schema(operation_id="getUnreadCount", responses=UnreadCountSerializer)
    def get(self, request: Request) -> Response:
        unread_count = count_unread_notifications(user=get_user(request))
        return Response(UnreadCountSerializer({"unread_count": unread_count}).data)


class MarkReadView(APIView):
    @extend_schema(
        operation_id="markNotificationRead",
        request=MarkReadSerializer,
        responses={HTTPStatus.NO_CONTENT: None},
    )
    def post(self, request: Request, notification_id: UUID) -> Response:
        notification = get_object_or_404(get_user(request).notifications, id=notification_id)
        mark_read(notification=notification, **validate_input(MarkReadSerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)


class PreferencesView(APIView):
    @extend_schema(
        operation_id="listNotificationPreferences",
        responses=NotificationPreferenceSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        preferences = list_preferences(user=get_user(request))
        return Response(NotificationPreferenceSerializer(preferences, many=True).data)

    @extend_schema(
        operation_id="updateNotificationPreference",
        request=NotificationPreferenceChangeSerializer,
        responses=NotificationPreferenceSerializer,
    )
    def post(self, request: Request) -> Response:
        values = validate_input(NotificationPreferenceChangeSerializer, request.data)
        preference = update_preference(user=get_user(request), **values)
        return Response(NotificationPreferenceSerializer(preference).data)


class PushTokenView(APIView):
    @extend_schema(
        operation_id="registerPushToken",
        description="Stores the Expo push token of this device until its session ends.",
        request=PushTokenSerializer,
        responses={HTTPStatus.NO_CONTENT: None},
    )
    def put(self, request: Request) -> Response:
        values = validate_input(PushTokenSerializer, request.data)
        register_push_token(session=get_session(request), **values)
        return Response(status=HTTPStatus.NO_CONTENT)
