from django.urls import include, path

from fernpay.insurance import views

policy_patterns = [
    path("cancel", views.PolicyCancelView.as_view()),
    path("resume", views.PolicyResumeView.as_view()),
    path("pay", views.PolicyPayView.as_view()),
    path("dependents", views.DependentListView.as_view()),
    path("dependents/<uuid:dependent_id>", views.DependentDetailView.as_view()),
]

urlpatterns = [
    path("insurance/plans", views.PlanListView.as_view()),
    path("insurance/quote", views.PolicyQuoteView.as_view()),
    path("insurance/policies", views.PolicyListView.as_view()),
    path("insurance/policies/<uuid:policy_id>/", include(policy_patterns)),
]
