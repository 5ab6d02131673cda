"""Pays a test worker's current month through a real run of that worker's own employer."""

from django.shortcuts import get_object_or_404
from django.urls import path
from django.utils import timezone
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.payroll import fund_and_pay_month
from dev.tools.workers import DevAPIView
from fernpay.contracts.models import Contract
from fernpay.core.serializers import CamelCaseSerializer, validate_input


class TestPayrollSerializer(CamelCaseSerializer):
    email = serializers.EmailField()


class PayrollView(DevAPIView):
    def post(self, request: Request) -> Response:
        values = validate_input(TestPayrollSerializer, request.data)
        contracts = Contract.objects.filter(email=values["email"]).order_by("created_at")
        contract = get_object_or_404(contracts[:1])
        run = fund_and_pay_month(employer=contract.employer, day=timezone.localdate())
        return Response({"totalCents": run.total_cents}, status=201)


urlpatterns = [path("payroll", PayrollView.as_view())]
