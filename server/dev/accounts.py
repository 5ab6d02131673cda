"""The test logins."""

from dataclasses import dataclass

from dev.google import create_id_token
from fernpay.authentication.google import verify_id_token
from fernpay.authentication.services import sign_in, sign_out
from fernpay.users.models import User

EMPLOYER_NAME = "Northwind Labs"
EMPLOYER_ADMIN_EMAIL = "priya@northwind.example"
OPERATOR_EMAIL = "sam@fernpay.example"


@dataclass(frozen=True)
class WorkerAccount:
    email: str
    full_name: str
    country: str
    time_zone: str
    description: str = ""

    def create_id_token(self) -> str:
        return create_id_token(email=self.email, full_name=self.full_name)


ESTABLISHED_WORKER = WorkerAccount(
    "amara.okafor@example.com", "Amara Okafor", "NG", "Africa/Lagos", "A year of history"
)
NEW_WORKER = WorkerAccount(
    "mateo.silva@example.com", "Mateo Silva", "BR", "America/Sao_Paulo", "Newly hired"
)
UNINVITED_WORKER = WorkerAccount(
    "linh.nguyen@example.com", "Linh Nguyễn", "VN", "Asia/Ho_Chi_Minh", "No contract yet"
)
WORKER_ACCOUNTS = [ESTABLISHED_WORKER, NEW_WORKER, UNINVITED_WORKER]


def register_worker(account: WorkerAccount) -> User:
    """Create the worker of `account` by signing in and out."""
    credentials = sign_in(
        identity=verify_id_token(account.create_id_token()),
        country=account.country,
        time_zone=account.time_zone,
    )
    sign_out(session=credentials.session)
    return credentials.session.user
