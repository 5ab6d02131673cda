"""Contract offers and unconfirmed addresses for end-to-end tests."""

from django.shortcuts import get_object_or_404
from django.urls import path
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.accounts import EMPLOYER_NAME
from dev.seed.contracts import offer_contract
from dev.tools.workers import DevAPIView
from fernpay.contracts.models import Employer
from fernpay.contracts.serializers import ContractSerializer
from fernpay.contracts.services.email_confirmation import create_confirmation_token
from fernpay.core.serializers import CamelCaseSerializer, validate_input
from fernpay.users.models import User


class WorkerAddressSerializer(CamelCaseSerializer):
    email = serializers.EmailField()


def get_worker_or_404(request: Request) -> User:
    return get_object_or_404(User, **validate_input(WorkerAddressSerializer, request.data))


class OfferView(DevAPIView):
    def post(self, request: Request) -> Response:
        employer = Employer.objects.get(name=EMPLOYER_NAME)
        contract = offer_contract(employer, get_worker_or_404(request))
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
