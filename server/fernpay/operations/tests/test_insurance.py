import csv

from django.urls import reverse

from fernpay.insurance.models import InsurancePlan
from fernpay.insurance.tests.factories import DependentFactory, create_policy

PLAN_FORM = {
    "idempotency_key": "6f1c1c1e-58a4-4a0b-9a55-0d5b1f3f7a10",
    "name": "Health Plus",
    "tier": "Plus",
    "premium_cents": "$90",
    "dependent_premium_cents": "30.50",
    "coverage": "Hospital care\r\n\r\n Dental ",
    "is_on_sale": "on",
}


def export_rows(client):
    response = client.get(reverse("operations:insurance_policy_export_insured_list"))
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


def test_operator_adds_plan(operator_client):
    operator_client.post(reverse("operations:insurance_insuranceplan_add_plan"), PLAN_FORM)

    terms = InsurancePlan.objects.values_list(
        "premium_cents", "dependent_premium_cents", "coverage"
    )
    assert terms.get() == (9_000, 3_050, "Hospital care\nDental")


def test_price_change_notifies_policyholder(operator_client):
    policy = create_policy()
    url = reverse("operations:insurance_insuranceplan_edit_plan", args=[policy.plan_id])

    operator_client.post(url, PLAN_FORM)

    assert "$90.00 a month" in policy.user.notifications.latest("created_at").body


def test_policy_page_lists_dependents(operator_client):
    policy = create_policy(dependents=[DependentFactory.build(name="Zara Okafor")])

    response = operator_client.get(reverse("operations:insurance_policy_change", args=[policy.id]))

    assert "Zara Okafor" in response.text


def test_insured_list_has_row_per_person(operator_client):
    create_policy(dependents=[DependentFactory.build(name="Zara Okafor")])

    names = [row["Insured person"] for row in export_rows(operator_client)]

    assert names == ["Amara Okafor", "Zara Okafor"]


def test_insured_list_keeps_formula_as_text(operator_client):
    create_policy(dependents=[DependentFactory.build(name="=SUM(A1)")])

    assert export_rows(operator_client)[1]["Insured person"] == "'=SUM(A1)"
