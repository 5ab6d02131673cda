from typing import Any

from django.contrib import admin
from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce
from django.http import HttpRequest
from unfold.decorators import display

from fernpay.contracts.models import Employer
from fernpay.core.consoles.admin import ServiceAdmin
from fernpay.core.consoles.display import (
    build_column,
    build_money_column,
    render_with_caption,
)
from fernpay.ledger.models import AccountKind, LedgerAccount, Transfer, Wallet
from fernpay.operations.site import operations_site


@admin.register(Transfer, site=operations_site)
class TransferAdmin(ServiceAdmin):
    list_title = "Ledger"
    list_description = "Every movement of money. Nobody can change or remove one."
    empty_text = "The first deposit starts the ledger."
    list_display = ["time", "render_source", "render_destination", "render_transaction", "amount"]
    list_display_links = None
    list_select_related = ["source", "destination", "transaction"]
    fields = ["time", "render_source", "render_destination", "render_transaction", "amount"]
    # get_search_results does the search. This only makes Django show the field.
    search_fields = ["id"]
    search_help_text = "Search by worker or employer"
    ordering = ["-id"]
    sortable_by = ()

    time = build_column("When", "created_at")
    amount = build_money_column("Amount", "amount_cents")

    def get_queryset(self, request: HttpRequest) -> QuerySet[Transfer]:
        return Transfer.objects.annotate(
            source_owner=_select_owner_name("source"),
            destination_owner=_select_owner_name("destination"),
        )

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Transfer], search_term: str
    ) -> tuple[QuerySet[Transfer], bool]:
        if search_term:
            account_ids = _find_account_ids(search_term.strip())
            queryset = queryset.filter(Q(source__in=account_ids) | Q(destination__in=account_ids))
        return queryset, False

    @display(description="From")
    def render_source(self, transfer: Any) -> str:
        return _render_account(transfer.source, transfer.source_owner)

    @display(description="To")
    def render_destination(self, transfer: Any) -> str:
        return _render_account(transfer.destination, transfer.destination_owner)

    @display(description="For")
    def render_transaction(self, transfer: Transfer) -> str | None:
        if transaction := transfer.transaction:
            return render_with_caption(transaction.get_type_display(), transaction.counterparty)
        return None


def _select_owner_name(account_field: str) -> Coalesce:
    account = OuterRef(account_field)
    wallets = Wallet.objects.filter(Q(available_account=account) | Q(pending_account=account))
    employers = Employer.objects.filter(funding_account=account)
    return Coalesce(Subquery(wallets.values("user__full_name")), Subquery(employers.values("name")))


def _find_account_ids(search_term: str) -> list[int]:
    wallets = Wallet.objects.filter(
        Q(user__full_name__icontains=search_term)
        | Q(user__email__iexact=search_term)
        | Q(user__id__istartswith=search_term)
    )
    employers = Employer.objects.filter(name__icontains=search_term)
    return [
        *wallets.values_list("available_account", flat=True),
        *wallets.values_list("pending_account", flat=True),
        *employers.values_list("funding_account", flat=True),
    ]


def _render_account(account: LedgerAccount, owner_name: str | None) -> str:
    if account.kind == AccountKind.SYSTEM:
        return str(account).capitalize()
    return render_with_caption(owner_name or "Deleted worker", account.get_kind_display())
