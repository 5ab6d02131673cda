from django.urls import path

from fernpay.authentication.views import SessionView, StepUpView

urlpatterns = [
    path("session", SessionView.as_view()),
    path("session/step-up", StepUpView.as_view()),
]
