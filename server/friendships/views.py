from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle, ScopedRateThrottle
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.validation import validate_input
from friendships.events import describe_pairing
from friendships.rate_limits import REDEEM_LIMIT_PER_ADDRESS, REDEEM_LIMIT_PER_USER
from friendships.serializers import (
    FriendshipSerializer,
    PairingCodeSerializer,
    PairingSerializer,
    RedeemPairingCodeSerializer,
    describe_friendship,
)
from friendships.services.friendships import confirm_friendship, remove_friendship
from friendships.services.pairing_codes import create_pairing_code, redeem_pairing_code


class PairingCodeView(APIView):
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "pairing_code_create"

    @extend_schema(
        operation_id="createPairingCode", request=None, responses={201: PairingCodeSerializer}
    )
    def post(self, request: Request) -> Response:
        """Issues a single-use code, valid for 5 minutes, that replaces the previous one."""
        pairing_code = create_pairing_code(get_request_user(request))
        return Response(PairingCodeSerializer(pairing_code).data, status=201)


class RedeemPairingCodeView(APIView):
    @extend_schema(
        operation_id="redeemPairingCode",
        request=RedeemPairingCodeSerializer,
        responses=PairingSerializer,
    )
    def post(self, request: Request) -> Response:
        """Error codes: `invalid_code`, `own_code`, `already_friends`, `pairing_in_progress`."""
        user = get_request_user(request)
        data = validate_input(RedeemPairingCodeSerializer, request.data)
        REDEEM_LIMIT_PER_USER.record_attempt(str(user.id))
        REDEEM_LIMIT_PER_ADDRESS.record_attempt(str(BaseThrottle().get_ident(request)))
        friendship = redeem_pairing_code(user, data["code"])
        return Response(PairingSerializer(describe_pairing(friendship, user.id)).data)


class FriendshipView(APIView):
    @extend_schema(operation_id="removeFriendship", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Declines a pending pairing or ends an active friendship."""
        remove_friendship(get_request_user(request), id)
        return Response(status=204)


class ConfirmFriendshipView(APIView):
    @extend_schema(operation_id="confirmFriendship", request=None, responses=FriendshipSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Error codes, with status 410: `pairing_expired`, `pairing_declined`."""
        user = get_request_user(request)
        friendship = confirm_friendship(user, id)
        return Response(FriendshipSerializer(describe_friendship(friendship, user.id)).data)
