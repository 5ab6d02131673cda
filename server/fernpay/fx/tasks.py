from celery import shared_task

from fernpay.fx.expiry import report_aging_rates
from fernpay.fx.wise import is_wise_configured
from fernpay.fx.wise_rates import load_wise_rates


@shared_task
def refresh_rates() -> None:
    try:
        if is_wise_configured():
            load_wise_rates()
    finally:
        report_aging_rates()
