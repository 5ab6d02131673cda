from django.urls import path

from fernpay.privacy.views import ClosingWithdrawalView, DataExportView, DeletionView

urlpatterns = [
    path("me/deletion", DeletionView.as_view()),
    path("me/closing-withdrawal", ClosingWithdrawalView.as_view()),
    path("me/export", DataExportView.as_view()),
]
