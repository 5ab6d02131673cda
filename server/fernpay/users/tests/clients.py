import uuid

from rest_framework.test import APIClient

from fernpay.users.sessions import create_session
from fernpay.users.step_up import create_step_up_token


class WorkerClient(APIClient):
    def __init__(self, session_credentials):
        super().__init__()
        self.session_credentials = session_credentials
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {session_credentials.session_token}")

    def build_headers(self, *, step_up=False):
        """Return a new idempotency key and, with `step_up`, a valid step-up token."""
        headers = {"Idempotency-Key": str(uuid.uuid4())}
        if step_up:
            headers["X-Step-Up-Token"] = create_step_up_token(
                session=self.session_credentials.session,
                device_secret=self.session_credentials.device_secret,
            )
        return headers


def create_api_client(user):
    return WorkerClient(create_session(user=user, device_name="Test phone"))
