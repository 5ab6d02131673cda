import uuid

import pytest
from django.db.models.functions import Upper

from fernpay.core.consoles.pagination import DeferredJoinPaginator
from fernpay.core.models import IdempotencyRecord

pytestmark = pytest.mark.django_db


def test_pages_keep_the_order_and_the_annotations():
    for key in "badec":
        IdempotencyRecord.objects.create(owner_id=uuid.uuid4(), key=key)
    records = IdempotencyRecord.objects.annotate(label=Upper("key")).order_by("-label")

    pages = DeferredJoinPaginator(records, per_page=2)

    assert ["".join(record.label for record in page) for page in pages] == ["ED", "CB", "A"]
