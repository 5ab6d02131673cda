from http import HTTPStatus
from typing import Any
from uuid import UUID, uuid4

from django import forms
from django.core.cache import cache
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.defaultfilters import pluralize
from unfold.decorators import action

from fernpay.console.admin.contracts.forms import SignatureForm
from fernpay.console.admin.contracts.import_sections import (
    build_column_guide,
    build_error_table,
    build_preview,
)
from fernpay.console.contract_import.parsing import (
    OPTIONAL_COLUMNS,
    REQUIRED_COLUMNS,
    InvalidRowsError,
    parse_contracts,
)
from fernpay.console.contract_import.services import import_contracts
from fernpay.console.site import EmployerScopedAdmin, get_employer
from fernpay.core.consoles.admin import ActionResult
from fernpay.core.consoles.forms import ActionForm
from fernpay.core.consoles.sections import Link, Notice
from fernpay.core.downloads import build_file_response, render_csv
from fernpay.core.errors import DomainError
from fernpay.core.spreadsheets import MAX_FILE_MEGABYTES, MAX_ROW_COUNT

PREVIEW_TTL_SECONDS = 60 * 60


class UploadForm(ActionForm):
    file = forms.FileField(
        label="CSV or XLSX file",
        help_text=f"Up to {MAX_ROW_COUNT:,} rows or {MAX_FILE_MEGABYTES} MB.",
        widget=forms.ClearableFileInput({"accept": ".csv,.tsv,.txt,.xlsx"}),
    )


def get_cache_key(request: HttpRequest) -> str:
    """Each admin has one previewed upload, which the next one replaces."""
    return f"contract-import:{request.user.pk}"


class ImportActions(EmployerScopedAdmin):
    @action(description="Import", url_path="import", icon="upload_file")
    def upload_import(self, request: HttpRequest) -> HttpResponse:
        form = UploadForm(request.POST or None, request.FILES or None)
        sections = [build_column_guide(self.get_page_url("download_template"))]
        if form.is_valid():
            try:
                return self._start_preview(request, form.cleaned_data["file"])
            except DomainError as error:
                form.add_domain_error(error)
                if isinstance(error, InvalidRowsError):
                    sections = [build_error_table(error.errors)]
        context = {
            "title": "Import contracts",
            "description": "You see a preview before anything is saved.",
            "sections": sections,
            "form": form,
            "submit_label": "Preview",
            "cancel_url": self.get_page_url("changelist"),
        }
        return self.render_page(request, "core/consoles/action.html", context)

    def _start_preview(self, request: HttpRequest, file: Any) -> HttpResponse:
        terms_by_row = parse_contracts(file)
        upload = {
            "id": uuid4(),
            "file_name": file.name,
            "terms_by_row": terms_by_row,
            "preview": build_preview(get_employer(request), terms_by_row),
        }
        cache.set(get_cache_key(request), upload, PREVIEW_TTL_SECONDS)
        return redirect(self.get_page_url("confirm_import", upload["id"]))

    def confirm_import(self, request: HttpRequest, upload_id: UUID) -> HttpResponse:
        upload = cache.get(get_cache_key(request))
        if upload is None or upload["id"] != upload_id:
            return self._render_expired_preview(request)
        employer = get_employer(request)

        def submit(values: dict[str, Any]) -> ActionResult:
            try:
                contracts = import_contracts(
                    employer=employer, terms_by_row=upload["terms_by_row"], **values
                )
            except InvalidRowsError as error:
                reason = "Your contracts changed since this preview. Upload the file again."
                raise DomainError("stale_preview", reason) from error
            count = len(contracts)
            message = f"Imported {count:,} contract{pluralize(count)} from {upload['file_name']}."
            return ActionResult(employer, message)

        return self.run_action(
            request,
            title=f"Preview of {upload['file_name']}",
            sections=upload["preview"],
            form_class=SignatureForm,
            submit_label="Import and invite",
            submit=submit,
        )

    def _render_expired_preview(self, request: HttpRequest) -> HttpResponse:
        link = Link("Upload the file again", self.get_page_url("upload_import"))
        notice = Notice("This preview has expired.", "warning", link)
        context = {"title": "Import contracts", "sections": [notice]}
        response = self.render_page(request, "core/consoles/page.html", context)
        response.status_code = HTTPStatus.NOT_FOUND
        return response

    def download_template(self, request: HttpRequest) -> HttpResponse:
        content = render_csv([*REQUIRED_COLUMNS, *OPTIONAL_COLUMNS], [])
        return build_file_response(content, file_name="contracts.csv", content_type="text/csv")
