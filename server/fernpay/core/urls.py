from django.urls import path

from fernpay.core.views import CountryListView, CurrencyListView

urlpatterns = [
    path("currencies", CurrencyListView.as_view()),
    path("countries", CountryListView.as_view()),
]
