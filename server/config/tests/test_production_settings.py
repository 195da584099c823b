import runpy
import subprocess
import sys

import pytest
from django.conf import settings

from config import celery_app

ENVIRONMENT = {
    "SECRET_KEY": "0123456789abcdef" * 4,
    "ALLOWED_HOSTS": "api.liftreel.test",
    "DATABASE_URL": "postgres://localhost/unused",
    "REDIS_URL": "redis://localhost",
    "DEFAULT_FROM_EMAIL": "no-reply@liftreel.test",
    "EMAIL_HOST": "localhost",
    "S3_BUCKET": "unused",
    "S3_ACCESS_KEY_ID": "unused",
    "S3_SECRET_ACCESS_KEY": "unused",
}


def run_deployment_check(environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(
        command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


def test_the_deployment_check_is_clean():
    result = run_deployment_check(ENVIRONMENT)

    assert (result.returncode, result.stderr) == (0, "")


def test_has_no_default_secret_key():
    environment = {name: value for name, value in ENVIRONMENT.items() if name != "SECRET_KEY"}

    assert "Set the SECRET_KEY environment variable" in run_deployment_check(environment).stderr


@pytest.mark.parametrize("task_name", settings.CELERY_BEAT_SCHEDULE)
def test_every_scheduled_task_exists(task_name):
    celery_app.autodiscover_tasks(force=True)

    assert task_name in celery_app.tasks


def test_serves_the_admin_stylesheet(client, db):
    assert client.head("/static/admin/css/base.css").status_code == 200


def test_the_database_pool_backs_off_for_at_most_5_seconds(monkeypatch):
    monkeypatch.setenv("DATABASE_POOL_SIZE", "10")

    databases = runpy.run_path(settings.BASE_DIR / "config/settings.py")["DATABASES"]

    assert databases["default"]["OPTIONS"]["pool"]["reconnect_timeout"] == 5
