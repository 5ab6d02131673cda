from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.core.validators import validate_email

from fernpay.authentication.staff.services import build_invitation_url, invite_operator
from fernpay.core.errors import DomainError


class Command(BaseCommand):
    help = "Creates an operator login, and mails and prints the link that sets its password."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--name", required=True, help="the operator's full name")

    def handle(self, *args: Any, email: str, name: str, **options: Any) -> None:
        try:
            validate_email(email)
            staff_user = invite_operator(email=email, full_name=name)
        except ValidationError as error:
            raise CommandError(f"email must be an email address, got {email!r}") from error
        except DomainError as error:
            raise CommandError(error.reason) from error
        self.stdout.write(build_invitation_url(staff_user=staff_user))
