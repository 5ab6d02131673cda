def test_currencies_give_code_name_and_digits(api_client):
    expected = {"code": "KWD", "name": "Kuwaiti Dinar", "digits": 3, "isStablecoin": False}

    assert expected in api_client.get("/currencies").json()


def test_countries_give_address_format(api_client):
    countries = {country["code"]: country for country in api_client.get("/countries").json()}

    assert countries["US"]["region"] == {"label": "State", "isRequired": True, "example": ""}
    assert countries["AE"]["postalCode"] is None
