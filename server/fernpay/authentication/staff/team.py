from typing import Any

from django import forms
from django.http import Http404, HttpRequest, HttpResponse
from unfold.decorators import action, display
from unfold.enums import ActionVariant

from fernpay.authentication.staff import services
from fernpay.core.consoles.admin import ActionResult, ServiceAdmin
from fernpay.core.consoles.display import build_column, render_badge, render_with_caption
from fernpay.core.consoles.forms import ActionForm
from fernpay.core.consoles.sections import FactList, Section
from fernpay.users.models import StaffUser

INVITATION_DESCRIPTION = "They get an email with a link to set a password and an authenticator app."


class InvitationForm(ActionForm):
    full_name = forms.CharField(max_length=200)
    email = forms.EmailField(max_length=254)


def render_access(staff_user: StaffUser) -> str:
    if not staff_user.is_active:
        return render_badge("Removed")
    if staff_user.has_usable_password():
        return render_badge("Active", "success")
    return render_badge("Invited", "warning")


class BaseTeamAdmin(ServiceAdmin):
    """The logins that a console manages. A subclass limits the rows and sends the invitation."""

    invitation_title: str

    list_title = "Team"
    list_display = ["render_name", "last_sign_in", "render_status"]
    search_fields = ["full_name", "email"]
    search_help_text = "Search by name or email"
    ordering = ["-is_active", "full_name"]
    actions_list = ["invite_member"]
    actions_detail = ["reset_access", "remove_access"]

    last_sign_in = build_column("Last sign-in", "last_login")

    def send_invitation(self, request: HttpRequest, *, email: str, full_name: str) -> StaffUser:
        raise NotImplementedError

    @display(description="Name")
    def render_name(self, staff_user: StaffUser) -> str:
        return render_with_caption(staff_user.full_name, staff_user.email)

    @display(description="Status")
    def render_status(self, staff_user: StaffUser) -> str:
        return render_access(staff_user)

    def get_sections(self, request: HttpRequest, staff_user: StaffUser) -> list[Section]:
        facts = [
            ("Email", staff_user.email),
            ("Status", render_access(staff_user)),
            ("Invited", staff_user.created_at),
            ("Last sign-in", staff_user.last_login),
        ]
        return [FactList("Sign-in", facts)]

    def is_action_available(self, request: HttpRequest, staff_user: StaffUser, name: str) -> bool:
        return staff_user != request.user and (staff_user.is_active or name == "reset_access")

    def get_other_staff_user(self, request: HttpRequest, object_id: str) -> StaffUser:
        """Return a login other than the caller's, so that a console always keeps one."""
        staff_user: StaffUser = self.get_object_or_404(request, object_id)
        if staff_user == request.user:
            raise Http404
        return staff_user

    @action(description="Invite", url_path="invite", icon="add", variant=ActionVariant.PRIMARY)
    def invite_member(self, request: HttpRequest) -> HttpResponse:
        def submit(values: dict[str, Any]) -> ActionResult:
            staff_user = self.send_invitation(request, **values)
            return ActionResult(staff_user, f"Invited {staff_user.email} to the team.")

        return self.run_action(
            request,
            title=self.invitation_title,
            description=f"{INVITATION_DESCRIPTION} They can then do everything that you can.",
            form_class=InvitationForm,
            submit_label="Send invitation",
            submit=submit,
        )

    @action(description="Send a new invitation", url_path="reset")
    def reset_access(self, request: HttpRequest, object_id: str) -> HttpResponse:
        staff_user = self.get_other_staff_user(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            services.reset_access(staff_user=staff_user)
            return ActionResult(staff_user, f"Sent a new invitation to {staff_user.email}.")

        return self.run_action(
            request,
            title="Send a new invitation",
            description="Their password, authenticator app and earlier links stop working. If "
            "they asked for this, first make sure that the request really came from them.",
            summary=[("Name", staff_user), ("Email", staff_user.email)],
            submit_label="Send invitation",
            submit=submit,
        )

    @action(description="Remove access", url_path="remove")
    def remove_access(self, request: HttpRequest, object_id: str) -> HttpResponse:
        staff_user = self.get_other_staff_user(request, object_id)

        def submit(values: dict[str, Any]) -> ActionResult:
            services.remove_access(staff_user=staff_user)
            return ActionResult(staff_user, f"Removed the access of {staff_user.email}.")

        return self.run_action(
            request,
            title="Remove access",
            description=f"{staff_user} is signed out at once. The audit log keeps their changes.",
            submit_label="Remove access",
            is_destructive=True,
            submit=submit,
        )
