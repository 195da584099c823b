"""Limits per e-mail address. The generous limits per IP address are in DEFAULT_THROTTLE_RATES."""

from datetime import timedelta

from common.rate_limit import RateLimit

SIGN_IN_LIMIT = RateLimit("sign-in", max_count=10, window=timedelta(minutes=15))
PASSWORD_RESET_LIMIT = RateLimit("password-reset", max_count=5, window=timedelta(hours=6))
EMAIL_VERIFICATION_LIMIT = RateLimit("email-verification", max_count=5, window=timedelta(hours=1))
