from django.apps import AppConfig


class BackupConfig(AppConfig):
    name = "backup"

    def ready(self) -> None:
        # Services enqueue the tasks by name, because the tasks import the services.
        from backup import receivers, tasks  # noqa: F401
