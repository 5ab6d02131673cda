from fernpay.cards.models import CardState
from fernpay.users.models import User


def erase_cards(*, user: User) -> None:
    """Cancel the cards of `user` and erase their data. The rows stay for late settlements."""
    user.cards.update(
        state=CardState.CANCELLED,
        number=None,
        number_hash=None,
        last4="",
        pin_hash="",
        delivery_address=None,
        tracking_number="",
    )
