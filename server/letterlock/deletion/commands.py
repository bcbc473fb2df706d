import click
from flask.cli import with_appcontext

from letterlock.accounts.credentials import find_account
from letterlock.accounts.models import RevocationReason
from letterlock.deletion.service import request_deletion


@click.command("delete-account")
@click.argument("username")
@click.confirmation_option(prompt="Disable the account now and delete its data in 20 hours?")
@with_appcontext
def delete_account(username: str) -> None:
    """Delete an account whose owner cannot sign in. A sign-in within 20 hours can cancel it."""
    account = find_account(username)
    if account is None:
        raise click.BadParameter(f"no account has the username {username!r}", param_hint="USERNAME")
    # The operator cannot verify who asked, so signed-in devices keep their data and prompt for a sign-in.
    purge_at = request_deletion(account.id, username, RevocationReason.ACCOUNT_DISABLED)
    click.echo(f"{account.username} is disabled. Its data is deleted at {purge_at:%Y-%m-%d %H:%M} UTC.")
