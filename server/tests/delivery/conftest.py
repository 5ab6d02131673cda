import shutil
from urllib.parse import urlsplit

import pytest
from django.conf import settings
from django.db import connection

from tests.delivery.deployment import Deployment
from tests.delivery.tcp_proxy import TcpProxy

DEFAULT_REDIS_PORT = 6379


@pytest.fixture(scope="package")
def redis_proxy():
    if not settings.REDIS_URL:
        pytest.skip("REDIS_URL is not set")
    redis_url = urlsplit(settings.REDIS_URL)
    proxy = TcpProxy((redis_url.hostname, redis_url.port or DEFAULT_REDIS_PORT))
    proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture(autouse=True)
def restore_redis(redis_proxy):
    redis_proxy.start()


@pytest.fixture(scope="package")
def deployment(django_db_setup, redis_proxy):
    database_name = connection.settings_dict["NAME"]
    url = urlsplit(settings.DATABASE_URL)
    redis_address = urlsplit(settings.REDIS_URL).netloc.rpartition("@")[2]
    with Deployment(
        database_url=f"{url.scheme}://{url.netloc}/{database_name}?{url.query}",
        redis_url=settings.REDIS_URL.replace(redis_address, f"127.0.0.1:{redis_proxy.port}"),
    ) as deployment:
        deployment.start()
        yield deployment
    shutil.rmtree(settings.DATA_DIRECTORY.with_name(database_name), ignore_errors=True)
