"""Assertion helpers for the friendships, sharing and moderation tests."""


def get_messages(sent_events, user, message_type=None):
    """Returns the WebSocket messages that `user` received, optionally of one type."""
    return [
        message
        for user_id, message in sent_events
        if user_id == user.id and message_type in (None, message["type"])
    ]


def get_message_types(sent_events, user):
    return [message["type"] for message in get_messages(sent_events, user)]


def get_item_ids(feed_page):
    return [item[item["type"]]["id"] for item in feed_page["results"]]


def fetch_feed_ids(client, **query):
    return get_item_ids(client.get("/feed", query).json())


def fetch_first_feed_clip(client):
    return client.get("/feed").json()["results"][0]["clip"]


def fetch_play_status(client, clip):
    return client.get(f"/clips/{clip.id}/play-url").status_code


def get_ids(*rows):
    return [str(row.id) for row in rows]
