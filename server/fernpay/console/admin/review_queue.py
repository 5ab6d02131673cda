"""What the expense queue and the time off queue share."""

from collections.abc import Iterator
from typing import Any, cast

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from fernpay.console.site import EmployerScopedAdmin
from fernpay.core.consoles.admin import ActionResult
from fernpay.core.consoles.display import build_column
from fernpay.core.consoles.forms import ActionForm
from fernpay.users.models import StaffUser

ALL_STATUSES = "all"


class ReviewForm(ActionForm):
    decision = forms.ChoiceField(choices=[("approve", "Approve"), ("reject", "Reject")])
    submitted_at = forms.DateTimeField()
    note = forms.CharField(
        label="Note to the worker",
        help_text="Required when you reject.",
        max_length=1000,
        required=False,
        widget=forms.Textarea,
    )


class ReviewStatusFilter(admin.SimpleListFilter):
    """Filters by status, and shows the rows that await review by default."""

    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        reviewed = [(status.value, status.label) for status in model_admin.reviewed_statuses]
        return [(model_admin.pending_status, "To review"), *reviewed, (ALL_STATUSES, "All")]

    def value(self) -> str:
        return super().value() or self.lookup_choices[0][0]

    def choices(self, changelist: Any) -> Iterator[Any]:
        _, *choices = super().choices(changelist)
        return iter(choices)

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return queryset if self.value() == ALL_STATUSES else queryset.filter(status=self.value())


class ReviewQueueAdmin(EmployerScopedAdmin):
    """The page of a pending row is its review form, and a decision opens the oldest pending row."""

    pending_status: str
    reviewed_statuses: list[Any]

    employer_lookup = "contract__employer"
    empty_title = "Nothing to review"
    list_filter = [ReviewStatusFilter]
    ordering = ["-submitted_at"]

    worker = build_column("Worker", "contract.full_name")

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).select_related("contract")

    def apply_decision(self, instance: Any, /, *, decision: str, **review: Any) -> Any:
        """Call the approving or the rejecting service with `review` and return the changed row."""
        raise NotImplementedError

    def change_view(self, request: HttpRequest, object_id: str, *args: Any, **kwargs: Any) -> Any:
        instance = self.get_object_or_404(request, object_id)
        if request.method != "POST" and instance.status != self.pending_status:
            return super().change_view(request, object_id, *args, **kwargs)

        def submit(values: dict[str, Any]) -> ActionResult:
            row = self.apply_decision(instance, reviewer=get_reviewer(request), **values)
            message = f"{row.get_status_display()} for {row.contract.full_name}: {row}."
            return ActionResult(row, message, self._get_next_review_url(request))

        return self.run_action(
            request,
            title=str(instance),
            submit_label="Approve",
            submit=submit,
            form_class=ReviewForm,
            sections=self.get_sections(request, instance),
            template_name="console/review.html",
            extra_context={"submitted_at": instance.submitted_at.isoformat()},
        )

    def _get_next_review_url(self, request: HttpRequest) -> str:
        pending_rows = self.get_queryset(request).filter(status=self.pending_status)
        next_row = pending_rows.order_by("submitted_at").first()
        return self.get_page_url("change", next_row.id) if next_row else ""


def get_reviewer(request: HttpRequest) -> StaffUser:
    return cast(StaffUser, request.user)


def list_review_facts(instance: Any) -> list[tuple[str, object]]:
    facts = [("Worker’s note", instance.note), ("Submitted", instance.submitted_at)]
    if instance.reviewer:
        facts += [("Reviewed by", instance.reviewer), ("Reviewer’s note", instance.reviewer_note)]
    return facts
