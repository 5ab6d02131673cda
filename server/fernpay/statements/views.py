from http import HTTPStatus
from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.core.downloads import build_file_response
from fernpay.core.serializers import validate_input
from fernpay.statements import documents
from fernpay.statements.income import build_income_summary
from fernpay.statements.serializers import (
    IncomeLetterQuerySerializer,
    IncomeSummarySerializer,
    StatementQuerySerializer,
    StatementSerializer,
)
from fernpay.statements.statement import Statement, build_statement
from fernpay.users.authentication import get_user

PDF = "application/pdf"
CSV = "text/csv"
PDF_RESPONSE = {(HTTPStatus.OK.value, PDF): OpenApiTypes.BINARY}


def get_requested_statement(request: Request) -> Statement:
    period = validate_input(StatementQuerySerializer, request.query_params)
    return build_statement(user=get_user(request), **period)


class StatementView(APIView):
    @extend_schema(
        operation_id="getStatement",
        parameters=[StatementQuerySerializer],
        responses=StatementSerializer,
    )
    def get(self, request: Request) -> Response:
        return Response(StatementSerializer(get_requested_statement(request)).data)


class StatementPdfView(APIView):
    throttle_scope = "document"

    @extend_schema(
        operation_id="getStatementPdf",
        parameters=[StatementQuerySerializer],
        responses=PDF_RESPONSE,
    )
    def get(self, request: Request) -> HttpResponse:
        statement = get_requested_statement(request)
        return build_file_response(
            documents.render_statement_pdf(user=get_user(request), statement=statement),
            file_name=f"statement-{statement.start_date}-to-{statement.end_date}.pdf",
            content_type=PDF,
        )


class StatementCsvView(APIView):
    throttle_scope = "document"

    @extend_schema(
        operation_id="getStatementCsv",
        parameters=[StatementQuerySerializer],
        responses={(HTTPStatus.OK.value, CSV): OpenApiTypes.BINARY},
    )
    def get(self, request: Request) -> HttpResponse:
        statement = get_requested_statement(request)
        return build_file_response(
            documents.render_statement_csv(statement=statement),
            file_name=f"statement-{statement.start_date}-to-{statement.end_date}.csv",
            content_type=CSV,
        )


class IncomeSummaryView(APIView):
    @extend_schema(operation_id="getIncomeSummary", responses=IncomeSummarySerializer)
    def get(self, request: Request) -> Response:
        return Response(IncomeSummarySerializer(build_income_summary(user=get_user(request))).data)


class IncomeLetterView(APIView):
    throttle_scope = "document"

    @extend_schema(
        operation_id="getIncomeLetter",
        parameters=[IncomeLetterQuerySerializer],
        responses=PDF_RESPONSE,
    )
    def get(self, request: Request) -> HttpResponse:
        user = get_user(request)
        values = validate_input(IncomeLetterQuerySerializer, request.query_params)
        return build_file_response(
            documents.render_income_letter(user=user, **values),
            file_name=f"proof-of-income-{user.get_today()}.pdf",
            content_type=PDF,
        )


class WithdrawalReceiptView(APIView):
    throttle_scope = "document"

    @extend_schema(operation_id="getWithdrawalReceipt", responses=PDF_RESPONSE)
    def get(self, request: Request, withdrawal_id: UUID) -> HttpResponse:
        withdrawal = get_object_or_404(get_user(request).withdrawals, id=withdrawal_id)
        return build_file_response(
            documents.render_withdrawal_receipt(withdrawal=withdrawal),
            file_name=f"receipt-{withdrawal.reference}.pdf",
            content_type=PDF,
        )
