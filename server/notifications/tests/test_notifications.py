from datetime import UTC, datetime
from uuid import uuid4

from accounts.tests.factories import UserFactory
from notifications.models import Notification


def create_notification(recipient, **fields):
    defaults = {"clip_id": uuid4(), "reaction_kind": "fire"}
    actor = fields.pop("actor", None) or UserFactory()
    return Notification.objects.create(recipient=recipient, actor=actor, **defaults | fields)


def get_unread_count(client):
    return client.get("/notifications").json()["unreadCount"]


def test_lists_a_notification_with_its_actor(user, user_client):
    notification = create_notification(
        user, actor=UserFactory(display_name="Maya"), created_at=datetime(2026, 3, 14, tzinfo=UTC)
    )

    assert user_client.get("/notifications").json() == {
        "unreadCount": 1,
        "results": [
            {
                "id": str(notification.id),
                "actorId": str(notification.actor_id),
                "actorName": "Maya",
                "clipId": str(notification.clip_id),
                "reactionKind": "fire",
                "createdAt": "2026-03-14T00:00:00Z",
                "readAt": None,
            }
        ],
    }


def test_lists_the_newest_first(user, user_client):
    create_notification(user, reaction_kind="like", created_at=datetime(2026, 3, 13, tzinfo=UTC))
    create_notification(user, reaction_kind="clap", created_at=datetime(2026, 3, 14, tzinfo=UTC))

    results = user_client.get("/notifications").json()["results"]

    assert [result["reactionKind"] for result in results] == ["clap", "like"]


def test_lists_at_most_a_hundred_in_two_queries(user, user_client, django_assert_num_queries):
    actor = UserFactory()
    for _ in range(101):
        create_notification(user, actor=actor)

    with django_assert_num_queries(2):
        assert len(user_client.get("/notifications").json()["results"]) == 100


def test_omits_other_users_notifications(user_client):
    create_notification(UserFactory())

    assert user_client.get("/notifications").json() == {"results": [], "unreadCount": 0}


def test_marks_all_as_read_without_ids(user, user_client):
    create_notification(user)
    create_notification(user)

    user_client.post("/notifications/read")

    assert get_unread_count(user_client) == 0


def test_marks_only_the_given_ids_as_read(user, user_client):
    notification = create_notification(user)
    create_notification(user)

    user_client.post("/notifications/read", {"ids": [notification.id]})

    assert get_unread_count(user_client) == 1


def test_cannot_mark_another_users_notification(user, user_client, create_client):
    notification = create_notification(user)

    create_client(UserFactory()).post("/notifications/read", {"ids": [notification.id]})

    assert get_unread_count(user_client) == 1


def test_reading_tells_the_users_devices_to_refetch(user, user_client, sent_events):
    create_notification(user)

    user_client.post("/notifications/read")

    assert sent_events == [(user.id, {"type": "notificationsChanged"})]


def test_deleting_the_actors_account_tells_the_recipient(user, create_client, sent_events):
    notification = create_notification(user)

    create_client(notification.actor).delete("/account")

    assert (user.id, {"type": "notificationsChanged"}) in sent_events
