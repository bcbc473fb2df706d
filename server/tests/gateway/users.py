import json
from base64 import b64decode

from letterlock.crypto.files import decrypt_file
from letterlock.crypto.keys import create_key
from letterlock.crypto.records import build_context
from tests.device import Identity, encrypt_bytes
from tests.factories import AccountFactory, get_address
from tests.support.payloads import build_mail, encode_base64


class User:
    """An account together with its private keys, which reads and sends mail through the API as the app does."""

    def __init__(self, sign_in, **account_fields):
        self.identity = Identity()
        self.account = AccountFactory(public_key=self.identity.public_key, **account_fields)
        self.address = get_address(self.account)
        self.api = sign_in(self.account)

    def list_mail(self, folder="inbox"):
        return self.api.get("/mail", query_string={"folder": folder}).json["items"]

    def read_mail(self, folder="inbox"):
        """Return the decrypted content JSON of each message in `folder`."""
        return [self._decrypt_content(mail) for mail in self.list_mail(folder)]

    def download_attachment(self, attachment):
        ciphertext = self.api.get(f"/media/{attachment['storageKey']}", buffered=True).data
        return decrypt_file(b64decode(attachment["fileKey"]), ciphertext)

    def upload_attachment(self, content):
        file_key = create_key()
        storage_key = self.api.upload_media(encrypt_bytes(file_key, content))
        return {"fileName": "report.bin", "storageKey": storage_key, "fileKey": encode_base64(file_key)}

    def build_request(self, to_addresses, content_fields=None, **request_fields):
        """Return a body for `POST /mail/send` whose content the server can open with `sessionKey`."""
        request = build_mail(self.account, to_addresses, **request_fields)
        content = {
            "from": {"name": "Maya Lindqvist", "address": request["fromAddr"]},
            "to": [{"name": "", "address": address} for address in to_addresses],
            "subject": "Lunch",
            "messageId": "sent@letterlock.test",
            "text": "See you at noon",
            "attachments": [],
            **(content_fields or {}),
        }
        session_key = create_key()
        context = build_context("mail", request["envelopeId"])
        return request | {
            "encBody": encode_base64(self.identity.seal_signed_record(session_key, context, json.dumps(content).encode())),
            "sessionKey": encode_base64(session_key),
            "attachments": [{"storageKey": attachment["storageKey"]} for attachment in content["attachments"]],
        }

    def send_mail(self, to_addresses, content_fields=None, **request_fields):
        return self.api.post("/mail/send", json=self.build_request(to_addresses, content_fields, **request_fields))

    def _decrypt_content(self, mail):
        enc_body, enc_session_key = b64decode(mail["encBody"]), b64decode(mail["encSessionKey"])
        return json.loads(self.identity.open_envelope("inbound-mail", mail["envelopeId"], enc_body, enc_session_key))
