from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404, HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.core.downloads import build_file_response
from fernpay.core.idempotency import IDEMPOTENCY_KEY_PARAMETER, respond_once
from fernpay.core.limits import DepthLimitedJSONParser
from fernpay.core.pagination import NewestFirstPagination
from fernpay.core.serializers import validate_input
from fernpay.expenses.models import Expense, ExpenseStatus
from fernpay.expenses.selectors import list_worker_expenses
from fernpay.expenses.serializers import (
    ExpenseChangesSerializer,
    ExpenseDetailsSerializer,
    ExpenseSerializer,
    NewExpenseSerializer,
)
from fernpay.expenses.services.receipts import store_receipt
from fernpay.expenses.services.submission import (
    ExpenseDetails,
    create_expense,
    delete_expense,
    resubmit_expense,
    update_expense,
)
from fernpay.users.authentication import get_user

# orval generates a request of the first content type.
PARSER_CLASSES = [MultiPartParser, DepthLimitedJSONParser]


@extend_schema_view(get=extend_schema(operation_id="listExpenses"))
class ExpenseListView(ListAPIView[Expense]):
    queryset = Expense.objects.none()
    serializer_class = ExpenseSerializer
    pagination_class = NewestFirstPagination
    parser_classes = PARSER_CLASSES
    filterset_fields = ["status"]

    def get_queryset(self) -> QuerySet[Expense]:
        return list_worker_expenses(user=get_user(self.request))

    @extend_schema(
        operation_id="createExpense",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=NewExpenseSerializer,
        responses={201: ExpenseSerializer},
    )
    def post(self, request: Request) -> Response:
        with _read_details(NewExpenseSerializer, request) as values:
            contract_id = values.pop("contract_id", None)

            def handle_request() -> Response:
                expense = create_expense(
                    user=get_user(request),
                    contract_id=contract_id,
                    details=ExpenseDetails(**values),
                )
                return _render_expense(request, expense.id, HTTPStatus.CREATED)

            return respond_once(request, handle_request)


class UnreimbursedExpenseListView(APIView):
    @extend_schema(operation_id="listUnreimbursedExpenses", responses=ExpenseSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List every expense that has not been paid, so that a client can group and total them."""
        expenses = (
            list_worker_expenses(user=get_user(request))
            .exclude(status=ExpenseStatus.REIMBURSED)
            .order_by("-created_at")
        )
        return Response(ExpenseSerializer(expenses, many=True).data)


class ExpenseDetailView(APIView):
    parser_classes = PARSER_CLASSES

    @extend_schema(operation_id="getExpense", responses=ExpenseSerializer)
    def get(self, request: Request, expense_id: UUID) -> Response:
        return _render_expense(request, expense_id)

    @extend_schema(
        operation_id="updateExpense", request=ExpenseChangesSerializer, responses=ExpenseSerializer
    )
    def patch(self, request: Request, expense_id: UUID) -> Response:
        with _read_details(ExpenseChangesSerializer, request) as changes:
            update_expense(user=get_user(request), expense_id=expense_id, changes=changes)
        return _render_expense(request, expense_id)

    @extend_schema(operation_id="deleteExpense", responses={204: None})
    def delete(self, request: Request, expense_id: UUID) -> Response:
        delete_expense(user=get_user(request), expense_id=expense_id)
        return Response(status=HTTPStatus.NO_CONTENT)


class ExpenseSubmitView(APIView):
    parser_classes = PARSER_CLASSES

    @extend_schema(
        operation_id="resubmitExpense",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=ExpenseChangesSerializer,
        responses=ExpenseSerializer,
    )
    def post(self, request: Request, expense_id: UUID) -> Response:
        with _read_details(ExpenseChangesSerializer, request) as changes:

            def handle_request() -> Response:
                resubmit_expense(user=get_user(request), expense_id=expense_id, changes=changes)
                return _render_expense(request, expense_id)

            return respond_once(request, handle_request)


class ExpenseReceiptView(APIView):
    @extend_schema(
        operation_id="getExpenseReceipt", responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, expense_id: UUID) -> HttpResponse:
        expense = get_object_or_404(Expense, id=expense_id, contract__user=get_user(request))
        return build_receipt_response(expense)


def build_receipt_response(expense: Expense) -> HttpResponse:
    if not expense.receipt:
        raise Http404
    with expense.receipt.open() as file:
        return build_file_response(
            file.read(), file_name="receipt.jpg", content_type="image/jpeg", as_attachment=False
        )


@contextmanager
def _read_details(
    serializer_class: type[ExpenseDetailsSerializer], request: Request
) -> Iterator[dict[str, Any]]:
    """Yield the validated body, in which `receipt_name` replaces the receipt fields."""
    values = validate_input(serializer_class, request.data)
    if values.pop("remove_receipt", False):
        values["receipt_name"] = ""
    with store_receipt(values.pop("receipt", None)) as receipt_name:
        if receipt_name:
            values["receipt_name"] = receipt_name
        yield values


def _render_expense(
    request: Request, expense_id: UUID, status: HTTPStatus = HTTPStatus.OK
) -> Response:
    expense = get_object_or_404(list_worker_expenses(user=get_user(request)), id=expense_id)
    return Response(ExpenseSerializer(expense).data, status=status)
