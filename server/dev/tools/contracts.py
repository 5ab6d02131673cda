"""Contract offers and unconfirmed addresses for end-to-end tests."""

from uuid import uuid4

from django.shortcuts import get_object_or_404
from django.urls import path
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.seed.contracts import offer_contract
from dev.tools.workers import PAY_ANCHOR_DATE, DevAPIView
from fernpay.contracts.serializers import ContractSerializer
from fernpay.contracts.services.email_confirmation import create_confirmation_token
from fernpay.contracts.services.employers import create_employer
from fernpay.core.serializers import CamelCaseSerializer, validate_input
from fernpay.users.models import User


class WorkerAddressSerializer(CamelCaseSerializer):
    email = serializers.EmailField()


def get_worker_or_404(request: Request) -> User:
    return get_object_or_404(User, **validate_input(WorkerAddressSerializer, request.data))


class OfferView(DevAPIView):
    def post(self, request: Request) -> Response:
        user = get_worker_or_404(request)
        employer = create_employer(
            name=f"Studio {uuid4().hex[:8]}", pay_anchor_date=PAY_ANCHOR_DATE
        )
        contract = offer_contract(employer, user)
        return Response(ContractSerializer(contract).data, status=201)


class UnconfirmEmailView(DevAPIView):
    """Treats an address as one that Google is not authoritative for, and returns a link's token."""

    def post(self, request: Request) -> Response:
        user = get_worker_or_404(request)
        user.is_email_confirmed = False
        user.save(update_fields=["is_email_confirmed"])
        return Response({"token": create_confirmation_token(user=user)})


urlpatterns = [
    path("contracts/offer", OfferView.as_view()),
    path("contracts/unconfirm-email", UnconfirmEmailView.as_view()),
]
