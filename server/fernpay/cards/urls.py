from django.urls import path

from fernpay.cards import views
from fernpay.cards.network import views as network_views

urlpatterns = [
    path("cards", views.CardListView.as_view()),
    path("cards/order", views.CardOrderView.as_view()),
    path("cards/<uuid:card_id>/reveal", views.CardRevealView.as_view()),
    path("cards/<uuid:card_id>/freeze", views.CardFreezeView.as_view()),
    path("cards/<uuid:card_id>/limit", views.CardLimitView.as_view()),
    path("cards/<uuid:card_id>/activate", views.CardActivationView.as_view()),
    path("cards/<uuid:card_id>/pin", views.CardPinView.as_view()),
    path("cards/<uuid:card_id>/replace", views.CardReplacementView.as_view()),
    path("card-network/authorize", network_views.AuthorizeView.as_view()),
    path("card-network/capture", network_views.CaptureView.as_view()),
    path("card-network/reverse", network_views.ReverseView.as_view()),
    path("card-network/refund", network_views.RefundView.as_view()),
]
