import pytest

from fernpay.core.tests.concurrency import run_concurrently
from fernpay.insurance.tests.factories import PlanFactory
from fernpay.ledger.tests.factories import create_worker, get_balances
from fernpay.users.tests.clients import create_api_client


def build_child_body(name="Zara", birth_date="2018-05-04"):
    return {"name": name, "relation": "child", "birthDate": birth_date}


@pytest.fixture
def worker():
    return create_worker(balance_cents=50_000)


@pytest.fixture
def order():
    return {
        "planId": PlanFactory().id,
        "dependents": [build_child_body(), build_child_body("Tobi")],
    }


def post_purchase(client, order, headers=None):
    return client.post("/insurance/policies", order, headers=headers or client.build_headers())


def test_plan_list_omits_plan_that_is_not_on_sale(api_client):
    PlanFactory(name="Current")
    PlanFactory(name="Retired", is_on_sale=False)

    assert [plan["name"] for plan in api_client.get("/insurance/plans").json()] == ["Current"]


def test_purchase_with_two_children_debits_140_dollars(api_client, worker, order):
    post_purchase(api_client, order)

    assert get_balances(worker) == (36_000, 0)


def test_purchase_returns_active_policy_with_its_dependents(api_client, order):
    policy = post_purchase(api_client, order).json()

    assert (policy["status"], policy["renewsOn"]) == ("active", "2027-02-01")
    assert [dependent["name"] for dependent in policy["dependents"]] == ["Zara", "Tobi"]


def test_quote_states_refund_for_days_before_purchase(worker, order, set_date):
    set_date("2027-01-28")

    quote = create_api_client(worker).post("/insurance/quote", order).json()

    assert (quote["totalCents"], quote["refundCents"]) == (14_000, 12_194)


def test_short_funds_are_refused_with_missing_amount(order):
    worker = create_worker(balance_cents=13_999)

    response = post_purchase(create_api_client(worker), order)

    assert response.json()["reason"] == "Your balance is $0.01 short of the $140.00 due."
    assert not worker.policies.exists()


def test_retry_with_same_key_charges_once(api_client, worker, order):
    headers = api_client.build_headers()

    responses = [post_purchase(api_client, order, headers) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert get_balances(worker) == (36_000, 0)


@pytest.mark.django_db(transaction=True)
def test_concurrent_purchases_with_different_keys_charge_once(worker, order):
    responses = run_concurrently([lambda: post_purchase(create_api_client(worker), order)] * 6)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5
    assert get_balances(worker) == (36_000, 0)


def test_price_other_than_reviewed_is_refused(api_client, order):
    response = post_purchase(api_client, order | {"expectedTotalCents": 13_000})

    assert response.json()["code"] == "price_changed"


def test_plan_that_is_not_on_sale_is_refused(api_client):
    response = post_purchase(api_client, {"planId": PlanFactory(is_on_sale=False).id})

    assert response.json()["code"] == "plan_unavailable"


@pytest.mark.parametrize(("dependent_count", "expected_status"), [(0, 201), (6, 201), (7, 422)])
def test_policy_covers_up_to_six_dependents(api_client, order, dependent_count, expected_status):
    dependents = [build_child_body(f"Child {index}") for index in range(dependent_count)]

    response = post_purchase(api_client, order | {"dependents": dependents})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("second_dependent", "expected_code", "expected_field"),
    [
        (build_child_body("Tobi", "2001-01-01"), "child_too_old", "dependents.1.birthDate"),
        (build_child_body("Tobi", "2027-01-02"), "invalid_birth_date", "dependents.1.birthDate"),
        (build_child_body(" ZARA "), "duplicate_dependent", "dependents.1.name"),
    ],
)
def test_error_names_field_of_invalid_dependent(
    api_client, order, second_dependent, expected_code, expected_field
):
    dependents = [build_child_body(), second_dependent]

    error = post_purchase(api_client, order | {"dependents": dependents}).json()

    assert (error["code"], list(error["fieldErrors"])) == (expected_code, [expected_field])
