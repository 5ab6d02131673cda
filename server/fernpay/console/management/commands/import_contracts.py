import json
from dataclasses import asdict
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from fernpay.console.contract_import.parsing import InvalidRowsError, parse_contracts
from fernpay.console.contract_import.services import import_contracts, select_new_terms
from fernpay.contracts.models import Employer
from fernpay.core.errors import DomainError


class Command(BaseCommand):
    help = "Imports all the contracts in a CSV or XLSX file, or none."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)
        parser.add_argument("--employer", required=True, metavar="NAME")
        parser.add_argument(
            "--signed-elsewhere", action="store_true", help="make the contracts active at once"
        )
        parser.add_argument(
            "--dry-run", action="store_true", help="print each contract as JSON and save nothing"
        )

    def handle(self, *args: Any, **options: Any) -> None:
        employer = Employer.objects.filter(name__iexact=options["employer"]).first()
        if employer is None:
            raise CommandError(f"No employer is named {options['employer']!r}.")
        try:
            self.import_file(employer, options)
        except InvalidRowsError as error:
            raise CommandError("\n".join([error.reason, *map(str, error.errors)])) from error
        except DomainError as error:
            raise CommandError(error.reason) from error
        except OSError as error:
            raise CommandError(error) from error

    def import_file(self, employer: Employer, options: dict[str, Any]) -> None:
        with options["file"].open("rb") as file:
            terms_by_row = parse_contracts(file)
        if options["dry_run"]:
            new_count = len(select_new_terms(employer=employer, terms_by_row=terms_by_row))
            for terms in terms_by_row.values():
                self.stdout.write(json.dumps(asdict(terms), default=str, ensure_ascii=False))
        else:
            contracts = import_contracts(
                employer=employer,
                terms_by_row=terms_by_row,
                is_signed_elsewhere=options["signed_elsewhere"],
            )
            new_count = len(contracts)
        label = "To import" if options["dry_run"] else "Imported"
        self.stdout.write(f"{label}: {new_count}. Already there: {len(terms_by_row) - new_count}.")
