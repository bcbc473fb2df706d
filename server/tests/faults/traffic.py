"""A sender and a reader. Like the app's outbox, the sender repeats a message until it is acknowledged."""

import email.policy
import random
import smtplib
from collections import defaultdict
from contextlib import closing
from email.message import EmailMessage

import requests
import websocket

from tests.chat.participant import build_message
from tests.support.deployment import wait_until
from tests.support.payloads import build_mail, create_id
from tests.support.raw_socket import RawSocket
from tests.support.remote_account import RemoteAccount

KIND_WEIGHTS = {"chat": 50, "internal": 25, "inbound": 20, "outbound": 5}
ATTACHMENT_PROBABILITY = 0.1
DELETION_PROBABILITY = 0.2
ATTACHMENT = b"attachment" * 2000


class Pair:
    def __init__(self, cluster, index, seed):
        self.sender = RemoteAccount(cluster.apis[0].url, f"sender{index}")
        self.reader = RemoteAccount(cluster.apis[0].url, f"reader{index}")
        self.conversation_id = self.sender.start_chat(self.reader)
        # By kind, in sending order: the ids of chat messages and the subjects of mail.
        self.acknowledged = defaultdict(list)
        self.retry_count = 0
        self.synced_entities = defaultdict(dict)
        self._cluster = cluster
        self._workload_random = random.Random(f"{seed}/{index}")
        self._cursor = None
        self._socket = None

    def count_acknowledged(self):
        return sum(len(self.acknowledged[kind]) for kind in KIND_WEIGHTS)

    def send_messages(self, message_count):
        senders = {
            "chat": self._send_chat_message,
            "internal": self._send_internal_mail,
            "inbound": self._send_inbound_mail,
            "outbound": self._send_outbound_mail,
        }
        for index, kind in enumerate(
            self._workload_random.choices(list(KIND_WEIGHTS), KIND_WEIGHTS.values(), k=message_count)
        ):
            label = create_id()
            senders[kind](label)
            self.acknowledged[kind].append(label)
            # Advancing the cursor during the faults shows that it never skips a change.
            if index % 20 == 0:
                self.sync_reader()

    def sync_reader(self):
        while True:
            page = self._request(self.reader, "GET", "/sync", params={"cursor": self._cursor}).json()
            for change in page["changes"]:
                self.synced_entities[change["entityType"]][change["entityId"]] = change["entity"]
            self._cursor = f"{page['syncEpoch']}:{page['sequenceNumber']}"
            if not page["hasMore"]:
                return

    def _send_chat_message(self, message_id):
        message = build_message(self.conversation_id, [self.sender, self.reader], id=message_id)

        def emit_message():
            # A socket is kept only after a success, so a late acknowledgement cannot be taken for the next one.
            socket, self._socket = self._socket or RawSocket(self._choose_api_url(), self.sender.token), None
            socket.emit("message:send", message)
            if error := socket.receive_acknowledgement().get("error"):
                assert error["status"] == 503, error
                raise ConnectionError(error["code"])
            self._socket = socket

        self._retry(emit_message)

    def _send_internal_mail(self, subject):
        mail = build_mail(self.sender, [self.reader.address], subject=subject)
        if self._workload_random.random() < ATTACHMENT_PROBABILITY:
            storage_key = create_id()
            self._retry(lambda: self.sender.upload_media(storage_key, ATTACHMENT, self._choose_api_url()))
            mail["attachments"] = [{"storageKey": storage_key}]
        self._request(self.sender, "POST", "/mail/send", json=mail)
        if self._workload_random.random() < DELETION_PROBABILITY:
            self._request(self.sender, "POST", "/mail/delete", json={"ids": [mail["id"]]})

    def _send_inbound_mail(self, subject):
        message = EmailMessage()
        message["From"], message["To"], message["Subject"] = "sender@example.com", self.reader.address, subject
        message["Message-ID"] = f"<{subject}@example.com>"
        message.set_content("Hello")
        if self._workload_random.random() < ATTACHMENT_PROBABILITY:
            message.add_attachment(ATTACHMENT, "application", "pdf", filename="report.pdf")
        content = message.as_bytes(policy=email.policy.SMTP)

        def submit_message():
            with closing(
                smtplib.SMTP("127.0.0.1", random.choice(self._cluster.gateways).port, "client.example.com", 60)
            ) as smtp:
                smtp.sendmail("sender@example.com", [self.reader.address], content)

        self._retry(submit_message)

    def _send_outbound_mail(self, subject):
        self._request(
            self.sender, "POST", "/mail/send", json=self.sender.build_external_mail("friend@example.org", subject, "Hello")
        )

    def _request(self, account, method, path, **options):
        return self._retry(lambda: account.send_request(method, path, self._choose_api_url(), **options))

    def _choose_api_url(self):
        return random.choice(self._cluster.apis).url

    def _retry(self, operation):
        def attempt_operation():
            try:
                return [operation()]
            except (OSError, websocket.WebSocketException) as error:
                if not _is_transient(error):
                    raise AssertionError("a fault was reported as a permanent error") from error
                self.retry_count += 1
                return None

        return wait_until(attempt_operation, "the operation is acknowledged")[0]


def _is_transient(error):
    if isinstance(error, requests.HTTPError):
        return error.response.status_code == 503
    if isinstance(error, smtplib.SMTPResponseException):
        return error.smtp_code < 500
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(code < 500 for code, _ in error.recipients.values())
    return True
