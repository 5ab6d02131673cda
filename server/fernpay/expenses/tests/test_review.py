from datetime import timedelta
from functools import partial

import pytest

from fernpay.core.tests.assertions import raises_domain_error
from fernpay.core.tests.concurrency import count_successes, run_concurrently
from fernpay.expenses.models import Expense
from fernpay.expenses.services.review import approve_expense, reject_expense
from fernpay.expenses.tests.factories import ExpenseFactory
from fernpay.fx.tests.factories import set_rates
from fernpay.users.tests.factories import StaffUserFactory


def build_review(expense):
    return {
        "expense": expense,
        "submitted_at": expense.submitted_at,
        "reviewer": StaffUserFactory(),
    }


def test_approval_notifies_the_worker_of_the_pay_date(contract):
    approve_expense(**build_review(ExpenseFactory(contract=contract)))

    assert contract.user.notifications.get().body == (
        "Café Lumen, $15.70, will be added to your pay on 31 March 2027."
    )


def test_approval_keeps_the_rate_of_the_submission(post_expense):
    post_expense()
    set_rates(GBP="0.5")

    assert approve_expense(**build_review(Expense.objects.get())).usd_cents == 1570


def test_approval_is_refused_without_a_rate():
    expense = ExpenseFactory(currency="CHF", rate=None, usd_cents=None)

    with raises_domain_error("rate_unavailable"):
        approve_expense(**build_review(expense))


def test_approval_uses_a_rate_that_arrived_after_submission():
    expense = ExpenseFactory(amount_minor=880, currency="CHF", rate=None, usd_cents=None)
    set_rates(CHF="0.88")

    assert approve_expense(**build_review(expense)).usd_cents == 1000


def test_approval_is_refused_after_a_resubmission():
    expense = ExpenseFactory()
    Expense.objects.update(submitted_at=expense.submitted_at + timedelta(minutes=1))

    with raises_domain_error("expense_changed"):
        approve_expense(**build_review(expense))


def test_rejection_requires_a_note():
    with raises_domain_error("note_required"):
        reject_expense(**build_review(ExpenseFactory()), note=" ")


def test_rejection_notifies_the_worker_with_the_note(contract):
    reject_expense(**build_review(ExpenseFactory(contract=contract)), note="No receipt.")

    assert contract.user.notifications.get().body == "Café Lumen, $15.70: “No receipt.”"


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_decisions_succeeds():
    review = build_review(ExpenseFactory())

    results = run_concurrently(
        [partial(approve_expense, **review), partial(reject_expense, **review, note="No receipt.")]
    )

    assert count_successes(results) == 1
