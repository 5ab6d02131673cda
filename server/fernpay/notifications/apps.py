from django.apps import AppConfig


class NotificationsConfig(AppConfig):
    name = "fernpay.notifications"

    def ready(self) -> None:
        from fernpay.notifications.services import stop_delivery
        from fernpay.users.sessions import sessions_revoked

        sessions_revoked.connect(stop_delivery)
