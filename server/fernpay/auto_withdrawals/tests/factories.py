from fernpay.auto_withdrawals.services.rules import save_rule
from fernpay.fx.tests.factories import set_rates
from fernpay.ledger.tests.factories import create_transaction, credit_wallet
from fernpay.withdrawals.tests.factories import add_destination


def enable_auto_withdrawal(user, mode="all", **amounts):
    """Save a rule for a new Wise destination in EUR."""
    set_rates(EUR="0.92")
    return save_rule(user=user, destination_id=add_destination(user).id, mode=mode, **amounts)


def pay_worker(user, amount_cents=200_000, **fields):
    credit_wallet(user, amount_cents)
    return create_transaction(user, amount_cents=amount_cents, **fields)
