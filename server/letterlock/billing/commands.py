import click
from flask.cli import with_appcontext

from letterlock.billing.prepaid_codes import issue_codes
from letterlock.billing.products import PRODUCTS_BY_ID


@click.command("issue-codes")
@click.argument("product_id", type=click.Choice(list(PRODUCTS_BY_ID)))
@click.option("--count", "code_count", type=click.IntRange(1, 10_000), default=1, show_default=True)
@with_appcontext
def print_new_codes(product_id: str, code_count: int) -> None:
    """Issue prepaid codes for one product. They are printed once, one per line, and stored only as hashes."""
    click.echo("\n".join(issue_codes(PRODUCTS_BY_ID[product_id], code_count)))
