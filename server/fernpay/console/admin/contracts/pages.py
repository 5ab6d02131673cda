from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from unfold.decorators import display

from fernpay.console.admin.contracts.import_actions import ImportActions
from fernpay.console.admin.contracts.lifecycle_actions import LifecycleActions
from fernpay.console.admin.contracts.pay_actions import PayActions
from fernpay.console.admin.contracts.sections import (
    STATUS_TONES,
    build_contract_sections,
    get_current_salary_minor,
)
from fernpay.console.site import console_site
from fernpay.contracts.models import Contract, ContractStatus, ContractType
from fernpay.contracts.selectors import OPEN_STATUSES
from fernpay.core.consoles.display import build_status_column, render_money, render_with_caption
from fernpay.core.consoles.sections import Section


@admin.register(Contract, site=console_site)
class ContractAdmin(LifecycleActions, PayActions, ImportActions):
    empty_title = "No contracts yet"
    empty_text = "Add a contract to invite your first worker, or import a spreadsheet of them."
    list_display = ["worker", "position", "start_date", "schedule", "salary", "state"]
    list_filter = ["status", "type", "pay_frequency"]
    search_fields = ["full_name", "email", "role"]
    search_help_text = "Search by name, email or role"
    ordering = ["full_name"]
    actions_list = ["upload_import", "add_contract"]
    actions_detail = [
        {
            "title": "Change pay",
            "items": ["change_salary", "add_allowance", "add_milestone", "add_adjustment"],
        },
        {
            "title": "Manage",
            "items": [
                "download_document",
                "upload_document",
                "resend_invitation",
                "end_contract",
                "terminate_contract",
            ],
        },
    ]
    extra_routes = {
        "download_template": "import/template/",
        "confirm_import": "import/<uuid:upload_id>/",
        "end_allowance": "<str:object_id>/allowances/<uuid:allowance_id>/end/",
        "remove_payment": "<str:object_id>/payments/<uuid:payment_id>/remove/",
    }

    state = build_status_column(STATUS_TONES)

    @display(description="Worker", ordering="full_name")
    def worker(self, contract: Contract) -> str:
        return render_with_caption(contract.full_name, contract.email)

    @display(description="Role", ordering="role")
    def position(self, contract: Contract) -> str:
        return render_with_caption(contract.role, contract.get_type_display())

    @display(description="Paid", ordering="pay_frequency")
    def schedule(self, contract: Contract) -> str:
        is_milestone = contract.type == ContractType.MILESTONE
        return "By milestone" if is_milestone else contract.get_pay_frequency_display()

    @display(description="Salary")
    def salary(self, contract: Contract) -> str:
        return render_money(get_current_salary_minor(contract), contract.pay_currency)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Contract]:
        return super().get_queryset(request).prefetch_related("salary_changes")

    def get_sections(self, request: HttpRequest, contract: Contract) -> list[Section]:
        return build_contract_sections(contract)

    def is_action_available(self, request: HttpRequest, contract: Contract, name: str) -> bool:
        is_open = contract.status in OPEN_STATUSES
        is_signed = contract.signed_at is not None
        return {
            "change_salary": is_open and contract.type != ContractType.MILESTONE,
            "add_allowance": is_open,
            "add_milestone": is_signed,
            "add_adjustment": is_signed,
            "download_document": True,
            "upload_document": not contract.signed_name,
            "resend_invitation": contract.user_id is None and (is_open or is_signed),
            "end_contract": contract.status == ContractStatus.ACTIVE,
            "terminate_contract": is_open,
        }[name]
