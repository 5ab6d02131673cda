from fernpay.operations.admin.payouts import pages  # noqa: F401
