from django.urls import path

from fernpay.operations.site import operations_site
from fernpay.operations.views import show_reconciliation

urlpatterns = [
    path("reconciliation/", operations_site.admin_view(show_reconciliation), name="reconciliation"),
    path("", operations_site.urls),
]
