"""Development settings: the production settings with local defaults and stand-ins."""

import os
from pathlib import Path

ENVIRONMENT_DEFAULTS = {
    "SECRET_KEY": "insecure-key-for-local-development-only",
    # A phone on the local network reaches the server by the computer's address.
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres://localhost/liftreel",
    "REDIS_URL": "redis://localhost:6379/0",
    "DEFAULT_FROM_EMAIL": "Liftreel <no-reply@liftreel.test>",
    "EMAIL_HOST": "unused",
    "S3_BUCKET": "unused",
    "S3_ACCESS_KEY_ID": "unused",
    "S3_SECRET_ACCESS_KEY": "unused",
}
for name, value in ENVIRONMENT_DEFAULTS.items():
    os.environ.setdefault(name, value)

from config import settings as production  # noqa: E402
from config.settings import *  # noqa: E402, F403

INSTALLED_APPS = [*production.INSTALLED_APPS, "corsheaders", "dev"]
ROOT_URLCONF = "dev.urls"

SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

# The browser preview has another origin than the API. Phones need no CORS.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "if-none-match", "range"]
CORS_EXPOSE_HEADERS = ["accept-ranges", "content-range", "retry-after"]

DEV_API_URL: str = os.environ.get("DEV_API_URL", "http://localhost:8000")
DEV_DATA_DIRECTORY = Path(os.environ.get("DEV_DATA_DIRECTORY", production.BASE_DIR / ".data"))

STORAGES = {
    "default": {"BACKEND": "dev.storage.DiskObjectStore"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
STATIC_ROOT = None
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True

EMAIL_BACKEND = "dev.mail.ConsoleAndFileEmailBackend"
# The worker would otherwise turn printed mail into log records.
CELERY_WORKER_REDIRECT_STDOUTS = False
