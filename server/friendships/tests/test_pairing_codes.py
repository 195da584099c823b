from unittest.mock import Mock

import pytest

from accounts.tests.factories import UserFactory
from friendships.models import Friendship
from friendships.tests.factories import create_friendship, create_pairing
from moderation.models import Block
from tests.helpers import get_message_types

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture(autouse=True)
def fix_random_codes(monkeypatch):
    fake_secrets = Mock(randbelow=Mock(side_effect=[12345, 12345, 654321]))
    monkeypatch.setattr("common.six_digit_codes.secrets", fake_secrets)


@pytest.fixture
def code(peer_client):
    return peer_client.post("/pairing-codes").json()["code"]


def redeem_code(client, code):
    return client.post("/pairing-codes/redeem", {"code": code})


def get_error(response):
    return response.status_code, response.json()["code"]


def test_code_has_six_digits_and_lasts_5_minutes(user_client):
    response = user_client.post("/pairing-codes")

    assert response.json() == {"code": "012345", "expiresAt": "2026-03-14T18:05:00Z"}


def test_code_in_use_is_not_issued_again(user_client, code):
    assert user_client.post("/pairing-codes").json()["code"] == "654321"


def test_redeeming_starts_a_pairing_that_both_must_confirm(user_client, code):
    response = redeem_code(user_client, code)

    friendship = Friendship.objects.get(id=response.json()["friendshipId"])
    assert friendship.status == "pending"
    assert (friendship.is_confirmed_by_a, friendship.is_confirmed_by_b) == (False, False)


def test_owner_of_the_code_receives_the_match(user_client, peer, code, sent_events):
    redeem_code(user_client, code)

    assert get_message_types(sent_events, peer) == ["match"]


@pytest.mark.parametrize("typed_code", ["012 345", " 012-345 "])
def test_separators_are_ignored(user_client, code, typed_code):
    assert redeem_code(user_client, typed_code).json()["peerName"] == "Alex"


def test_code_is_single_use(user_client, code):
    friendship_id = redeem_code(user_client, code).json()["friendshipId"]
    user_client.delete(f"/friendships/{friendship_id}")

    assert get_error(redeem_code(user_client, code)) == (400, "invalid_code")


def test_expired_code_is_rejected(user_client, code, clock):
    clock.shift(300)

    assert get_error(redeem_code(user_client, code)) == (400, "invalid_code")


def test_new_code_replaces_the_previous_one(user_client, peer_client, code):
    peer_client.post("/pairing-codes")

    assert get_error(redeem_code(user_client, code)) == (400, "invalid_code")


def test_own_code_is_rejected(peer_client, code):
    assert get_error(redeem_code(peer_client, code)) == (400, "own_code")


def test_blocked_user_gets_the_response_for_a_wrong_code(user, user_client, peer, code):
    Block.objects.create(blocker=peer, blocked=user)

    assert redeem_code(user_client, code).json() == redeem_code(user_client, "999999").json()


def test_existing_friends_are_told_so(user, user_client, peer, code):
    create_friendship(user, peer)

    assert get_error(redeem_code(user_client, code)) == (409, "already_friends")


def test_user_cannot_be_in_two_pairings(user_client, peer, code):
    create_pairing(peer, UserFactory())

    assert get_error(redeem_code(user_client, code)) == (409, "pairing_in_progress")


def test_correct_code_is_rejected_after_ten_wrong_guesses(user_client, code):
    for _ in range(10):
        redeem_code(user_client, "999999")

    assert get_error(redeem_code(user_client, code)) == (429, "rate_limited")


def test_guesses_from_one_address_are_limited_across_accounts(user_client, create_client, code):
    for client in map(create_client, UserFactory.create_batch(10)):
        for _ in range(10):
            redeem_code(client, "999999")

    assert get_error(redeem_code(user_client, code)) == (429, "rate_limited")
