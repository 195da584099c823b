import pytest

from accounts.models import User
from accounts.services.profile import update_profile


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("displayName", "Sam", "Sam"),
        ("displayName", "  Sam \n Lee ", "Sam Lee"),
        ("displayName", "Sam\u202e", "Sam"),
        ("displayName", "<b>Sam</b>", "<b>Sam</b>"),
        ("units", "lb", "lb"),
        ("styles", ["crossfit", "olympicLifting", "crossfit"], ["crossfit", "olympicLifting"]),
        ("goals", " Squat 180 kg ", "Squat 180 kg"),
        ("backupEnabled", True, True),
        ("backupWifiOnly", False, False),
        ("reminderEnabled", True, True),
        ("reminderDay", 6, 6),
        ("reminderTime", "07:30", "07:30"),
    ],
)
def test_saves_a_field(user_client, field, value, expected):
    user_client.patch("/account", {field: value})

    assert user_client.get("/account").json()[field] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " S "),
        ("displayName", "\u200b\u200b"),
        ("displayName", "S" * 31),
        ("displayName", None),
        ("units", "stone"),
        ("styles", ["yoga"]),
        ("goals", "g" * 201),
        ("reminderDay", 7),
        ("reminderTime", "24:00"),
    ],
)
def test_rejects_an_invalid_field(user_client, field, value):
    response = user_client.patch("/account", {field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [field])


def test_ignores_fields_that_the_user_cannot_edit(user_client, user):
    user_client.patch("/account", {"emailVerified": True, "is_staff": True})

    user.refresh_from_db()
    assert (user.email_verified, user.is_staff) == (False, False)


def test_concurrent_edits_to_different_fields_both_survive(user):
    stale_user = User.objects.get(id=user.id)

    update_profile(user, units="lb")
    update_profile(stale_user, goals="Squat 180 kg")

    assert User.objects.values_list("units", "goals").get() == ("lb", "Squat 180 kg")


def test_an_edit_tells_the_users_devices_to_refetch(user_client, user, sent_events):
    user_client.patch("/account", {"units": "lb"})

    assert sent_events == [(user.id, {"type": "accountChanged"})]
