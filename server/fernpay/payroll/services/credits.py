from collections.abc import Sequence

from fernpay.core.money import format_money
from fernpay.ledger.models import Transaction, TransactionStatus, TransactionType, Transfer, Wallet
from fernpay.ledger.services import create_transactions
from fernpay.notifications.models import Category, Notification, Resource
from fernpay.notifications.services import notify
from fernpay.payroll.models import Payslip


def record_credits(payslips: Sequence[Payslip]) -> list[Transfer]:
    """Create the transactions and notifications of the `payslips` whose worker has signed in.

    The caller saves `payslips`, whose `transaction_id` is set here, and posts the returned
    transfers in the same database transaction.
    """
    wallets = Wallet.objects.in_bulk(
        {payslip.contract.user_id for payslip in payslips}, field_name="user_id"
    )
    credits, transfers, notifications = [], [], []
    for payslip in payslips:
        wallet = wallets.get(payslip.contract.user_id)
        if wallet is None:
            continue
        notifications.append(_build_notification(payslip, wallet))
        if payslip.net_cents <= 0:
            continue
        employer = payslip.run.employer
        credit = Transaction(
            wallet_id=wallet.id,
            type=TransactionType.PAYROLL_IN,
            status=TransactionStatus.COMPLETED,
            amount_cents=payslip.net_cents,
            counterparty=employer.name,
        )
        payslip.transaction_id = credit.id
        credits.append(credit)
        transfers.append(
            Transfer(
                source_id=employer.funding_account_id,
                destination_id=wallet.available_account_id,
                amount_cents=payslip.net_cents,
                transaction_id=credit.id,
            )
        )
    create_transactions(credits)
    notify(*notifications)
    return transfers


def _build_notification(payslip: Payslip, wallet: Wallet) -> Notification:
    employer_name = payslip.run.employer.name
    if payslip.net_cents > 0:
        title = "You’ve been paid"
        body = f"{format_money(payslip.net_cents)} from {employer_name} is in your balance."
    else:
        title = "Your payslip is ready"
        body = f"After deductions, nothing is due from {employer_name} this time."
    return Notification(
        user_id=wallet.user_id,
        category=Category.PAY,
        title=title,
        body=body,
        link=f"payslips/{payslip.id}",
        resources=[Resource.WALLET, Resource.PAYSLIPS, Resource.EXPENSES],
    )
