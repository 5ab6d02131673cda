from dataclasses import dataclass
from datetime import date

from fernpay.contracts.models import Contract, ContractStatus
from fernpay.contracts.pay_calendar import get_next_payday
from fernpay.ledger.models import Transaction, Wallet
from fernpay.users.models import User

RECENT_TRANSACTION_COUNT = 5
# What `get_next_payday` and UnsignedContractSerializer read.
CONTRACT_FIELDS = [
    "user",
    "role",
    "type",
    "status",
    "start_date",
    "end_date",
    "pay_frequency",
    "employer__name",
    "employer__pay_anchor_date",
]


@dataclass(frozen=True)
class Home:
    wallet: Wallet
    transactions: list[Transaction]
    next_payday: date | None
    unsigned_contracts: list[Contract]


def get_home(*, user: User) -> Home:
    wallet = user.wallet
    transactions = wallet.transactions.order_by("-created_at", "-id")[:RECENT_TRANSACTION_COUNT]
    contracts = list(user.contracts.select_related("employer").only(*CONTRACT_FIELDS))
    today = user.get_today()
    paydays = [get_next_payday(contract=contract, today=today) for contract in contracts]
    return Home(
        wallet=wallet,
        transactions=list(transactions),
        next_payday=min(filter(None, paydays), default=None),
        unsigned_contracts=[
            contract
            for contract in contracts
            if contract.status == ContractStatus.PENDING_SIGNATURE
        ],
    )
