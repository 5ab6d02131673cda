from django.urls import path

from fernpay.ocr.views import ReceiptReadingView

urlpatterns = [path("ocr", ReceiptReadingView.as_view())]
