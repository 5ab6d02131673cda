from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.core.currencies import USD
from fernpay.fx.serializers import FxRatesSerializer
from fernpay.fx.services import get_fresh_rates


class FxRatesView(APIView):
    @extend_schema(operation_id="getFxRates", responses=FxRatesSerializer)
    def get(self, request: Request) -> Response:
        rows = list(get_fresh_rates().order_by("currency"))
        rates = {
            "base": USD,
            "rates": {row.currency: row.rate for row in rows},
            "fetched_at": min((row.fetched_at for row in rows), default=None),
        }
        return Response(FxRatesSerializer(rates).data)
