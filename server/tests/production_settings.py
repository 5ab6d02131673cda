import os
import runpy
import secrets
from unittest.mock import patch

from cryptography.fernet import Fernet

PRODUCTION_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
    "PUBLIC_URL": "https://api.fernpay.example",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "redis://127.0.0.1:1",
    "EMAIL_URL": "dummymail://",
    "DEFAULT_FROM_EMAIL": "hello@fernpay.example",
    "OPERATOR_EMAIL": "operations@fernpay.example",
    "SUPPORT_EMAIL": "support@fernpay.example",
    "GOOGLE_CLIENT_IDS": "ios-client,android-client",
    "CARD_BIN": "499999",
    "S3_BUCKET": "unused",
}


def load_production_settings(**variables):
    with patch.dict(os.environ, PRODUCTION_VARIABLES | variables, clear=True):
        return runpy.run_module("config.settings.production")
