from django.test import Client


def create_staff_client(staff_user):
    client = Client()
    client.force_login(staff_user)
    return client
