from django.contrib import admin
from django.contrib.admin.models import LogEntry

from fernpay.console.site import EmployerScopedAdmin, console_site
from fernpay.core.consoles.audit_log import BaseAuditLogAdmin


@admin.register(LogEntry, site=console_site)
class AuditLogAdmin(EmployerScopedAdmin, BaseAuditLogAdmin):
    employer_lookup = "user__membership__employer"
