from django.contrib import admin
from django.contrib.admin.models import LogEntry
from django.db.models import QuerySet
from django.http import HttpRequest

from fernpay.core.consoles.audit_log import BaseAuditLogAdmin
from fernpay.operations.site import operations_site


@admin.register(LogEntry, site=operations_site)
class AuditLogAdmin(BaseAuditLogAdmin):
    def get_queryset(self, request: HttpRequest) -> QuerySet[LogEntry]:
        return LogEntry.objects.filter(user__is_operator=True)
