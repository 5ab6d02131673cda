from http import HTTPStatus
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.core.idempotency import idempotent
from fernpay.core.serializers import validate_input
from fernpay.users.authentication import get_user
from fernpay.users.step_up import require_step_up
from fernpay.withdrawals.serializers import (
    DestinationChangeSerializer,
    DestinationSerializer,
    NewDestinationSerializer,
    NewWithdrawalSerializer,
    PayoutTermsSerializer,
    QuoteQuerySerializer,
    QuoteSerializer,
    UnmaskedDestinationSerializer,
    WithdrawalSerializer,
)
from fernpay.withdrawals.services.destinations import (
    create_destination,
    delete_destination,
    update_destination,
)
from fernpay.withdrawals.services.payout_methods import (
    MINIMUM_WITHDRAWAL_CENTS,
    list_payout_methods,
)
from fernpay.withdrawals.services.quotes import create_quote, load_quote
from fernpay.withdrawals.services.withdrawals import create_withdrawal


class DestinationListView(APIView):
    @extend_schema(operation_id="listDestinations", responses=DestinationSerializer(many=True))
    def get(self, request: Request) -> Response:
        destinations = get_user(request).destinations.order_by("created_at")
        return Response(DestinationSerializer(destinations, many=True).data)

    @extend_schema(
        operation_id="createDestination",
        request=NewDestinationSerializer,
        responses={201: DestinationSerializer},
    )
    @idempotent
    @require_step_up
    def post(self, request: Request) -> Response:
        values = validate_input(NewDestinationSerializer, request.data)
        destination = create_destination(user=get_user(request), **values)
        return Response(DestinationSerializer(destination).data, status=HTTPStatus.CREATED)


class DestinationDetailView(APIView):
    @extend_schema(operation_id="getDestination", responses=UnmaskedDestinationSerializer)
    @require_step_up
    def get(self, request: Request, destination_id: UUID) -> Response:
        destination = get_object_or_404(get_user(request).destinations, id=destination_id)
        return Response(UnmaskedDestinationSerializer(destination).data)

    @extend_schema(
        operation_id="updateDestination",
        request=DestinationChangeSerializer,
        responses=DestinationSerializer,
    )
    @require_step_up
    def patch(self, request: Request, destination_id: UUID) -> Response:
        values = validate_input(DestinationChangeSerializer, request.data)
        destination = update_destination(
            user=get_user(request), destination_id=destination_id, **values
        )
        return Response(DestinationSerializer(destination).data)

    @extend_schema(operation_id="deleteDestination", responses={204: None})
    def delete(self, request: Request, destination_id: UUID) -> Response:
        delete_destination(user=get_user(request), destination_id=destination_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class PayoutMethodsView(APIView):
    @extend_schema(operation_id="getPayoutMethods", responses=PayoutTermsSerializer)
    def get(self, request: Request) -> Response:
        terms = {"minimum_cents": MINIMUM_WITHDRAWAL_CENTS, "methods": list_payout_methods()}
        return Response(PayoutTermsSerializer(terms, context={"user": get_user(request)}).data)


class QuoteView(APIView):
    @extend_schema(
        operation_id="getQuote", parameters=[QuoteQuerySerializer], responses=QuoteSerializer
    )
    def get(self, request: Request) -> Response:
        user = get_user(request)
        values = validate_input(QuoteQuerySerializer, request.query_params)
        destination = None
        if "destination_id" in values:
            destination = get_object_or_404(user.destinations, id=values["destination_id"])
        quote = create_quote(
            user=user,
            source_cents=values["amount_cents"],
            currency=values["currency"],
            destination=destination,
        )
        return Response(QuoteSerializer(quote, context={"user": user}).data)


class WithdrawalListView(APIView):
    @extend_schema(
        operation_id="createWithdrawal",
        request=NewWithdrawalSerializer,
        responses={201: WithdrawalSerializer},
    )
    @idempotent
    @require_step_up
    def post(self, request: Request) -> Response:
        user = get_user(request)
        values = validate_input(NewWithdrawalSerializer, request.data)
        withdrawal = create_withdrawal(user=user, quote=load_quote(user=user, **values))
        return Response(WithdrawalSerializer(withdrawal).data, status=HTTPStatus.CREATED)
