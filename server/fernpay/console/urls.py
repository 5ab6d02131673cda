from django.urls import path

from fernpay.console.site import console_site

urlpatterns = [path("", console_site.urls)]
