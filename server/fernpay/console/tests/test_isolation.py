"""Walks the console as another employer's admin. New pages are found through the URL conf."""

import itertools
import re

import pytest
from django.apps import apps
from django.core.files.base import ContentFile
from django.test import RequestFactory
from django.urls import URLResolver, reverse

from fernpay.authentication.tests.staff import create_staff_client
from fernpay.console import urls
from fernpay.console.site import EmployerScopedAdmin, console_site
from fernpay.contracts.services.employers import record_deposit
from fernpay.contracts.tests import factories
from fernpay.core.tests.consoles import crawl_console, submit_action
from fernpay.expenses.tests.factories import ExpenseFactory
from fernpay.payroll.tests.runs import APRIL, MARCH, preview_run, run_payroll
from fernpay.timeoff.models import TimeOffStatus
from fernpay.timeoff.tests.factories import TimeOffRequestFactory

MARKER = "zyzzyva"
PARAMETER = re.compile(r"<[\w:]+>")

pytestmark = pytest.mark.django_db


def list_routes(patterns=urls.urlpatterns, prefix="/console/"):
    for pattern in patterns:
        route = f"{prefix}{pattern.pattern}"
        if isinstance(pattern, URLResolver):
            yield from list_routes(pattern.url_patterns, route)
        elif pattern.name and pattern.name != "logout":
            yield route


def create_tenant(name):
    """Return the admin of a new employer that has `name` in a row of every kind."""
    membership = factories.EmployerMembershipFactory(
        employer__name=name, staff_user__full_name=name
    )
    employer = membership.employer
    contract = factories.ContractFactory(employer=employer, full_name=name)
    factories.OfferFactory(employer=employer, full_name=name)
    factories.AllowanceFactory(contract=contract, name=name)
    ExpenseFactory(contract=contract, merchant=name, receipt=ContentFile(name, "receipt.jpg"))
    TimeOffRequestFactory(contract=contract, start_date=APRIL, status=TimeOffStatus.APPROVED)
    TimeOffRequestFactory(contract=contract, note=name)
    record_deposit(employer=employer, amount_cents=1_000_000, reference=name)
    run_payroll(employer, MARCH)
    url = reverse("console:contracts_contract_add_milestone", args=[contract.id])
    submit_action(create_staff_client(membership.staff_user), url, description=name, amount="5")
    preview_run(employer, APRIL)
    for each_contract in employer.contracts.all():
        each_contract.document.save("contract.pdf", ContentFile(name))
    return membership.staff_user


def get_ids_by_model(staff_user):
    request = RequestFactory().get("/console/")
    request.user = staff_user
    return {
        model: [str(row.pk) for row in model_admin.get_queryset(request)]
        for model, model_admin in console_site._registry.items()
    }


def list_row_ids(staff_user):
    contract = staff_user.membership.employer.contracts.get(signed_at__isnull=False)
    nested_ids = [contract.allowances.get().id, contract.one_off_payments.get().id]
    return {*itertools.chain(*get_ids_by_model(staff_user).values()), *map(str, nested_ids)}


def list_urls_with_marker(responses):
    return [
        url for url, response in responses.items() if MARKER.encode() in response.content.lower()
    ]


@pytest.fixture
def owner(time_machine):
    time_machine.move_to(APRIL)
    return create_tenant(MARKER)


@pytest.fixture
def other_admin(owner):
    return create_tenant("Globex")


@pytest.fixture
def other_client(other_admin):
    return create_staff_client(other_admin)


def test_every_model_admin_is_scoped_to_the_employer():
    model_admins = console_site._registry.values()

    assert [item for item in model_admins if not isinstance(item, EmployerScopedAdmin)] == []


def test_tenant_has_a_row_for_every_model_admin(owner):
    assert [model for model, ids in get_ids_by_model(owner).items() if not ids] == []


def test_owner_sees_the_marker_in_pages_and_downloads(owner):
    responses = crawl_console(create_staff_client(owner), "/console/")

    urls_with_marker = list_urls_with_marker(responses)
    content_types = {responses[url]["Content-Type"].split(";")[0] for url in urls_with_marker}
    assert content_types == {"text/html", "text/csv", "application/pdf", "image/jpeg"}


def test_links_filters_and_exports_show_nothing_of_another_employer(other_client):
    responses = crawl_console(other_client, "/console/")

    assert [url for url, response in responses.items() if response.status_code != 200] == []
    assert list_urls_with_marker(responses) == []


def test_searches_and_lookups_show_nothing_of_another_employer(owner, other_client):
    employer = owner.membership.employer
    queries = ["", f"q={MARKER[:-1]}", f"s={MARKER[:-1]}&extended=1", f"employer={employer.id}"]
    queries += [f"contract={contract.id}" for contract in employer.contracts.all()]
    routes = [route for route in list_routes() if not PARAMETER.search(route)]
    request_urls = [f"{route}?{query}" for route in routes for query in queries]

    responses = {url: other_client.get(url, follow=True) for url in request_urls}

    assert list_urls_with_marker(responses) == []


def test_autocomplete_shows_nothing_of_another_employer(other_client):
    request_urls = [
        f"/console/autocomplete/?app_label={model._meta.app_label}"
        f"&model_name={model._meta.model_name}&field_name={field.name}"
        for model in apps.get_models()
        for field in model._meta.fields
        if field.is_relation
    ]

    responses = {url: other_client.get(url) for url in request_urls}

    assert any(b"Globex" in response.content for response in responses.values())
    assert list_urls_with_marker(responses) == []


@pytest.mark.parametrize("method", ["get", "post"])
def test_every_route_refuses_the_ids_of_another_employer(owner, other_admin, other_client, method):
    foreign_ids = list_row_ids(owner)
    own_contract_ids = other_admin.membership.employer.contracts.values_list("id", flat=True)
    # The last parameter is always foreign. An earlier one may also be the admin's own contract.
    request_urls = {
        PARAMETER.sub("{}", route).format(*[parent_id] * (route.count("<") - 1), foreign_id)
        for route in list_routes()
        if PARAMETER.search(route)
        for parent_id in [*foreign_ids, *own_contract_ids]
        for foreign_id in foreign_ids
    }

    responses = {url: getattr(other_client, method)(url, follow=True) for url in request_urls}

    refusals = (403, 404, 405)
    assert [
        url for url, response in responses.items() if response.status_code not in refusals
    ] == []
    assert list_urls_with_marker(responses) == []
