import click

from letterlock.database import db
from letterlock.system.migration import migrate_database


@click.command("migrate")
def run_migrations() -> None:
    """Upgrade the database schema to this version."""
    migrate_database(db.engine)
    click.echo("The database schema is up to date.")
