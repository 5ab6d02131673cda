from fernpay.notifications.services import notify
from fernpay.notifications.tests.factories import build_notification, create_notification
from fernpay.users.models import DeletionStatus
from fernpay.users.tests.factories import UserFactory


def list_unread_titles(api_client):
    results = api_client.get("/notifications").json()["results"]
    return [result["title"] for result in results if result["readAt"] is None]


def test_list_has_own_notifications_newest_first(api_client, worker):
    create_notification(worker, title="First")
    create_notification(worker, title="Second")
    create_notification(UserFactory(), title="Of another worker")

    assert list_unread_titles(api_client) == ["Second", "First"]


def test_deleted_worker_gets_no_entry(db):
    user = UserFactory(deletion_status=DeletionStatus.DONE)

    create_notification(user)

    assert not user.notifications.exists()


def test_page_takes_two_queries(api_client, worker, django_assert_num_queries):
    notify(*(build_notification(worker) for _ in range(60)))

    with django_assert_num_queries(2):
        page = api_client.get("/notifications").json()

    assert len(page["results"]) == 50


def test_mark_read_changes_one_notification(api_client, worker):
    create_notification(worker, title="Older")
    notification = create_notification(worker)

    api_client.post(f"/notifications/{notification.id}/read")

    assert list_unread_titles(api_client) == ["Older"]


def test_include_older_leaves_newer_notifications_unread(api_client, worker):
    create_notification(worker, title="Older")
    notification = create_notification(worker)
    create_notification(worker, title="Newer")

    api_client.post(f"/notifications/{notification.id}/read", {"includeOlder": True})

    assert list_unread_titles(api_client) == ["Newer"]


def test_mark_read_of_another_worker_gets_404(api_client):
    notification = create_notification(UserFactory())

    assert api_client.post(f"/notifications/{notification.id}/read").status_code == 404


def test_unread_count_excludes_read_notifications(api_client, worker):
    create_notification(worker)
    create_notification(worker, read_at=worker.created_at)

    assert api_client.get("/notifications/unread-count").json() == {"unreadCount": 1}


def test_unread_count_stops_at_100(api_client, worker):
    notify(*(build_notification(worker) for _ in range(101)))

    assert api_client.get("/notifications/unread-count").json() == {"unreadCount": 100}
