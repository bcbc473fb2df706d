import click

from letterlock.sync.service import reset_sync_epochs


@click.command("finish-restore")
@click.confirmation_option(prompt="Sign out every device and make it sync from the start?")
def finish_restore() -> None:
    """Run once after restoring a backup, before starting the API."""
    reset_sync_epochs()
    click.echo("Replaced every sync epoch and revoked every session.")
