"""The notices that tell a sender about undeliverable mail."""

from collections.abc import Mapping
from typing import NamedTuple
from uuid import uuid4

from letterlock.accounts.addresses import build_address, resolve_addresses
from letterlock.accounts.models import Account
from letterlock.clock import get_current_time
from letterlock.database import db
from letterlock.gateway.authentication.sender import Authentication
from letterlock.gateway.encryption import store_encrypted_message
from letterlock.gateway.mime.headers import NamedAddress
from letterlock.gateway.mime.parser import ParsedMessage
from letterlock.gateway.models import OutboundMail
from letterlock.mail.schemas import MAX_SUBJECT_LENGTH


class NoticeTemplate(NamedTuple):
    subject: str
    introduction: str
    advice: str


RELAY_FAILURE_NOTICE = NoticeTemplate(
    subject="Not delivered: {subject}",
    introduction="Your message “{subject}” could not be delivered to:",
    advice="Check the address for typing mistakes, then send the message again. Any other recipients are not affected.",
)
BOUNCE_NOTICE = NoticeTemplate(
    subject="Reported as not delivered: {subject}",
    introduction="Your message “{subject}” was sent, but another mail server reports that it did not reach:",
    advice="Letterlock cannot confirm this report. Check the address for typing mistakes before you send the message again.",
)


def store_notice(outbound: OutboundMail, template: NoticeTemplate, reasons: Mapping[str, str]) -> None:
    """Put a notice in the sender's Inbox that gives the reason for each failed recipient, in the caller's transaction."""
    main_address = build_address(db.session.get_one(Account, outbound.account_id).username)
    mailboxes = resolve_addresses([outbound.from_addr, main_address])
    mailbox = mailboxes.get(outbound.from_addr) or mailboxes.get(main_address)
    if mailbox is None:
        return
    subject = outbound.subject or "(no subject)"
    paragraphs = [
        template.introduction.format(subject=subject),
        *(f"{address}\nReason: {reason}" for address, reason in reasons.items()),
        template.advice,
    ]
    notice = ParsedMessage(
        authors=[NamedAddress("Mail delivery", build_address("mailer-daemon"))],
        to=[NamedAddress("", outbound.from_addr)],
        subject=template.subject.format(subject=subject)[:MAX_SUBJECT_LENGTH],
        sent_at=get_current_time(),
        message_id=build_address(str(uuid4())),
        in_reply_to=outbound.message_id,
        text="\n\n".join(paragraphs),
    )
    store_encrypted_message(notice, Authentication(), [], [mailbox])
