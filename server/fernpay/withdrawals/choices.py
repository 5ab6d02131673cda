from django.db import models

from fernpay.ledger.status_text import BANK_COUNTERPARTY, CRYPTO_COUNTERPARTY


class DestinationType(models.TextChoices):
    """The label is the counterparty of the withdrawal's transaction."""

    BANK = "bank", BANK_COUNTERPARTY
    WISE = "wise", "Wise"
    PAYPAL = "paypal", "PayPal"
    PAYONEER = "payoneer", "Payoneer"
    CRYPTO = "crypto", CRYPTO_COUNTERPARTY


class CryptoNetwork(models.TextChoices):
    ETHEREUM = "ethereum"
    TRON = "tron"
    SOLANA = "solana"
    AVALANCHE = "avalanche", "Avalanche C-Chain"
    POLYGON = "polygon"
    ARBITRUM = "arbitrum"
    OPTIMISM = "optimism"
    BASE = "base"


class Provider(models.TextChoices):
    OPERATOR = "operator", "Operator"
    PAYPAL = "paypal", "PayPal"
    WISE = "wise", "Wise"


class PayoutState(models.TextChoices):
    # Nothing has been sent.
    QUEUED = "queued", "Waiting"
    # In a batch file, which the operator pays.
    EXPORTED = "exported", "Exported"
    # A provider may have accepted it. It is resubmitted under the same idempotency key.
    SUBMITTING = "submitting", "Sending"
    # A provider has accepted it, and it is funded.
    SUBMITTED = "submitted", "Sent"
    # A provider may have accepted it, and resubmission has stopped.
    UNCONFIRMED = "unconfirmed", "Unconfirmed"
    PAID = "paid"
    FAILED = "failed"
    RETURNED = "returned"


OPEN_STATES = (
    PayoutState.QUEUED,
    PayoutState.EXPORTED,
    PayoutState.SUBMITTING,
    PayoutState.SUBMITTED,
    PayoutState.UNCONFIRMED,
)


class FailureCode(models.TextChoices):
    """The label is shown to the worker. Free text could put personal data in the ledger."""

    INVALID_DETAILS = "invalid_details", "The account details weren’t accepted"
    ACCOUNT_CLOSED = "account_closed", "The account is closed or can’t receive payments"
    UNCLAIMED = "unclaimed", "The payment wasn’t claimed in time"
    REFUSED = "refused", "The receiving bank or service refused the payment"
    NOT_SENT = "not_sent", "We couldn’t send the payment"


# The failures that make a destination unverified.
REFUSAL_CODES = frozenset(FailureCode) - {FailureCode.NOT_SENT}
