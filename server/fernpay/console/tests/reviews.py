import uuid


def post_review(client, url, instance, decision, *, note="", idempotency_key=None):
    form_data = {
        "idempotency_key": idempotency_key or uuid.uuid4(),
        "submitted_at": instance.submitted_at.isoformat(),
        "decision": decision,
        "note": note,
    }
    response = client.post(url, form_data)
    instance.refresh_from_db()
    return response
