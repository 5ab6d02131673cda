from django.urls import path

from fernpay.operations.site import operations_site

urlpatterns = [path("", operations_site.urls)]
