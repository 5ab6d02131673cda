import uuid
from datetime import date

import pytest
from django.contrib.admin.models import LogEntry
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.urls import reverse

from fernpay.contracts.models import ContractStatus
from fernpay.contracts.tests.factories import AllowanceFactory, ContractFactory
from fernpay.core.tests.consoles import submit_action
from fernpay.payroll.services.one_off_payments import add_milestone
from fernpay.payroll.tests.runs import APRIL, MARCH, run_payroll

TERMS = {
    "full_name": "Zoë Müller",
    "email": "Zoe@Example.com",
    "role": "Designer",
    "type": "ongoing",
    "start_date": "2027-03-15",
    "base_salary": "4,200.50",
    "pay_currency": "EUR",
    "pay_frequency": "monthly",
    "annual_leave_days": "25",
}


def get_url(name, *args):
    return reverse(f"console:contracts_contract_{name}", args=args)


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(date(2027, 3, 10))


@pytest.fixture
def contract(employer):
    return ContractFactory(employer=employer)


def test_new_contract_awaits_a_signature(console_client, employer):
    submit_action(console_client, get_url("add_contract"), **TERMS)

    stored_values = employer.contracts.values_list("email", "base_salary_minor", "status").get()
    assert stored_values == ("zoe@example.com", 420_050, ContractStatus.PENDING_SIGNATURE)


def test_contract_signed_elsewhere_is_active(console_client, employer):
    submit_action(console_client, get_url("add_contract"), **TERMS, is_signed_elsewhere="on")

    assert employer.contracts.get().status == ContractStatus.ACTIVE


def test_form_submitted_twice_adds_one_contract(console_client, employer):
    values = TERMS | {"idempotency_key": uuid.uuid4()}

    for _ in range(2):
        console_client.post(get_url("add_contract"), values)

    assert employer.contracts.count() == 1


def test_same_person_entered_twice_is_refused(console_client):
    submit_action(console_client, get_url("add_contract"), **TERMS)

    response = submit_action(console_client, get_url("add_contract"), **TERMS)

    assert "zoe@example.com already has a contract as Designer" in response.text


@pytest.mark.parametrize("day_count", ["-1", "20.25", "263", "1e999"])
def test_invalid_annual_leave_is_shown_on_its_field(console_client, day_count):
    values = TERMS | {"annual_leave_days": day_count}

    response = submit_action(console_client, get_url("add_contract"), **values)

    assert list(response.context["form"].errors) == ["annual_leave_days"]


def test_violated_rule_is_shown_on_its_field(console_client):
    response = submit_action(console_client, get_url("add_contract"), **TERMS | {"type": "fixed"})

    assert response.context["form"].errors == {"end_date": ["A fixed term needs an end date."]}


def test_action_is_listed_in_the_audit_log(console_client):
    submit_action(console_client, get_url("add_contract"), **TERMS)

    expected_message = "Added an offer for Zoë Müller and invited zoe@example.com."
    assert LogEntry.objects.get().change_message == expected_message


def test_salary_changes_from_the_chosen_period(console_client, contract):
    url = get_url("change_salary", contract.id)

    submit_action(console_client, url, amount="3500", start_date=APRIL)

    change = contract.salary_changes.get()
    assert (change.effective_date, change.base_salary_minor) == (APRIL, 350_000)


def test_paid_period_is_not_offered_for_a_salary_change(console_client, contract):
    run_payroll(contract.employer, MARCH)

    form = console_client.get(get_url("change_salary", contract.id)).context["form"]

    assert form.fields["start_date"].choices[0][0] == "2027-04-01"


def test_allowance_is_in_the_pay_currency(console_client, employer):
    contract = ContractFactory(employer=employer, pay_currency="JPY")
    values = {"name": "Rail", "amount": "12,000", "frequency": "monthly", "start_date": MARCH}

    submit_action(console_client, get_url("add_allowance", contract.id), **values)

    assert contract.allowances.get().amount_minor == 12_000


def test_allowance_gets_a_last_day(console_client, contract):
    url = get_url("end_allowance", contract.id, AllowanceFactory(contract=contract).id)

    submit_action(console_client, url, end_date=APRIL)

    assert contract.allowances.get().end_date == APRIL


def test_deduction_is_a_negative_adjustment(console_client, contract):
    url = get_url("add_adjustment", contract.id)

    submit_action(console_client, url, description="Overpaid", amount="40", is_deduction="on")

    assert contract.one_off_payments.get().amount_minor == -4000


def test_unpaid_milestone_can_be_removed(console_client, contract):
    payment = add_milestone(contract=contract, description="Logo", amount_minor=50_000)

    submit_action(console_client, get_url("remove_payment", contract.id, payment.id))

    assert not contract.one_off_payments.exists()


def test_contract_gets_a_last_day(console_client, employer, contract):
    submit_action(console_client, get_url("end_contract", contract.id), end_date=APRIL)

    assert employer.contracts.get().end_date == APRIL


def test_termination_closes_the_contract(console_client, employer, contract):
    submit_action(console_client, get_url("terminate_contract", contract.id), note="Role closed")

    assert employer.contracts.get().status == ContractStatus.TERMINATED


def test_invitation_goes_to_a_corrected_address(console_client, employer):
    contract = ContractFactory(employer=employer, user=None, email="zeo@example.com")

    submit_action(console_client, get_url("resend_invitation", contract.id), email="z@example.com")

    assert employer.contracts.get().email == "z@example.com"


def test_upload_that_is_not_a_pdf_is_refused(console_client, contract):
    url = get_url("upload_document", contract.id)

    response = submit_action(console_client, url, document=SimpleUploadedFile("a.pdf", b"text"))

    assert list(response.context["form"].errors) == ["document"]


def test_markup_in_a_name_stays_text(console_client, employer):
    contract = ContractFactory(employer=employer, full_name="<blink>Zoë</blink>")

    responses = map(console_client.get, [get_url("changelist"), get_url("change", contract.id)])

    assert ["<blink>" in response.text for response in responses] == [False, False]


def test_list_query_count_is_constant(console_client, contract, django_assert_num_queries):
    with CaptureQueriesContext(connection) as queries:
        console_client.get(get_url("changelist"))
    expected_query_count = len(queries)
    ContractFactory.create_batch(5, employer=contract.employer)

    with django_assert_num_queries(expected_query_count):
        console_client.get(get_url("changelist"))
