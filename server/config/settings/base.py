"""Settings that every environment shares. Secrets and addresses are in production.py."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext

from config.settings.api import *  # noqa: F403
from config.settings.consoles import *  # noqa: F403

django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "fernpay.core",
    "fernpay.users",
    "fernpay.notifications",
    "fernpay.ledger",
    "fernpay.fx",
    "fernpay.ocr",
    "fernpay.contracts",
    "fernpay.withdrawals",
    "fernpay.cards",
    "fernpay.expenses",
    "fernpay.timeoff",
    "fernpay.insurance",
    "fernpay.payroll",
    "fernpay.authentication",
    "fernpay.activity",
    "fernpay.auto_withdrawals",
    "fernpay.privacy",
    "fernpay.statements",
    "fernpay.console",
    "fernpay.operations",
    "daphne",
    "unfold.apps.BasicAppConfig",
    "unfold.contrib.filters",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.humanize",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "allauth",
    "allauth.account",
    "allauth.mfa",
    "django_filters",
    "drf_spectacular",
    "pgtrigger",
    "rest_framework",
]

MIDDLEWARE = [
    "fernpay.core.health.HealthCheckMiddleware",
    "fernpay.core.request_log.RequestLogMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "fernpay.core.limits.BodySizeLimitMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "allauth.account.middleware.AccountMiddleware",
    # The last one must be synchronous only. Otherwise Django runs those above it in the event
    # loop, and switches threads for each of their hooks.
    "fernpay.core.no_store.NoStoreMiddleware",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
AUTH_USER_MODEL = "users.StaffUser"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

LANGUAGE_CODE = "en"
USE_I18N = False
TIME_ZONE = "UTC"
USE_TZ = True

# Throttles count in the database or in memory, so that no request depends on Redis.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.db.DatabaseCache",
        "LOCATION": "cache",
        "OPTIONS": {"MAX_ENTRIES": 100_000},
    },
    "process": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "OPTIONS": {"MAX_ENTRIES": 10_000},
    },
}

STATIC_URL = "/static/"
STATIC_ROOT: Path | None = BASE_DIR / "var" / "static"
# No URL maps to MEDIA_ROOT: each stored file is served by a view that checks its owner.
MEDIA_ROOT = BASE_DIR / "var" / "media"

CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_TASK_IGNORE_RESULT = True
# A request does not wait for an unavailable broker: periodic tasks pick up the pending rows.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, Any] = {
    "socket_connect_timeout": 1,
    "socket_timeout": 3,
    "max_retries": 0,
}
# A worker waits for the broker however long an outage lasts.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None

EMAIL_TIMEOUT = 10

# Dotted path of a function that returns the HTTP transport for Google's certificates.
GOOGLE_TRANSPORT_FACTORY = "fernpay.authentication.google.get_cached_transport"

FX_RATE_MAX_AGE = timedelta(hours=24)

EXPO_PUSH_API_URL = "https://exp.host/--/api/v2/push"
EXPO_ACCESS_TOKEN = ""
# Dotted path of a function that returns the HTTP session for Expo's push API.
EXPO_HTTP_SESSION_FACTORY = "requests.Session"

# Provider name ("paypal" or "wise") by destination type. Other types use the operator queue.
PAYOUT_PROVIDERS: dict[str, str] = {}
PAYPAL_API_URL = "https://api-m.paypal.com"
PAYPAL_CLIENT_ID = ""
PAYPAL_CLIENT_SECRET = ""
WISE_API_URL = "https://api.wise.com/2026Q4"
WISE_API_TOKEN = ""
WISE_PROFILE_ID = ""
