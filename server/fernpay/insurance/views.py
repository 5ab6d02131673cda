from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.core.idempotency import idempotent
from fernpay.core.serializers import validate_input
from fernpay.insurance.models import Dependent, InsurancePlan, Policy
from fernpay.insurance.selectors import get_policies
from fernpay.insurance.serializers import (
    InsurancePlanSerializer,
    NewDependentSerializer,
    PolicyOrderSerializer,
    PolicyPurchaseSerializer,
    PolicyQuoteSerializer,
    PolicySerializer,
)
from fernpay.insurance.services.dependents import add_dependent, remove_dependent
from fernpay.insurance.services.policies import cancel_policy, pay_overdue_premium, resume_policy
from fernpay.insurance.services.purchases import buy_policy, quote_policy
from fernpay.users.authentication import get_user


def get_policy_or_404(request: Request, policy_id: UUID) -> Policy:
    return get_object_or_404(get_user(request).policies, id=policy_id)


def parse_order(request: Request, serializer_class: type[PolicyOrderSerializer]) -> dict[str, Any]:
    """Return the validated body, with model instances for the plan and the dependents."""
    values = validate_input(serializer_class, request.data)
    values["plan"] = get_object_or_404(InsurancePlan, id=values.pop("plan_id"))
    values["dependents"] = [Dependent(**details) for details in values.get("dependents", [])]
    return values


class PlanListView(APIView):
    @extend_schema(operation_id="listInsurancePlans", responses=InsurancePlanSerializer(many=True))
    def get(self, request: Request) -> Response:
        plans = InsurancePlan.objects.filter(is_on_sale=True)
        return Response(InsurancePlanSerializer(plans, many=True).data)


class PolicyQuoteView(APIView):
    @extend_schema(
        operation_id="quotePolicy",
        description="Validates and prices a purchase. Writes nothing.",
        request=PolicyOrderSerializer,
        responses=PolicyQuoteSerializer,
    )
    def post(self, request: Request) -> Response:
        quote = quote_policy(user=get_user(request), **parse_order(request, PolicyOrderSerializer))
        return Response(PolicyQuoteSerializer(quote).data)


class PolicyListView(APIView):
    @extend_schema(
        operation_id="listPolicies",
        description="Returns the worker's policies, newest first. Only the first can be in force.",
        responses=PolicySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        return Response(PolicySerializer(get_policies(user=get_user(request)), many=True).data)

    @extend_schema(
        operation_id="buyPolicy",
        request=PolicyPurchaseSerializer,
        responses={HTTPStatus.CREATED: PolicySerializer},
    )
    @idempotent
    def post(self, request: Request) -> Response:
        order = parse_order(request, PolicyPurchaseSerializer)
        policy = buy_policy(user=get_user(request), **order)
        return Response(PolicySerializer(policy).data, status=HTTPStatus.CREATED)


class PolicyCancelView(APIView):
    @extend_schema(operation_id="cancelPolicy", request=None, responses=PolicySerializer)
    def post(self, request: Request, policy_id: UUID) -> Response:
        policy = get_policy_or_404(request, policy_id)
        cancel_policy(policy=policy)
        return Response(PolicySerializer(policy).data)


class PolicyResumeView(APIView):
    @extend_schema(
        operation_id="resumePolicy",
        description="Undoes a cancellation.",
        request=None,
        responses=PolicySerializer,
    )
    def post(self, request: Request, policy_id: UUID) -> Response:
        policy = get_policy_or_404(request, policy_id)
        resume_policy(policy=policy)
        return Response(PolicySerializer(policy).data)


class PolicyPayView(APIView):
    @extend_schema(operation_id="payOverduePremium", request=None, responses=PolicySerializer)
    @idempotent
    def post(self, request: Request, policy_id: UUID) -> Response:
        policy = get_policy_or_404(request, policy_id)
        pay_overdue_premium(policy=policy)
        return Response(PolicySerializer(policy).data)


class DependentListView(APIView):
    @extend_schema(
        operation_id="addDependent",
        request=NewDependentSerializer,
        responses={HTTPStatus.CREATED: PolicySerializer},
    )
    @idempotent
    def post(self, request: Request, policy_id: UUID) -> Response:
        policy = get_policy_or_404(request, policy_id)
        values = validate_input(NewDependentSerializer, request.data)
        expected_cents = values.pop("expected_charge_cents", None)
        add_dependent(
            policy=policy, dependent=Dependent(**values), expected_charge_cents=expected_cents
        )
        return Response(PolicySerializer(policy).data, status=HTTPStatus.CREATED)


class DependentDetailView(APIView):
    @extend_schema(operation_id="removeDependent", responses={HTTPStatus.OK: PolicySerializer})
    def delete(self, request: Request, policy_id: UUID, dependent_id: UUID) -> Response:
        policy = get_policy_or_404(request, policy_id)
        remove_dependent(dependent=get_object_or_404(policy.dependents, id=dependent_id))
        return Response(PolicySerializer(policy).data)
