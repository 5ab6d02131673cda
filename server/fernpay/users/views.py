from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.core.serializers import validate_input
from fernpay.users.authentication import get_user
from fernpay.users.serializers import ProfileSerializer, UserSerializer
from fernpay.users.services import update_profile


class ProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_user(request)).data)

    @extend_schema(
        operation_id="updateProfile", request=ProfileSerializer, responses=UserSerializer
    )
    def patch(self, request: Request) -> Response:
        changes = validate_input(ProfileSerializer, request.data)
        return Response(UserSerializer(update_profile(user=get_user(request), **changes)).data)
