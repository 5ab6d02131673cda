"""Production settings, read from the environment. .env.example lists the variables."""

from datetime import timedelta
from urllib.parse import urlsplit

import environ
from django.core.exceptions import ImproperlyConfigured

from config.settings import base
from config.settings.base import *  # noqa: F403
from config.settings.database import build_database_settings
from config.settings.logs import *  # noqa: F403

env = environ.Env()

# env.str refuses a missing variable, but not an empty one.
for name in ["SECRET_KEY", "ENCRYPTION_KEYS", "GOOGLE_CLIENT_IDS", "REDIS_URL", "CARD_BIN"]:
    if not env.str(name):
        raise ImproperlyConfigured(f"{name} must not be empty")

DEBUG = False

SECRET_KEY = env.str("SECRET_KEY")
SECRET_KEY_FALLBACKS = env.list("SECRET_KEY_FALLBACKS", default=[])
ENCRYPTION_KEYS = env.list("ENCRYPTION_KEYS")

PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
if urlsplit(PUBLIC_URL).scheme != "https":
    raise ImproperlyConfigured(f"PUBLIC_URL must start with https://, got {PUBLIC_URL!r}")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = int(timedelta(days=730).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

DATABASES = {
    "default": build_database_settings(
        env.str("DATABASE_URL"), pool_size=env.int("DATABASE_POOL_SIZE", default=16)
    ),
}

REDIS_URL = env.str("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    },
}

AWS_STORAGE_BUCKET_NAME = env.str("S3_BUCKET", default="")
AWS_S3_ENDPOINT_URL = env.str("S3_ENDPOINT_URL", default=None)
AWS_S3_FILE_OVERWRITE = False
STORAGES = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage"
        if AWS_STORAGE_BUCKET_NAME
        else "django.core.files.storage.FileSystemStorage"
    },
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
OPERATOR_EMAIL = env.str("OPERATOR_EMAIL")
SUPPORT_EMAIL = env.str("SUPPORT_EMAIL")

GOOGLE_CLIENT_IDS = env.list("GOOGLE_CLIENT_IDS")

FX_RATE_MAX_AGE = timedelta(hours=env.int("FX_RATE_MAX_AGE_HOURS", default=24))

CARD_BIN = env.str("CARD_BIN")
CARD_NETWORK_SECRETS = env.list("CARD_NETWORK_SECRETS", default=[])

EXPO_ACCESS_TOKEN = env.str("EXPO_ACCESS_TOKEN", default="")

PAYOUT_PROVIDERS = env.dict("PAYOUT_PROVIDERS", default={})
PAYPAL_API_URL = env.str("PAYPAL_API_URL", default=base.PAYPAL_API_URL)
PAYPAL_CLIENT_ID = env.str("PAYPAL_CLIENT_ID", default="")
PAYPAL_CLIENT_SECRET = env.str("PAYPAL_CLIENT_SECRET", default="")
WISE_API_URL = env.str("WISE_API_URL", default=base.WISE_API_URL)
WISE_API_TOKEN = env.str("WISE_API_TOKEN", default="")
WISE_PROFILE_ID = env.str("WISE_PROFILE_ID", default="")
