"""Importing a module registers its pages."""

from fernpay.operations.admin import (  # noqa: F401
    audit_log,
    cards,
    deletions,
    employers,
    insurance,
    ledger,
    payout_batches,
    payout_methods,
    payouts,
    rates,
    team,
    workers,
)
