from django.urls import reverse

from fernpay.contracts.tests.factories import EmployerMembershipFactory
from fernpay.core.tests.consoles import submit_action
from fernpay.users.models import StaffUser


def remove_access(client, staff_user_id):
    url = reverse("console:users_staffuser_remove_access", args=[staff_user_id])
    submit_action(client, url)
    return StaffUser.objects.get(id=staff_user_id)


def test_invited_admin_joins_the_same_employer(console_client, employer):
    url = reverse("console:users_staffuser_invite_member")

    submit_action(console_client, url, full_name="Jo Park", email="jo@example.com")

    assert StaffUser.objects.get(email="jo@example.com").membership.employer == employer


def test_admin_removes_a_colleague(console_client, employer):
    membership = EmployerMembershipFactory(employer=employer)

    assert not remove_access(console_client, membership.staff_user_id).is_active


def test_admin_cannot_remove_their_own_access(console_client, employer):
    assert remove_access(console_client, employer.memberships.get().staff_user_id).is_active


def test_list_cannot_be_filtered_by_password_hash(console_client):
    url = reverse("console:users_staffuser_changelist", query={"password__startswith": "p"})

    assert console_client.get(url).status_code == 400
