"""Production settings. Every deployment-specific value comes from an environment variable."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ

# Makes generic classes such as ModelAdmin[User] subscriptable at run time.
django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent
GIBIBYTE = 1024**3

# Django

DEBUG = False
SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# The project's apps come first so that their templates override the admin's.
INSTALLED_APPS = [
    "accounts",
    "notifications",
    "library",
    "backup",
    "friendships",
    "sharing",
    "moderation",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "common.middleware.NoStoreMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

# HTTPS and reverse proxies

TRUSTED_PROXY_COUNT: int = env.int("TRUSTED_PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

# PostgreSQL

DATABASES = {"default": {**env.db_url("DATABASE_URL"), "CONN_HEALTH_CHECKS": True}}

# config.asgi enables the pool. Celery workers fork, so they use plain connections.
DATABASE_POOL_SIZE: int = env.int("DATABASE_POOL_SIZE", default=0)
if DATABASE_POOL_SIZE:
    DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
        "min_size": 1,
        "max_size": DATABASE_POOL_SIZE,
        "timeout": 10,
        # The pool's backoff doubles until this limit, which delays recovery from a long outage.
        "reconnect_timeout": 5,
    }

# Redis

REDIS_URL: str = env.str("REDIS_URL")
REDIS_KEY_PREFIX: str = env.str("REDIS_KEY_PREFIX", default="liftreel")
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}

CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": f"{REDIS_KEY_PREFIX}:cache",
        "OPTIONS": REDIS_TIMEOUTS,
    },
}

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": f"{REDIS_KEY_PREFIX}.channels"},
    },
}

# Celery

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    **REDIS_TIMEOUTS,
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:celery:",
    # With it, a worker that holds a task exits when Redis restarts. Without it, a killed worker's
    # messages are not redelivered, so the periodic tasks requeue that work from PostgreSQL.
    "ack_emulation": False,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# One retry replaces a stale connection. More would hold a request past the app's 15 s timeout.
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1}
CELERY_TASK_DEFAULT_QUEUE = "default"
# Transcoding has its own queue, so that it cannot delay e-mail.
CELERY_TASK_QUEUES = {
    "default": {"exchange": "default", "routing_key": "default"},
    "media": {"exchange": "media", "routing_key": "media"},
}
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": interval, "options": {"expires": interval.total_seconds()}}
    for task, interval in [
        ("accounts.tasks.requeue_account_purges", timedelta(hours=1)),
        ("accounts.tasks.delete_expired_credentials", timedelta(hours=6)),
        ("backup.tasks.requeue_stalled_work", timedelta(minutes=1)),
        ("backup.tasks.delete_discarded_objects", timedelta(minutes=5)),
        ("backup.tasks.remove_abandoned_uploads", timedelta(hours=1)),
        ("friendships.tasks.expire_pairings", timedelta(seconds=30)),
    ]
}

# Object store and static files

STORAGES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "backup.storage.S3ObjectStore",
        "OPTIONS": {
            "bucket_name": env.str("S3_BUCKET"),
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            "region_name": env.str("S3_REGION", default="us-east-1"),
            "access_key": env.str("S3_ACCESS_KEY_ID"),
            "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
        },
    },
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}
STATIC_URL = "static/"
STATIC_ROOT: Path | None = BASE_DIR / "staticfiles"

BACKUP_MAX_CLIP_BYTES: int = env.int("BACKUP_MAX_CLIP_BYTES", default=4 * GIBIBYTE)
BACKUP_MAX_CLIP_SECONDS: int = env.int("BACKUP_MAX_CLIP_SECONDS", default=60 * 60)
BACKUP_MAX_ACCOUNT_BYTES: int = env.int("BACKUP_MAX_ACCOUNT_BYTES", default=200 * GIBIBYTE)

# E-mail and push

PUSH_SENDER = "notifications.push.WebSocketPushSender"
EMAIL_HOST = env.str("EMAIL_HOST")
EMAIL_PORT = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=True)
EMAIL_TIMEOUT = 15
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# Authentication

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceSessionAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_RATES": {
        # Per IP address, which a whole gym may share. accounts.rate_limits stops guessing.
        "sign_up": "300/hour",
        "sign_in": "600/hour",
        "password_reset": "120/hour",
        # Per user.
        "pairing_code_create": "10/minute",
        "report": "20/hour",
    },
    "EXCEPTION_HANDLER": "common.exception_handler.handle_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Liftreel API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "notifications.schema.add_message_unions",
        "common.schema.add_error_responses",
    ],
}

# Logging

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "common.log_redaction.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="WARNING")},
    "loggers": {
        "django": {"handlers": [], "level": "NOTSET"},
        # The access log already has the 4xx responses that this logger reports as warnings.
        "django.request": {"level": "ERROR"},
        "uvicorn": {"handlers": [], "propagate": True},
    },
}
