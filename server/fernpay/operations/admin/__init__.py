"""Importing a module registers its pages."""

from fernpay.operations.admin import (  # noqa: F401
    alerts,
    audit_log,
    cards,
    deletions,
    deposits,
    employers,
    held_credits,
    insurance,
    ledger,
    payout_batches,
    payout_methods,
    payouts,
    rates,
    team,
    workers,
)
