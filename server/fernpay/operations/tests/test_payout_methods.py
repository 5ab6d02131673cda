from django.urls import reverse

from fernpay.core.tests.consoles import submit_action


def edit_wise_terms(client, currencies):
    values = {
        "fixed_fee_cents": "0.00",
        "fee_percent": "0.45",
        "business_days": 2,
        "currencies": currencies,
    }
    url = reverse("operations:withdrawals_payoutmethod_edit_terms", args=["wise"])
    return submit_action(client, url, **values)


def test_edited_terms_reach_the_app(operator_client, api_client):
    edit_wise_terms(operator_client, "gbp, EUR\nusd")

    methods = api_client.get("/payout-methods").json()["methods"]

    [wise] = [method for method in methods if method["type"] == "wise"]
    assert (wise["feeBasisPoints"], wise["currencies"]) == (45, ["EUR", "GBP", "USD"])


def test_unknown_currency_is_named_beside_field(operator_client):
    response = edit_wise_terms(operator_client, "EUR EURO")

    assert "EURO" in response.context["form"].errors["currencies"][0]
