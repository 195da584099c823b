import pytest

from friendships.tests.factories import create_friendship, create_pairing
from tests.helpers import get_message_types, get_messages

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def pairing(user, peer):
    return create_pairing(user, peer)


def confirm_pairing(client, pairing):
    return client.post(f"/friendships/{pairing.id}/confirm")


def fetch_statuses(client):
    return [friendship["status"] for friendship in client.get("/friendships").json()["results"]]


def test_first_confirmation_leaves_the_pairing_pending(user_client, peer, pairing):
    assert confirm_pairing(user_client, pairing).json() == {
        "id": str(pairing.id),
        "status": "pending",
        "peerId": str(peer.id),
        "peerName": "Alex",
        "isConfirmed": True,
        "isPeerConfirmed": False,
        "expiresAt": "2026-03-14T18:01:00Z",
        "createdAt": "2026-03-14T18:00:00Z",
    }


def test_one_user_confirming_twice_does_not_activate(user_client, pairing):
    confirm_pairing(user_client, pairing)

    assert confirm_pairing(user_client, pairing).json()["status"] == "pending"


def test_both_confirmations_activate_the_friendship(user_client, peer_client, pairing, clock):
    confirm_pairing(user_client, pairing)
    clock.shift(59)
    confirm_pairing(peer_client, pairing)

    assert fetch_statuses(user_client) == fetch_statuses(peer_client) == ["active"]


def test_confirmations_are_announced(user, peer, user_client, peer_client, pairing, sent_events):
    confirm_pairing(user_client, pairing)
    confirm_pairing(peer_client, pairing)

    assert get_message_types(sent_events, user) == ["paired"]
    assert get_message_types(sent_events, peer) == ["peerConfirmed", "paired"]


def test_confirmation_after_60_seconds_is_rejected(user_client, peer_client, pairing, clock):
    confirm_pairing(user_client, pairing)
    clock.shift(60)

    response = confirm_pairing(peer_client, pairing)

    assert (response.status_code, response.json()["code"]) == (410, "pairing_expired")


def test_expired_pairing_is_not_listed(user_client, pairing, clock):
    clock.shift(60)

    assert fetch_statuses(user_client) == []


def test_expiry_is_announced_once_to_both_users(user, peer, pairing, run_expiry_after, sent_events):
    run_expiry_after(60)
    run_expiry_after(30)

    expected = [{"type": "expired", "friendshipId": str(pairing.id)}]
    assert get_messages(sent_events, user) == get_messages(sent_events, peer) == expected


def test_active_friendship_does_not_expire(user, peer, user_client, run_expiry_after):
    create_friendship(user, peer)

    run_expiry_after(61)

    assert fetch_statuses(user_client) == ["active"]


def test_declining_tells_the_peer(user_client, peer, pairing, sent_events):
    user_client.delete(f"/friendships/{pairing.id}")

    assert get_message_types(sent_events, peer) == ["declined"]


def test_declined_pairing_cannot_be_confirmed(user_client, peer_client, pairing):
    user_client.delete(f"/friendships/{pairing.id}")

    response = confirm_pairing(peer_client, pairing)

    assert (response.status_code, response.json()["code"]) == (410, "pairing_declined")


def test_removal_ends_the_friendship_for_both(user, peer, user_client, peer_client):
    friendship = create_friendship(user, peer)

    peer_client.delete(f"/friendships/{friendship.id}")

    assert fetch_statuses(user_client) == fetch_statuses(peer_client) == []


def test_repeated_removal_does_not_end_a_later_friendship(user, peer, user_client):
    path = f"/friendships/{create_friendship(user, peer).id}"
    user_client.delete(path)
    create_friendship(user, peer)

    assert user_client.delete(path).status_code == 204
    assert fetch_statuses(user_client) == ["active"]
