from fernpay.console.admin.timeoff import balances, requests  # noqa: F401
