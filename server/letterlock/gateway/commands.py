import gc
import socket
import ssl

import click
from flask.cli import ScriptInfo, pass_script_info

from letterlock.context import get_settings
from letterlock.gateway.handler import GatewayHandler
from letterlock.gateway.listener import SmtpListener
from letterlock.gateway.signing import build_dkim_record

MAX_TXT_STRING_LENGTH = 255


@click.command("gateway")
@click.option("--host", envvar="GATEWAY_HOST", default="127.0.0.1", show_envvar=True)
@click.option("--port", envvar="GATEWAY_PORT", default=2525, show_envvar=True)
@click.option("--reuse-port", is_flag=True, help="Share the port with other gateway processes on this machine.")
@pass_script_info
def run_gateway(script_info: ScriptInfo, /, host: str, port: int, reuse_port: bool) -> None:
    """Receive mail over SMTP and encrypt it on arrival."""
    listener = SmtpListener(GatewayHandler(script_info.load_app()), _get_hostname(), _create_tls_context())
    family = socket.AF_INET6 if ":" in host else socket.AF_INET
    # Otherwise every full collection traverses the imported modules.
    gc.freeze()
    listener.serve_until_signal(socket.create_server((host, port), family=family, reuse_port=reuse_port))


@click.command("dns-records")
@click.option("--spf", "spf_mechanisms", default="mx", help="The relay's SPF mechanisms, such as include:relay.example.")
def print_dns_records(spf_mechanisms: str) -> None:
    """Print the MX, SPF, DKIM and DMARC records of MAIL_DOMAIN in zone file format."""
    settings = get_settings()
    domain = settings.mail_domain
    text_records = {
        domain: f"v=spf1 {spf_mechanisms} -all",
        f"{settings.dkim_selector}._domainkey.{domain}": build_dkim_record(settings.dkim_key_path.read_bytes()),
        f"_dmarc.{domain}": f"v=DMARC1; p=reject; rua=mailto:postmaster@{domain}",
    }
    click.echo(f"{domain}. IN MX 10 {_get_hostname()}.")
    for name, text in text_records.items():
        click.echo(f"{name}. IN TXT {_format_txt_strings(text)}")


def _get_hostname() -> str:
    return get_settings().gateway_hostname or f"mx.{get_settings().mail_domain}"


def _create_tls_context() -> ssl.SSLContext | None:
    settings = get_settings()
    if settings.gateway_tls_certificate_path is None:
        return None
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(settings.gateway_tls_certificate_path, settings.gateway_tls_key_path)
    return tls_context


def _format_txt_strings(text: str) -> str:
    offsets = range(0, len(text), MAX_TXT_STRING_LENGTH)
    return " ".join(f'"{text[offset : offset + MAX_TXT_STRING_LENGTH]}"' for offset in offsets)
