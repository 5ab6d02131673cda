from django.urls import path

from fernpay.users.device_views import DeviceDetailView, DeviceListView
from fernpay.users.views import ProfileView

urlpatterns = [
    path("me", ProfileView.as_view()),
    path("devices", DeviceListView.as_view()),
    path("devices/<uuid:device_id>", DeviceDetailView.as_view()),
]
