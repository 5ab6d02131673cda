from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from functools import partial

from dev.seed.receipt_images import draw_receipt
from dev.seed.scenario import Scenario, SeedEvent
from fernpay.expenses.models import ExpenseStatus
from fernpay.expenses.services.receipts import store_receipt
from fernpay.expenses.services.review import approve_expense, reject_expense
from fernpay.expenses.services.submission import ExpenseDetails, create_expense


@dataclass(frozen=True)
class SampleExpense:
    age_days: int
    merchant: str
    item: str
    total: str
    category: str
    status: ExpenseStatus = ExpenseStatus.APPROVED
    reviewer_note: str = ""


SAMPLE_EXPENSES = [
    SampleExpense(290, "Oak & Arc", "Desk lamp", "64.00 GBP", "equipment"),
    SampleExpense(205, "Hotel Miradouro", "Team offsite, 3 nights", "342.00 EUR", "travel"),
    SampleExpense(203, "Taberna do Cais", "Team dinner", "58.50 EUR", "meals"),
    SampleExpense(120, "Typefoundry", "Font licence", "149.00 USD", "software"),
    SampleExpense(68, "Metro Books", "Design handbook", "31.99 GBP", "other"),
    SampleExpense(36, "Lagos Cabs", "Ride to a client", "18500.00 NGN", "travel"),
    SampleExpense(
        9,
        "Pixel Supply",
        "Monitor arm",
        "89.00 EUR",
        "equipment",
        ExpenseStatus.REJECTED,
        "Please add the full receipt.",
    ),
    SampleExpense(
        4, "Sakura Rail", "Tokyo to Osaka", "32640 JPY", "travel", ExpenseStatus.SUBMITTED
    ),
    SampleExpense(2, "Draftboard", "Annual plan", "96.00 USD", "software"),
    SampleExpense(1, "Café Lumen", "Client lunch", "12.40 GBP", "meals", ExpenseStatus.SUBMITTED),
]


def list_events(scenario: Scenario) -> list[SeedEvent]:
    events = []
    for sample in SAMPLE_EXPENSES:
        day = scenario.today - timedelta(days=sample.age_days)
        events.append(SeedEvent(day, 13, partial(_submit_sample, scenario, sample, day)))
        if sample.status != ExpenseStatus.SUBMITTED:
            events.append(SeedEvent(day, 17, partial(_review_sample, scenario, sample)))
    return events


def _submit_sample(scenario: Scenario, sample: SampleExpense, day: date) -> None:
    amount, currency = sample.total.split()
    photo = draw_receipt(merchant=sample.merchant, day=day, item=sample.item, total=sample.total)
    with store_receipt(photo) as receipt_name:
        details = ExpenseDetails(
            merchant=sample.merchant,
            date=day,
            amount=Decimal(amount),
            currency=currency,
            category=sample.category,
            note=sample.item,
            receipt_name=receipt_name,
        )
        create_expense(user=scenario.worker, contract_id=scenario.contract.id, details=details)


def _review_sample(scenario: Scenario, sample: SampleExpense) -> None:
    expense = scenario.contract.expenses.get(merchant=sample.merchant)
    review_expense = approve_expense if sample.status == ExpenseStatus.APPROVED else reject_expense
    review_expense(
        expense=expense,
        submitted_at=expense.submitted_at,
        reviewer=scenario.employer_admin,
        note=sample.reviewer_note,
    )
