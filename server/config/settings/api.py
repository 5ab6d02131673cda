from datetime import timedelta
from typing import Any

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["fernpay.users.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["fernpay.core.limits.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_SCHEMA_CLASS": "fernpay.core.schema.AppSchema",
    "DEFAULT_THROTTLE_CLASSES": [
        "fernpay.core.throttling.SessionRateThrottle",
        "rest_framework.throttling.ScopedRateThrottle",
    ],
    "DEFAULT_THROTTLE_RATES": {
        "session": "600/minute",
        "sign_in": "20/minute",
        "step_up": "20/minute",
        "ocr": "20/minute",
        "document": "30/minute",
        "data_export": "5/hour",
        "email_confirmation": "5/hour",
    },
    "NUM_PROXIES": 1,
    "EXCEPTION_HANDLER": "fernpay.core.error_responses.handle_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=90)}

SPECTACULAR_SETTINGS = {
    "TITLE": "Fernpay API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Without the default hook, enums stay inline and orval names each after its schema and field.
    "POSTPROCESSING_HOOKS": [],
}
