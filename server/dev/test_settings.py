"""Settings for pytest: the production limits, with the stand-ins and without Redis."""

from config.settings import api, base
from config.settings.database import build_database_settings
from dev import settings
from dev.settings import *  # noqa: F403

DATABASES = {"default": build_database_settings(settings.DATABASE_URL, pool_size=12)}

CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

FX_RATE_MAX_AGE = base.FX_RATE_MAX_AGE
REST_FRAMEWORK = api.REST_FRAMEWORK

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
