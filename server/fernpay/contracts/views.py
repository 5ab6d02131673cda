from http import HTTPStatus
from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from fernpay.contracts.compensation import get_compensation
from fernpay.contracts.models import Contract, ContractStatus
from fernpay.contracts.selectors import get_contracts
from fernpay.contracts.serializers import (
    ContractDeclineSerializer,
    ContractDocumentQuerySerializer,
    ContractSerializer,
    ContractSignatureSerializer,
    EmailConfirmationSerializer,
    EmploymentSerializer,
)
from fernpay.contracts.services.documents import get_document_file_name, read_document
from fernpay.contracts.services.email_confirmation import (
    redeem_confirmation_token,
    send_confirmation_link,
)
from fernpay.contracts.services.revisions import check_revision
from fernpay.contracts.services.signing import decline_contract, sign_contract
from fernpay.core.downloads import build_file_response
from fernpay.core.idempotency import idempotent
from fernpay.core.serializers import validate_input
from fernpay.users.authentication import get_user
from fernpay.users.step_up import require_step_up


def get_contract_or_404(request: Request, contract_id: UUID) -> Contract:
    return get_object_or_404(get_contracts(user=get_user(request)), id=contract_id)


class ContractListView(APIView):
    @extend_schema(operation_id="listContracts", responses=ContractSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(ContractSerializer(get_contracts(user=get_user(request)), many=True).data)


class ContractDetailView(APIView):
    @extend_schema(operation_id="getContract", responses=ContractSerializer)
    def get(self, request: Request, contract_id: UUID) -> Response:
        return Response(ContractSerializer(get_contract_or_404(request, contract_id)).data)


class ContractDocumentView(APIView):
    throttle_scope = "document"

    @extend_schema(
        operation_id="getContractDocument",
        parameters=[ContractDocumentQuerySerializer],
        responses={(HTTPStatus.OK.value, "application/pdf"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, contract_id: UUID) -> HttpResponse:
        values = validate_input(ContractDocumentQuerySerializer, request.query_params)
        contract = get_contract_or_404(request, contract_id)
        content = read_document(contract=contract)
        # Checked afterwards, since the terms can change while the document is rendered.
        check_revision(contract, values.get("revision", contract.revision))
        return build_file_response(
            content,
            file_name=get_document_file_name(contract=contract),
            content_type="application/pdf",
        )


class ContractSignView(APIView):
    @extend_schema(
        operation_id="signContract",
        request=ContractSignatureSerializer,
        responses=ContractSerializer,
    )
    @idempotent
    @require_step_up
    def post(self, request: Request, contract_id: UUID) -> Response:
        contract = get_contract_or_404(request, contract_id)
        values = validate_input(ContractSignatureSerializer, request.data)
        sign_contract(contract=contract, **values)
        return Response(ContractSerializer(contract).data)


class ContractDeclineView(APIView):
    @extend_schema(
        operation_id="declineContract",
        request=ContractDeclineSerializer,
        responses=ContractSerializer,
    )
    @idempotent
    def post(self, request: Request, contract_id: UUID) -> Response:
        contract = get_contract_or_404(request, contract_id)
        values = validate_input(ContractDeclineSerializer, request.data)
        decline_contract(contract=contract, **values)
        return Response(ContractSerializer(contract).data)


class EmploymentView(APIView):
    @extend_schema(
        operation_id="listEmployment",
        description="Returns the pay details of each active contract.",
        responses=EmploymentSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        user = get_user(request)
        compensations = [
            get_compensation(contract=contract, today=user.get_today())
            for contract in get_contracts(user=user).filter(status=ContractStatus.ACTIVE)
        ]
        return Response(EmploymentSerializer(compensations, many=True).data)


class EmailConfirmationLinkView(APIView):
    throttle_scope = "email_confirmation"

    @extend_schema(
        operation_id="sendEmailConfirmationLink",
        request=None,
        responses={HTTPStatus.NO_CONTENT: None},
    )
    def post(self, request: Request) -> Response:
        send_confirmation_link(user=get_user(request))
        return Response(status=HTTPStatus.NO_CONTENT)


class EmailConfirmationView(APIView):
    @extend_schema(
        operation_id="confirmEmail",
        description="Confirms the address with the token of a link that this worker requested.",
        request=EmailConfirmationSerializer,
        responses={HTTPStatus.NO_CONTENT: None},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(EmailConfirmationSerializer, request.data)
        redeem_confirmation_token(user=get_user(request), **values)
        return Response(status=HTTPStatus.NO_CONTENT)
