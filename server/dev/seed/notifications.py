from datetime import timedelta

from dev.seed.scenario import Scenario, SeedEvent
from fernpay.notifications.services import mark_read

UNREAD_PERIOD = timedelta(days=2)


def list_events(scenario: Scenario) -> list[SeedEvent]:
    def read_notifications() -> None:
        if newest := scenario.worker.notifications.order_by("created_at").last():
            mark_read(notification=newest, include_older=True)

    return [SeedEvent(scenario.today - UNREAD_PERIOD, 23, read_notifications)]
