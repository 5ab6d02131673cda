"""Importing a module registers its pages."""

from fernpay.console.admin import (  # noqa: F401
    audit_log,
    contracts,
    deposits,
    expenses,
    payroll,
    team,
    timeoff,
)
