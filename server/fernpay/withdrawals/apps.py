from django.apps import AppConfig
from django.db.models.signals import post_migrate


class WithdrawalsConfig(AppConfig):
    name = "fernpay.withdrawals"

    def ready(self) -> None:
        from fernpay.withdrawals.services.payout_methods import create_default_payout_methods

        post_migrate.connect(create_default_payout_methods, sender=self)
