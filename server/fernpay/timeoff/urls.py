from django.urls import path

from fernpay.timeoff.views import LeaveBalanceListView, TimeOffDetailView, TimeOffListView

urlpatterns = [
    path("timeoff", TimeOffListView.as_view()),
    path("timeoff/balances", LeaveBalanceListView.as_view()),
    path("timeoff/<uuid:time_off_id>", TimeOffDetailView.as_view()),
]
