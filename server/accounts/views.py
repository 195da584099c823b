from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from accounts import tasks
from accounts.authentication import get_request_user
from accounts.rate_limits import EMAIL_VERIFICATION_LIMIT, PASSWORD_RESET_LIMIT
from accounts.serializers import (
    AuthSessionSerializer,
    EmailVerificationConfirmSerializer,
    PasswordResetConfirmSerializer,
    PasswordResetSerializer,
    ProfileSerializer,
    RefreshTokenSerializer,
    SignInSerializer,
    SignUpSerializer,
    UserSerializer,
)
from accounts.services import deletion, email_codes, profile, sessions
from common.validation import validate_input
from common.views import PublicView


class AddressThrottledView(PublicView):
    """Limits each IP address to the rate of the subclass's `throttle_scope`."""

    throttle_classes = [ScopedRateThrottle]


class SignUpView(AddressThrottledView):
    throttle_scope = "sign_up"

    @extend_schema("signUp", request=SignUpSerializer, responses={201: AuthSessionSerializer})
    def post(self, request: Request) -> Response:
        """Creates an account and signs it in. A duplicate address is 409 `email_taken`."""
        session = sessions.sign_up(**validate_input(SignUpSerializer, request.data))
        return Response(AuthSessionSerializer(session).data, status=201)


class SignInView(AddressThrottledView):
    throttle_scope = "sign_in"

    @extend_schema("signIn", request=SignInSerializer, responses=AuthSessionSerializer)
    def post(self, request: Request) -> Response:
        """Signs a device in. Bad credentials are 401 `invalid_credentials`."""
        session = sessions.sign_in(**validate_input(SignInSerializer, request.data))
        return Response(AuthSessionSerializer(session).data)


class RefreshView(PublicView):
    @extend_schema(
        "refreshSession", request=RefreshTokenSerializer, responses=AuthSessionSerializer
    )
    def post(self, request: Request) -> Response:
        """Issues new tokens, or responds with 401 `invalid_token` or `account_deleted`."""
        session = sessions.refresh_session(**validate_input(RefreshTokenSerializer, request.data))
        return Response(AuthSessionSerializer(session).data)


class SignOutView(PublicView):
    @extend_schema("signOut", request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revokes this device's tokens and closes its WebSocket."""
        sessions.sign_out(**validate_input(RefreshTokenSerializer, request.data))
        return Response(status=204)


class PasswordResetView(AddressThrottledView):
    throttle_scope = "password_reset"

    @extend_schema("requestPasswordReset", request=PasswordResetSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """E-mails a code to a verified address. The response is the same for any address."""
        email = validate_input(PasswordResetSerializer, request.data)["email"]
        PASSWORD_RESET_LIMIT.record_attempt(email)
        tasks.send_password_reset_code.delay(email)
        return Response(status=204)


class PasswordResetConfirmView(AddressThrottledView):
    throttle_scope = "password_reset"

    @extend_schema(
        "confirmPasswordReset",
        request=PasswordResetConfirmSerializer,
        responses=AuthSessionSerializer,
    )
    def post(self, request: Request) -> Response:
        """Sets the password, revokes every session and signs this device in."""
        data = validate_input(PasswordResetConfirmSerializer, request.data)
        return Response(AuthSessionSerializer(email_codes.reset_password(**data)).data)


class AccountView(APIView):
    @extend_schema("getAccount", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_request_user(request)).data)

    @extend_schema("updateAccount", request=ProfileSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        user = get_request_user(request)
        changes = validate_input(ProfileSerializer, request.data, partial=True)
        profile.update_profile(user, **changes)
        return Response(UserSerializer(user).data)

    @extend_schema("deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        deletion.delete_account(get_request_user(request))
        return Response(status=204)


class EmailVerificationView(APIView):
    @extend_schema("requestEmailVerification", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """E-mails a code to the account's address."""
        user = get_request_user(request)
        EMAIL_VERIFICATION_LIMIT.record_attempt(user.email)
        tasks.send_verification_code.delay(str(user.id))
        return Response(status=204)


class EmailVerificationConfirmView(APIView):
    @extend_schema(
        "confirmEmailVerification",
        request=EmailVerificationConfirmSerializer,
        responses=UserSerializer,
    )
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        data = validate_input(EmailVerificationConfirmSerializer, request.data)
        email_codes.verify_email(user, **data)
        return Response(UserSerializer(user).data)
