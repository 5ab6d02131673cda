"""Production settings, read from the environment. .env.example lists the variables."""

import re
from datetime import timedelta
from pathlib import Path
from urllib.parse import urlsplit

import environ
from botocore.config import Config
from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured

from config.settings import base
from config.settings.base import *  # noqa: F403
from config.settings.database import build_database_settings
from config.settings.logs import *  # noqa: F403
from config.settings.queues import *  # noqa: F403
from config.settings.variables import read_list, read_variable

MIN_SECRET_KEY_LENGTH = 50

DEBUG = False

SECRET_KEY = read_variable("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")
SECRET_KEY_FALLBACKS = read_list("SECRET_KEY_FALLBACKS", default="")

ENCRYPTION_KEYS = read_list("ENCRYPTION_KEYS")
for encryption_key in ENCRYPTION_KEYS:
    try:
        Fernet(encryption_key)
    except ValueError as error:
        raise ImproperlyConfigured(f"ENCRYPTION_KEYS has an invalid item: {error}") from None

PUBLIC_URL = read_variable("PUBLIC_URL").rstrip("/")
if not re.fullmatch(r"https://[^/]+", PUBLIC_URL):
    raise ImproperlyConfigured(f"PUBLIC_URL must be https:// and a host, got {PUBLIC_URL!r}")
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
        read_variable("DATABASE_URL"),
        pool_size=int(read_variable("DATABASE_POOL_SIZE", default="16")),
    ),
}

REDIS_URL = read_variable("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    },
}

AWS_STORAGE_BUCKET_NAME = read_variable("S3_BUCKET", default="")
AWS_S3_ENDPOINT_URL = read_variable("S3_ENDPOINT_URL", default="") or None
AWS_S3_FILE_OVERWRITE = False
# A request holds its database connection while it waits for S3, by default for up to 5 minutes.
AWS_S3_CLIENT_CONFIG = Config(connect_timeout=3, read_timeout=5, retries={"total_max_attempts": 2})
STORAGES = {
    "default": {"BACKEND": "storages.backends.s3.S3Storage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}
# A directory is never the default, because many platforms discard local files at each release.
if not AWS_STORAGE_BUCKET_NAME:
    MEDIA_ROOT = Path(read_variable("MEDIA_ROOT", default=""))
    if not MEDIA_ROOT.is_absolute():
        raise ImproperlyConfigured("S3_BUCKET must be set, or else MEDIA_ROOT to an absolute path")
    STORAGES["default"] = {"BACKEND": "django.core.files.storage.FileSystemStorage"}

vars().update(environ.Env.email_url_config(read_variable("EMAIL_URL")))
DEFAULT_FROM_EMAIL = read_variable("DEFAULT_FROM_EMAIL")
OPERATOR_EMAIL = read_variable("OPERATOR_EMAIL")
SUPPORT_EMAIL = read_variable("SUPPORT_EMAIL")

GOOGLE_CLIENT_IDS = read_list("GOOGLE_CLIENT_IDS")

FX_RATE_MAX_AGE = timedelta(hours=int(read_variable("FX_RATE_MAX_AGE_HOURS", default="24")))

CARD_BIN = read_variable("CARD_BIN")
if not re.fullmatch(r"[0-9]{6}|[0-9]{8}", CARD_BIN):
    raise ImproperlyConfigured(f"CARD_BIN must have 6 or 8 digits, got {CARD_BIN!r}")
CARD_NETWORK_SECRETS = read_list("CARD_NETWORK_SECRETS", default="")

EXPO_ACCESS_TOKEN = read_variable("EXPO_ACCESS_TOKEN", default="")

PAYOUT_PROVIDERS = dict(item.split("=") for item in read_list("PAYOUT_PROVIDERS", default=""))
PAYPAL_API_URL = read_variable("PAYPAL_API_URL", default=base.PAYPAL_API_URL)
PAYPAL_CLIENT_ID = read_variable("PAYPAL_CLIENT_ID", default="")
PAYPAL_CLIENT_SECRET = read_variable("PAYPAL_CLIENT_SECRET", default="")
WISE_API_URL = read_variable("WISE_API_URL", default=base.WISE_API_URL)
WISE_API_TOKEN = read_variable("WISE_API_TOKEN", default="")
WISE_PROFILE_ID = read_variable("WISE_PROFILE_ID", default="")
