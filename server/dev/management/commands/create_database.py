from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Creates the DATABASE_URL database if it does not exist."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--reset",
            action="store_true",
            help="First drop the database and the REDIS_KEY_PREFIX keys.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        name = connection.settings_dict["NAME"]
        identifier = sql.Identifier(name)
        with connect_to_maintenance_database() as server:
            if options["reset"]:
                delete_redis_keys()
                server.execute(
                    sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier)
                )
            if server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
                return
            server.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(identifier)
            )
        self.stdout.write(f"Created database {name}.")


def connect_to_maintenance_database() -> psycopg.Connection[Any]:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise CommandError(f"Cannot connect to PostgreSQL at DATABASE_URL: {reason}") from error


def delete_redis_keys() -> None:
    try:
        with redis.Redis.from_url(settings.REDIS_URL) as client:
            for key in client.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*", count=1000):
                client.delete(key)
    except redis.ConnectionError as error:
        raise CommandError(f"Cannot connect to Redis at REDIS_URL: {error}") from error
