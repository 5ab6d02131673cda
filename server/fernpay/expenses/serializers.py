from datetime import date
from pathlib import PurePath
from typing import Any

from rest_framework import serializers

from fernpay.core.money import to_decimal
from fernpay.core.serializer_fields import CurrencyField
from fernpay.core.serializers import CamelCaseSerializer, OutputSerializer
from fernpay.expenses.models import Expense, ExpenseCategory
from fernpay.expenses.selectors import get_expected_pay_date


class ExpenseSerializer(OutputSerializer[Expense]):
    contract_id = serializers.UUIDField()
    employer_name = serializers.CharField(source="contract.employer.name")
    amount = serializers.SerializerMethodField()
    rate = serializers.DecimalField(
        max_digits=20, decimal_places=10, normalize_output=True, allow_null=True
    )
    receipt_uri = serializers.SerializerMethodField(help_text="Path of the receipt image.")
    is_duplicate = serializers.BooleanField(
        help_text="An earlier expense has the same date, amount and currency."
    )
    expected_pay_date = serializers.SerializerMethodField()

    class Meta:
        model = Expense
        fields = [
            "id",
            "contract_id",
            "employer_name",
            "status",
            "merchant",
            "date",
            "amount",
            "currency",
            "rate",
            "usd_cents",
            "category",
            "note",
            "receipt_uri",
            "ocr_confidence",
            "is_duplicate",
            "reviewer_note",
            "submitted_at",
            "reviewed_at",
            "expected_pay_date",
            "reimbursed_at",
        ]

    def get_amount(self, expense: Expense) -> str:
        return str(to_decimal(expense.amount_minor, expense.currency))

    def get_receipt_uri(self, expense: Expense) -> str | None:
        if not expense.receipt.name:
            return None
        # The query changes with the file, so that an image cache never shows a replaced receipt.
        return f"/expenses/{expense.id}/receipt?version={PurePath(expense.receipt.name).stem}"

    def get_expected_pay_date(self, expense: Expense) -> date | None:
        return get_expected_pay_date(expense)


class ExpenseDetailsSerializer(CamelCaseSerializer):
    merchant = serializers.CharField(max_length=200)
    date = serializers.DateField()
    amount = serializers.DecimalField(max_digits=19, decimal_places=4)
    currency = CurrencyField()
    category = serializers.ChoiceField(ExpenseCategory.choices)
    note = serializers.CharField(max_length=1000, allow_blank=True, required=False)
    receipt = serializers.FileField(required=False)
    ocr_confidence = serializers.FloatField(
        min_value=0, max_value=1, allow_null=True, required=False
    )


class NewExpenseSerializer(ExpenseDetailsSerializer):
    contract_id = serializers.UUIDField(required=False)


class ExpenseChangesSerializer(ExpenseDetailsSerializer):
    """An omitted field keeps its value."""

    remove_receipt = serializers.BooleanField()

    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return fields
