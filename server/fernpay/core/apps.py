import gc
from typing import Any

from django.apps import AppConfig
from django.core.management import call_command
from django.db.models.signals import post_migrate

# With Python's default of 700, full collections take a quarter of the CPU time of a bulk write.
GC_ALLOCATION_THRESHOLD = 10_000


class CoreConfig(AppConfig):
    name = "fernpay.core"

    def ready(self) -> None:
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        post_migrate.connect(create_cache_table, sender=self)


def create_cache_table(**kwargs: Any) -> None:
    call_command("createcachetable", verbosity=0)
