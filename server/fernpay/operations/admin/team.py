from django.contrib import admin
from django.http import HttpRequest
from unfold.decorators import display

from fernpay.authentication.staff.services import invite_operator
from fernpay.authentication.staff.team import BaseTeamAdmin
from fernpay.operations.site import operations_site
from fernpay.users.models import StaffUser


@admin.register(StaffUser, site=operations_site)
class LoginAdmin(BaseTeamAdmin):
    list_title = "Logins"
    list_description = "Invite operators here, and an employer’s admins from that employer’s page."
    invitation_title = "Invite an operator"
    list_display = ["render_name", "render_role", "last_sign_in", "render_status"]
    list_select_related = ["membership__employer"]

    @display(description="Role", ordering="membership__employer__name")
    def render_role(self, staff_user: StaffUser) -> str:
        if staff_user.is_operator:
            return "Operator"
        return f"Admin of {staff_user.membership.employer}"

    def send_invitation(self, request: HttpRequest, *, email: str, full_name: str) -> StaffUser:
        return invite_operator(email=email, full_name=full_name)
