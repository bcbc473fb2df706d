"""The Celery application. Feature packages declare tasks with `shared_task`; each runs in an application context."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask, g

from letterlock.clock import get_current_time
from letterlock.config import REDIS_CLIENT_OPTIONS, Settings
from letterlock.feature import Feature


def init_task_queue(app: Flask, settings: Settings, features: Sequence[Feature]) -> None:
    class ApplicationTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                g.request_id = self.request.id
                return self.run(*args, **kwargs)

    celery_app = Celery("letterlock", task_cls=ApplicationTask)
    celery_app.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={"global_keyprefix": f"{settings.redis_namespace}:", **REDIS_CLIENT_OPTIONS},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
    )
    celery_app.conf.beat_schedule = {
        task.name: _build_schedule_entry(task.name, interval)
        for feature in features
        for task, interval in feature.periodic_tasks.items()
    }
    celery_app.set_default()
    app.extensions["celery"] = celery_app


def _build_schedule_entry(task_name: str, interval: timedelta) -> dict[str, Any]:
    return {
        "task": task_name,
        "schedule": interval,
        # Due as soon as beat starts, so that frequent restarts cannot postpone the task indefinitely.
        "last_run_at": get_current_time() - interval,
        # Keeps runs from piling up while no worker is available.
        "options": {"expires": interval.total_seconds()},
    }
