from argparse import ArgumentParser
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from django.core.management.base import BaseCommand
from django.db import transaction

from accounts.models import TrainingStyle
from accounts.services.deletion import delete_account
from dev.demo.friend_profiles import FRIEND_PROFILES
from dev.demo.friends import create_friends, refresh_stories
from dev.demo.main_user import MAIN_USER_NAME, create_main_user
from dev.demo.users import create_demo_user, find_demo_user
from dev.demo.videos import process_sample_videos


class Command(BaseCommand):
    help = "Creates the test logins and their demo data if absent, and refreshes the stories."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--time-zone",
            type=ZoneInfo,
            default="UTC",
            help="IANA name of the time zone in which the demo's sessions take place.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        now = datetime.now(options["time_zone"]).replace(microsecond=0)
        if not find_demo_user("Alex"):
            create_demo_user("Alex", styles=[TrainingStyle.CROSSFIT])
        if not find_demo_user("Moderator"):
            create_demo_user("Moderator", is_staff=True)
        if find_demo_user(MAIN_USER_NAME):
            refresh_stories(now)
        else:
            create_demo_data(now)
            self.stdout.write("Created the demo data.")


def create_demo_data(now: datetime) -> None:
    with process_sample_videos() as samples, transaction.atomic():
        # Friends remain from an earlier run if the main user's account was deleted.
        for profile in FRIEND_PROFILES:
            if friend := find_demo_user(profile.name):
                delete_account(friend)
        create_friends(create_main_user(now, samples), now, samples)
