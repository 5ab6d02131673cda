from datetime import date

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from fernpay.console.tests.reviews import post_review
from fernpay.core.tests.consoles import submit_action
from fernpay.timeoff.balances import get_entitled_days
from fernpay.timeoff.models import TimeOffRequest, TimeOffStatus
from fernpay.timeoff.tests.factories import TimeOffRequestFactory

REQUESTS_URL = "/console/timeoff/timeoffrequest/"
MONTH_URL = f"{REQUESTS_URL}month/"
BALANCES_URL = "/console/timeoff/leavecontract/"


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to("2027-03-01T12:00Z")


@pytest.fixture
def time_off(employer):
    return TimeOffRequestFactory(
        contract__employer=employer, start_date=date(2027, 3, 26), end_date=date(2027, 4, 1)
    )


def post_entitlement(client, contract, days):
    return submit_action(client, f"{BALANCES_URL}{contract.id}/entitlement/", year=2027, days=days)


@pytest.mark.parametrize(
    ("decision", "expected_status"), [("approve", "approved"), ("reject", "rejected")]
)
def test_decision_is_stored_with_its_note(console_client, time_off, decision, expected_status):
    url = f"{REQUESTS_URL}{time_off.id}/change/"

    post_review(console_client, url, time_off, decision, note="Noted.")

    assert (time_off.status, time_off.reviewer_note) == (expected_status, "Noted.")


def test_review_page_names_only_colleagues_who_are_also_away(console_client, time_off, employer):
    day = time_off.start_date
    TimeOffRequestFactory(contract__employer=employer, contract__full_name="Ines", start_date=day)
    TimeOffRequestFactory(contract__full_name="Kenji", start_date=day)

    page = console_client.get(f"{REQUESTS_URL}{time_off.id}/change/").text

    assert ("Ines" in page, "Kenji" in page) == (True, False)


def test_approved_leave_can_be_revoked(console_client, time_off):
    TimeOffRequest.objects.update(status=TimeOffStatus.APPROVED)

    submit_action(console_client, f"{REQUESTS_URL}{time_off.id}/revoke/", note="Moved to May.")

    assert TimeOffRequest.objects.get().status == TimeOffStatus.CANCELLED


@pytest.mark.parametrize("view_path", ["change", "revoke"])
def test_request_of_another_employer_is_not_found(console_client, view_path):
    time_off = TimeOffRequestFactory(status=TimeOffStatus.APPROVED)

    assert console_client.post(f"{REQUESTS_URL}{time_off.id}/{view_path}/").status_code == 404


def test_month_view_marks_the_working_days_of_leave(console_client, time_off):
    [(_, cells)] = console_client.get(MONTH_URL, {"month": "2027-03"}).context["rows"]

    assert [cell.day.day for cell in cells if cell.time_off] == [26, 29, 30, 31]


def test_month_view_omits_other_employers(console_client):
    TimeOffRequestFactory()

    assert console_client.get(MONTH_URL).context["rows"] == []


@pytest.mark.parametrize("month", ["March", "0001-01", "9999-12"])
def test_invalid_month_shows_the_current_month(console_client, month):
    assert console_client.get(MONTH_URL, {"month": month}).context["month"] == date(2027, 3, 1)


def test_balances_show_the_remaining_days(console_client, time_off):
    assert "15 days" in console_client.get(BALANCES_URL).text


def test_entitlement_is_stored(console_client, time_off):
    post_entitlement(console_client, time_off.contract, "22.5")

    assert get_entitled_days(contract=time_off.contract, year=2027) == 22.5


def test_entitlement_of_another_employer_is_not_found(console_client):
    assert post_entitlement(console_client, TimeOffRequestFactory().contract, 30).status_code == 404


@pytest.mark.parametrize("url", [REQUESTS_URL, MONTH_URL, BALANCES_URL])
def test_query_count_is_constant(console_client, time_off, django_assert_max_num_queries, url):
    with CaptureQueriesContext(connection) as single_row_queries:
        console_client.get(url)
    TimeOffRequestFactory.create_batch(3, contract__employer=time_off.contract.employer)

    with django_assert_max_num_queries(len(single_row_queries)):
        console_client.get(url)
