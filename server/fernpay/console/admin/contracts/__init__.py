from fernpay.console.admin.contracts import pages  # noqa: F401
