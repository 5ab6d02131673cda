import psycopg
from django.conf import settings
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


def create_database(*, replace: bool = False) -> None:
    """Create the configured database if it is missing. With `replace`, drop it first."""
    if replace:
        drop_database()
    name = settings.DATABASES["default"]["NAME"]
    with _connect_to_server() as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            server.execute(statement.format(sql.Identifier(name)))


def drop_database() -> None:
    name = settings.DATABASES["default"]["NAME"]
    with _connect_to_server() as server:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        server.execute(statement.format(sql.Identifier(name)))


def _connect_to_server() -> psycopg.Connection:
    parameters = connection.get_connection_params()
    parameters |= {"dbname": "postgres", "connect_timeout": CONNECT_TIMEOUT_SECONDS}
    return psycopg.connect(**parameters, autocommit=True)
