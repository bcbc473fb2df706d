"""`python -m dev`: every command of `letterlock` with development settings and fakes, plus the commands below."""

import json
import os
import runpy
from pathlib import Path

import click
from flask import current_app

from letterlock.cli import create_cli

cli = create_cli("dev.environment:create_development_app")


@cli.command("sink", with_appcontext=False)
def run_sink() -> None:
    """Accept outbound mail and write each message to SINK_DIRECTORY."""
    runpy.run_module("dev.sink", run_name="__main__")


@cli.command("openapi")
@click.argument("output_path", type=click.Path(path_type=Path), default="openapi.json")
def write_openapi(output_path: Path) -> None:
    """Write the OpenAPI document. Needs no database."""
    document = current_app.spec  # type: ignore[attr-defined]
    output_path.write_text(json.dumps(document, indent=2, sort_keys=True) + "\n")


if dev_host := os.environ.get("DEV_HOST"):
    os.environ.setdefault("API_HOST", dev_host)
    os.environ.setdefault("GATEWAY_HOST", dev_host)
cli.main()
