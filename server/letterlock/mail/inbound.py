from collections.abc import Sequence

from letterlock.mail.delivery import MailContent, Recipient, build_received_copies, store_copies
from letterlock.sync.change_log import record_changes


def store_inbound_mail(content: MailContent, recipients: Sequence[Recipient]) -> None:
    """Store mail that the server encrypted, in the caller's transaction.

    The quota is not checked here: SMTP can refuse a single recipient only at RCPT, and a failure notice must always arrive.
    """
    record_changes(store_copies(content, build_received_copies(content, recipients)))
