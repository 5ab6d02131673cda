"""Progress of a run, readable while the run's database transaction is still open."""

from threading import Thread

from django.core.cache import cache
from django.db import connection

from fernpay.payroll.models import PayrollRun

PROGRESS_TTL_SECONDS = 120


def get_progress_percent(run: PayrollRun) -> int:
    percent: int = cache.get(_build_cache_key(run), 0)
    return percent


def report_progress(run: PayrollRun, percent: int) -> None:
    """Store `percent` from another thread, whose own database connection commits at once."""

    def store_progress() -> None:
        try:
            cache.set(_build_cache_key(run), percent, PROGRESS_TTL_SECONDS)
        finally:
            connection.close()

    thread = Thread(target=store_progress)
    thread.start()
    thread.join()


def _build_cache_key(run: PayrollRun) -> str:
    return f"payroll_progress:{run.id}:{run.status}:{run.fingerprint}"
