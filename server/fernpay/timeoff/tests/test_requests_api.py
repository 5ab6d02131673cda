from datetime import date

import pytest
from django.db import IntegrityError

from fernpay.contracts.tests.factories import ContractFactory
from fernpay.timeoff.models import TimeOffRequest, TimeOffStatus
from fernpay.timeoff.tests.factories import TimeOffRequestFactory

pytestmark = pytest.mark.usefixtures("contract")


@pytest.fixture
def pending_request(contract):
    return TimeOffRequestFactory(
        contract=contract, start_date=date(2027, 3, 9), end_date=date(2027, 3, 11)
    )


def test_request_counts_working_days(post_time_off):
    time_off = post_time_off("2027-03-05", "2027-03-09").json()

    assert (time_off["status"], time_off["days"]) == ("pending", 3)


def test_half_day_counts_as_half(post_time_off):
    assert post_time_off("2027-03-05", "2027-03-05", halfDay=True).json()["days"] == 0.5


def test_past_dates_within_the_contract_are_allowed(post_time_off):
    assert post_time_off("2027-01-04", "2027-01-05").status_code == 201


@pytest.mark.parametrize(
    ("start_date", "end_date", "half_day", "expected_code"),
    [
        ("2027-03-09", "2027-03-08", False, "end_before_start"),
        ("2027-03-08", "2027-03-09", True, "half_day_range"),
        ("2027-03-06", "2027-03-07", False, "no_working_days"),
        ("2027-03-06", "2027-03-06", True, "no_working_days"),
        ("2024-12-31", "2025-01-02", False, "outside_contract"),
        ("2027-03-08", "2028-03-08", False, "range_too_long"),
        ("9999-12-30", "9999-12-31", False, "too_far_ahead"),
    ],
)
def test_invalid_dates_are_refused(post_time_off, start_date, end_date, half_day, expected_code):
    assert post_time_off(start_date, end_date, halfDay=half_day).json()["code"] == expected_code


def test_dates_after_the_contract_are_refused(post_time_off, contract):
    contract.end_date = date(2027, 3, 8)
    contract.save()

    assert post_time_off("2027-03-08", "2027-03-09").json()["code"] == "outside_contract"


@pytest.mark.parametrize(
    ("start_date", "end_date"),
    [("2027-03-10", "2027-03-10"), ("2027-03-08", "2027-03-12"), ("2027-03-11", "2027-03-12")],
)
def test_overlap_names_the_other_request(post_time_off, pending_request, start_date, end_date):
    assert post_time_off(start_date, end_date, leaveType="sick").json()["reason"] == (
        "This overlaps your pending annual leave, 9 March 2027 to 11 March 2027."
    )


def test_dates_of_a_cancelled_request_are_allowed(api_client, post_time_off, pending_request):
    api_client.delete(f"/timeoff/{pending_request.id}")

    assert post_time_off("2027-03-08", "2027-03-12").status_code == 201


def test_overlap_is_per_contract(post_time_off, pending_request, worker):
    second_contract = ContractFactory(user=worker)

    response = post_time_off("2027-03-10", "2027-03-10", contractId=second_contract.id)

    assert response.status_code == 201


def test_database_refuses_an_overlap(pending_request):
    with pytest.raises(IntegrityError, match="time_off_no_overlap"):
        TimeOffRequestFactory(contract=pending_request.contract, start_date=date(2027, 3, 11))


def test_retry_returns_the_first_request(api_client, post_time_off):
    headers = api_client.build_headers()
    first_response = post_time_off("2027-03-08", "2027-03-09", headers)

    assert post_time_off("2027-03-08", "2027-03-09", headers).json() == first_response.json()


def test_editing_a_pending_request_recounts_its_days(api_client, pending_request):
    response = api_client.patch(f"/timeoff/{pending_request.id}", {"endDate": "2027-03-15"})

    assert response.json()["days"] == 5


def test_repeated_cancellation_succeeds(api_client, pending_request):
    api_client.delete(f"/timeoff/{pending_request.id}")

    assert api_client.delete(f"/timeoff/{pending_request.id}").json()["status"] == "cancelled"


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_approved_request_is_read_only(api_client, pending_request, method):
    TimeOffRequest.objects.update(status=TimeOffStatus.APPROVED)

    response = getattr(api_client, method)(f"/timeoff/{pending_request.id}")

    assert response.json()["code"] == "time_off_not_pending"


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_request_of_another_worker_is_not_found(api_client, method):
    response = getattr(api_client, method)(f"/timeoff/{TimeOffRequestFactory().id}")

    assert response.status_code == 404


def test_list_has_the_workers_requests_with_the_latest_first(api_client, pending_request):
    TimeOffRequestFactory(contract=pending_request.contract, start_date=date(2027, 2, 1))
    TimeOffRequestFactory()

    results = api_client.get("/timeoff").json()["results"]

    assert [time_off["startDate"] for time_off in results] == ["2027-03-09", "2027-02-01"]


@pytest.mark.parametrize(("path", "expected_count"), [("/timeoff", 3), ("/timeoff/balances", 4)])
def test_query_count_is_constant(
    api_client, worker, django_assert_num_queries, path, expected_count
):
    TimeOffRequestFactory.create_batch(3, contract__user=worker)

    with django_assert_num_queries(expected_count):
        api_client.get(path)
