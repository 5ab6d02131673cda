import pytest

from dev.providers import paypal as fake_paypal
from dev.providers import wise as fake_wise
from dev.providers.server import serve_provider
from fernpay.withdrawals.providers.paypal import fetch_access_token
from fernpay.withdrawals.tests.factories import withdraw_funds


@pytest.fixture
def paypal(settings):
    provider = fake_paypal.FakePayPal()
    fetch_access_token.cache_clear()
    with serve_provider(provider) as url:
        settings.PAYOUT_PROVIDERS = {"paypal": "paypal"}
        settings.PAYPAL_API_URL = url
        settings.PAYPAL_CLIENT_ID = fake_paypal.CLIENT_ID
        settings.PAYPAL_CLIENT_SECRET = fake_paypal.CLIENT_SECRET
        yield provider


@pytest.fixture
def wise(settings):
    provider = fake_wise.FakeWise()
    with serve_provider(provider) as url:
        settings.PAYOUT_PROVIDERS = {"wise": "wise", "bank": "wise"}
        settings.WISE_API_URL = url
        settings.WISE_API_TOKEN = fake_wise.API_TOKEN
        settings.WISE_PROFILE_ID = fake_wise.PROFILE_ID
        yield provider


@pytest.fixture(params=["paypal", "wise"])
def provider_name(request):
    return request.param


@pytest.fixture
def provider(request, provider_name):
    return request.getfixturevalue(provider_name)


@pytest.fixture
def payout(worker, provider, provider_name):
    """A payout of $100 that waits to be submitted to `provider`."""
    return withdraw_funds(worker, type=provider_name)


@pytest.fixture
def drop_first_task_message(monkeypatch):
    """Leave a confirmed withdrawal to the periodic tasks, as an unavailable broker would."""
    monkeypatch.setattr(
        "fernpay.withdrawals.services.withdrawals.enqueue_on_commit", lambda *args: None
    )
