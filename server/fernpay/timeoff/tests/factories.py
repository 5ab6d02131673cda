from datetime import date
from decimal import Decimal

import factory
from factory.django import DjangoModelFactory

from fernpay.contracts.tests.factories import ContractFactory
from fernpay.core.dates import count_working_days
from fernpay.timeoff.models import LeaveType, TimeOffRequest, TimeOffStatus


class TimeOffRequestFactory(DjangoModelFactory):
    """Pending annual leave of one day. `days` follows the dates."""

    class Meta:
        model = TimeOffRequest

    contract = factory.SubFactory(ContractFactory)
    leave_type = LeaveType.ANNUAL
    status = TimeOffStatus.PENDING
    start_date = date(2027, 3, 9)
    end_date = factory.SelfAttribute("start_date")
    half_day = False

    @factory.lazy_attribute
    def days(self):
        if self.half_day:
            return Decimal("0.5")
        return Decimal(count_working_days(self.start_date, self.end_date))
