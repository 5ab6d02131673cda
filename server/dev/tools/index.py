from django.contrib.auth import login
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.urls import path
from django.views.decorators.http import require_POST

from dev.accounts import WORKER_ACCOUNTS
from fernpay.authentication.staff.second_factor import record_second_factor
from fernpay.users.models import StaffUser


def show_index(request: HttpRequest) -> HttpResponse:
    staff_users = StaffUser.objects.filter(is_active=True).select_related("membership__employer")
    context = {
        "staff_users": staff_users.order_by("created_at"),
        "worker_accounts": WORKER_ACCOUNTS,
    }
    return render(request, "dev/index.html", context)


@require_POST
def sign_in_to_console(request: HttpRequest) -> HttpResponse:
    staff_user = get_object_or_404(StaffUser, email=request.POST.get("email"))
    login(request, staff_user)
    record_second_factor(request.session)
    return redirect("operations:index" if staff_user.is_operator else "console:index")


urlpatterns = [
    path("", show_index),
    path("console-session", sign_in_to_console),
]
