"""Delivers a corpus of real mail over SMTP. MAIL_CORPUS_DIRECTORY holds the .eml files and their expected.json."""

import hashlib
import json
import os
import re
from pathlib import Path

import pytest

if not os.environ.get("MAIL_CORPUS_DIRECTORY"):
    pytest.skip("MAIL_CORPUS_DIRECTORY is not set", allow_module_level=True)

CORPUS_DIRECTORY = Path(os.environ["MAIL_CORPUS_DIRECTORY"])
EXPECTED_VALUES = json.loads((CORPUS_DIRECTORY / "expected.json").read_bytes())


def describe_attachment(user, attachment):
    content = user.download_attachment(attachment)
    return {"filename": attachment["fileName"], "size_bytes": len(content), "sha256": hashlib.sha256(content).hexdigest()}


def assert_headers_match(content, expected):
    assert (re.sub(r"\s+", " ", content["subject"], flags=re.ASCII) or None) == expected["subject"]
    assert (content["from"]["address"] or None) == expected["from_address"]


def assert_body_matches(content, expected):
    bodies = {"text/plain": content["text"], "text/html": content["html"] or ""}
    body = bodies[expected["body_part"]] if "body_part" in expected else "".join(bodies.values())
    assert [substring for substring in expected.get("body_contains", []) if substring not in body] == []
    assert [substring for substring in expected.get("unwrapped_contains", []) if substring not in content["text"]] == []


def assert_attachments_match(attachments, expected):
    for expected_attachment in expected.get("attachments", []):
        assert any(expected_attachment.items() <= attachment.items() for attachment in attachments)
    if "attachments" in expected and not expected.get("allows_extra_attachments"):
        assert len(attachments) == len(expected["attachments"])


@pytest.mark.parametrize("file_name", EXPECTED_VALUES)
def test_delivered_message_decrypts_to_the_expected_values(smtp_client, user, file_name):
    smtp_client.sendmail("", user.address, (CORPUS_DIRECTORY / file_name).read_bytes())

    [content] = user.read_mail()

    expected = EXPECTED_VALUES[file_name]
    assert_headers_match(content, expected)
    assert_body_matches(content, expected)
    assert_attachments_match([describe_attachment(user, attachment) for attachment in content["attachments"]], expected)
