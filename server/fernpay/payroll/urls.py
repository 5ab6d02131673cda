from django.urls import path

from fernpay.payroll import views

urlpatterns = [
    path("earnings", views.EarningsView.as_view()),
    path("payslips", views.PayslipListView.as_view()),
    path("payslips/<uuid:payslip_id>", views.PayslipDetailView.as_view()),
    path("payslips/<uuid:payslip_id>/document", views.PayslipDocumentView.as_view()),
]
