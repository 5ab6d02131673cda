import pytest
from django.utils import timezone

from dev import push
from fernpay.notifications import expo


@pytest.fixture
def fake_expo(monkeypatch):
    monkeypatch.setattr(expo, "MAX_MESSAGES_PER_SECOND", 1_000_000)
    push.fake_expo.reset()
    yield push.fake_expo
    push.fake_expo.reset()


@pytest.fixture
def advance_clock(time_machine):
    return lambda duration: time_machine.move_to(timezone.now() + duration)
