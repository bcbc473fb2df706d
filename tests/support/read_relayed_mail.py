"""Print a JSON description of the message on standard input. The argument is the path of the private DKIM key."""

import email
import email.policy
import hashlib
import json
import sys
from pathlib import Path

import dkim

from letterlock.gateway.signing import build_dkim_record

source = sys.stdin.buffer.read()
message = email.message_from_bytes(source, policy=email.policy.default)
dkim_record = build_dkim_record(Path(sys.argv[1]).read_bytes()).encode()
description = {
    "isDkimValid": dkim.verify(source, dnsfunc=lambda _name, **_options: dkim_record),
    "headers": dict(message.items()),
    "text": message.get_body(["plain"]).get_content(),
    "html": message.get_body(["html"]).get_content(),
    "attachmentSha256s": [hashlib.sha256(part.get_payload(decode=True)).hexdigest() for part in message.iter_attachments()],
}
json.dump(description, sys.stdout)
