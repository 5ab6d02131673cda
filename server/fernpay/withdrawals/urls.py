from django.urls import path

from fernpay.withdrawals import views

urlpatterns = [
    path("destinations", views.DestinationListView.as_view()),
    path("destinations/<uuid:destination_id>", views.DestinationDetailView.as_view()),
    path("payout-methods", views.PayoutMethodsView.as_view()),
    path("quote", views.QuoteView.as_view()),
    path("withdrawals", views.WithdrawalListView.as_view()),
]
