import time

import pytest
from rest_framework.exceptions import Throttled

from accounts.tests.factories import UserFactory
from common.validation import validate_input
from friendships.distance import compute_distance_m
from friendships.models import BumpAttempt, Friendship
from friendships.tests.factories import create_friendship, create_pairing
from friendships.websocket import BumpMessageSerializer, handle_bump
from moderation.models import Block
from tests.helpers import get_message_types, get_messages

pytestmark = pytest.mark.usefixtures("clock")

METERS_PER_DEGREE = 111_195
MESSAGE = {"type": "bump", "tappedAt": 1773511200000, "lat": 52, "lng": 13, "accuracyM": 20}


@pytest.fixture
def send_bump(django_capture_on_commit_callbacks):
    def send_message(user, *, offset_ms=0, offset_m=0):
        message = MESSAGE | {
            "tappedAt": time.time() * 1000 + offset_ms,
            "lat": 52 + offset_m / METERS_PER_DEGREE,
        }
        with django_capture_on_commit_callbacks(execute=True):
            handle_bump(user, validate_input(BumpMessageSerializer, message))

    return send_message


def test_match_names_the_peer_and_the_deadline(user, peer, send_bump, sent_events):
    send_bump(user)
    send_bump(peer, offset_ms=900)

    assert get_message_types(sent_events, peer) == ["match"]
    assert get_messages(sent_events, user) == [
        {
            "type": "match",
            "friendshipId": str(Friendship.objects.get().id),
            "peerId": str(peer.id),
            "peerName": "Alex",
            "expiresAt": "2026-03-14T18:01:00Z",
        }
    ]


@pytest.mark.parametrize(
    ("offset_ms", "offset_m", "expected_count"),
    [(2000, 0, 1), (-2000, 0, 1), (2001, 0, 0), (-2001, 0, 0), (0, 99, 1), (0, 101, 0)],
)
def test_taps_match_within_2_seconds_and_100_meters(
    user, peer, send_bump, offset_ms, offset_m, expected_count
):
    send_bump(user)
    send_bump(peer, offset_ms=offset_ms, offset_m=offset_m)

    assert Friendship.objects.count() == expected_count


def test_distance_wraps_around_the_antimeridian():
    assert round(compute_distance_m(0, 179.9999, 0, -179.9999)) == 22


def test_user_does_not_match_their_own_tap(user, send_bump, sent_events):
    send_bump(user)
    send_bump(user)

    assert sent_events == []


def test_attempt_closest_in_time_is_matched(user, peer, send_bump):
    send_bump(UserFactory(), offset_ms=-1900)
    send_bump(peer, offset_ms=300)

    send_bump(user)

    assert Friendship.objects.get().user_ids == [peer.id, user.id]


def test_user_in_a_pairing_receives_its_match_again(user, peer, send_bump, sent_events):
    create_pairing(user, peer)

    send_bump(UserFactory())
    send_bump(user)

    assert Friendship.objects.count() == 1
    assert [message["peerName"] for message in get_messages(sent_events, user)] == ["Alex"]


def test_users_can_pair_again_after_expiry(user, peer, send_bump, clock):
    create_pairing(user, peer)
    clock.shift(60)

    send_bump(user)
    send_bump(peer)

    assert Friendship.objects.count() == 2


def test_existing_friends_are_told_so(user, peer, send_bump, run_expiry_after, sent_events):
    create_friendship(user, peer)

    send_bump(user)
    send_bump(peer)
    run_expiry_after(5)

    assert get_message_types(sent_events, user) == ["alreadyFriends"]
    assert get_message_types(sent_events, peer) == ["alreadyFriends"]


def test_unmatched_tap_expires_after_5_seconds(user, send_bump, run_expiry_after, sent_events):
    send_bump(user)

    run_expiry_after(5)

    assert get_messages(sent_events, user) == [{"type": "expired", "friendshipId": None}]
    assert not BumpAttempt.objects.exists()


def test_match_deletes_the_coordinates(user, peer, send_bump):
    send_bump(user)
    send_bump(peer)

    assert not BumpAttempt.objects.exists()


@pytest.mark.parametrize("is_blocker_first", [True, False])
def test_blocked_pair_sees_no_match(
    user, peer, send_bump, run_expiry_after, sent_events, is_blocker_first
):
    Block.objects.create(blocker=user, blocked=peer)

    for sender in (user, peer) if is_blocker_first else (peer, user):
        send_bump(sender)
    run_expiry_after(5)

    assert get_messages(sent_events, user) == [{"type": "expired", "friendshipId": None}]
    assert get_messages(sent_events, peer) == [{"type": "expired", "friendshipId": None}]


@pytest.mark.parametrize("tapped_at", [1773511200250, "2026-03-14T19:00:00.250+01:00"])
def test_tapped_at_accepts_milliseconds_and_iso_8601(tapped_at):
    data = validate_input(BumpMessageSerializer, MESSAGE | {"tappedAt": tapped_at})

    assert data["tappedAt"].isoformat() == "2026-03-14T18:00:00.250000+00:00"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", 90.1),
        ("lat", "NaN"),
        ("lng", -181),
        ("accuracyM", -1),
        ("tappedAt", 1e300),
        ("tappedAt", True),
        ("tappedAt", "now"),
    ],
)
def test_invalid_field_is_rejected(field, value):
    serializer = BumpMessageSerializer(data=MESSAGE | {field: value})

    assert not serializer.is_valid()
    assert list(serializer.errors) == [field]


def test_a_user_is_limited_to_60_bumps_a_minute(user, send_bump):
    for _ in range(60):
        send_bump(user)

    with pytest.raises(Throttled):
        send_bump(user)
