import logging
import os

from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.asgi import get_asgi_application

from common.log_redaction import redact_record_arguments
from notifications.redis_monitor import RedisMonitor

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# ASGI runs each request in its own thread, which exhausts PostgreSQL's connections without a pool.
os.environ.setdefault("DATABASE_POOL_SIZE", "10")

logging.getLogger("uvicorn.access").addFilter(redact_record_arguments)

# This call loads the app registry, which the import below needs.
http_application = get_asgi_application()

from notifications.consumers import EventConsumer  # noqa: E402

websocket_application = EventConsumer.as_asgi(redis_monitor=RedisMonitor(settings.REDIS_URL))
application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
