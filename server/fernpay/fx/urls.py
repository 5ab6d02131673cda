from django.urls import path

from fernpay.fx.views import FxRatesView

urlpatterns = [path("fx", FxRatesView.as_view())]
