from django.urls import path

from fernpay.activity.views import HomeView, TransactionDetailView, TransactionListView

urlpatterns = [
    path("home", HomeView.as_view()),
    path("transactions", TransactionListView.as_view()),
    path("transactions/<uuid:transaction_id>", TransactionDetailView.as_view()),
]
