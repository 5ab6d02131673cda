"""Branding and staff sign-in of the employer console and the operator console."""

from typing import Any

_BRANDING: dict[str, Any] = {
    "SITE_HEADER": "Fernpay",
    "SITE_URL": None,
    "SITE_ICON": "/static/core/icon.svg",
    "SITE_FAVICONS": [{"rel": "icon", "type": "image/svg+xml", "href": "/static/core/icon.svg"}],
    "SHOW_HISTORY": False,
    "BORDER_RADIUS": "10px",
    "COLORS": {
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
