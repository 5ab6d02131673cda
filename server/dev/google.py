"""Stand-in for Google: signs real ID tokens, so that google-auth's verification runs."""

import json
import time
from collections.abc import Callable
from types import SimpleNamespace
from typing import Any

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from django.conf import settings
from google.auth import crypt, jwt

KEY_ID = "development"
ID_TOKEN_TTL_SECONDS = 3600
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def create_id_token(*, email: str, full_name: str, **claim_overrides: Any) -> str:
    """Return the token of a Google Workspace account, for whose address Google is authoritative."""
    issued_at = int(time.time())
    claims = {
        "iss": "https://accounts.google.com",
        "aud": settings.GOOGLE_CLIENT_IDS[0],
        "sub": f"development-{email}",
        "email": email,
        "email_verified": True,
        "hd": email.partition("@")[2],
        "name": full_name,
        "iat": issued_at,
        "exp": issued_at + ID_TOKEN_TTL_SECONDS,
    }
    token: bytes = jwt.encode(crypt.RSASigner(PRIVATE_KEY, KEY_ID), claims | claim_overrides)
    return token.decode()


def get_fake_transport() -> Callable[..., SimpleNamespace]:
    public_key = PRIVATE_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.PKCS1)
    certificates = json.dumps({KEY_ID: public_key.decode()}).encode()
    return lambda url, method: SimpleNamespace(status=200, data=certificates)
