"""Development settings: fixed secrets, test logins and stand-ins. Never deploy with them."""

from datetime import timedelta
from typing import Any

import environ
from corsheaders.defaults import default_headers

from config.settings import api, base
from config.settings.base import *  # noqa: F403
from config.settings.database import build_database_settings

env = environ.Env()

DEBUG = True
SECRET_KEY = "development-only-secret-key-that-protects-nothing"
ENCRYPTION_KEYS = ["ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE="]

SERVER_PORT = env.int("SERVER_PORT", default=8000)
PUBLIC_URL = f"http://localhost:{SERVER_PORT}"
# Anyone who can reach this server can use the test logins, so it listens on loopback by default.
LISTEN_ON_LAN = env.bool("LISTEN_ON_LAN", default=False)
ALLOWED_HOSTS = ["*"] if LISTEN_ON_LAN else ["localhost", "127.0.0.1"]

INSTALLED_APPS = ["dev", *base.INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base.MIDDLEWARE]
ROOT_URLCONF = "dev.urls"

# The browser preview of the app runs on another port.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = [*default_headers, "idempotency-key", "x-step-up-token"]

DATABASE_URL = env.str("DATABASE_URL", default="postgres:///fernpay")
DATABASES = {"default": build_database_settings(DATABASE_URL, pool_size=10)}
DATABASE_NAME = DATABASES["default"]["NAME"]

# Files, queues and channels are named after the database, so that two servers can run at once.
DATA_DIRECTORY = base.BASE_DIR / "var" / DATABASE_NAME
MEDIA_ROOT = DATA_DIRECTORY / "media"
STATIC_ROOT = None

REDIS_URL = env.str("REDIS_URL", default="")
CELERY_BROKER_URL = REDIS_URL or "memory://"
CELERY_TASK_ALWAYS_EAGER = not REDIS_URL
CELERY_TASK_DEFAULT_QUEUE = DATABASE_NAME
CHANNEL_LAYERS: dict[str, Any] = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
if REDIS_URL:
    CHANNEL_LAYERS["default"] = {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": DATABASE_NAME},
    }

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {
        "console": {
            "class": "logging.StreamHandler",
            "level": env.str("LOG_LEVEL", default="INFO"),
        },
    },
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "INFO"}},
}

EMAIL_BACKEND = "dev.mail.MaildirBackend"
DEFAULT_FROM_EMAIL = "Fernpay <hello@fernpay.example>"
OPERATOR_EMAIL = "operations@fernpay.example"
SUPPORT_EMAIL = "support@fernpay.example"

GOOGLE_CLIENT_IDS = ["fernpay-development"]
GOOGLE_TRANSPORT_FACTORY = "dev.google.get_fake_transport"
EXPO_HTTP_SESSION_FACTORY = "dev.push.create_fake_session"

CARD_BIN = "499999"
CARD_NETWORK_SECRETS = ["development-only-card-network-secret"]

# The sample rates are loaded once.
FX_RATE_MAX_AGE = timedelta(days=36_500)

# End-to-end tests sign in many workers from one address.
REST_FRAMEWORK = api.REST_FRAMEWORK | {
    "DEFAULT_THROTTLE_RATES": api.REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"]
    | {"sign_in": "600/minute"}
}
