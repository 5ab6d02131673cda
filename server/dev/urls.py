from django.urls import include, path

TOOL_MODULES = [
    "index",
    "workers",
    "contracts",
    "payroll",
    "payouts",
    "card_terminal",
    "deletions",
    "mailbox",
    "periodic_tasks",
]

urlpatterns = [
    *(path("dev/", include(f"dev.tools.{module_name}")) for module_name in TOOL_MODULES),
    path("", include("config.urls")),
]
