"""The `letterlock` command: the server processes, plus the commands that the feature packages register."""

import os
import pkgutil
import sys

import click
from flask import Flask, current_app
from flask.cli import FlaskGroup
from pydantic import ValidationError


def create_cli(app_factory_path: str) -> FlaskGroup:
    """Build the command group for the factory at `app_factory_path` (`module:function`), which is imported on demand."""
    cli = FlaskGroup(
        create_app=lambda: _load_app(app_factory_path),
        help="Run and operate a Letterlock server.",
        add_default_commands=False,
        add_version_option=False,
        load_dotenv=False,
    )

    @cli.command("api", with_appcontext=False)
    @click.option("--host", envvar="API_HOST", default="127.0.0.1", show_envvar=True)
    @click.option("--port", envvar="API_PORT", default=8000, show_envvar=True)
    @click.option("--workers", "worker_count", envvar="API_WORKER_COUNT", default=1, show_envvar=True)
    def run_api(host: str, port: int, worker_count: int) -> None:
        """Serve the REST API and Socket.IO."""
        # A new interpreter lets gevent patch the standard library before the application is imported.
        options = ["--config=python:letterlock.gunicorn_config", f"--bind={host}:{port}", f"--workers={worker_count}"]
        if worker_count > 1:
            # On a shared listening socket, one worker accepts most connections, and a WebSocket stays on its worker.
            options.append("--reuse-port")
        os.execv(sys.executable, [sys.executable, "-m", "gunicorn", *options, f"{app_factory_path}()"])

    @cli.command("worker")
    @click.option("--threads", "thread_count", envvar="WORKER_THREAD_COUNT", default=4, show_envvar=True)
    def run_worker(thread_count: int) -> None:
        """Run background tasks."""
        # The tasks wait on PostgreSQL, the object store and the relay, so threads are enough.
        options = [
            "--pool=threads",
            f"--concurrency={thread_count}",
            "--without-gossip",
            "--without-mingle",
            "--without-heartbeat",
        ]
        current_app.extensions["celery"].start(["--quiet", "worker", *options])

    @cli.command("beat")
    def run_beat() -> None:
        """Schedule the periodic tasks. Run exactly one."""
        # Every task is due at start, so the scheduler needs no state file.
        current_app.extensions["celery"].start(["--quiet", "beat", "--scheduler=celery.beat:Scheduler"])

    return cli


def _load_app(app_factory_path: str) -> Flask:
    try:
        app: Flask = pkgutil.resolve_name(app_factory_path)()
    except ValidationError as error:
        problems = [f"{'.'.join(map(str, failure['loc'])).upper()}: {failure['msg']}" for failure in error.errors()]
        sys.exit("Invalid settings:\n  " + "\n  ".join(problems))
    return app


def main() -> None:
    create_cli("letterlock.production:create_production_app").main()
