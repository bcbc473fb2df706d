import click

from letterlock.database import db


@click.command("migrate")
def run_migrations() -> None:
    """Upgrade the database schema to this version."""
    # Importing Alembic adds 6 MB to every process, and only this command uses it.
    from letterlock.system.migration import migrate_database

    migrate_database(db.engine)
    click.echo("The database schema is up to date.")
