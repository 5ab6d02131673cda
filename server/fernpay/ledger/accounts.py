from collections.abc import Iterable
from typing import Any

from django.db import transaction
from django.db.models import QuerySet

from fernpay.core.errors import DomainError
from fernpay.ledger.models import AccountKind, LedgerAccount, SystemAccount, Wallet
from fernpay.users.models import User


def create_system_accounts(**kwargs: Any) -> None:
    LedgerAccount.objects.bulk_create(
        [
            LedgerAccount(id=account_id, kind=AccountKind.SYSTEM, balance_cents=None)
            for account_id in SystemAccount
        ],
        ignore_conflicts=True,
    )


def create_funding_account() -> LedgerAccount:
    return LedgerAccount.objects.create(kind=AccountKind.FUNDING)


@transaction.atomic
def create_wallet(*, user: User) -> Wallet:
    return Wallet.objects.create(
        user=user,
        available_account=LedgerAccount.objects.create(kind=AccountKind.AVAILABLE),
        pending_account=LedgerAccount.objects.create(kind=AccountKind.PENDING),
    )


def get_wallet(*, user: User) -> Wallet:
    """Return the wallet of `user` with its current balances, in one query and without a lock."""
    return Wallet.objects.select_related("available_account", "pending_account").get(user=user)


def select_accounts_for_update(account_ids: Iterable[int]) -> QuerySet[LedgerAccount]:
    """Select the accounts that store a balance, in primary key order to prevent deadlocks."""
    return (
        LedgerAccount.objects.filter(id__in=set(account_ids) - set(SystemAccount))
        .order_by("id")
        .select_for_update(no_key=True)
    )


def lock_accounts(account_ids: Iterable[int]) -> dict[int, LedgerAccount]:
    return {account.id: account for account in select_accounts_for_update(account_ids)}


def lock_wallet(*, user: User) -> Wallet:
    """Return the wallet of `user`, whose balances cannot change until the transaction ends."""
    wallet = Wallet.objects.get(user=user)
    accounts = lock_accounts([wallet.available_account_id, wallet.pending_account_id])
    wallet.available_account = accounts[wallet.available_account_id]
    wallet.pending_account = accounts[wallet.pending_account_id]
    return wallet


@transaction.atomic
def close_wallet(*, user: User) -> None:
    """Close an empty wallet. `post_transfers` holds later credits for the operator."""
    wallet = lock_wallet(user=user)
    if wallet.available_cents or wallet.pending_cents:
        raise DomainError("wallet_not_empty", "There is still money in your account.")
    account_ids = [wallet.available_account_id, wallet.pending_account_id]
    LedgerAccount.objects.filter(id__in=account_ids).update(is_closed=True)
