from datetime import timedelta
from decimal import Decimal

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.urls import reverse
from django.utils import timezone
from pytest_django.asserts import assertContains, assertNotContains

from fernpay.core.tests.consoles import submit_action
from fernpay.fx.models import FxRate, HeldRate
from fernpay.fx.services import find_rate
from fernpay.fx.tests.factories import receive_rates, set_rates

RATES_URL = "/operations/fx/fxrate/"


def import_euro_rate(client):
    file = SimpleUploadedFile("rates.csv", b"currency,rate\nEUR,0.92\n")
    submit_action(client, reverse("operations:fx_fxrate_import_rates"), file=file)


def hold_rate(rate):
    set_rates(NGN="1000")
    receive_rates(NGN=rate)
    return HeldRate.objects.get()


def get_held_rate_url(held_rate, page):
    return reverse(f"operations:fx_heldrate_{page}", args=[held_rate.id])


def test_import_stores_the_uploaded_rates(operator_client):
    import_euro_rate(operator_client)

    assert find_rate("EUR") == Decimal("0.92")


@pytest.mark.parametrize(
    ("age_hours", "expected_text"), [(19, "EUR go stale in"), (25, "EUR are stale")]
)
def test_list_warns_about_old_rates(operator_client, age_hours, expected_text):
    set_rates(EUR="0.92")
    FxRate.objects.update(fetched_at=timezone.now() - timedelta(hours=age_hours))

    assertContains(operator_client.get(RATES_URL), expected_text)


def test_held_list_shows_the_change(operator_client):
    hold_rate("1500")

    assertContains(operator_client.get(reverse("operations:fx_heldrate_changelist")), "+50.0%")


def test_confirm_starts_using_the_held_rate(operator_client):
    url = get_held_rate_url(hold_rate("1500"), "confirm_rate")

    operator_client.post(url, operator_client.get(url).context["form"].initial)

    assert find_rate("NGN") == 1500


def test_rate_of_zero_offers_no_confirmation(operator_client):
    response = operator_client.get(get_held_rate_url(hold_rate("0"), "change"))

    assertNotContains(response, "Confirm rate")


def test_discard_keeps_the_previous_rate(operator_client):
    url = get_held_rate_url(hold_rate("1500"), "discard_rate")

    submit_action(operator_client, url)

    assert (find_rate("NGN"), HeldRate.objects.count()) == (1000, 0)


def test_employer_admin_cannot_import_rates(console_client):
    import_euro_rate(console_client)

    assert find_rate("EUR") is None
