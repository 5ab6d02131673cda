import os

from celery import Celery

from config.schedule import PERIODIC_TASKS

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("fernpay")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.conf.beat_schedule = {
    task_name: {"task": task_name, "schedule": schedule}
    for task_name, schedule in PERIODIC_TASKS.items()
}
app.autodiscover_tasks()
