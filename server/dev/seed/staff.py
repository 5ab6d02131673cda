from dev.accounts import EMPLOYER_ADMIN_EMAIL, OPERATOR_EMAIL
from fernpay.contracts.models import Employer
from fernpay.contracts.services.employers import add_employer_admin
from fernpay.users.models import StaffUser


def create_staff_users(employer: Employer) -> StaffUser:
    """Create the operator and an admin of `employer`, and return the admin."""
    StaffUser.objects.create(email=OPERATOR_EMAIL, full_name="Sam Whitaker", is_operator=True)
    return add_employer_admin(
        employer=employer, email=EMPLOYER_ADMIN_EMAIL, full_name="Priya Raman"
    )
