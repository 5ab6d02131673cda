from fernpay.console.admin.payroll import runs  # noqa: F401
