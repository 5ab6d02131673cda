from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from fernpay.core.currencies import get_currencies
from fernpay.ocr.extraction.amount import extract_amount
from fernpay.ocr.extraction.category import extract_category
from fernpay.ocr.extraction.country import CountryEvidence
from fernpay.ocr.extraction.country_signals import score_countries
from fernpay.ocr.extraction.currency import extract_currency
from fernpay.ocr.extraction.merchant import extract_merchant
from fernpay.ocr.extraction.purchase_date import extract_date
from fernpay.ocr.extraction.suggestion import Suggestion
from fernpay.ocr.layout import TextBox, group_lines

DEFAULT_DIGITS = 2


@dataclass(frozen=True)
class ReceiptReading:
    merchant: Suggestion[str]
    date: Suggestion[date]
    amount: Suggestion[Decimal]
    currency: Suggestion[str]
    category: Suggestion[str]

    @property
    def confidence(self) -> float:
        """The confidence in the sum of money, which needs both its amount and its currency."""
        return min(self.amount.confidence, self.currency.confidence)


def extract_fields(boxes: list[TextBox], *, worker_country: str, today: date) -> ReceiptReading:
    """Return the expense fields in `boxes`. `worker_country` is blank if it is unknown."""
    lines = group_lines(boxes)
    evidence = CountryEvidence(score_countries(lines), worker_country)
    merchant = extract_merchant(lines)
    purchase_date = extract_date(lines, evidence=evidence, today=today)
    currency = extract_currency(lines, evidence=evidence, day=purchase_date.value or today)
    known_currency = get_currencies().get(currency.value or "")
    return ReceiptReading(
        merchant=merchant,
        date=purchase_date,
        amount=extract_amount(
            lines, digits=known_currency.digits if known_currency else DEFAULT_DIGITS
        ),
        currency=currency,
        category=extract_category(lines, merchant=merchant.value or ""),
    )
