from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.core.serializers import validate_input
from fernpay.ocr.serializers import ReceiptImageSerializer, ReceiptReadingSerializer
from fernpay.ocr.services import read_receipt
from fernpay.users.authentication import get_user


class ReceiptReadingView(APIView):
    parser_classes = [MultiPartParser]
    throttle_scope = "ocr"

    @extend_schema(
        operation_id="readReceipt",
        request=ReceiptImageSerializer,
        responses=ReceiptReadingSerializer,
    )
    def post(self, request: Request) -> Response:
        upload = validate_input(ReceiptImageSerializer, request.data)["image"]
        reading = read_receipt(user=get_user(request), upload=upload)
        return Response(ReceiptReadingSerializer(reading).data)
