import psycopg
from django.conf import settings
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


def create_database(*, replace: bool = False) -> None:
    """Create the configured database if it is missing. With `replace`, drop it first."""
    parameters = connection.get_connection_params()
    parameters |= {"dbname": "postgres", "connect_timeout": CONNECT_TIMEOUT_SECONDS}
    name = settings.DATABASES["default"]["NAME"]
    with psycopg.connect(**parameters, autocommit=True) as server:
        if replace:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            server.execute(statement.format(sql.Identifier(name)))
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            server.execute(statement.format(sql.Identifier(name)))
