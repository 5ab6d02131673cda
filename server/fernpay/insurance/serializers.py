from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from fernpay.core.serializers import CamelCaseSerializer, OutputSerializer
from fernpay.insurance.eligibility import is_eligible
from fernpay.insurance.models import Dependent, InsurancePlan, Policy, Relation
from fernpay.insurance.pricing import compute_new_dependent_cents, compute_renewal_cents

EXPECTED_PRICE_HELP = "The amount that the worker was shown. Any other is refused with 409."


class InsurancePlanSerializer(OutputSerializer[InsurancePlan]):
    class Meta:
        model = InsurancePlan
        fields = ["id", "name", "tier", "premium_cents", "dependent_premium_cents", "coverage"]


class DependentSerializer(OutputSerializer[Dependent]):
    is_eligible_at_renewal = serializers.SerializerMethodField()

    class Meta:
        model = Dependent
        fields = ["id", "name", "relation", "birth_date", "is_eligible_at_renewal"]

    def get_is_eligible_at_renewal(self, dependent: Dependent) -> bool:
        return is_eligible(dependent, dependent.policy.renews_on)


class PolicySerializer(OutputSerializer[Policy]):
    plan_id = serializers.UUIDField()
    plan = InsurancePlanSerializer()
    has_ended = serializers.SerializerMethodField()
    next_premium_cents = serializers.SerializerMethodField()
    new_dependent_cents = serializers.SerializerMethodField(
        help_text="What adding a dependent charges today."
    )
    dependents = serializers.SerializerMethodField()
    removed_dependents = serializers.SerializerMethodField(
        help_text="Those who stay covered until `paidThrough` only."
    )

    class Meta:
        model = Policy
        fields = [
            "id",
            "plan_id",
            "plan",
            "status",
            "has_ended",
            "start_date",
            "end_date",
            "paid_through",
            "renews_on",
            "lapses_on",
            "refund_due_cents",
            "next_premium_cents",
            "new_dependent_cents",
            "dependents",
            "removed_dependents",
        ]

    def get_has_ended(self, policy: Policy) -> bool:
        is_past_end = policy.end_date is not None and policy.end_date < policy.user.get_today()
        return is_past_end or not policy.is_open

    def get_next_premium_cents(self, policy: Policy) -> int:
        return compute_renewal_cents(policy)

    def get_new_dependent_cents(self, policy: Policy) -> int:
        return compute_new_dependent_cents(policy, policy.user.get_today())

    @extend_schema_field(DependentSerializer(many=True))
    def get_dependents(self, policy: Policy) -> Any:
        dependents = [
            dependent for dependent in policy.dependents.all() if dependent.end_date is None
        ]
        return DependentSerializer(dependents, many=True).data

    @extend_schema_field(DependentSerializer(many=True))
    def get_removed_dependents(self, policy: Policy) -> Any:
        today = policy.user.get_today()
        dependents = [
            dependent
            for dependent in policy.dependents.all()
            if dependent.end_date and dependent.end_date >= today
        ]
        return DependentSerializer(dependents, many=True).data


class DependentDetailsSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=200)
    relation = serializers.ChoiceField(Relation.choices)
    birth_date = serializers.DateField()


class NewDependentSerializer(DependentDetailsSerializer):
    expected_charge_cents = serializers.IntegerField(required=False, help_text=EXPECTED_PRICE_HELP)


class PolicyOrderSerializer(CamelCaseSerializer):
    plan_id = serializers.UUIDField()
    dependents = DependentDetailsSerializer(many=True, required=False)


class PolicyPurchaseSerializer(PolicyOrderSerializer):
    expected_total_cents = serializers.IntegerField(required=False, help_text=EXPECTED_PRICE_HELP)


class PolicyQuoteSerializer(CamelCaseSerializer):
    plan = InsurancePlanSerializer()
    start_date = serializers.DateField()
    renews_on = serializers.DateField()
    total_cents = serializers.IntegerField()
    refund_cents = serializers.IntegerField(help_text="Credited on `renewsOn`.")
    next_premium_cents = serializers.IntegerField()
    available_cents = serializers.IntegerField()
