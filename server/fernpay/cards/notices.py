from fernpay.cards.models import Card, CardSpend
from fernpay.ledger.models import Transaction
from fernpay.notifications.models import Category, Notification, Resource
from fernpay.notifications.services import notify


def notify_of_card(
    card: Card, *, title: str, body: str, category: Category = Category.CARDS
) -> None:
    notify(
        Notification(
            user_id=card.user_id,
            category=category,
            title=title,
            body=body,
            link="cards",
            resources=[Resource.CARDS],
        )
    )


def notify_of_spend(spend: CardSpend, transaction: Transaction, *, title: str, body: str) -> None:
    notify(
        Notification(
            user_id=spend.card.user_id,
            category=Category.CARDS,
            title=title,
            body=body,
            link=f"transactions/{transaction.id}",
            resources=[Resource.WALLET, Resource.CARDS],
        )
    )
