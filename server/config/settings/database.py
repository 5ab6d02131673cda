from typing import Any

import environ


def build_database_settings(url: str, *, pool_size: int) -> dict[str, Any]:
    """Return a DATABASES entry with a connection pool.

    daphne runs each request in its own thread, so only the pool limits the connection count.
    """
    database: dict[str, Any] = environ.Env.db_url_config(url)
    database["CONN_MAX_AGE"] = 0
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {
        **database.get("OPTIONS", {}),
        "pool": {"min_size": 2, "max_size": pool_size, "timeout": 30},
        "options": "-c lock_timeout=60s",
    }
    return database
