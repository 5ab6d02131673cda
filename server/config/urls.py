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
