"""Decides a card spend. The card's row lock serializes the decisions on one card."""

from dataclasses import dataclass, field
from decimal import Decimal
from http import HTTPStatus

from django.db.transaction import atomic
from django.utils.crypto import constant_time_compare

from fernpay.cards.conversion import convert_spend_amount
from fernpay.cards.credentials import CardHasher, load_card_hasher
from fernpay.cards.models import Card, CardKind, CardSpend, CardState, DeclineCode, SpendState
from fernpay.cards.notices import notify_of_card, notify_of_spend
from fernpay.cards.selectors import get_spent_this_month_cents
from fernpay.core.currencies import USD
from fernpay.core.errors import DomainError
from fernpay.core.money import format_money
from fernpay.fx.services import find_rate
from fernpay.ledger.models import Transaction, TransactionStatus, TransactionType, Transfer
from fernpay.ledger.services import InsufficientFundsError, create_transactions, post_transfers
from fernpay.notifications.models import Category


@dataclass(frozen=True, kw_only=True)
class AuthorizationRequest:
    """A spend in a shop has `pin`; an online spend has `expiry` and `security_code`."""

    authorization_id: str
    merchant: str
    amount_minor: int
    currency: str
    number: str = field(repr=False)
    expiry: str = ""
    security_code: str = field(default="", repr=False)
    pin: str = field(default="", repr=False)


@dataclass(frozen=True)
class Decision:
    amount_cents: int
    decline_code: str | None

    @property
    def approved(self) -> bool:
        return self.decline_code is None


@atomic
def authorize_spend(*, request: AuthorizationRequest) -> Decision:
    """Reserve the amount or record a decline. A repeated request gets the first decision."""
    hasher = load_card_hasher()
    card = _lock_card(hasher.hash_number(request.number))
    if card is None:
        return Decision(amount_cents=0, decline_code=DeclineCode.UNKNOWN_CARD)
    spend = _find_repeated_spend(card, request) or _decide_spend(card, request, hasher)
    amount_cents = convert_spend_amount(
        spend.authorized_minor, currency=spend.currency, rate=spend.rate
    )
    return Decision(amount_cents, spend.decline_code or None)


def _lock_card(number_hash: str) -> Card | None:
    return (
        Card.objects.filter(number_hash=number_hash)
        .select_related("user__wallet")
        .defer("number", "delivery_address")
        .select_for_update(of=["self"], no_key=True)
        .first()
    )


def _find_repeated_spend(card: Card, request: AuthorizationRequest) -> CardSpend | None:
    spend = CardSpend.objects.filter(authorization_id=request.authorization_id).first()
    if spend is None:
        return None
    stored = (spend.card_id, spend.authorized_minor, spend.currency, spend.transaction.counterparty)
    if stored != (card.id, request.amount_minor, request.currency, request.merchant):
        raise DomainError(
            "authorization_id_reused",
            "authorizationId was already used with another card, amount, currency or merchant.",
            status=HTTPStatus.CONFLICT,
        )
    return spend


def _decide_spend(card: Card, request: AuthorizationRequest, hasher: CardHasher) -> CardSpend:
    rate = find_rate(request.currency)
    amount_cents = convert_spend_amount(request.amount_minor, currency=request.currency, rate=rate)
    transaction = Transaction(
        wallet=card.user.wallet,
        type=TransactionType.CARD_SPEND,
        status=TransactionStatus.PENDING,
        amount_cents=-amount_cents,
        counterparty=request.merchant,
    )
    if request.currency != USD:
        transaction.foreign_currency = request.currency
        transaction.foreign_amount_minor = request.amount_minor

    decline_code = (
        _check_card(card)
        or _check_credentials(card, request, hasher)
        or _check_amount(card, amount_cents, rate)
        or _reserve_funds(transaction)
    )
    if decline_code:
        transaction.status = TransactionStatus.FAILED
        transaction.failure_reason = decline_code.label
    create_transactions([transaction])
    spend = CardSpend.objects.create(
        card=card,
        transaction=transaction,
        authorization_id=request.authorization_id,
        state=SpendState.DECLINED if decline_code else SpendState.AUTHORIZED,
        decline_code=decline_code or "",
        currency=request.currency,
        rate=rate,
        authorized_minor=request.amount_minor,
        net_cents=0 if decline_code else amount_cents,
    )
    _notify_of_decision(spend)
    return spend


def _check_card(card: Card) -> DeclineCode | None:
    if card.state == CardState.FROZEN:
        return DeclineCode.FROZEN
    if card.state != CardState.ACTIVE:
        return DeclineCode.NOT_ACTIVE
    if card.is_expired:
        return DeclineCode.EXPIRED
    if card.user.suspension_reason:
        return DeclineCode.ACCOUNT_SUSPENDED
    return None


def _check_credentials(
    card: Card, request: AuthorizationRequest, hasher: CardHasher
) -> DeclineCode | None:
    if request.pin:
        return _check_pin(card, hasher.hash_pin(card, request.pin))
    is_code_valid = constant_time_compare(request.security_code, hasher.derive_security_code(card))
    return None if is_code_valid and request.expiry == card.expiry else DeclineCode.WRONG_CODE


def _check_pin(card: Card, pin_hash: str) -> DeclineCode | None:
    """Compare the PIN and update the count of consecutive failures."""
    if card.kind == CardKind.VIRTUAL:
        return DeclineCode.ONLINE_ONLY
    if card.is_pin_blocked:
        return DeclineCode.PIN_BLOCKED
    is_valid = constant_time_compare(pin_hash, card.pin_hash)
    failure_count = 0 if is_valid else card.pin_failure_count + 1
    if failure_count != card.pin_failure_count:
        card.pin_failure_count = failure_count
        card.save(update_fields=["pin_failure_count"])
    if card.is_pin_blocked:
        notify_of_card(
            card,
            category=Category.SECURITY,
            title="Your card PIN is blocked",
            body="A wrong PIN was entered three times. Change your PIN to pay in shops again.",
        )
    return None if is_valid else DeclineCode.WRONG_PIN


def _check_amount(card: Card, amount_cents: int, rate: Decimal | None) -> DeclineCode | None:
    if rate is None:
        return DeclineCode.RATE_UNAVAILABLE
    if card.limit_monthly_cents is None:
        return None
    remaining_cents = card.limit_monthly_cents - get_spent_this_month_cents(card=card)
    return DeclineCode.LIMIT_EXCEEDED if amount_cents > remaining_cents else None


def _reserve_funds(transaction: Transaction) -> DeclineCode | None:
    """Post the hold. `transaction` may be saved afterwards: foreign keys are checked at commit."""
    hold = Transfer(
        source_id=transaction.wallet.available_account_id,
        destination_id=transaction.wallet.pending_account_id,
        amount_cents=-transaction.amount_cents,
        transaction_id=transaction.id,
    )
    try:
        post_transfers([hold])
    except InsufficientFundsError:
        return DeclineCode.INSUFFICIENT_FUNDS
    return None


def _notify_of_decision(spend: CardSpend) -> None:
    transaction = spend.transaction
    amount = format_money(spend.authorized_minor, spend.currency)
    title = f"{amount} at {transaction.counterparty}"
    if spend.decline_code:
        title, body = f"Declined: {title}", f"{transaction.failure_reason}."
    else:
        body = f"You paid {format_money(spend.net_cents)} with your {spend.card.kind} card."
    notify_of_spend(spend, transaction, title=title, body=body)
