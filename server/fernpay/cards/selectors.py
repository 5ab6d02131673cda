from datetime import datetime, time
from zoneinfo import ZoneInfo

from django.db.models import QuerySet, Sum

from fernpay.cards.models import Card, CardSpend, CardState
from fernpay.users.models import User


def get_live_cards(*, user: User) -> QuerySet[Card]:
    """Return the cards that are not cancelled, the virtual one first."""
    return user.cards.exclude(state=CardState.CANCELLED).order_by("-kind")


def get_spent_this_month_cents(*, card: Card) -> int:
    """Sum the worker's calendar month on `card` and on the cards that it replaced."""
    first_day = card.user.get_today().replace(day=1)
    spends = CardSpend.objects.filter(
        card__user_id=card.user_id,
        card__kind=card.kind,
        created_at__gte=datetime.combine(first_day, time.min, ZoneInfo(card.user.time_zone)),
    )
    return int(spends.aggregate(total_cents=Sum("net_cents", default=0))["total_cents"])
