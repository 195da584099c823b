"""The main user's friends, with their shared clips, reactions and one report."""

from datetime import datetime, timedelta
from itertools import combinations
from random import Random
from uuid import uuid4, uuid5

from accounts.models import User
from dev.demo.clips import create_backed_up_clips
from dev.demo.friend_profiles import FRIEND_PROFILES, FriendProfile, SharedLift
from dev.demo.lifts import DemoLift, compute_session_date
from dev.demo.users import create_demo_user, find_demo_user
from dev.demo.videos import SampleVideo
from friendships.models import Friendship
from friendships.services.friendships import activate_friendship
from library.models import Clip, CollectionKind
from library.revisions import lock_library, save_with_revision
from library.services.collections import create_collection
from moderation.models import ReportReason
from moderation.services.reports import report_clip
from notifications.models import Notification, ReactionKind
from sharing.models import Reaction
from sharing.selectors.stories import STORY_LIFETIME


def create_friends(main_user: User, now: datetime, samples: list[SampleVideo]) -> None:
    friends = {}
    for profile in FRIEND_PROFILES:
        friends[profile.name] = friend = _create_friend(profile, now, samples)
        _create_friendship(main_user, friend, now - timedelta(days=profile.friendship_age_days))
    for friend, other_friend in combinations(friends.values(), 2):
        _create_friendship(friend, other_friend, now - timedelta(days=60))
    _create_shared_collection(friends["Maya"], now, samples)
    _create_reactions([main_user, *friends.values()], now)
    _create_report(reporter=friends["Priya"], target_user=friends["Theo"])


def refresh_stories(now: datetime) -> None:
    """Moves the story clips of an earlier day to the present and marks them as unseen."""
    for profile in FRIEND_PROFILES:
        friend = find_demo_user(profile.name)
        for shared_lift in profile.lifts:
            if friend and timedelta(hours=shared_lift.age_hours) < STORY_LIFETIME:
                _refresh_story(friend, _build_lift(friend, shared_lift, now), now)


def _refresh_story(owner: User, lift: DemoLift, now: datetime) -> None:
    time_since_midnight = now - now.replace(hour=0, minute=0, second=0, microsecond=0)
    with lock_library(owner.id):
        stale_clips = owner.clips.filter(recorded_at__lt=lift.recorded_at - time_since_midnight)
        if clip := stale_clips.filter(id=lift.id, shared=True).first():
            clip.story_views.all().delete()
            save_with_revision(
                clip,
                recorded_at=lift.recorded_at,
                session_date=compute_session_date(lift.recorded_at),
                shared_at=lift.shared_at,
            )


def _create_friend(profile: FriendProfile, now: datetime, samples: list[SampleVideo]) -> User:
    friend = create_demo_user(
        profile.name, styles=[profile.style], units=profile.units, backup_enabled=True
    )
    lifts = [_build_lift(friend, shared_lift, now) for shared_lift in profile.lifts]
    create_backed_up_clips(friend, lifts, samples)
    return friend


def _build_lift(owner: User, shared_lift: SharedLift, now: datetime) -> DemoLift:
    shared_at = now - timedelta(hours=shared_lift.age_hours)
    return DemoLift(
        shared_lift.exercise,
        recorded_at=shared_at - timedelta(minutes=10),
        weight=shared_lift.weight,
        reps=shared_lift.reps,
        is_pr=shared_lift.is_pr,
        shared_at=shared_at,
        id=uuid5(owner.id, str(shared_lift.age_hours)),
    )


def _create_friendship(user: User, peer: User, created_at: datetime) -> None:
    friendship = Friendship.objects.create(
        user_a=user,
        user_b=peer,
        is_confirmed_by_a=True,
        is_confirmed_by_b=True,
        created_at=created_at,
        expires_at=created_at,
    )
    activate_friendship(friendship)


def _create_shared_collection(owner: User, now: datetime, samples: list[SampleVideo]) -> None:
    lifts = [
        DemoLift("Deadlift", now - timedelta(days=age_days), weight=weight, reps=1, is_pr=True)
        for age_days, weight in [(330, 110), (240, 120), (160, 130), (80, 140), (2, 150)]
    ]
    create_backed_up_clips(owner, lifts, samples)
    clip_ids = [lift.id for lift in lifts]
    shared_at = now - timedelta(hours=26)
    Clip.objects.filter(id__in=clip_ids).update(shared=True, shared_at=shared_at)
    create_collection(
        owner.id,
        uuid4(),
        name="Deadlift: 110 to 150",
        kind=CollectionKind.TRANSFORMATION,
        clip_ids=clip_ids,
        shared=True,
        shared_at=shared_at,
    )


def _create_reactions(users: list[User], now: datetime) -> None:
    random = Random(1)
    for clip in Clip.objects.filter(owner__in=users, shared=True).order_by("recorded_at"):
        other_users = [user for user in users if user.id != clip.owner_id]
        for user in random.sample(other_users, 3 if clip.is_pr else random.randrange(3)):
            reaction = Reaction.objects.create(
                clip=clip,
                user=user,
                kind=random.choice([*ReactionKind.values, ReactionKind.FIRE]),
                created_at=clip.recorded_at + timedelta(minutes=random.randrange(12, 48)),
            )
            if clip.is_pr:
                _create_notification(reaction, now)


def _create_notification(reaction: Reaction, now: datetime) -> None:
    is_recent = now - reaction.created_at < timedelta(hours=3)
    Notification.objects.create(
        recipient_id=reaction.clip.owner_id,
        actor=reaction.user,
        clip_id=reaction.clip_id,
        reaction_kind=reaction.kind,
        created_at=reaction.created_at,
        read_at=None if is_recent else reaction.created_at,
    )


def _create_report(*, reporter: User, target_user: User) -> None:
    report_clip(
        reporter.id,
        target_user.clips.earliest("recorded_at").id,
        target_user_id=target_user.id,
        reason=ReportReason.SPAM,
        text="He keeps sharing this same set to advertise his coaching.",
    )
