"""Branding and staff sign-in of the employer console and the operator console."""

from typing import Any

from django.templatetags.static import static
from django.utils.functional import lazy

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
    "SIDEBAR": {"navigation": "fernpay.console.navigation.get_navigation"},
}

UNFOLD_OPERATIONS = {
    **_BRANDING,
    "SITE_TITLE": "Fernpay operations",
    "SITE_SUBHEADER": "Operations",
    "SIDEBAR": {"navigation": "fernpay.operations.navigation.get_navigation"},
}

ACCOUNT_USER_MODEL_USERNAME_FIELD = None
ACCOUNT_LOGIN_METHODS = {"email"}
ACCOUNT_SIGNUP_FIELDS = ["email*", "password1*", "password2*"]
