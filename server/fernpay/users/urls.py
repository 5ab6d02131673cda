from django.urls import path

from fernpay.users.views import ProfileView

urlpatterns = [path("me", ProfileView.as_view())]
