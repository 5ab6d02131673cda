from django.urls import path

from fernpay.notifications import views
from fernpay.notifications.consumers import LiveConsumer

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/unread-count", views.UnreadCountView.as_view()),
    path("notifications/preferences", views.PreferencesView.as_view()),
    path("notifications/<uuid:notification_id>/read", views.MarkReadView.as_view()),
    path("session/push-token", views.PushTokenView.as_view()),
]

websocket_urlpatterns = [path("live", LiveConsumer.as_asgi())]
