import pytest
from django.test import Client
from pytest_django.asserts import assertContains, assertNotContains, assertRedirects

from accounts.models import User
from accounts.tests.factories import UserFactory
from moderation.models import Report
from tests.helpers import fetch_play_status

QUEUE_PATH = "/admin/moderation/report/"


@pytest.fixture
def moderator_client(client, db):
    client.force_login(UserFactory(is_staff=True))
    return client


@pytest.fixture
def apply_decision(moderator_client, django_capture_on_commit_callbacks):
    def post_decision(decision, client=moderator_client):
        path = f"{QUEUE_PATH}{Report.objects.earliest('created_at').id}/decision/"
        with django_capture_on_commit_callbacks(execute=True):
            return client.post(path, {"decision": decision}, follow=True)

    return post_decision


def fetch_queue(client, **query):
    return client.get(QUEUE_PATH, {"status": "open", **query})


def test_admin_index_opens_the_queue(moderator_client):
    assertRedirects(moderator_client.get("/admin/", follow=True), f"{QUEUE_PATH}?status=open")


def test_queue_plays_what_friends_see(moderator_client, clip, create_reports):
    clip.cloud_copy.shared_rendition_key = "upload/cut.mp4"
    clip.cloud_copy.save()
    create_reports(1)

    response = fetch_queue(moderator_client)

    assertContains(response, "/upload/cut.mp4?")
    assertNotContains(response, clip.cloud_copy.rendition_key)


def test_report_page_counts_related_reports(user, friend_client, moderator_client, create_reports):
    create_reports(2)
    friend_client.post("/reports", {"targetUserId": user.id, "reason": "other"})

    response = moderator_client.get(
        f"{QUEUE_PATH}{Report.objects.earliest('created_at').id}/change/"
    )

    assertContains(response, "2 of this clip, 3 against this account")


def test_report_text_is_escaped(moderator_client, friend_client, report_clip):
    report_clip(friend_client, text="<b>bold</b>")

    assertContains(fetch_queue(moderator_client), "&lt;b&gt;bold&lt;/b&gt;")


def test_queue_explains_a_deleted_clip(moderator_client, user_client, clip, create_reports):
    create_reports(1)
    user_client.delete(f"/clips/{clip.id}")

    assertContains(fetch_queue(moderator_client), "The owner deleted this clip.")


def test_search_filters_the_queue(moderator_client, friend_client, report_clip, create_reports):
    create_reports(1)
    report_clip(friend_client, text="Advertises supplements")

    assertContains(fetch_queue(moderator_client, q="supplements"), "<article", count=1)


def test_dismissal_closes_all_reports_of_the_clip(create_reports, apply_decision):
    create_reports(3)

    apply_decision("dismiss")

    assert list(Report.objects.values_list("status", flat=True)) == ["dismissed"] * 3


def test_dismissal_unhides_the_clip_except_from_its_reporters(
    friend_client, clip, create_reports, apply_decision
):
    reporter_client, *_ = create_reports(3)

    apply_decision("dismiss")

    assert fetch_play_status(friend_client, clip) == 200
    assert fetch_play_status(reporter_client, clip) == 403


def test_dismissed_reports_do_not_count_again(friend_client, clip, create_reports, apply_decision):
    create_reports(2)
    apply_decision("dismiss")

    create_reports(2)

    assert fetch_play_status(friend_client, clip) == 200


def test_removed_clip_plays_for_its_owner_only(
    user_client, friend_client, clip, create_reports, apply_decision
):
    create_reports(1)

    apply_decision("remove_clip")

    assert fetch_play_status(user_client, clip) == 200
    assert fetch_play_status(friend_client, clip) == 403


def test_removed_clip_cannot_be_shared_again(user_client, clip, create_reports, apply_decision):
    create_reports(1)
    apply_decision("remove_clip")

    response = user_client.put(f"/clips/{clip.id}/share")

    assert (response.status_code, response.json()["code"]) == (409, "clip_removed")


def test_removed_account_is_signed_out(user_client, create_reports, apply_decision):
    create_reports(1)

    apply_decision("remove_account")

    assert user_client.get("/account").status_code == 401


def test_removed_account_is_purged(user, create_reports, apply_decision):
    create_reports(1)

    apply_decision("remove_account")

    assert not User.objects.filter(id=user.id).exists()


def test_decision_on_a_closed_report_changes_nothing(user_client, create_reports, apply_decision):
    create_reports(1)
    apply_decision("dismiss")

    response = apply_decision("remove_account")

    assertContains(response, "That report is no longer open.")
    assert user_client.get("/account").status_code == 200


def test_ordinary_user_cannot_decide(user, create_reports, apply_decision):
    create_reports(1)
    client = Client()
    client.force_login(user)

    apply_decision("dismiss", client)

    assert Report.objects.get().status == "open"


def test_superuser_cannot_open_an_unreported_clip(client, clip):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))

    assert client.get(f"/admin/library/clip/{clip.id}/change/").status_code == 404
