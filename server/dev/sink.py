"""An SMTP server that stands in for the relay and writes each message to a file."""

import os
import socket
import time
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session

from letterlock.gateway import replies
from letterlock.gateway.listener import SmtpListener

DEFAULT_DIRECTORY = Path(__file__).resolve().parents[2] / ".data/sink"
# Recipients with these local parts are refused, to try out bounces and retries.
REFUSALS = {"unknown": "550 5.1.1 No such user here", "busy": "450 4.2.1 Mailbox busy"}


class SinkHandler:
    def __init__(self, output_directory: Path) -> None:
        self._output_directory = output_directory

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if refusal := REFUSALS.get(address.partition("@")[0]):
            return refusal
        envelope.rcpt_tos.append(address)
        return replies.ACCEPTED

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        envelope_headers = f"Return-Path: <{envelope.mail_from}>\r\nX-Envelope-To: {', '.join(envelope.rcpt_tos)}\r\n"
        # The rename keeps a reader that polls for *.eml from seeing a partial file.
        partial_path = self._output_directory / f"{time.time_ns()}.partial"
        partial_path.write_bytes(envelope_headers.encode() + (envelope.original_content or b""))
        partial_path.rename(partial_path.with_suffix(".eml"))
        return replies.ACCEPTED


def run_sink(port: int, output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    listener = SmtpListener(SinkHandler(output_directory), hostname="sink.letterlock.test")
    listener.serve_until_signal(socket.create_server(("127.0.0.1", port)))


if __name__ == "__main__":
    run_sink(int(os.environ.get("SINK_PORT") or 2526), Path(os.environ.get("SINK_DIRECTORY") or DEFAULT_DIRECTORY))
