from collections.abc import Sequence

from letterlock.accounts.locking import lock_accounts
from letterlock.mail.delivery import MailContent, Recipient, build_received_copies, store_copies
from letterlock.sync.change_log import record_changes


def store_inbound_mail(content: MailContent, recipients: Sequence[Recipient]) -> None:
    """Store mail that the server encrypted, in the caller's transaction.

    The quota is not checked here: SMTP can refuse a single recipient only at RCPT, and a failure notice must always arrive.
    """
    accounts = lock_accounts(recipient.mailbox.account_id for recipient in recipients)
    remaining_recipients = [recipient for recipient in recipients if recipient.mailbox.account_id in accounts]
    record_changes(store_copies(content, build_received_copies(content, remaining_recipients), accounts))
