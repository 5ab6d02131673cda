from django.apps import AppConfig
from django.core import checks
from django.db.models.signals import post_migrate


class WithdrawalsConfig(AppConfig):
    name = "fernpay.withdrawals"

    def ready(self) -> None:
        from fernpay.withdrawals.providers.registry import check_provider_settings
        from fernpay.withdrawals.services.payout_methods import create_default_payout_methods

        checks.register(check_provider_settings)
        post_migrate.connect(create_default_payout_methods, sender=self)
