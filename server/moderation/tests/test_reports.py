from uuid import uuid4

import pytest

from accounts.tests.factories import UserFactory
from friendships.tests.factories import create_friend
from moderation.models import Report
from tests.helpers import fetch_feed_ids, fetch_play_status, get_ids, get_messages


def report_user(client, user):
    return client.post("/reports", {"targetUserId": user.id, "reason": "harassment"})


def test_report_creates_an_open_item(user, friend, friend_client, clip, report_clip):
    report_clip(friend_client, reason="other", text=" Not a lift ")

    assert list(
        Report.objects.values_list("reporter", "target_user", "clip", "reason", "text", "status")
    ) == [(friend.id, user.id, clip.id, "other", "Not a lift", "open")]


def test_reported_clip_is_hidden_from_the_reporter(friend_client, clip, report_clip):
    report_clip(friend_client)

    assert fetch_feed_ids(friend_client) == []
    assert fetch_play_status(friend_client, clip) == 403


def test_reporters_other_devices_drop_the_clip(
    friend, friend_client, clip, report_clip, sent_events
):
    report_clip(friend_client)

    [message] = get_messages(sent_events, friend)
    assert message["removedClipIds"] == get_ids(clip)


@pytest.mark.parametrize(("report_count", "expected_status"), [(2, 200), (3, 403)])
def test_three_reporters_hide_the_clip_from_everyone(
    friend_client, clip, create_reports, report_count, expected_status
):
    create_reports(report_count)

    assert fetch_play_status(friend_client, clip) == expected_status


def test_friends_are_told_to_drop_a_hidden_clip(friend, clip, create_reports, sent_events):
    create_reports(3)

    [message] = get_messages(sent_events, friend)
    assert message["removedClipIds"] == get_ids(clip)


def test_repeated_reports_by_one_user_count_once(friend_client, report_clip):
    statuses = [report_clip(friend_client).status_code for _ in range(3)]

    assert statuses == [204, 204, 204]
    assert Report.objects.count() == 1


def test_owner_keeps_a_hidden_clip_marked_as_under_review(user_client, clip, create_reports):
    create_reports(3)

    [synced_clip] = user_client.get("/sync", {"cursor": clip.revision}).json()["clips"]
    assert synced_clip["moderationState"] == "underReview"
    assert fetch_play_status(user_client, clip) == 200


def test_sharing_again_does_not_unhide_the_clip(user_client, friend_client, clip, create_reports):
    create_reports(3)

    user_client.delete(f"/clips/{clip.id}/share")
    user_client.put(f"/clips/{clip.id}/share")

    assert fetch_play_status(friend_client, clip) == 403


@pytest.mark.parametrize("path", ["/clips/{id}", "/account/cloud-copies"])
class TestDeletionOfReportedClip:
    def test_reports_stay_open_against_the_user(
        self, user, user_client, clip, create_reports, path
    ):
        create_reports(1)

        user_client.delete(path.format(id=clip.id))

        assert list(user.received_reports.values_list("clip", "status")) == [(None, "open")]

    def test_same_video_is_under_review_when_added_again(
        self, user_client, clip, create_reports, path
    ):
        create_reports(3)
        body = user_client.get(f"/clips/{clip.id}").json()
        user_client.delete(path.format(id=clip.id))

        response = user_client.put(f"/clips/{uuid4()}", body)

        assert response.json()["moderationState"] == "underReview"


@pytest.mark.parametrize(("deleted_count", "expected_status"), [(2, 403), (3, 200)])
def test_clip_stays_hidden_until_its_last_reporter_deletes_their_account(
    friend_client, clip, create_reports, deleted_count, expected_status
):
    for client in create_reports(3)[:deleted_count]:
        client.delete("/account")

    assert fetch_play_status(friend_client, clip) == expected_status


def test_clip_cannot_be_attributed_to_another_user(friend, friend_client, report_clip):
    assert report_clip(friend_client, targetUserId=create_friend(friend).id).status_code == 403


def test_user_can_be_reported_after_blocking_the_reporter(user, user_client, friend, friend_client):
    user_client.put(f"/blocks/{friend.id}")

    assert report_user(friend_client, user).status_code == 204


def test_repeated_user_reports_count_once(user, friend_client):
    report_user(friend_client, user)
    report_user(friend_client, user)

    assert Report.objects.count() == 1


def test_stranger_cannot_be_reported(user_client):
    assert report_user(user_client, UserFactory()).status_code == 403


@pytest.mark.parametrize(("length", "expected_status"), [(500, 204), (501, 400)])
def test_text_is_limited_to_500_characters(friend_client, report_clip, length, expected_status):
    assert report_clip(friend_client, text="💪" * length).status_code == expected_status
