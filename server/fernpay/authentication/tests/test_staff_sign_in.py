import base64
import io
import re
import time
from datetime import timedelta

import pytest
import time_machine
from allauth.mfa.models import Authenticator
from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA1
from cryptography.hazmat.primitives.twofactor.totp import TOTP
from django.core.management import CommandError, call_command
from django.test import Client
from django.urls import reverse
from django.utils import timezone

from fernpay.authentication.staff import services
from fernpay.authentication.tests.staff import create_staff_client
from fernpay.contracts.tests.factories import EmployerMembershipFactory
from fernpay.core.consoles.authenticators import reencrypt_authenticators

PASSWORD = "correct horse battery staple"

pytestmark = pytest.mark.django_db


def generate_code(secret):
    return TOTP(base64.b32decode(secret), 6, SHA1(), 30).generate(time.time()).decode()


def get_final_view_name(client, url="/console/"):
    return client.get(url, follow=True).resolver_match.view_name


def submit_password(client, staff_user, password=PASSWORD):
    return client.post(reverse("account_login"), {"login": staff_user.email, "password": password})


def submit_code(client, code):
    return client.post(reverse("mfa_authenticate"), {"code": code})


def set_password(client, url, password=PASSWORD):
    form_url = client.get(url).url
    return client.post(form_url, {"password1": password, "password2": password})


def enroll_authenticator(client):
    secret = client.get(reverse("mfa_activate_totp")).context["form"].secret
    client.post(reverse("mfa_activate_totp"), {"code": generate_code(secret)})
    return secret


@pytest.fixture
def staff_user():
    staff_user = EmployerMembershipFactory().staff_user
    staff_user.set_password(PASSWORD)
    staff_user.save()
    return staff_user


@pytest.fixture
def secret(staff_user):
    client = Client()
    submit_password(client, staff_user)
    return enroll_authenticator(client)


def test_password_and_code_open_the_console(client, staff_user, secret):
    submit_password(client, staff_user)
    submit_code(client, generate_code(secret))

    assert get_final_view_name(client) == "console:index"


def test_password_without_code_does_not_open_the_console(client, staff_user, secret):
    submit_password(client, staff_user)

    assert get_final_view_name(client) == "mfa_authenticate"


def test_login_without_authenticator_must_enroll_one(client, staff_user):
    submit_password(client, staff_user)

    assert get_final_view_name(client) == "mfa_activate_totp"


@pytest.mark.parametrize(
    "url", ["/console/", "/accounts/2fa/codes/", "/accounts/2fa/totp/deactivate/"]
)
def test_session_from_before_enrollment_needs_a_code(client, staff_user, secret, url):
    client.force_login(staff_user)

    assert get_final_view_name(client, url) == "mfa_reauthenticate"


@pytest.mark.parametrize("url", ["/console/login/", "/operations/login/"])
def test_admin_login_route_accepts_no_credentials(client, staff_user, url):
    client.post(url, {"username": staff_user.email, "password": PASSWORD})

    assert get_final_view_name(client) == "account_login"


def test_disconnected_authenticator_must_be_replaced(client, staff_user, secret):
    submit_password(client, staff_user)
    submit_code(client, generate_code(secret))

    client.post(reverse("mfa_deactivate_totp"))

    assert get_final_view_name(client) == "mfa_activate_totp"


def test_code_works_once(client, staff_user, secret):
    code = generate_code(secret)
    for each_client in (Client(), client):
        submit_password(each_client, staff_user)
        response = submit_code(each_client, code)

    assert "Incorrect code" in response.text


def test_five_wrong_passwords_lock_the_login(client, staff_user):
    for _ in range(5):
        submit_password(client, staff_user, "wrong")

    assert "Too many wrong attempts" in submit_password(client, staff_user).text


def test_five_wrong_codes_lock_the_login(client, staff_user, secret):
    submit_password(client, staff_user)
    for _ in range(5):
        submit_code(client, "wrong")

    assert "Too many wrong attempts" in submit_code(client, generate_code(secret)).text


def test_totp_secret_is_stored_encrypted(secret):
    assert secret not in str(Authenticator.objects.get(type=Authenticator.Type.TOTP).data)


def test_code_is_accepted_after_key_rotation(client, settings, staff_user, secret):
    new_key = Fernet.generate_key()
    settings.ENCRYPTION_KEYS = [new_key, *settings.ENCRYPTION_KEYS]
    reencrypt_authenticators()
    settings.ENCRYPTION_KEYS = [new_key]

    submit_password(client, staff_user)
    submit_code(client, generate_code(secret))

    assert get_final_view_name(client, "/accounts/2fa/codes/") == "mfa_view_recovery_codes"


def test_password_reset_still_asks_for_the_code(client, mailoutbox, staff_user, secret):
    client.post(reverse("account_reset_password"), {"email": staff_user.email})

    response = set_password(client, re.search(r"http\S+", mailoutbox[-1].body)[0])

    assert response.url == reverse("mfa_authenticate")


def test_short_password_is_refused(client, staff_user):
    response = set_password(client, services.build_invitation_url(staff_user=staff_user), "x7!kq")

    assert "too short" in response.text


def test_invitation_link_works_once(client, staff_user):
    url = services.build_invitation_url(staff_user=staff_user)
    set_password(Client(), url)

    assert "This link no longer works" in client.get(url).text


def test_invitation_link_expires_after_three_days(client, staff_user):
    url = services.build_invitation_url(staff_user=staff_user)

    with time_machine.travel(timezone.now() + timedelta(days=3, minutes=1)):
        assert "This link no longer works" in client.get(url).text


@pytest.mark.parametrize("service", [services.reset_access, services.remove_access])
def test_change_of_access_ends_open_sessions(staff_user, service):
    client = create_staff_client(staff_user)

    service(staff_user=staff_user)

    assert get_final_view_name(client) == "account_login"


def test_sign_up_has_no_route(client):
    assert client.get("/accounts/signup/").status_code == 404


def test_employer_admin_cannot_open_the_operator_console(console_client):
    assert get_final_view_name(console_client, "/operations/") == "console:index"


def test_operator_cannot_open_the_employer_console(operator_client):
    assert get_final_view_name(operator_client, "/console/") == "operations:index"


@pytest.mark.django_db(transaction=True)
def test_create_operator_prints_a_link_that_sets_up_the_login(client):
    output = io.StringIO()
    call_command("create_operator", "Sam@Fernpay.example", name="Sam Whitaker", stdout=output)

    set_password(client, output.getvalue().strip())
    enroll_authenticator(client)

    assert get_final_view_name(client, "/operations/") == "operations:index"


def test_create_operator_does_not_promote_an_employer_admin(staff_user):
    with pytest.raises(CommandError, match="already has a login"):
        call_command("create_operator", staff_user.email, name="Priya Raman")
