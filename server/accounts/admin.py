from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from rest_framework.exceptions import Throttled

from accounts.models import UserManager
from accounts.rate_limits import SIGN_IN_LIMIT


class RateLimitedLoginForm(AdminAuthenticationForm):
    """Applies the API's limit on password guessing to the admin's login page."""

    def clean(self) -> dict[str, Any]:
        email = UserManager.normalize_email(self.cleaned_data.get("username"))
        try:
            SIGN_IN_LIMIT.record_attempt(email)
        except Throttled as error:
            raise ValidationError("Too many attempts. Try again later.") from error
        cleaned_data = super().clean()
        if self.get_user():
            SIGN_IN_LIMIT.reset_attempts(email)
        return cleaned_data


admin.site.login_form = RateLimitedLoginForm
