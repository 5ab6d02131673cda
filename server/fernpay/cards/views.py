from http import HTTPStatus
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.cards.models import Card
from fernpay.cards.selectors import get_live_cards
from fernpay.cards.serializers import (
    CardActivationSerializer,
    CardDetailsSerializer,
    CardFreezeSerializer,
    CardLimitSerializer,
    CardOrderSerializer,
    CardPinSerializer,
    CardReplacementSerializer,
    CardSerializer,
)
from fernpay.cards.services.controls import change_pin, reveal_card, set_card_frozen, set_card_limit
from fernpay.cards.services.delivery import WrongLast4Error, activate_card
from fernpay.cards.services.issuing import (
    issue_first_virtual_card,
    order_physical_card,
    replace_card,
)
from fernpay.core.error_responses import build_error_response
from fernpay.core.idempotency import idempotent
from fernpay.core.serializers import validate_input
from fernpay.users.authentication import get_user
from fernpay.users.step_up import require_step_up


def get_card(request: Request, card_id: UUID) -> Card:
    return get_object_or_404(get_user(request).cards, id=card_id)


class CardListView(APIView):
    @extend_schema(operation_id="listCards", responses=CardSerializer(many=True))
    def get(self, request: Request) -> Response:
        user = get_user(request)
        issue_first_virtual_card(user=user)
        return Response(CardSerializer(get_live_cards(user=user), many=True).data)


class CardOrderView(APIView):
    @extend_schema(
        operation_id="orderCard", request=CardOrderSerializer, responses={201: CardSerializer}
    )
    @idempotent
    @require_step_up
    def post(self, request: Request) -> Response:
        values = validate_input(CardOrderSerializer, request.data)
        card = order_physical_card(user=get_user(request), **values)
        return Response(CardSerializer(card).data, status=HTTPStatus.CREATED)


class CardRevealView(APIView):
    # Not idempotent, because an idempotency record would store the response.
    @extend_schema(operation_id="revealCard", request=None, responses=CardDetailsSerializer)
    @require_step_up
    def post(self, request: Request, card_id: UUID) -> Response:
        details = reveal_card(card=get_card(request, card_id))
        return Response(CardDetailsSerializer(details).data)


class CardFreezeView(APIView):
    @extend_schema(
        operation_id="setCardFrozen", request=CardFreezeSerializer, responses=CardSerializer
    )
    def post(self, request: Request, card_id: UUID) -> Response:
        values = validate_input(CardFreezeSerializer, request.data)
        card = set_card_frozen(card=get_card(request, card_id), **values)
        return Response(CardSerializer(card).data)


class CardLimitView(APIView):
    @extend_schema(
        operation_id="setCardLimit", request=CardLimitSerializer, responses=CardSerializer
    )
    def post(self, request: Request, card_id: UUID) -> Response:
        values = validate_input(CardLimitSerializer, request.data)
        card = set_card_limit(card=get_card(request, card_id), **values)
        return Response(CardSerializer(card).data)


class CardActivationView(APIView):
    @extend_schema(
        operation_id="activateCard", request=CardActivationSerializer, responses=CardSerializer
    )
    @idempotent
    @require_step_up
    def post(self, request: Request, card_id: UUID) -> Response:
        values = validate_input(CardActivationSerializer, request.data)
        try:
            card = activate_card(card=get_card(request, card_id), **values)
        except WrongLast4Error as error:
            return build_error_response(error)
        return Response(CardSerializer(card).data)


class CardPinView(APIView):
    @extend_schema(
        operation_id="changeCardPin", request=CardPinSerializer, responses=CardSerializer
    )
    @idempotent
    @require_step_up
    def post(self, request: Request, card_id: UUID) -> Response:
        values = validate_input(CardPinSerializer, request.data)
        return Response(CardSerializer(change_pin(card=get_card(request, card_id), **values)).data)


class CardReplacementView(APIView):
    @extend_schema(
        operation_id="replaceCard",
        request=CardReplacementSerializer,
        responses={201: CardSerializer},
    )
    @idempotent
    @require_step_up
    def post(self, request: Request, card_id: UUID) -> Response:
        values = validate_input(CardReplacementSerializer, request.data)
        card = replace_card(card=get_card(request, card_id), **values)
        return Response(CardSerializer(card).data, status=HTTPStatus.CREATED)
