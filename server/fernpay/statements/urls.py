from django.urls import path

from fernpay.statements import views

urlpatterns = [
    path("statement", views.StatementView.as_view()),
    path("statement/pdf", views.StatementPdfView.as_view()),
    path("statement/csv", views.StatementCsvView.as_view()),
    path("income", views.IncomeSummaryView.as_view()),
    path("income/letter", views.IncomeLetterView.as_view()),
    path("withdrawals/<uuid:withdrawal_id>/receipt", views.WithdrawalReceiptView.as_view()),
]
