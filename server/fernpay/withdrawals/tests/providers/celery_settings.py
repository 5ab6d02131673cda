"""Settings of the Celery worker that test_celery_kill starts."""

import json
import os

from dev.test_settings import *  # noqa: F403

CELERY_TASK_ALWAYS_EAGER = False
EMAIL_BACKEND = "django.core.mail.backends.dummy.EmailBackend"

globals().update(json.loads(os.environ["TEST_SETTINGS"]))
