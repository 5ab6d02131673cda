import io
import json
from functools import partial

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management import CommandError, call_command
from django.urls import reverse

from fernpay.authentication.tests.staff import create_staff_client
from fernpay.console.contract_import.parsing import (
    REQUIRED_COLUMNS,
    InvalidRowsError,
    parse_contracts,
)
from fernpay.console.contract_import.services import import_contracts
from fernpay.contracts.services.contracts import resend_invitation
from fernpay.contracts.services.endings import terminate_contract
from fernpay.contracts.tests.factories import EmployerMembershipFactory
from fernpay.core.tests.concurrency import run_concurrently
from fernpay.core.tests.consoles import submit_action
from fernpay.core.tests.spreadsheets import build_workbook

ZOE = "zoe@example.com,Zoë Müller,Designer,ongoing,2027-03-15,4200.50,EUR,monthly"
KEN = "ken@example.com,Ken Sato,Engineer,ongoing,2027-04-01,3000,USD,biweekly"


def build_csv(*rows):
    return "\n".join([",".join(REQUIRED_COLUMNS), *rows]).encode()


def parse_terms(content):
    return list(parse_contracts(io.BytesIO(content)).values())


def import_rows(employer, *rows):
    terms_by_row = parse_contracts(io.BytesIO(build_csv(*rows)))
    import_contracts(employer=employer, terms_by_row=terms_by_row, is_signed_elsewhere=False)


def upload_rows(client, *rows):
    file = SimpleUploadedFile("hires.csv", build_csv(*rows))
    return submit_action(client, reverse("console:contracts_contract_upload_import"), file=file)


@pytest.fixture
def run_command(employer, tmp_path):
    def call_import(*rows, **options):
        path = tmp_path / "hires.csv"
        path.write_bytes(build_csv(*rows))
        output = io.StringIO()
        call_command("import_contracts", path, employer=employer.name, stdout=output, **options)
        return output.getvalue()

    return call_import


def test_european_csv_equals_the_clean_file():
    content = (
        "\ufeffNew hires;;\r\n\r\n"
        "Email;Full Name;ROLE;Type;Start date;Base salary;Pay currency;Pay frequency\r\n"
        "Zoe@Example.com;Zoë Müller;Designer;Ongoing;15/03/2027;4.200,50 €;eur;MONTHLY\r\n"
        ";;;;;;;\r\n"
        "ken@example.com;Ken Sato;Engineer;ongoing;01/04/2027;3.000;usd;Bi-weekly\r\n"
    )

    assert parse_terms(content.encode()) == parse_terms(build_csv(ZOE, KEN))


def test_workbook_equals_the_clean_file():
    row = ["zoe@example.com", "Zoë Müller", "Designer", "ongoing", 46461, 4200.5, "EUR", "monthly"]

    assert parse_terms(build_workbook([REQUIRED_COLUMNS, row])) == parse_terms(build_csv(ZOE))


@pytest.mark.parametrize(
    ("valid_text", "invalid_text", "expected_column"),
    [
        ("ken@example.com", "ken", "email"),
        ("Ken Sato", "", "full_name"),
        ("ongoing", "intern", "type"),
        ("ongoing", "fixed", "end_date"),
        ("2027-04-01", "01/04/2027", "start_date"),
        ("3000", "3.000", "base_salary"),
        ("3000", "-3000", "base_salary"),
        ("3000", "€3000", "base_salary"),
        ("USD", "Dollars", "pay_currency"),
    ],
)
def test_error_names_its_row_and_column(valid_text, invalid_text, expected_column):
    with pytest.raises(InvalidRowsError) as raised:
        parse_terms(build_csv(ZOE, KEN.replace(valid_text, invalid_text)))

    (error,) = raised.value.errors
    assert (error.row_number, error.column) == (3, expected_column)


def test_same_file_twice_adds_nothing(employer):
    import_rows(employer, ZOE, KEN)

    import_rows(employer, ZOE, KEN)

    assert employer.contracts.count() == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_add_each_contract_once(employer):
    run_concurrently([partial(import_rows, employer, ZOE, KEN)] * 4)

    assert employer.contracts.count() == 2


def test_repeated_row_is_refused(employer):
    with pytest.raises(InvalidRowsError):
        import_rows(employer, ZOE, ZOE)


def test_existing_contract_with_another_salary_is_refused(employer):
    import_rows(employer, KEN)

    with pytest.raises(InvalidRowsError):
        import_rows(employer, KEN.replace("3000", "3500"))


def test_contract_whose_address_was_corrected_is_not_added_again(employer):
    import_rows(employer, KEN)
    resend_invitation(contract=employer.contracts.get(), email="ken.sato@example.com")

    with pytest.raises(InvalidRowsError):
        import_rows(employer, KEN)


def test_withdrawn_offer_can_be_imported_with_corrected_pay(employer):
    import_rows(employer, KEN)
    terminate_contract(contract=employer.contracts.get(), note="Wrong salary")

    import_rows(employer, KEN.replace("3000", "3500"))

    assert employer.contracts.latest("created_at").base_salary_minor == 350_000


def test_preview_saves_nothing(console_client, employer):
    preview = console_client.get(upload_rows(console_client, ZOE).url)

    assert "€4,200.50" in preview.text
    assert not employer.contracts.exists()


def test_confirmed_preview_is_imported(console_client, employer):
    submit_action(console_client, upload_rows(console_client, ZOE, KEN).url)

    assert employer.contracts.count() == 2


def test_preview_is_private_to_its_admin(console_client):
    other_client = create_staff_client(EmployerMembershipFactory().staff_user)

    assert other_client.get(upload_rows(console_client, ZOE).url).status_code == 404


def test_ambiguous_date_message_names_both_readings(console_client):
    response = upload_rows(console_client, KEN.replace("2027-04-01", "01/04/2027"))

    assert "1 April 2027 or 4 January 2027" in response.text


def test_command_imports_the_file(run_command):
    assert run_command(ZOE, KEN) == "Imported: 2. Already there: 0.\n"


def test_command_imports_nothing_if_one_row_is_invalid(run_command, employer):
    with pytest.raises(CommandError, match="Row 3, pay_currency"):
        run_command(ZOE, KEN.replace("USD", "US"))

    assert not employer.contracts.exists()


def test_dry_run_prints_the_contracts_without_saving(run_command, employer):
    first_line = run_command(ZOE, dry_run=True).splitlines()[0]

    assert json.loads(first_line)["base_salary_minor"] == 420_050
    assert not employer.contracts.exists()
