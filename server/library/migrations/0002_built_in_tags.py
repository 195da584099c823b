from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

# The position determines the id, which the app's database uses too.
BUILT_IN_TAG_NAMES = [
    "Squat",
    "Deadlift",
    "Bench press",
    "Overhead press",
    "Clean",
    "Snatch",
    "Clean & jerk",
    "Pull-up",
    "Row",
    "Other",
]


def create_built_in_tags(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    for number, name in enumerate(BUILT_IN_TAG_NAMES, start=1):
        apps.get_model("library", "ExerciseTag").objects.get_or_create(
            id=f"00000000-0000-4000-8000-{number:012d}", name=name, normalized_name=name.lower()
        )


class Migration(migrations.Migration):
    dependencies = [("library", "0001_initial")]

    operations = [migrations.RunPython(create_built_in_tags, migrations.RunPython.noop)]
