from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.cards.network.serializers import (
    SpendAmountSerializer,
    SpendAuthorizationSerializer,
    SpendReferenceSerializer,
    SpendRefundSerializer,
    SpendSerializer,
)
from fernpay.cards.network.signatures import verify_signature
from fernpay.cards.services.authorization import AuthorizationRequest, authorize_spend
from fernpay.cards.services.settlement import capture_spend, refund_spend, reverse_spend
from fernpay.core.serializers import validate_input


class HasValidSignature(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        verify_signature(headers=request.headers, path=request.path, body=request.body)
        return True


class CardNetworkView(APIView):
    """A signed endpoint. It is left out of openapi.yaml, which describes the app's API."""

    authentication_classes = []
    permission_classes = [HasValidSignature]
    schema = None


class AuthorizeView(CardNetworkView):
    def post(self, request: Request) -> Response:
        values = validate_input(SpendAuthorizationSerializer, request.data)
        decision = authorize_spend(request=AuthorizationRequest(**values))
        return Response(
            {
                "approved": decision.approved,
                "declineCode": decision.decline_code,
                "amountCents": decision.amount_cents,
            }
        )


class CaptureView(CardNetworkView):
    def post(self, request: Request) -> Response:
        spend = capture_spend(**validate_input(SpendAmountSerializer, request.data))
        return Response(SpendSerializer(spend).data)


class ReverseView(CardNetworkView):
    def post(self, request: Request) -> Response:
        spend = reverse_spend(**validate_input(SpendReferenceSerializer, request.data))
        return Response(SpendSerializer(spend).data)


class RefundView(CardNetworkView):
    def post(self, request: Request) -> Response:
        spend = refund_spend(**validate_input(SpendRefundSerializer, request.data))
        return Response(SpendSerializer(spend).data)
