"""Fake payout providers, which follow the published behaviour of PayPal and Wise over HTTP."""
