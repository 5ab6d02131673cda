from django.urls import include, path

API_APPS = [
    "core",
    "users",
    "authentication",
    "activity",
    "fx",
    "withdrawals",
    "auto_withdrawals",
    "cards",
    "expenses",
    "ocr",
    "contracts",
    "timeoff",
    "insurance",
    "payroll",
    "statements",
    "notifications",
    "privacy",
]

urlpatterns = [
    *(path("", include(f"fernpay.{app_name}.urls")) for app_name in API_APPS),
    path("accounts/", include("fernpay.authentication.staff.urls")),
    path("console/", include("fernpay.console.urls")),
    path("operations/", include("fernpay.operations.urls")),
]

handler400 = "fernpay.core.error_views.handle_bad_request"
handler403 = "fernpay.core.error_views.handle_permission_denied"
handler404 = "fernpay.core.error_views.handle_not_found"
handler500 = "fernpay.core.error_views.handle_server_error"
