import pytest
from django.db import connection
from django.db.utils import load_backend

APPLICATION_NAME = "pool-test"
POOL_SIZE = 6


@pytest.fixture
def pooled_connection(db):
    """A second connection to the test database, with a full pool of its own."""
    options = {"application_name": APPLICATION_NAME, "pool": {"min_size": POOL_SIZE, "timeout": 10}}
    settings_dict = connection.settings_dict | {"OPTIONS": options}
    wrapper = load_backend(settings_dict["ENGINE"]).DatabaseWrapper(settings_dict)
    wrapper._connection_pools = {}
    wrapper.pool.open(wait=True)
    yield wrapper
    wrapper.close()
    wrapper.close_pool()


def test_first_query_succeeds_after_every_pooled_connection_is_dropped(pooled_connection):
    connection.cursor().execute(
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND application_name = %s",
        [APPLICATION_NAME],
    )

    assert pooled_connection.cursor().execute("SELECT 1").fetchone() == (1,)
