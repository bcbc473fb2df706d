"""`python -m tests.support.server_entry`: production settings and logging, with fakes for DNS and outbound HTTP."""

from letterlock.cli import create_cli

if __name__ == "__main__":
    create_cli("tests.support.server_app:create_isolated_app").main()
