"""Commands that manage a development database."""

import alembic.command
import click
import redis
from sqlalchemy.exc import OperationalError

from dev.databases import create_database, delete_redis_keys, drop_database
from letterlock.context import get_settings
from letterlock.database import db
from letterlock.system.migration import build_alembic_config, migrate_database


@click.command("prepare")
def prepare_database() -> None:
    """Create the database if it is missing, and migrate it."""
    settings = get_settings()
    try:
        redis.Redis.from_url(settings.redis_url).ping()
        create_database(settings.database_url)
    except redis.RedisError as error:
        raise click.ClickException(f"Redis is not reachable. Start it, or set REDIS_URL. ({error})") from error
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise click.ClickException(f"PostgreSQL is not reachable. Start it, or set DATABASE_URL. ({reason})") from error
    migrate_database(db.engine)


@click.command("drop")
def drop_data() -> None:
    """Drop the database and delete the keys of REDIS_NAMESPACE."""
    drop_database(get_settings().database_url)
    delete_redis_keys(get_settings())


@click.command("revision")
@click.argument("revision_id")
@click.argument("message")
def create_revision(revision_id: str, message: str) -> None:
    """Generate a migration from the difference between the models and the database."""
    alembic.command.revision(build_alembic_config(db.engine), message, autogenerate=True, rev_id=revision_id)
