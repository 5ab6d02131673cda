import uuid
from collections.abc import Callable

from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.urls import path
from django.views.decorators.http import require_POST
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.card_network import build_authorization_message, send_message
from dev.seed.cards import SAMPLE_PIN
from dev.tools.workers import DevAPIView
from fernpay.cards.models import Card, CardKind, CardSpend, CardState, DeclineCode
from fernpay.cards.selectors import get_live_cards
from fernpay.core.amount_parser import parse_amount
from fernpay.core.currencies import USD, get_currencies
from fernpay.core.errors import DomainError
from fernpay.core.money import format_money, to_decimal
from fernpay.core.serializers import CamelCaseSerializer, validate_input
from fernpay.users.models import User

RECENT_SPEND_COUNT = 15


def show_terminal(request: HttpRequest) -> HttpResponse:
    cards = Card.objects.exclude(state=CardState.CANCELLED).select_related("user")
    spends = CardSpend.objects.select_related("transaction", "card").order_by("-created_at")
    context = {
        "cards": cards.order_by("created_at"),
        "selected_card_id": request.session.get("terminal_card_id"),
        "currencies": [code for code, item in get_currencies().items() if not item.is_stablecoin],
        "sample_pin": SAMPLE_PIN,
        "spends": [(spend, get_open_amount(spend)) for spend in spends[:RECENT_SPEND_COUNT]],
    }
    return render(request, "dev/card_terminal.html", context)


def get_open_amount(spend: CardSpend) -> str:
    open_minor = (spend.captured_minor or spend.authorized_minor) - spend.refunded_minor
    return str(to_decimal(open_minor, spend.currency))


def send_authorization(request: HttpRequest) -> str:
    form = request.POST.dict()
    request.session["terminal_card_id"] = form["card_id"]
    message = build_authorization_message(
        card=get_object_or_404(Card, id=form["card_id"]),
        merchant=form["merchant"],
        amount_minor=parse_amount(form["amount"], currency=form["currency"]),
        currency=form["currency"],
        pin=form["pin"],
    )
    if form["security_code"]:
        message["securityCode"] = form["security_code"]
    decision = send_message("authorize", message)
    if not decision["approved"]:
        raise DomainError("declined", f"Declined: {DeclineCode(decision['declineCode']).label}.")
    return f"Approved: {format_money(decision['amountCents'])} is reserved."


def send_settlement(request: HttpRequest) -> str:
    form = request.POST.dict()
    spend = get_object_or_404(CardSpend, id=form["spend_id"])
    message = {
        "authorizationId": spend.authorization_id,
        "refundId": str(uuid.uuid4()),
        "amountMinor": parse_amount(form["amount"], currency=spend.currency),
    }
    send_message(form["action"], message)
    return f"The {form['action']} message was accepted."


@require_POST
def submit_form(request: HttpRequest, send: Callable[[HttpRequest], str]) -> HttpResponse:
    try:
        messages.success(request, send(request))
    except DomainError as error:
        messages.error(request, error.reason)
    return redirect(show_terminal)


class TestSpendSerializer(CamelCaseSerializer):
    email = serializers.EmailField()
    kind = serializers.ChoiceField(CardKind.choices, default=CardKind.VIRTUAL)
    merchant = serializers.CharField(default="Café Lumen")
    amount_minor = serializers.IntegerField()
    currency = serializers.CharField(default=USD)
    pin = serializers.CharField(default="")


class TestSpendView(DevAPIView):
    def post(self, request: Request) -> Response:
        values = validate_input(TestSpendSerializer, request.data)
        user = get_object_or_404(User, email=values.pop("email"))
        card = get_object_or_404(get_live_cards(user=user), kind=values.pop("kind"))
        return Response(send_message("authorize", build_authorization_message(card=card, **values)))


urlpatterns = [
    path("terminal", show_terminal),
    path("terminal/authorize", submit_form, {"send": send_authorization}),
    path("terminal/settle", submit_form, {"send": send_settlement}),
    path("card-spends", TestSpendView.as_view()),
]
