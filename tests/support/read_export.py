"""Print an exported file as JSON, as Python's standard library reads it."""

import csv
import email
import email.policy
import hashlib
import json
import mailbox
import sys
import zipfile
from email.message import EmailMessage
from pathlib import Path


def describe_part(part: EmailMessage) -> dict[str, object]:
    payload = part.get_payload(decode=True)
    return {
        "contentType": part.get_content_type(),
        "fileName": part.get_filename(),
        "disposition": part.get_content_disposition(),
        "contentId": part["Content-ID"],
        "text": None if part.get_filename() else part.get_content(),
        "sha256": hashlib.sha256(payload).hexdigest(),
    }


def describe_message(source: bytes) -> dict[str, object]:
    message = email.message_from_bytes(source, policy=email.policy.strict)
    return {
        "headers": {name: str(value) for name, value in message.items()},
        "senderName": message["From"].addresses[0].display_name,
        "parts": [describe_part(part) for part in message.walk() if not part.is_multipart()],
    }


def read_mbox(path: Path) -> object:
    messages = mailbox.mbox(path, create=False)
    return [describe_message(messages.get_bytes(key)) for key in messages.iterkeys()]


def read_csv(path: Path) -> object:
    with path.open(encoding="utf-8-sig", newline="") as file:
        return list(csv.DictReader(file))


def read_zip(path: Path) -> object:
    with zipfile.ZipFile(path) as archive:
        return {name: hashlib.sha256(archive.read(name)).hexdigest() for name in archive.namelist()}


READERS_BY_SUFFIX = {".mbox": read_mbox, ".csv": read_csv, ".zip": read_zip}

if __name__ == "__main__":
    export_path = Path(sys.argv[1])
    print(json.dumps(READERS_BY_SUFFIX[export_path.suffix](export_path)))
