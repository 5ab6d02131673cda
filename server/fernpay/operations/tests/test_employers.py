import uuid

from django.urls import reverse

from fernpay.contracts.models import Employer
from fernpay.core.tests.consoles import submit_action
from fernpay.users.tests.factories import StaffUserFactory


def add_employer(client):
    return submit_action(
        client,
        reverse("operations:contracts_employer_add_employer"),
        name="Globex",
        pay_anchor_date="2027-01-04",
        full_name="Jo Park",
        email="jo@globex.example",
    )


def test_admin_of_a_new_employer_is_invited_by_email(
    operator_client, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        add_employer(operator_client)

    (message,) = mailoutbox
    assert message.to == ["jo@globex.example"]
    assert "payroll for Globex" in message.body


def test_refused_admin_leaves_no_employer(operator_client):
    StaffUserFactory(email="jo@globex.example")

    add_employer(operator_client)

    assert not Employer.objects.exists()


def test_deposit_submitted_twice_is_credited_once(operator_client, employer):
    url = reverse("operations:contracts_employer_add_deposit", args=[employer.id])
    values = {"amount_cents": "$12,500", "reference": "NW-7", "idempotency_key": uuid.uuid4()}

    responses = [operator_client.post(url, values) for _ in range(2)]

    assert [response.status_code for response in responses] == [302, 302]
    assert Employer.objects.get().funding_account.balance_cents == 1_250_000
