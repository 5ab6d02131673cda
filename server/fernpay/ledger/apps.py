from django.apps import AppConfig
from django.db.models.signals import post_migrate


class LedgerConfig(AppConfig):
    name = "fernpay.ledger"

    def ready(self) -> None:
        from fernpay.ledger.accounts import create_system_accounts

        post_migrate.connect(create_system_accounts, sender=self)
