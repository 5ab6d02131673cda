from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.template.defaultfilters import linebreaksbr
from i18naddress import format_address
from unfold.decorators import action
from unfold.enums import ActionVariant

from fernpay.cards.models import Card, CardKind, CardState
from fernpay.cards.services.delivery import mark_card_delivered, mark_card_shipped
from fernpay.core.consoles.admin import ActionResult, ServiceAdmin
from fernpay.core.consoles.display import (
    build_column,
    build_status_column,
    render_link,
    render_with_caption,
)
from fernpay.core.consoles.forms import ActionForm
from fernpay.core.consoles.sections import FactList, Section
from fernpay.core.countries import get_country_names
from fernpay.operations.site import operations_site

QUEUE_TITLES = {
    CardState.ORDERED: "To ship",
    CardState.SHIPPED: "On their way",
    CardState.INACTIVE: "Awaiting activation",
}


class QueueFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "state"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return list(QUEUE_TITLES.items())

    def queryset(self, request: HttpRequest, queryset: QuerySet[Card]) -> QuerySet[Card]:
        return queryset.filter(state=self.value()) if self.value() else queryset


class ShipmentForm(ActionForm):
    tracking_number = forms.CharField(
        label="Carrier and tracking number",
        max_length=100,
        required=False,
        help_text="Optional. The worker sees it in the app.",
    )


@admin.register(Card, site=operations_site)
class CardOrderAdmin(ServiceAdmin):
    list_title = "Card orders"
    list_description = "Physical cards. Those to ship come first, oldest at the top."
    empty_title = "No card orders"
    empty_text = "An order appears here when a worker asks for a physical card."
    list_display = ["render_worker", "render_address", "ordered_at", "status", "render_next_step"]
    list_filter = [QueueFilter]
    search_fields = ["user__full_name", "user__email"]
    search_help_text = "Search by name or email"
    actions_detail = ["mark_shipped", "mark_delivered"]

    ordered_at = build_column("Ordered", "created_at")
    status = build_status_column(
        {CardState.ORDERED: "warning", CardState.SHIPPED: "info", CardState.ACTIVE: "success"},
        field_name="state",
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[Card]:
        return (
            Card.objects.filter(kind=CardKind.PHYSICAL, delivery_address__isnull=False)
            .select_related("user")
            .defer("number")
            .alias(is_ordered=Q(state=CardState.ORDERED), is_shipped=Q(state=CardState.SHIPPED))
            .order_by("-is_ordered", "-is_shipped", "created_at")
        )

    def get_sections(self, request: HttpRequest, card: Card) -> list[Section]:
        progress = [
            ("Status", self.status(card)),
            ("Ordered", card.created_at),
            ("Shipped", card.shipped_at),
            ("Tracking number", card.tracking_number),
            ("Delivered", card.delivered_at),
        ]
        return [FactList("Order", describe_order(card)), FactList("Progress", progress)]

    @admin.display(description="Worker", ordering="user__full_name")
    def render_worker(self, card: Card) -> str:
        return render_with_caption(card.user, card.user.email)

    @admin.display(description="Ships to")
    def render_address(self, card: Card) -> str:
        address = card.delivery_address
        return render_with_caption(address["city"], get_country_names()[address["country"]])

    @admin.display(description="Next step")
    def render_next_step(self, card: Card) -> str | None:
        if card.state == CardState.ORDERED:
            return render_link("Mark shipped", self.get_page_url("mark_shipped", card.id))
        if card.state == CardState.SHIPPED:
            return render_link("Mark delivered", self.get_page_url("mark_delivered", card.id))
        return None

    def is_action_available(self, request: HttpRequest, card: Card, name: str) -> bool:
        return card.state == (CardState.ORDERED if name == "mark_shipped" else CardState.SHIPPED)

    @action(description="Mark shipped", url_path="ship", variant=ActionVariant.PRIMARY)
    def mark_shipped(self, request: HttpRequest, object_id: str) -> HttpResponse:
        card = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            return ActionResult(mark_card_shipped(card=card, **values), "Marked a card as shipped.")

        return self.run_action(
            request,
            title="Mark card as shipped",
            description="The worker is told, and can activate the card as soon as it arrives.",
            summary=describe_order(card),
            form_class=ShipmentForm,
            submit_label="Mark shipped",
            submit=submit,
        )

    @action(description="Mark delivered", url_path="deliver", variant=ActionVariant.PRIMARY)
    def mark_delivered(self, request: HttpRequest, object_id: str) -> HttpResponse:
        card = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            return ActionResult(mark_card_delivered(card=card), "Marked a card as delivered.")

        return self.run_action(
            request,
            title="Mark card as delivered",
            description="The worker is reminded to activate it.",
            summary=describe_order(card),
            submit_label="Mark delivered",
            submit=submit,
        )


def describe_order(card: Card) -> list[tuple[str, object]]:
    address = card.delivery_address
    postal_label = format_address(
        {
            "street_address": f"{address['line1']}\n{address['line2']}".strip(),
            "city": address["city"],
            "country_area": address["region"],
            "postal_code": address["postal_code"],
            "country_code": address["country"],
        }
    )
    return [
        ("Worker", card.user),
        ("Card", f"Ending in {card.last4}, expires {card.expiry}"),
        ("Address", linebreaksbr(postal_label)),
    ]
