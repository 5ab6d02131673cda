from django.test import Client

from fernpay.authentication.staff.second_factor import record_second_factor
from fernpay.users.models import StaffUser


def create_staff_client(staff_user: StaffUser) -> Client:
    """Return a client in the state that a password and a correct code leave it in."""
    client = Client()
    client.force_login(staff_user)
    session = client.session
    record_second_factor(session)
    session.save()
    return client
