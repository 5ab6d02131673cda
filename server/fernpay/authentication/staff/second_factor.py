"""A console opens only to a session that has itself presented a second factor.

django-allauth asks for a code only once an authenticator exists, so its login is not enough.
"""

import time
from collections.abc import Callable
from functools import wraps
from typing import Any, cast

from allauth.mfa import signals
from allauth.mfa.models import Authenticator
from allauth.mfa.utils import is_mfa_enabled
from django.contrib.auth.views import redirect_to_login
from django.contrib.sessions.backends.base import SessionBase
from django.dispatch import receiver
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse

from fernpay.users.models import StaffUser

# Django flushes the session when its user changes, so the value belongs to the current user.
SESSION_KEY = "second_factor_timestamp"
RECENT_CODE_SECONDS = 300

View = Callable[..., HttpResponse]


def record_second_factor(session: SessionBase) -> None:
    session[SESSION_KEY] = time.time()


def has_second_factor(request: HttpRequest) -> bool:
    return request.user.is_active and SESSION_KEY in request.session


def has_recent_second_factor(request: HttpRequest) -> bool:
    timestamp: float = request.session.get(SESSION_KEY, 0)
    return time.time() - timestamp < RECENT_CODE_SECONDS


def get_console_url(request: HttpRequest) -> str:
    is_operator = cast(StaffUser, request.user).is_operator
    return reverse("operations:index" if is_operator else "console:index")


def redirect_to_next_step(request: HttpRequest, next_url: str) -> HttpResponse:
    """Redirect a session without a second factor to the sign-in step that it lacks."""
    if not request.user.is_authenticated:
        return redirect_to_login(next_url)
    if is_mfa_enabled(request.user, [Authenticator.Type.TOTP]):
        return redirect_to_login(next_url, "mfa_reauthenticate")
    return redirect("mfa_activate_totp")


def require_second_factor(view: View) -> View:
    @wraps(view)
    def wrapper(request: HttpRequest) -> HttpResponse:
        if has_second_factor(request):
            return view(request)
        return redirect_to_next_step(request, request.get_full_path())

    return wrapper


@receiver([signals.authenticator_added, signals.authenticator_used])
def handle_accepted_code(request: HttpRequest, **kwargs: Any) -> None:
    record_second_factor(request.session)


@receiver(signals.authenticator_removed)
def handle_removed_authenticator(request: HttpRequest, **kwargs: Any) -> None:
    request.session.pop(SESSION_KEY, None)
