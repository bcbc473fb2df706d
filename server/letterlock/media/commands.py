import click

from letterlock.media.storage import delete_orphaned_objects


@click.command("delete-orphaned-objects")
@click.confirmation_option(prompt="Permanently delete every media object that this database does not list?")
def run_orphan_deletion() -> None:
    """Delete objects that are newer than a restored database."""
    click.echo(f"Deleted objects: {delete_orphaned_objects()}")
