import secrets
from uuid import uuid4

from sqlalchemy import select

from letterlock.accounts.addresses import resolve_addresses
from letterlock.clock import get_current_time
from letterlock.database import db, transaction
from letterlock.mail.copies import MailContent, Recipient
from letterlock.mail.delivery import store_inbound_mail
from letterlock.mail.models import MailMessage


def receive_mail(address, body_size_bytes=100, **overrides):
    """Store external mail for `address` as the gateway does, and return its id."""
    fields = {
        "envelope_id": uuid4(),
        "from_addr": "sender@example.com",
        "to_addrs": [address],
        "cc_addrs": [],
        "subject": "Hello",
        "sent_at": get_current_time(),
        "enc_body": secrets.token_bytes(body_size_bytes),
    }
    content = MailContent(**(fields | overrides))
    with transaction():
        store_inbound_mail(content, [Recipient(resolve_addresses([address])[address], b"wrapped key")])
        return str(db.session.scalar(select(MailMessage.id).where(MailMessage.envelope_id == content.envelope_id)))


def list_folder(api, folder):
    return api.get("/mail", query_string={"folder": folder}).json["items"]
