from django.urls import path

from fernpay.expenses import views

urlpatterns = [
    path("expenses", views.ExpenseListView.as_view()),
    path("expenses/unreimbursed", views.UnreimbursedExpenseListView.as_view()),
    path("expenses/<uuid:expense_id>", views.ExpenseDetailView.as_view()),
    path("expenses/<uuid:expense_id>/submit", views.ExpenseSubmitView.as_view()),
    path("expenses/<uuid:expense_id>/receipt", views.ExpenseReceiptView.as_view()),
]
