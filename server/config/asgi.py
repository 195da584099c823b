import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# ASGI runs each request in its own thread, which exhausts PostgreSQL's connections without a pool.
os.environ.setdefault("DATABASE_POOL_SIZE", "10")

application = ProtocolTypeRouter({"http": get_asgi_application()})
