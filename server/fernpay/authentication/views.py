from http import HTTPStatus
from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.authentication.google import verify_id_token
from fernpay.authentication.serializers import (
    NewSessionSerializer,
    SessionSerializer,
    SignInSerializer,
    StepUpSerializer,
)
from fernpay.authentication.services import sign_in, sign_out
from fernpay.contracts.selectors import is_awaiting_invitation
from fernpay.core.serializers import validate_input
from fernpay.core.throttling import SessionRateThrottle
from fernpay.users.authentication import get_session, get_user
from fernpay.users.step_up import create_step_up_token


class SessionView(APIView):
    """POST signs in: it is public and throttled. GET and DELETE act on the current session."""

    throttle_scope = "sign_in"

    def perform_authentication(self, request: Request) -> None:
        """Authenticate lazily, when a permission or throttle first reads request.user."""

    def get_permissions(self) -> Any:
        return [] if self.request.method == "POST" else super().get_permissions()

    def get_throttles(self) -> Any:
        return super().get_throttles() if self.request.method == "POST" else [SessionRateThrottle()]

    @extend_schema(
        operation_id="createSession",
        description="Signs in with a Google ID token.",
        auth=[],
        request=SignInSerializer,
        responses={HTTPStatus.CREATED: NewSessionSerializer},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(SignInSerializer, request.data)
        credentials = sign_in(identity=verify_id_token(values.pop("id_token")), **values)
        user = credentials.session.user
        session = {
            "session_token": credentials.session_token,
            "device_secret": credentials.device_secret,
            "awaiting": is_awaiting_invitation(user=user),
            "user": user,
        }
        return Response(NewSessionSerializer(session).data, status=HTTPStatus.CREATED)

    @extend_schema(
        operation_id="getSession",
        description="Returns the signed-in worker.",
        responses=SessionSerializer,
    )
    def get(self, request: Request) -> Response:
        user = get_user(request)
        session = {"awaiting": is_awaiting_invitation(user=user), "user": user}
        return Response(SessionSerializer(session).data)

    @extend_schema(
        operation_id="deleteSession",
        description="Signs this device out.",
        responses={HTTPStatus.NO_CONTENT: None},
    )
    def delete(self, request: Request) -> Response:
        sign_out(session=get_session(request))
        return Response(status=HTTPStatus.NO_CONTENT)


class StepUpView(APIView):
    throttle_scope = "step_up"

    @extend_schema(
        operation_id="createStepUpToken", request=StepUpSerializer, responses=StepUpSerializer
    )
    def post(self, request: Request) -> Response:
        values = validate_input(StepUpSerializer, request.data)
        token = create_step_up_token(session=get_session(request), **values)
        return Response(StepUpSerializer({"step_up_token": token}).data)
