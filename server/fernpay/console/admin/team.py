from django.contrib import admin
from django.http import HttpRequest

from fernpay.authentication.staff.services import invite_employer_admin
from fernpay.authentication.staff.team import BaseTeamAdmin
from fernpay.console.site import EmployerScopedAdmin, console_site, get_employer
from fernpay.users.models import StaffUser


@admin.register(StaffUser, site=console_site)
class TeamAdmin(EmployerScopedAdmin, BaseTeamAdmin):
    employer_lookup = "membership__employer"
    list_description = "The people who can sign in to this console."
    invitation_title = "Invite an admin"

    def send_invitation(self, request: HttpRequest, *, email: str, full_name: str) -> StaffUser:
        return invite_employer_admin(
            employer=get_employer(request), email=email, full_name=full_name
        )
