from fernpay.users.tests.clients import create_api_client
from fernpay.users.tests.factories import UserFactory


def get_device_id(client):
    return str(client.session_credentials.session.id)


def test_list_starts_with_current_device(api_client, worker):
    other_client = create_api_client(worker)

    devices = api_client.get("/devices").json()

    assert [(device["id"], device["isCurrent"]) for device in devices] == [
        (get_device_id(api_client), True),
        (get_device_id(other_client), False),
    ]


def test_list_omits_signed_out_devices_and_other_workers(api_client, worker):
    create_api_client(worker).delete("/session")
    create_api_client(UserFactory())

    assert len(api_client.get("/devices").json()) == 1


def test_remote_sign_out_invalidates_token(api_client, worker):
    other_client = create_api_client(worker)

    api_client.delete(f"/devices/{get_device_id(other_client)}")

    assert other_client.get("/me").status_code == 401


def test_repeated_remote_sign_out_succeeds(api_client, worker):
    path = f"/devices/{get_device_id(create_api_client(worker))}"
    api_client.delete(path)

    assert api_client.delete(path).status_code == 204


def test_device_of_another_worker_gets_404(api_client):
    other_client = create_api_client(UserFactory())

    assert api_client.delete(f"/devices/{get_device_id(other_client)}").status_code == 404


def test_signing_out_other_devices_affects_only_them(api_client, worker):
    clients = [api_client, create_api_client(worker), create_api_client(UserFactory())]

    api_client.delete("/devices")

    assert [client.get("/me").status_code for client in clients] == [200, 401, 200]
