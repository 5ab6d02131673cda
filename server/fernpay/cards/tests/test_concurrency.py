from functools import partial

import pytest

from fernpay.cards.services.authorization import authorize_spend
from fernpay.cards.services.controls import set_card_limit
from fernpay.cards.services.issuing import (
    issue_first_virtual_card,
    order_physical_card,
    replace_card,
)
from fernpay.cards.services.settlement import capture_spend, reverse_spend
from fernpay.cards.tests.factories import (
    ADDRESS,
    build_authorization_request,
    create_spend,
    request_spend,
)
from fernpay.core.tests.concurrency import count_successes, run_concurrently
from fernpay.ledger.tests.factories import get_balances

pytestmark = pytest.mark.django_db(transaction=True)


def test_exactly_three_of_twenty_spends_fit_limit(worker, card):
    set_card_limit(card=card, limit_monthly_cents=10_000)

    decisions = run_concurrently([partial(request_spend, card, 3000)] * 20)

    assert sum(decision.approved for decision in decisions) == 3
    assert get_balances(worker) == (41_000, 9000)


def test_concurrent_repeats_of_authorization_debit_once(worker, card):
    request = build_authorization_request(card, 3000)

    decisions = run_concurrently([partial(authorize_spend, request=request)] * 8)

    assert all(decision.approved for decision in decisions)
    assert get_balances(worker) == (47_000, 3000)


def test_concurrent_capture_and_reversal_debit_once(worker, card):
    authorization_id = create_spend(card, 3000).authorization_id

    run_concurrently(
        [
            partial(capture_spend, authorization_id=authorization_id, amount_minor=3000),
            partial(reverse_spend, authorization_id=authorization_id),
        ]
    )

    assert get_balances(worker) == (47_000, 0)


def test_concurrent_first_requests_issue_one_virtual_card(worker):
    run_concurrently([partial(issue_first_virtual_card, user=worker)] * 4)

    assert worker.cards.count() == 1


def test_one_of_concurrent_orders_succeeds(worker):
    results = run_concurrently([partial(order_physical_card, user=worker, address=ADDRESS)] * 4)

    assert count_successes(results) == 1


def test_one_of_concurrent_replacements_succeeds(card):
    assert count_successes(run_concurrently([partial(replace_card, card=card)] * 4)) == 1
