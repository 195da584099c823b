import pytest

from library.tests.factories import ClipFactory, CollectionFactory, ExerciseTagFactory


@pytest.fixture
def two_row_pages(monkeypatch):
    monkeypatch.setattr("library.sync.PAGE_SIZE", 2)


def fetch_page(client, cursor=0):
    return client.get("/sync", {"cursor": cursor}).json()


def get_ids(rows):
    return [row["id"] for row in rows]


def test_first_sync_returns_the_whole_library(user, user_client):
    tag = ExerciseTagFactory(owner=user, name="Pause Squat")
    clip = ClipFactory(owner=user, tags=[tag])
    CollectionFactory(owner=user, clips=[clip])

    page = fetch_page(user_client)

    assert page["tags"] == [{"id": str(tag.id), "name": "Pause Squat"}]
    assert [row["tagIds"] for row in page["clips"]] == [[str(tag.id)]]
    assert [row["clipIds"] for row in page["collections"]] == [[str(clip.id)]]


def test_other_users_rows_are_never_returned(user, user_client):
    clip = ClipFactory(owner=user)
    ClipFactory()

    assert get_ids(fetch_page(user_client)["clips"]) == [str(clip.id)]


def test_sync_from_the_returned_cursor_is_empty(user, user_client):
    ClipFactory(owner=user)

    assert fetch_page(user_client, fetch_page(user_client)["cursor"]) == {
        "tags": [],
        "clips": [],
        "collections": [],
        "tombstones": [],
        "cursor": 1,
        "hasMore": False,
        "syncEpoch": 0,
    }


def test_sync_without_changes_runs_only_the_authentication_query(
    user, user_client, django_assert_num_queries
):
    ClipFactory(owner=user)

    with django_assert_num_queries(1):
        fetch_page(user_client, cursor=1)


def test_only_edited_rows_are_returned_again(user, user_client):
    clip, _ = ClipFactory.create_batch(2, owner=user)
    user_client.patch(f"/clips/{clip.id}", {"note": "edited"})

    assert [row["note"] for row in fetch_page(user_client, cursor=2)["clips"]] == ["edited"]


def test_deletion_is_returned_as_a_tombstone(user, user_client):
    clip = ClipFactory(owner=user)
    user_client.delete(f"/clips/{clip.id}")

    assert fetch_page(user_client, cursor=1)["tombstones"] == [{"type": "clip", "id": str(clip.id)}]


def test_pages_cover_every_change_once(user, user_client, two_row_pages):
    clips = ClipFactory.create_batch(3, owner=user)

    first_page = fetch_page(user_client)
    second_page = fetch_page(user_client, first_page["cursor"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert get_ids(first_page["clips"] + second_page["clips"]) == [str(clip.id) for clip in clips]


def test_page_includes_referenced_rows_of_later_pages(user, user_client, two_row_pages):
    tag = ExerciseTagFactory(owner=user)
    clip = ClipFactory(owner=user, tags=[tag])
    CollectionFactory.create_batch(2, owner=user, clips=[clip])
    user_client.patch(f"/clips/{clip.id}", {"reps": 5})
    user_client.patch(f"/tags/{tag.id}", {"name": "Renamed"})

    page = fetch_page(user_client)

    assert page["cursor"] == 4
    assert (get_ids(page["clips"]), get_ids(page["tags"])) == ([str(clip.id)], [str(tag.id)])


def test_query_count_does_not_depend_on_the_row_count(user, user_client, django_assert_num_queries):
    for _ in range(10):
        clip = ClipFactory(owner=user, tags=[ExerciseTagFactory(owner=user)])
        CollectionFactory(owner=user, clips=[clip])

    with django_assert_num_queries(6):
        fetch_page(user_client)


def test_write_sends_a_sync_event_to_the_owner(user, user_client, sent_events):
    user_client.patch(f"/clips/{ClipFactory(owner=user).id}", {"liked": True})

    assert sent_events == [(user.id, {"type": "sync", "revision": 2})]


@pytest.mark.parametrize("cursor", ["abc", "-1", str(2**64)])
def test_invalid_cursor_is_rejected(user_client, cursor):
    assert fetch_page(user_client, cursor)["code"] == "validation_error"
