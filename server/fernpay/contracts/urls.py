from django.urls import path
from django.views.decorators.cache import never_cache
from django.views.generic import TemplateView

from fernpay.contracts import views

urlpatterns = [
    path("contracts", views.ContractListView.as_view()),
    path("contracts/<uuid:contract_id>", views.ContractDetailView.as_view()),
    path(
        "contracts/<uuid:contract_id>/document",
        views.ContractDocumentView.as_view(),
        name="contract_document",
    ),
    path("contracts/<uuid:contract_id>/sign", views.ContractSignView.as_view()),
    path("contracts/<uuid:contract_id>/decline", views.ContractDeclineView.as_view()),
    path("employment", views.EmploymentView.as_view()),
    path("me/email-confirmation", views.EmailConfirmationView.as_view()),
    path("me/email-confirmation/link", views.EmailConfirmationLinkView.as_view()),
    # Mail clients remove links to an app, so the email links to this page, which opens the app.
    path(
        "confirm-email",
        never_cache(TemplateView.as_view(template_name="contracts/confirm_email.html")),
        name="confirm_email",
    ),
]
