from http import HTTPStatus
from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.core.downloads import build_file_response
from fernpay.core.pagination import NewestFirstPagination
from fernpay.core.pdf import render_pdf
from fernpay.payroll.earnings import get_payslips, list_monthly_earnings
from fernpay.payroll.filters import PayslipFilter
from fernpay.payroll.models import Payslip
from fernpay.payroll.serializers import (
    MonthlyEarningsSerializer,
    PayslipDetailSerializer,
    PayslipSerializer,
)
from fernpay.users.authentication import get_user


@extend_schema_view(get=extend_schema(operation_id="listPayslips"))
class PayslipListView(ListAPIView[Payslip]):
    queryset = Payslip.objects.none()
    serializer_class = PayslipSerializer
    pagination_class = NewestFirstPagination
    filterset_class = PayslipFilter

    def get_queryset(self) -> QuerySet[Payslip]:
        return get_payslips(user=get_user(self.request))


class PayslipDetailView(APIView):
    @extend_schema(operation_id="getPayslip", responses=PayslipDetailSerializer)
    def get(self, request: Request, payslip_id: UUID) -> Response:
        payslip = get_object_or_404(get_payslips(user=get_user(request)), id=payslip_id)
        return Response(PayslipDetailSerializer(payslip).data)


class PayslipDocumentView(APIView):
    throttle_scope = "document"

    @extend_schema(
        operation_id="getPayslipDocument",
        responses={(HTTPStatus.OK.value, "application/pdf"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, payslip_id: UUID) -> HttpResponse:
        user = get_user(request)
        payslip = get_object_or_404(get_payslips(user=user), id=payslip_id)
        with timezone.override(user.time_zone):
            content = render_pdf("payroll/payslip.html", {"title": "Payslip", "payslip": payslip})
        return build_file_response(
            content, file_name=f"payslip-{payslip.run.payday}.pdf", content_type="application/pdf"
        )


class EarningsView(APIView):
    @extend_schema(
        operation_id="listEarnings",
        description="Returns each month that has a payslip, oldest first.",
        responses=MonthlyEarningsSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        earnings = list_monthly_earnings(user=get_user(request))
        return Response(MonthlyEarningsSerializer(earnings, many=True).data)
