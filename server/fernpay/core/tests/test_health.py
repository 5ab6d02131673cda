from unittest.mock import patch

import pytest
from django.db import OperationalError


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_probe_passes_over_plain_http_with_any_host(db, client, settings, path):
    settings.SECURE_SSL_REDIRECT = True

    assert client.get(path, headers={"Host": "load-balancer"}).status_code == 200


def test_readiness_fails_without_database(db, client):
    with patch("django.db.connection.ensure_connection", side_effect=OperationalError):
        assert client.get("/ready").status_code == 503
