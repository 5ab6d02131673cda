from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.urls import path
from django.utils.module_loading import import_string

from config.schedule import PERIODIC_TASKS


def show_periodic_tasks(request: HttpRequest) -> HttpResponse:
    task_name = request.POST.get("task_name")
    if task_name in PERIODIC_TASKS:
        import_string(task_name)()
        messages.success(request, f"Ran {task_name}.")
        return redirect(request.path)
    return render(request, "dev/periodic_tasks.html", {"task_names": PERIODIC_TASKS})


urlpatterns = [path("tasks", show_periodic_tasks)]
