from fernpay.ledger.accounts import create_wallet, get_wallet
from fernpay.ledger.models import (
    SystemAccount,
    Transaction,
    TransactionStatus,
    TransactionType,
    Transfer,
)
from fernpay.ledger.services import create_transactions, post_transfers
from fernpay.users.tests.factories import UserFactory


def create_worker(*, balance_cents=0, **user_fields):
    user = UserFactory(**user_fields)
    create_wallet(user=user)
    if balance_cents:
        credit_wallet(user, balance_cents)
    return user


def credit_wallet(user, amount_cents):
    """Raise the available balance without adding an entry to the history."""
    transfer = Transfer(
        source_id=SystemAccount.DEPOSITS,
        destination_id=user.wallet.available_account_id,
        amount_cents=amount_cents,
    )
    post_transfers([transfer])


def get_balances(user):
    """Return the current (available_cents, pending_cents)."""
    wallet = get_wallet(user=user)
    return wallet.available_cents, wallet.pending_cents


def create_transaction(user, **fields):
    """Add an entry to the history without moving money."""
    defaults = {
        "type": TransactionType.PAYROLL_IN,
        "status": TransactionStatus.COMPLETED,
        "amount_cents": 200_000,
        "counterparty": "Northwind Labs",
    }
    transaction = Transaction(wallet=user.wallet, **defaults | fields)
    create_transactions([transaction])
    return transaction
