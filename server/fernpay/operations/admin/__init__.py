"""Importing a module registers its pages."""

from fernpay.operations.admin import (  # noqa: F401
    alerts,
    audit_log,
    cards,
    deletions,
    deposits,
    employers,
    held_credits,
    held_rates,
    insurance_plans,
    ledger,
    payout_batches,
    payout_methods,
    payouts,
    policies,
    rates,
    team,
    workers,
)
