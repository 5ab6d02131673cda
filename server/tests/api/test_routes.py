"""Every route of the production URL configuration. A new one is covered, or fails, by itself."""

import re
import uuid

import pytest
from django.contrib.admindocs.views import extract_views_from_urlpatterns, simplify_regex
from django.urls import reverse
from rest_framework.parsers import JSONParser

from config.urls import urlpatterns
from fernpay.users.tests.clients import create_api_client
from tests.api.operations import OPERATIONS

PUBLIC_ENDPOINTS = {("post", "/session")}
SIGNED_ENDPOINTS = [
    ("post", f"/card-network/{action}") for action in ["authorize", "capture", "refund", "reverse"]
]
PUBLIC_PAGES = {
    "/accounts/inactive/",
    "/accounts/login/",
    "/accounts/password/reset/",
    "/accounts/password/reset/done/",
    "/accounts/password/{uidb36}-{key}/",
    "/confirm-email",
}
SHARED_ID_NAMES = {"plan_id"}

VIEWS_BY_PATH = {
    re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", simplify_regex(route)): view
    for view, route, *_ in extract_views_from_urlpatterns(urlpatterns)
}
API_VIEWS_BY_PATH = {path: view.cls for path, view in VIEWS_BY_PATH.items() if hasattr(view, "cls")}
ENDPOINTS = {
    (method, path)
    for path, view_class in API_VIEWS_BY_PATH.items()
    for method in ["get", "post", "put", "patch", "delete"]
    if hasattr(view_class, method)
}
PRIVATE_ENDPOINTS = sorted(ENDPOINTS - {*PUBLIC_ENDPOINTS, *SIGNED_ENDPOINTS})
PRIVATE_PAGES = sorted(VIEWS_BY_PATH.keys() - API_VIEWS_BY_PATH.keys() - PUBLIC_PAGES)
OWNED_ID_USES = [
    (operation, id_name)
    for operation in OPERATIONS
    for id_name in operation.id_names
    if id_name not in SHARED_ID_NAMES
]


def fill_parameters(path):
    return re.sub(r"{\w+}", str(uuid.uuid4()), path)


def test_schema_has_every_endpoint_except_signed_ones():
    documented_endpoints = {(operation.method, operation.path) for operation in OPERATIONS}

    assert ENDPOINTS - documented_endpoints == set(SIGNED_ENDPOINTS)


@pytest.mark.parametrize(("method", "path"), PRIVATE_ENDPOINTS)
def test_endpoint_refuses_request_without_token(client, method, path):
    assert getattr(client, method)(fill_parameters(path)).status_code == 401


@pytest.mark.parametrize(("method", "path"), SIGNED_ENDPOINTS)
def test_signed_endpoint_refuses_session_token(api_client, method, path):
    assert getattr(api_client, method)(path).json()["code"] == "invalid_signature"


@pytest.mark.parametrize("method", ["get", "post"])
def test_every_page_redirects_anonymous_request_to_sign_in(client, method):
    def get_final_path(path):
        return getattr(client, method)(fill_parameters(path), follow=True).wsgi_request.path

    open_pages = [
        path for path in PRIVATE_PAGES if get_final_path(path) != reverse("account_login")
    ]

    assert open_pages == []


@pytest.mark.parametrize(("operation", "id_name"), OWNED_ID_USES, ids=str)
def test_id_of_another_worker_counts_as_unknown(account, other_account, operation, id_name):
    client = create_api_client(account.user)

    def send_id(value):
        response = operation.send_request(client, account.ids | {id_name: value})
        return response.status_code, response.content

    foreign_result = send_id(other_account.ids[id_name])

    assert foreign_result == send_id(uuid.uuid4())
    assert foreign_result != send_id(account.ids[id_name])


@pytest.mark.parametrize(
    "operation", [operation for operation in OPERATIONS if operation.method == "get"], ids=str
)
def test_read_returns_no_row_of_another_worker(account, other_account, operation):
    response = operation.send_request(create_api_client(account.user), account.ids)

    returned_names = {
        name for name, id in other_account.ids.items() if id.encode() in response.content
    }
    assert returned_names <= SHARED_ID_NAMES


def test_no_view_parses_json_without_depth_limit():
    paths = [path for path, view in API_VIEWS_BY_PATH.items() if JSONParser in view.parser_classes]

    assert paths == []
