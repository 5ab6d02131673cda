from typing import Any

import environ

SESSION_PARAMETERS = [
    "lock_timeout=60s",
    # Releases the locks of a machine that vanished without disconnecting.
    "idle_in_transaction_session_timeout=5min",
    # PostgreSQL can spend seconds compiling a console query that runs in milliseconds.
    "jit=off",
]


def build_database_settings(url: str, *, pool_size: int) -> dict[str, Any]:
    """Return a DATABASES entry with a connection pool.

    daphne runs each request in its own thread, so only the pool limits the connection count.
    """
    database: dict[str, Any] = environ.Env.db_url_config(url)
    database["ENGINE"] = "fernpay.core.postgresql"
    database["CONN_MAX_AGE"] = 0
    database["OPTIONS"] = {
        "connect_timeout": 10,
        **database.get("OPTIONS", {}),
        "pool": {
            # Celery opens a new pool for each task, which rarely needs a second connection.
            "min_size": 1,
            "max_size": pool_size,
            "timeout": 30,
            # After this, the next request reconnects. The default backs off for up to 5 minutes.
            "reconnect_timeout": 5,
        },
        "options": " ".join(f"-c {parameter}" for parameter in SESSION_PARAMETERS),
    }
    return database
