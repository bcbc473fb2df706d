"""What the gateway does for RCPT and DATA. Both functions block, and need an application context."""

from dataclasses import dataclass, replace

from letterlock.accounts.addresses import Mailbox, build_address, is_internal_address, resolve_addresses
from letterlock.clock import get_current_time
from letterlock.context import get_services, get_settings
from letterlock.database import db
from letterlock.gateway import replies
from letterlock.gateway.authentication.sender import SmtpSender, authenticate_sender
from letterlock.gateway.bounces import filter_new_failures, find_outbound_mail, record_bounce
from letterlock.gateway.deduplication import commit_once, compute_fingerprint, has_unique_content
from letterlock.gateway.delivery_status import parse_failed_recipients
from letterlock.gateway.encryption import store_encrypted_attachment, store_encrypted_message
from letterlock.gateway.mime.headers import NamedAddress
from letterlock.gateway.mime.parser import parse_message
from letterlock.gateway.models import OutboundMail


class RecipientRefusedError(Exception):
    """The message is the SMTP reply."""


@dataclass(frozen=True)
class Destination:
    address: str
    # None if `address` accepts no mail. Its return paths still accept bounces.
    mailbox: Mailbox | None
    # Set if the recipient address is the return path of this mail.
    returned_mail: OutboundMail | None


def resolve_recipient(address: str) -> Destination:
    # RFC 5321 requires "postmaster" to work without a domain.
    if address.lower() == "postmaster":
        address = build_address("postmaster")
    if not is_internal_address(address):
        raise RecipientRefusedError(replies.RELAYING_DENIED)
    # Autocommit saves two round trips, and the ROLLBACK on which psycopg discards its prepared statements.
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
    returned_mail = find_outbound_mail(address)
    mailbox_address = returned_mail.from_addr if returned_mail else address
    mailbox = resolve_addresses([mailbox_address]).get(mailbox_address)
    if mailbox and mailbox.has_capacity:
        return Destination(mailbox.address, mailbox, returned_mail)
    if returned_mail:
        return Destination(mailbox_address, None, returned_mail)
    raise RecipientRefusedError(replies.STORAGE_FULL if mailbox else replies.UNKNOWN_RECIPIENT)


def receive_message(sender: SmtpSender, destinations: list[Destination], raw_message: bytes) -> bytes | None:
    """Commit `raw_message` for all `destinations`, or for none. Return the fingerprint to delete once it is acknowledged."""
    message = parse_message(raw_message, get_current_time())
    addresses = [destination.address for destination in destinations]
    fingerprint = compute_fingerprint(sender.mail_from, addresses, raw_message) if has_unique_content(message) else None

    # A bounce has the null sender and one recipient. Any other mail to a return path is ordinary mail.
    returned_mail = destinations[0].returned_mail if len(destinations) == 1 and not sender.mail_from else None
    if returned_mail and (reasons := filter_new_failures(returned_mail, parse_failed_recipients(message.delivery_status))):
        commit_once(fingerprint, lambda: record_bounce(returned_mail, reasons))
        return fingerprint

    mailboxes = [destination.mailbox for destination in destinations if destination.mailbox]
    if not mailboxes:
        raise RecipientRefusedError(replies.UNKNOWN_RECIPIENT)
    if not message.authors:
        message = replace(message, authors=[NamedAddress("", sender.mail_from)])
    author_addresses = [author.address for author in message.authors]
    resolver = get_services().resolver
    authentication = authenticate_sender(resolver, sender, raw_message, author_addresses, get_settings().mail_domain)
    attachments = [store_encrypted_attachment(attachment) for attachment in message.attachments]
    commit_once(fingerprint, lambda: store_encrypted_message(message, authentication, attachments, mailboxes))
    return fingerprint
