import socket

from tests.gateway.blocking_resolver import SLOW_SENDER
from tests.support.clients import TIMEOUT_SECONDS


def start_data(smtp_client, sender, recipient):
    smtp_client.mail(sender)
    smtp_client.rcpt(recipient)
    smtp_client.docmd("DATA")


def disconnect_client(smtp_client):
    """Return once the gateway has closed its side too."""
    smtp_client.sock.shutdown(socket.SHUT_WR)
    smtp_client.sock.recv(1)


def disconnect_during_processing(smtp_client, blocking_resolver, recipient, message):
    """Send `message` from SLOW_SENDER, and disconnect while its DNS lookup blocks."""
    start_data(smtp_client, SLOW_SENDER, recipient)
    smtp_client.send(message + b".\r\n")
    blocking_resolver.blocked.wait(TIMEOUT_SECONDS)
    disconnect_client(smtp_client)
