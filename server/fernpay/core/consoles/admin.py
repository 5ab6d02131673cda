from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any, cast
from uuid import UUID

from django.contrib import messages
from django.contrib.admin import ShowFacets
from django.contrib.admin.models import LogEntry
from django.db.models import Model
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path, reverse
from django.utils.text import capfirst
from unfold.admin import ModelAdmin

from fernpay.core.consoles.forms import ActionForm
from fernpay.core.consoles.pagination import DeferredJoinPaginator
from fernpay.core.consoles.sections import Link, Section
from fernpay.core.errors import DomainError
from fernpay.core.idempotency import run_once


@dataclass(frozen=True)
class ActionResult:
    """`message` is shown to the admin and written to the audit log against `subject`."""

    subject: Model
    message: str
    redirect_url: str = ""


class ServiceAdmin(ModelAdmin):
    """Read-only list and detail pages. Each write is an action that calls a service."""

    list_title = ""
    list_description = ""
    empty_title = "Nothing here yet"
    empty_text = ""
    # URL patterns by view method name, for pages that have no button of their own.
    extra_routes: dict[str, str] = {}

    change_form_template = "core/consoles/detail.html"
    change_list_template = "core/consoles/list.html"
    empty_value_display = "—"
    list_per_page = 50
    paginator = DeferredJoinPaginator
    show_facets = ShowFacets.NEVER
    show_full_result_count = False

    def get_sections(self, request: HttpRequest, instance: Any, /) -> list[Section]:
        """Return the content of the detail page. Without sections it shows `fields`."""
        return []

    def get_list_sections(self, request: HttpRequest) -> list[Section]:
        """Return what the list page shows above its table."""
        return []

    def is_action_available(self, request: HttpRequest, instance: Any, name: str, /) -> bool:
        """Return whether the detail page offers the action method `name` for `instance`."""
        return True

    def get_actions_detail(self, request: HttpRequest, object_id: Any) -> list[Any]:
        instance = self.get_object_or_404(request, object_id)
        actions: list[Any] = super().get_actions_detail(request, object_id)
        return [
            action
            for action in actions
            if self.is_action_available(request, instance, action.method.__name__)
        ]

    def get_urls(self) -> list[URLPattern]:
        prefix = f"{self.opts.app_label}_{self.opts.model_name}"
        patterns = [
            path(route, self.admin_site.admin_view(getattr(self, name)), name=f"{prefix}_{name}")
            for name, route in self.extra_routes.items()
        ]
        return [*patterns, *super().get_urls()]

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        context = {"title": self.get_list_link().label, "sections": self.get_list_sections(request)}
        return super().changelist_view(request, context | (extra_context or {}))

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> Any:
        context.update(
            title=str(context["original"]),
            subtitle=None,
            parent_link=self.get_list_link(),
            sections=self.get_sections(request, context["original"]),
        )
        return super().render_change_form(request, context, *args, **kwargs)

    def has_module_permission(self, request: HttpRequest) -> bool:
        return bool(self.admin_site.has_permission(request))

    def has_view_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return bool(self.admin_site.has_permission(request))

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def lookup_allowed(self, lookup: str, value: str, request: Any = None) -> bool:
        """Allow only the declared filters. Django would allow any column, even a password hash."""
        names = [getattr(item, "parameter_name", item) for item in self.list_filter]
        return lookup.removesuffix("__exact") in names and value.isprintable()

    def get_object(self, request: HttpRequest, object_id: str, from_field: Any = None) -> Any:
        # Django's own views would redirect to the index for a missing row.
        return self.get_object_or_404(request, object_id)

    def get_object_or_404(self, request: HttpRequest, object_id: str) -> Any:
        instance = super().get_object(request, object_id)
        if instance is None:
            raise Http404
        return instance

    def get_list_link(self) -> Link:
        title = self.list_title or str(capfirst(self.opts.verbose_name_plural))
        return Link(title, self.get_page_url("changelist"))

    def get_page_url(self, view_name: str, *args: Any) -> str:
        """Return the URL of one of this model's pages, such as "changelist" or "change"."""
        route_name = f"{self.opts.app_label}_{self.opts.model_name}_{view_name}"
        return reverse(f"{self.admin_site.name}:{route_name}", args=args)

    def render_page(
        self, request: HttpRequest, template_name: str, context: dict[str, Any]
    ) -> TemplateResponse:
        request.current_app = self.admin_site.name
        site_context = {
            **self.admin_site.each_context(request),
            "opts": self.opts,
            "parent_link": self.get_list_link(),
        }
        return TemplateResponse(request, template_name, {**site_context, **context})

    def run_action(
        self,
        request: HttpRequest,
        *,
        title: str,
        submit_label: str,
        submit: Callable[[dict[str, Any]], ActionResult],
        form_class: Callable[..., ActionForm] = ActionForm,
        initial: dict[str, Any] | None = None,
        description: str = "",
        summary: Sequence[tuple[str, object]] = (),
        sections: Sequence[Section] = (),
        is_destructive: bool = False,
        template_name: str = "core/consoles/action.html",
        extra_context: dict[str, Any] | None = None,
    ) -> HttpResponse:
        """Show a form, and on a valid POST call `submit` once with its cleaned data."""
        if request.method == "POST":
            form = form_class(request.POST, request.FILES)
        else:
            form = form_class(initial=initial)
        if form.is_valid():
            try:
                return self._submit_once(request, form, submit)
            except DomainError as error:
                form.add_domain_error(error)
        context = {
            "title": title,
            "description": description,
            "summary": summary,
            "sections": sections,
            "form": form,
            "submit_label": submit_label,
            "is_destructive": is_destructive,
            "cancel_url": self._get_cancel_url(request),
            **(extra_context or {}),
        }
        return self.render_page(request, template_name, context)

    def _get_cancel_url(self, request: HttpRequest) -> str:
        if request.resolver_match and "object_id" in request.resolver_match.kwargs:
            return self.get_page_url("change", request.resolver_match.kwargs["object_id"])
        return self.get_page_url("changelist")

    def _submit_once(
        self,
        request: HttpRequest,
        form: ActionForm,
        submit: Callable[[dict[str, Any]], ActionResult],
    ) -> HttpResponse:
        values = dict(form.cleaned_data)
        idempotency_key = values.pop("idempotency_key")

        def submit_and_log() -> dict[str, Any]:
            result = submit(values)
            # The message can name a worker. It is stored only in the log, which erasure redacts.
            log_entry = self.log_change(request, result.subject, result.message)
            return {"log_entry_id": log_entry.pk, "redirect_url": result.redirect_url}

        outcome = run_once(
            owner_id=cast(UUID, request.user.pk),
            key=str(idempotency_key),
            payload=[request.path, values],
            operation=submit_and_log,
        )
        messages.success(request, LogEntry.objects.get(pk=outcome["log_entry_id"]).change_message)
        return redirect(outcome["redirect_url"] or self.get_page_url("changelist"))
