"""Card numbers, and the values that the card key derives."""

import secrets
from dataclasses import dataclass, field

from django.conf import settings
from django.utils.crypto import get_random_string, salted_hmac
from stdnum import luhn

from fernpay.cards.models import Card, CardKey

CARD_NUMBER_LENGTH = 16
CARD_KEY_ID = 1


@dataclass(frozen=True)
class CardHasher:
    secret: str = field(repr=False)

    def hash_number(self, number: str) -> str:
        return self._compute_digest("number", number)

    def hash_pin(self, card: Card, pin: str) -> str:
        return self._compute_digest("pin", f"{card.id}:{pin}")

    def derive_security_code(self, card: Card) -> str:
        digest = self._compute_digest("security-code", f"{card.id}:{card.expiry}")
        return f"{int(digest, 16) % 1000:03}"

    def _compute_digest(self, purpose: str, value: str) -> str:
        return salted_hmac(purpose, value, secret=self.secret, algorithm="sha256").hexdigest()


def load_card_hasher() -> CardHasher:
    key, _ = CardKey.objects.get_or_create(id=CARD_KEY_ID, defaults={"secret": secrets.token_hex})
    return CardHasher(key.secret)


def generate_card_number() -> str:
    random_digit_count = CARD_NUMBER_LENGTH - len(settings.CARD_BIN) - 1
    payload = settings.CARD_BIN + get_random_string(random_digit_count, "0123456789")
    return f"{payload}{luhn.calc_check_digit(payload)}"
