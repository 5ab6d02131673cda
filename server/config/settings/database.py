from typing import Any

import environ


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
        # The second timeout releases the locks of a machine that vanished without disconnecting.
        "options": "-c lock_timeout=60s -c idle_in_transaction_session_timeout=5min",
    }
    return database
