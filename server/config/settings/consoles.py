"""Branding and staff sign-in of the employer console and the operator console."""

from typing import Any

from django.templatetags.static import static
from django.urls import reverse_lazy
from django.utils.functional import lazy

from config.settings import api

_get_static_url = lazy(static, str)

FORMAT_MODULE_PATH = "fernpay.core.consoles.formats"

_BRANDING: dict[str, Any] = {
    "SITE_HEADER": "Fernpay",
    "SITE_URL": None,
    "SITE_ICON": _get_static_url("core/icon.svg"),
    "SITE_FAVICONS": [
        {"rel": "icon", "type": "image/svg+xml", "href": _get_static_url("core/icon.svg")}
    ],
    "SHOW_HISTORY": False,
    "STYLES": [
        _get_static_url(f"core/consoles/{name}.css") for name in ["theme", "page", "sections"]
    ],
    "SCRIPTS": [
        _get_static_url(f"core/consoles/{name}.js") for name in ["keyboard", "system_theme"]
    ],
    "ACCOUNT": {
        "navigation": [
            {"title": "Change password", "link": reverse_lazy("account_change_password")},
            {"title": "Authenticator and codes", "link": reverse_lazy("mfa_index")},
        ],
    },
    "BORDER_RADIUS": "12px",
    "COLORS": {
        # The light theme uses the pale green end of this scale, and the dark theme the navy end.
        "base": {
            "50": "#F4F7F4",
            "100": "#EDF6EE",
            "200": "#DCE8DF",
            "300": "#CBD5E1",
            "400": "#94A3B8",
            "500": "#526B5D",
            "600": "#3F5449",
            "700": "#2F3F57",
            "800": "#243247",
            "900": "#131D2E",
            "950": "#0B1220",
        },
        "primary": {
            "50": "#EDF6EE",
            "100": "#D1FAE5",
            "200": "#A7F3D0",
            "300": "#6EE7B7",
            "400": "#34D399",
            "500": "#10A368",
            "600": "#075331",
            "700": "#07472C",
            "800": "#033921",
            "900": "#032417",
            "950": "#02180F",
        },
    },
}

UNFOLD_CONSOLE = {
    **_BRANDING,
    "SITE_TITLE": "Fernpay for employers",
    "SITE_SUBHEADER": "Employer console",
    "DASHBOARD_CALLBACK": "fernpay.console.dashboard.add_dashboard_context",
    "SIDEBAR": {"navigation": "fernpay.console.navigation.get_navigation"},
}

UNFOLD_OPERATIONS = {
    **_BRANDING,
    "SITE_TITLE": "Fernpay operations",
    "SITE_SUBHEADER": "Operations",
    "DASHBOARD_CALLBACK": "fernpay.operations.dashboard.add_dashboard_context",
    "SIDEBAR": {"navigation": "fernpay.operations.navigation.get_navigation"},
}

AUTHENTICATION_BACKENDS = ["allauth.account.auth_backends.AuthenticationBackend"]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
]
LOGIN_URL = "account_login"
LOGOUT_REDIRECT_URL = "account_login"
SESSION_COOKIE_AGE = 12 * 60 * 60

ALLAUTH_TRUSTED_PROXY_COUNT = api.REST_FRAMEWORK["NUM_PROXIES"]

ACCOUNT_ADAPTER = "fernpay.authentication.staff.adapters.AccountAdapter"
ACCOUNT_USER_MODEL_USERNAME_FIELD = None
ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*", "password1*", "password2*"]
ACCOUNT_SESSION_REMEMBER = True
ACCOUNT_LOGIN_ON_PASSWORD_RESET = True
ACCOUNT_RATE_LIMITS = {"login_failed": "10/m/ip,5/15m/key"}
ACCOUNT_EMAIL_NOTIFICATIONS = True
ACCOUNT_EMAIL_SUBJECT_PREFIX = ""
ACCOUNT_EMAIL_UNKNOWN_ACCOUNTS = False
# A password can only be set from a link that was mailed to the address, which verifies it.
ACCOUNT_EMAIL_VERIFICATION = "none"
MFA_ALLOW_UNVERIFIED_EMAIL = True

MFA_ADAPTER = "fernpay.authentication.staff.adapters.MFAAdapter"
MFA_TOTP_ISSUER = "Fernpay"
MFA_TOTP_TOLERANCE = 1
