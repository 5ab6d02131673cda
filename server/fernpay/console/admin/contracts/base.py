from collections.abc import Callable
from functools import partial
from typing import Any

from django.http import HttpRequest, HttpResponse

from fernpay.console.admin.contracts.forms import ContractActionForm
from fernpay.console.admin.contracts.sections import get_current_salary_minor
from fernpay.console.site import EmployerScopedAdmin
from fernpay.contracts.models import Contract
from fernpay.core.consoles.admin import ActionResult
from fernpay.core.consoles.display import render_money


class BaseContractAdmin(EmployerScopedAdmin):
    def run_contract_action(
        self,
        request: HttpRequest,
        contract: Contract,
        *,
        submit: Callable[[dict[str, Any]], str],
        form_class: type[ContractActionForm] = ContractActionForm,
        **options: Any,
    ) -> HttpResponse:
        """Run an action that returns to the page of `contract`. `submit` returns the message."""
        contract_url = self.get_page_url("change", contract.id)
        salary = render_money(get_current_salary_minor(contract), contract.pay_currency)
        return self.run_action(
            request,
            summary=[
                ("Worker", contract.full_name),
                ("Role", contract.role),
                ("Salary now", salary),
            ],
            form_class=partial(form_class, contract=contract),
            submit=lambda values: ActionResult(contract, submit(values), contract_url),
            **options,
        )
