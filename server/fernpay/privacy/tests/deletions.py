from django.utils import timezone

from fernpay.privacy.services.deletion import request_deletion
from fernpay.privacy.tasks import process_deletion_requests


def run_next_step(user):
    """Make the open request of `user` due and run the periodic task once."""
    user.deletion_requests.filter(closed_at=None).update(due_at=timezone.now())
    process_deletion_requests()
    user.refresh_from_db()


def delete_worker(user):
    request_deletion(user=user)
    run_next_step(user)
    run_next_step(user)
    assert user.deletion_status == "done"
