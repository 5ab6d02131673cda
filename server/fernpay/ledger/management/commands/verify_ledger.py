from typing import Any

from django.core.management.base import BaseCommand, CommandError

from fernpay.ledger.verification import find_balance_mismatches


class Command(BaseCommand):
    help = "Recomputes every balance from the transfers and exits non-zero on a difference."

    def handle(self, *args: Any, **options: Any) -> None:
        if mismatches := find_balance_mismatches():
            raise CommandError("\n".join(map(str, mismatches)))
        self.stdout.write("Every balance equals its transfers.")
