"""The plain-language status of a transaction, keyed by type and status."""

from typing import NamedTuple

from fernpay.ledger.models import Transaction
from fernpay.ledger.models import TransactionStatus as Status
from fernpay.ledger.models import TransactionType as Type

BANK_COUNTERPARTY = "Bank account"
CRYPTO_COUNTERPARTY = "Crypto wallet"
COUNTERPARTY_PHRASES = {BANK_COUNTERPARTY: "your bank", CRYPTO_COUNTERPARTY: "your crypto wallet"}


class StatusText(NamedTuple):
    timeline_title: str
    sentence: str


# "{}" stands for the counterparty.
STATUS_TEXTS: dict[tuple[str, str], StatusText] = {
    (Type.PAYROLL_IN, Status.COMPLETED): StatusText(
        "Added to your balance", "Your pay from {} is in your balance"
    ),
    (Type.WITHDRAWAL, Status.PROCESSING): StatusText(
        "On its way to {}", "Your withdrawal is on its way to {}"
    ),
    (Type.WITHDRAWAL, Status.COMPLETED): StatusText(
        "Paid out to {}", "Your withdrawal was paid out to {}"
    ),
    (Type.WITHDRAWAL, Status.FAILED): StatusText(
        "Couldn’t be paid out", "This withdrawal didn’t go through — funds are back in your balance"
    ),
    (Type.WITHDRAWAL, Status.REVERSED): StatusText(
        "Returned to your balance", "The bank returned this — funds are back in your balance"
    ),
    (Type.CARD_SPEND, Status.PENDING): StatusText(
        "Amount reserved", "This amount is reserved until {} collects it"
    ),
    (Type.CARD_SPEND, Status.COMPLETED): StatusText("Paid to {}", "You paid {} by card"),
    (Type.CARD_SPEND, Status.FAILED): StatusText(
        "Declined", "This payment was declined — nothing left your balance"
    ),
    (Type.CARD_SPEND, Status.REVERSED): StatusText(
        "Released to your balance", "{} didn’t collect this — funds are back in your balance"
    ),
    (Type.INSURANCE_PREMIUM, Status.COMPLETED): StatusText(
        "Paid from your balance", "Your {} premium is paid"
    ),
    (Type.REFUND, Status.COMPLETED): StatusText(
        "Added to your balance", "Your refund from {} is in your balance"
    ),
    (Type.REFUND, Status.REVERSED): StatusText(
        "Back in your balance", "The bank returned this — funds are back in your balance"
    ),
    (Type.FEE, Status.COMPLETED): StatusText(
        "Paid from your balance", "This fee was paid from your balance"
    ),
}


def get_status_text(transaction: Transaction, status: str | None = None) -> StatusText:
    """Return the text of `transaction` in `status`, by default its current one."""
    templates = STATUS_TEXTS[transaction.type, status or transaction.status]
    counterparty = COUNTERPARTY_PHRASES.get(transaction.counterparty, transaction.counterparty)
    return StatusText(*(template.format(counterparty) for template in templates))
