from datetime import timedelta
from unittest.mock import patch

from django.utils import timezone

from backup.storage import ObjectStoreError, get_object_store
from backup.tasks import delete_discarded_objects
from backup.tests.factories import BackedUpClipFactory
from backup.tests.uploads import list_object_names, put_object, request_upload_url
from library.models import Clip
from library.tests.factories import CollectionFactory, ExerciseTagFactory


def test_download_is_identical_to_the_upload(user_client, client, backed_up_clip, video_path):
    url = user_client.get(f"/clips/{backed_up_clip.id}/download-url").json()["url"]

    assert client.get(url).content == video_path.read_bytes()


def test_clip_without_a_backup_has_no_download_url(user_client, clip):
    assert user_client.get(f"/clips/{clip.id}/download-url").json()["code"] == "not_backed_up"


def test_poster_urls_cover_only_the_owners_current_posters(user, user_client, clip):
    trimmed_clip = BackedUpClipFactory(owner=user, trim_start_sec=2.5, trim_end_sec=6)
    outdated_clip = BackedUpClipFactory(owner=user, cloud_copy__matches_trim=False)
    clip_ids = [trimmed_clip.id, outdated_clip.id, clip.id, BackedUpClipFactory().id]

    posters = user_client.post("/poster-urls", {"clipIds": clip_ids}).json()["results"]

    assert [(poster["clipId"], poster["trimStartSec"]) for poster in posters] == [
        (str(trimmed_clip.id), 2.5)
    ]


def test_storage_usage_sums_the_owners_originals(user, user_client, clip):
    BackedUpClipFactory(owner=user, cloud_copy__size_bytes=300)
    BackedUpClipFactory(owner=user, cloud_copy__size_bytes=400, shared=True)
    BackedUpClipFactory()

    assert user_client.get("/account/storage").json() == {
        "usedBytes": 700,
        "quotaBytes": 214_748_364_800,
        "backedUpClipCount": 2,
        "sharedClipCount": 1,
        "maxClipBytes": 4_294_967_296,
        "maxClipDurationSec": 3600,
    }


def test_deleting_a_clip_deletes_its_objects(user_client, backed_up_clip):
    user_client.delete(f"/clips/{backed_up_clip.id}")

    assert list_object_names() == []


def test_deletion_is_repeated_after_a_store_outage(user_client, backed_up_clip):
    with patch.object(get_object_store(), "delete_objects", side_effect=ObjectStoreError):
        user_client.delete(f"/clips/{backed_up_clip.id}")

    delete_discarded_objects()

    assert list_object_names() == []


def test_upload_that_arrives_after_its_clip_was_deleted_is_removed(user_client, clip, time_machine):
    target = request_upload_url(user_client, clip, 5).json()
    user_client.delete(f"/clips/{clip.id}")
    put_object(target, b"video")

    time_machine.move_to(timezone.now() + timedelta(hours=25))
    delete_discarded_objects()

    assert list_object_names() == []


def test_account_deletion_deletes_the_objects(user_client, backed_up_clip):
    user_client.delete("/account")

    assert list_object_names() == []


def test_removing_cloud_copies_deletes_the_objects(user_client, backed_up_clip):
    user_client.delete("/account/cloud-copies")

    assert list_object_names() == []


def test_removing_cloud_copies_starts_an_empty_epoch_without_tombstones(user, user_client):
    clip = BackedUpClipFactory(owner=user, tags=[ExerciseTagFactory(owner=user)])
    CollectionFactory(owner=user, clips=[clip])

    user_client.delete("/account/cloud-copies")

    page = user_client.get("/sync").json()
    assert page["syncEpoch"] == 1
    assert page["tags"] + page["clips"] + page["collections"] + page["tombstones"] == []


def test_removing_cloud_copies_turns_backup_off(user_client):
    user_client.patch("/account", {"backupEnabled": True})

    user_client.delete("/account/cloud-copies")

    assert user_client.get("/account").json()["backupEnabled"] is False


def test_removing_cloud_copies_keeps_other_users_clips(user_client):
    other_clip = BackedUpClipFactory()

    user_client.delete("/account/cloud-copies")

    assert list(Clip.objects.filter(cloud_copy__isnull=False)) == [other_clip]
