from dataclasses import dataclass
from datetime import date, timedelta
from functools import partial

from dateutil.relativedelta import MO, relativedelta

from dev.seed.scenario import Scenario, SeedEvent
from fernpay.timeoff.models import LeaveType, TimeOffStatus
from fernpay.timeoff.services.requests import TimeOffDetails, request_time_off
from fernpay.timeoff.services.review import approve_time_off, reject_time_off


@dataclass(frozen=True)
class SampleLeave:
    """`start_offset_days` counts from Monday of the current week."""

    start_offset_days: int
    day_count: int
    leave_type: LeaveType = LeaveType.ANNUAL
    status: TimeOffStatus = TimeOffStatus.APPROVED
    half_day: bool = False
    note: str = ""
    reviewer_note: str = ""


SAMPLE_LEAVE = [
    SampleLeave(-168, 5, note="Family visit in Enugu.", reviewer_note="Enjoy!"),
    SampleLeave(-90, 2, LeaveType.SICK),
    SampleLeave(
        -54,
        3,
        status=TimeOffStatus.REJECTED,
        reviewer_note="That’s launch week. Could you move it?",
    ),
    SampleLeave(0, 1),
    SampleLeave(18, 1, half_day=True, note="Visa appointment in the morning."),
    SampleLeave(42, 4, status=TimeOffStatus.PENDING, note="My sister’s wedding."),
]


def list_events(scenario: Scenario) -> list[SeedEvent]:
    monday = scenario.today + relativedelta(weekday=MO(-1))
    events = []
    for index, sample in enumerate(reversed(SAMPLE_LEAVE)):
        start_date = monday + timedelta(days=sample.start_offset_days)
        request_date = min(start_date, scenario.today - timedelta(days=1 + 10 * index))
        arguments = (scenario, sample, start_date)
        events.append(SeedEvent(request_date, 8, partial(_request_sample, *arguments)))
        if sample.status != TimeOffStatus.PENDING:
            events.append(SeedEvent(request_date, 15, partial(_review_sample, *arguments)))
    return events


def _request_sample(scenario: Scenario, sample: SampleLeave, start_date: date) -> None:
    details = TimeOffDetails(
        leave_type=sample.leave_type,
        start_date=start_date,
        end_date=start_date + timedelta(days=sample.day_count - 1),
        half_day=sample.half_day,
        note=sample.note,
    )
    request_time_off(user=scenario.worker, contract_id=scenario.contract.id, details=details)


def _review_sample(scenario: Scenario, sample: SampleLeave, start_date: date) -> None:
    time_off = scenario.contract.time_off_requests.get(start_date=start_date)
    is_approved = sample.status == TimeOffStatus.APPROVED
    review_time_off = approve_time_off if is_approved else reject_time_off
    review_time_off(
        time_off=time_off,
        submitted_at=time_off.submitted_at,
        reviewer=scenario.employer_admin,
        note=sample.reviewer_note,
    )
