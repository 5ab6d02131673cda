"""A service that accepts a connection and never answers must not hold a request for ever."""

import socket

import pytest
from botocore.exceptions import ReadTimeoutError
from kombu import Connection
from kombu.exceptions import OperationalError
from storages.backends.s3 import S3Storage

from tests.production_settings import load_production_settings


@pytest.fixture
def unresponsive_address():
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield f"127.0.0.1:{server.getsockname()[1]}"


def test_unresponsive_redis_times_out(unresponsive_address):
    options = load_production_settings()["CELERY_BROKER_TRANSPORT_OPTIONS"]
    broker = Connection(f"redis://{unresponsive_address}", transport_options=options)

    with pytest.raises(OperationalError, match="Timeout"):
        broker.Producer().publish("message")


def test_unresponsive_s3_times_out(unresponsive_address, monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    storage = S3Storage(
        endpoint_url=f"http://{unresponsive_address}",
        bucket_name="unused",
        access_key="unused",
        secret_key="unused",
        region_name="us-east-1",
        client_config=load_production_settings()["AWS_S3_CLIENT_CONFIG"],
    )

    with pytest.raises(ReadTimeoutError) as caught:
        storage.exists("receipt.jpg")

    assert "read timeout=5" in str(caught.value.kwargs["error"])
