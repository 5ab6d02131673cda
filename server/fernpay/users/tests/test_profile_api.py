from datetime import date

from fernpay.users.tests.factories import UserFactory


def test_patch_changes_only_given_fields(api_client):
    profile = api_client.patch("/me", {"timeZone": "Pacific/Auckland"}).json()

    assert (profile["timeZone"], profile["fullName"]) == ("Pacific/Auckland", "Amara Okafor")


def test_invalid_field_is_reported_in_the_error_format(api_client):
    response = api_client.patch("/me", {"timeZone": "Mars/Olympus"})

    assert response.status_code == 400
    assert response.json() == {
        "code": "invalid_input",
        "reason": "Time zone: We don’t know this time zone.",
        "fieldErrors": {"timeZone": ["We don’t know this time zone."]},
    }


def test_today_follows_the_time_zone_of_the_worker(time_machine):
    time_machine.move_to("2027-03-01T19:00:00+00:00")

    assert UserFactory.build(time_zone="Pacific/Auckland").get_today() == date(2027, 3, 2)


def test_host_specific_time_zone_is_refused(api_client):
    assert api_client.patch("/me", {"timeZone": "localtime"}).status_code == 400
