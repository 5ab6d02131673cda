from allauth.mfa.models import Authenticator
from django.db import transaction

from fernpay.core.encryption import get_cipher

# The keys of Authenticator.data that hold a TOTP secret and the seed of the recovery codes.
ENCRYPTED_KEYS = {"secret", "seed"}


@transaction.atomic
def reencrypt_authenticators() -> int:
    """Encrypt the second factors of console logins with the first key, and return their count."""
    authenticators = Authenticator.objects.select_for_update()
    for authenticator in authenticators:
        for key in ENCRYPTED_KEYS & authenticator.data.keys():
            authenticator.data[key] = get_cipher().rotate(authenticator.data[key]).decode()
        authenticator.save(update_fields=["data"])
    return len(authenticators)
