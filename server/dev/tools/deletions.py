from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.urls import path
from django.utils import timezone

from fernpay.privacy.models import DeletionRequest
from fernpay.privacy.tasks import process_deletion_requests


def show_deletion_requests(request: HttpRequest) -> HttpResponse:
    if request_id := request.POST.get("request_id"):
        DeletionRequest.objects.filter(id=request_id).update(due_at=timezone.now())
        process_deletion_requests()
        messages.success(request, "Ran the periodic task.")
        return redirect(request.path)
    deletions = DeletionRequest.objects.select_related("user").order_by("-created_at")
    return render(request, "dev/deletions.html", {"deletions": deletions})


urlpatterns = [path("deletions", show_deletion_requests)]
