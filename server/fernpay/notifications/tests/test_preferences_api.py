from fernpay.notifications.models import Category

PATH = "/notifications/preferences"


def get_flags_by_category(api_client):
    return {
        preference["category"]: (preference["isPushEnabled"], preference["isEmailEnabled"])
        for preference in api_client.get(PATH).json()
    }


def test_everything_but_card_email_is_enabled_by_default(api_client):
    expected_flags = dict.fromkeys(Category.values, (True, True)) | {"cards": (True, False)}

    assert get_flags_by_category(api_client) == expected_flags


def test_first_change_keeps_default_of_other_channel(api_client):
    api_client.post(PATH, {"category": "pay", "isPushEnabled": False})

    assert get_flags_by_category(api_client)["pay"] == (False, True)


def test_second_change_keeps_first_change(api_client):
    api_client.post(PATH, {"category": "pay", "isPushEnabled": False})
    api_client.post(PATH, {"category": "pay", "isEmailEnabled": False})

    assert get_flags_by_category(api_client)["pay"] == (False, False)


def test_security_email_cannot_be_disabled(api_client):
    response = api_client.post(PATH, {"category": "security", "isEmailEnabled": False})

    assert (response.status_code, response.json()["code"]) == (422, "security_email_required")
