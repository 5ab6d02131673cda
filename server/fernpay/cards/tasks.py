from celery import shared_task

from fernpay.cards.services.renewal import renew_cards
from fernpay.cards.services.settlement import release_expired_holds


@shared_task
def release_expired_authorizations() -> None:
    release_expired_holds()


@shared_task
def renew_expiring_cards() -> None:
    renew_cards()
