import secrets

from django.contrib.auth.hashers import make_password

from dev.accounts import EMPLOYER_ADMIN_EMAIL, OPERATOR_EMAIL
from fernpay.contracts.models import Employer
from fernpay.contracts.services.employers import add_employer_admin
from fernpay.users.models import StaffUser


def create_staff_users(employer: Employer) -> StaffUser:
    """Create the operator and an admin of `employer`, and return the admin."""
    StaffUser.objects.create(email=OPERATOR_EMAIL, full_name="Sam Whitaker", is_operator=True)
    employer_admin = add_employer_admin(
        employer=employer, email=EMPLOYER_ADMIN_EMAIL, full_name="Priya Raman"
    )
    # Nobody knows this password. It makes the logins show as active, and /dev/ signs them in.
    StaffUser.objects.update(password=make_password(secrets.token_urlsafe()))
    return employer_admin
