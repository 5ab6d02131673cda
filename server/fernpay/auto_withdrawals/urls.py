from django.urls import path

from fernpay.auto_withdrawals.views import AutoWithdrawalRunListView, AutoWithdrawalView

urlpatterns = [
    path("auto-withdrawal", AutoWithdrawalView.as_view()),
    path("auto-withdrawal/runs", AutoWithdrawalRunListView.as_view()),
]
