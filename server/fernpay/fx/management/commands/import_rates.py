from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from fernpay.core.errors import DomainError
from fernpay.fx.rate_files import import_rate_file


class Command(BaseCommand):
    help = 'Import a CSV or XLSX file with the columns "currency" and "rate" (units per USD).'

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path)

    def handle(self, *args: Any, path: Path, **options: Any) -> None:
        try:
            with path.open("rb") as file:
                update = import_rate_file(file=file)
        except OSError as error:
            raise CommandError(f"Cannot read {path}: {error.strerror}") from error
        except DomainError as error:
            raise CommandError(error.reason) from error
        self.stdout.write(update.summary)
