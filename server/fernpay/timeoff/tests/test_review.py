from datetime import date

import pytest

from fernpay.core.tests.assertions import raises_domain_error
from fernpay.timeoff.balances import compute_remaining_days
from fernpay.timeoff.services.requests import cancel_time_off, update_time_off
from fernpay.timeoff.services.review import approve_time_off, reject_time_off, revoke_time_off
from fernpay.timeoff.tests.factories import TimeOffRequestFactory
from fernpay.users.tests.factories import StaffUserFactory


@pytest.fixture
def time_off(contract):
    return TimeOffRequestFactory(contract=contract)


@pytest.fixture
def review(time_off):
    return {
        "time_off": time_off,
        "submitted_at": time_off.submitted_at,
        "reviewer": StaffUserFactory(),
    }


def test_approval_notifies_the_worker(review, time_off, worker):
    approve_time_off(**review)

    notification = worker.notifications.get()
    assert (notification.title, notification.link) == (
        "Time off approved",
        f"time-off/{time_off.id}",
    )


def test_rejection_requires_a_note(review):
    with raises_domain_error("note_required"):
        reject_time_off(**review, note="")


def test_worker_sees_the_note_of_a_rejection(api_client, review, time_off):
    reject_time_off(**review, note="Launch week.")

    assert api_client.get(f"/timeoff/{time_off.id}").json()["reviewerNote"] == "Launch week."


def test_cancelled_request_cannot_be_approved(review, time_off):
    cancel_time_off(time_off=time_off)

    with raises_domain_error("time_off_not_pending"):
        approve_time_off(**review)


def test_approval_is_refused_after_an_edit(review, time_off, worker):
    update_time_off(user=worker, time_off=time_off, changes={"end_date": date(2027, 3, 19)})

    with raises_domain_error("time_off_changed"):
        approve_time_off(**review)


def test_revoking_restores_the_days(review, time_off, contract):
    approve_time_off(**review)

    revoke_time_off(time_off=time_off, reviewer=review["reviewer"], note="Moved to April.")

    assert compute_remaining_days(contract=contract, year=2027) == 20


def test_revocation_requires_a_note(review, time_off):
    approve_time_off(**review)

    with raises_domain_error("note_required"):
        revoke_time_off(time_off=time_off, reviewer=review["reviewer"], note=" ")


def test_pending_request_cannot_be_revoked(time_off):
    with raises_domain_error("time_off_not_approved"):
        revoke_time_off(time_off=time_off, reviewer=StaffUserFactory(), note="Moved to April.")
