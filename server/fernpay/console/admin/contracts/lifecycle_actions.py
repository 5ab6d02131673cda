from typing import Any

from django.http import HttpRequest, HttpResponse
from django.utils.text import slugify
from unfold.decorators import action
from unfold.enums import ActionVariant

from fernpay.console.admin.contracts import forms
from fernpay.console.admin.contracts.base import BaseContractAdmin
from fernpay.console.contract_terms import build_terms
from fernpay.console.site import get_employer
from fernpay.contracts.services import contracts, documents, endings
from fernpay.core.consoles.admin import ActionResult
from fernpay.core.dates import format_date
from fernpay.core.downloads import build_file_response
from fernpay.payroll.services import contract_changes


class LifecycleActions(BaseContractAdmin):
    """From the invitation to the last day."""

    @action(description="Add contract", url_path="new", icon="add", variant=ActionVariant.PRIMARY)
    def add_contract(self, request: HttpRequest) -> HttpResponse:
        def submit(values: dict[str, Any]) -> ActionResult:
            contract = contracts.create_contract(
                employer=get_employer(request),
                terms=build_terms(values),
                is_signed_elsewhere=values["is_signed_elsewhere"],
            )
            kind = "a signed contract" if contract.signed_at else "an offer"
            message = f"Added {kind} for {contract.full_name} and invited {contract.email}."
            return ActionResult(contract, message, self.get_page_url("change", contract.id))

        return self.run_action(
            request,
            title="Add contract",
            description="We invite the worker by email. You can add allowances and your own PDF "
            "on the next page.",
            form_class=forms.NewContractForm,
            submit_label="Add and invite",
            submit=submit,
        )

    @action(description="Download PDF", url_path="document", icon="download")
    def download_document(self, request: HttpRequest, object_id: str) -> HttpResponse:
        contract = self.get_object_or_404(request, object_id)
        return build_file_response(
            documents.read_document(contract=contract),
            file_name=f"contract-{slugify(contract.full_name, allow_unicode=True)}.pdf",
            content_type="application/pdf",
        )

    @action(description="Upload your PDF", url_path="upload", icon="upload")
    def upload_document(self, request: HttpRequest, object_id: str) -> HttpResponse:
        contract = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> str:
            documents.attach_document(contract=contract, file=values["document"])
            return f"Uploaded a PDF for the contract of {contract.full_name}."

        return self.run_contract_action(
            request,
            contract,
            title="Upload your PDF",
            description=f"Replaces the current PDF. Up to {documents.MAX_DOCUMENT_MEGABYTES} MB.",
            form_class=forms.DocumentForm,
            submit_label="Upload",
            submit=submit,
        )

    @action(description="Resend invitation", url_path="invite", icon="mail")
    def resend_invitation(self, request: HttpRequest, object_id: str) -> HttpResponse:
        contract = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> str:
            contracts.resend_invitation(contract=contract, email=values["email"])
            return f"Invited {contract.full_name} again, at {contract.email}."

        return self.run_contract_action(
            request,
            contract,
            title="Resend invitation",
            description="Correct the address if it is wrong. Whoever signs in with it receives "
            "this contract and its pay.",
            form_class=forms.EmailForm,
            initial={"email": contract.email},
            submit_label="Send invitation",
            submit=submit,
        )

    @action(description="Set last day", url_path="end", icon="event")
    def end_contract(self, request: HttpRequest, object_id: str) -> HttpResponse:
        contract = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> str:
            contract_changes.end_contract(contract=contract, end_date=values["end_date"])
            return f"Set the last day of {contract.full_name} to {format_date(values['end_date'])}."

        return self.run_contract_action(
            request,
            contract,
            title="Set last day",
            description="The contract ends after this day. The last pay is prorated.",
            form_class=forms.LastDayForm,
            initial={"end_date": contract.end_date},
            submit_label="Set last day",
            submit=submit,
        )

    @action(
        description="Terminate", url_path="terminate", icon="block", variant=ActionVariant.DANGER
    )
    def terminate_contract(self, request: HttpRequest, object_id: str) -> HttpResponse:
        contract = self.get_object_or_404(request, object_id)

        def submit(values: dict[str, Any]) -> str:
            endings.terminate_contract(contract=contract, note=values["note"])
            return f"Terminated the contract of {contract.full_name}."

        consequence = (
            "Today becomes the last day, and payroll still pays the days worked."
            if contract.signed_at
            else "The offer is withdrawn and can no longer be signed."
        )
        return self.run_contract_action(
            request,
            contract,
            title="Terminate contract",
            description=f"{consequence} This cannot be undone.",
            form_class=forms.TerminationForm,
            submit_label="Terminate contract",
            is_destructive=True,
            submit=submit,
        )
