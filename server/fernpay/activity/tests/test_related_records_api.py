from fernpay.cards.tests.factories import create_cardholder, create_virtual_card, request_spend
from fernpay.fx.tests.factories import set_rates
from fernpay.ledger.tests.factories import create_transaction, credit_wallet
from fernpay.users.tests.clients import create_api_client
from fernpay.withdrawals.tests.factories import withdraw_funds


def test_detail_of_pay_has_no_fee(api_client, worker):
    transaction = create_transaction(worker)

    assert api_client.get(f"/transactions/{transaction.id}").json()["feeCents"] == 0


def test_detail_of_withdrawal_has_its_fee_and_reference(api_client, worker):
    set_rates(EUR="0.92")
    credit_wallet(worker, 10_000)
    withdrawal = withdraw_funds(worker, 10_000)

    detail = api_client.get(f"/transactions/{withdrawal.transaction_id}").json()

    assert detail["feeCents"] == withdrawal.fee_cents > 0
    assert detail["withdrawal"]["reference"] == withdrawal.reference


def test_card_filter_keeps_only_spends_of_that_card(db):
    cardholder = create_cardholder()
    card = create_virtual_card(cardholder)
    request_spend(card, 1000)
    create_transaction(cardholder)

    response = create_api_client(cardholder).get("/transactions", {"cardId": card.id})

    assert [result["counterparty"] for result in response.json()["results"]] == ["Café Lumen"]
