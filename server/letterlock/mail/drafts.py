"""Drafts: rows of the Drafts folder that are replaced revision by revision."""

from uuid import UUID

from sqlalchemy import delete, func, select

from letterlock.accounts.changes import build_account_change
from letterlock.accounts.locking import lock_account
from letterlock.accounts.models import Account
from letterlock.accounts.plans import has_capacity, require_capacity
from letterlock.clock import get_current_time
from letterlock.database import db, transaction
from letterlock.errors import EntityDeletedError, RevisionConflictError
from letterlock.mail.attachments import build_attachments, compute_message_size, lock_attached_files
from letterlock.mail.changes import DRAFT_ENTITY_TYPE, IS_DRAFT, build_draft_entity, is_selected
from letterlock.mail.models import Folder, MailMessage, Origin
from letterlock.mail.schemas import DraftEntity, PutDraftRequest
from letterlock.media.models import MediaPurpose
from letterlock.media.references import add_media_references, release_media
from letterlock.sync.change_log import Change, is_entity_logged, record_changes
from letterlock.units import MIB

# A full or expired account can still keep this much in drafts, so that a refused send loses nothing.
DRAFT_ALLOWANCE_BYTES = 100 * MIB


def put_draft(account_id: UUID, draft_id: UUID, revision: PutDraftRequest) -> DraftEntity:
    with transaction():
        account = lock_account(account_id)
        draft = db.session.scalar(select(MailMessage).where(is_selected(account_id, [draft_id]), IS_DRAFT))
        if draft is None:
            if is_entity_logged(account_id, DRAFT_ENTITY_TYPE, draft_id):
                raise EntityDeletedError
            draft = _build_empty_draft(account_id, draft_id)
        elif draft.revision_id == revision.revision_id:
            return build_draft_entity(draft)
        elif draft.revision_id != revision.base_revision_id:
            raise RevisionConflictError(details={"revisionId": draft.revision_id})

        _apply_revision(account, draft, revision)
        entity = build_draft_entity(draft)
        record_changes([Change(account_id, DRAFT_ENTITY_TYPE, draft_id, entity), build_account_change(account)])
    return entity


def delete_draft(account_id: UUID, draft_id: UUID) -> None:
    with transaction():
        account = lock_account(account_id)
        draft_change = remove_draft(account, draft_id)
        record_changes([draft_change, build_account_change(account)])


def remove_draft(locked_account: Account, draft_id: UUID) -> Change:
    """Return the deletion even if the draft is not stored yet: logging it refuses a save that is still in flight."""
    size_bytes = db.session.scalar(
        delete(MailMessage).where(is_selected(locked_account.id, [draft_id]), IS_DRAFT).returning(MailMessage.size_bytes)
    )
    if size_bytes is not None:
        locked_account.used_bytes -= size_bytes
        release_media(MediaPurpose.MAIL, [draft_id], locked_account.id)
    return Change(locked_account.id, DRAFT_ENTITY_TYPE, draft_id, None)


def _apply_revision(account: Account, draft: MailMessage, revision: PutDraftRequest) -> None:
    files = lock_attached_files(account.id, revision.attachments)
    added_bytes = compute_message_size(revision.enc_body, files) - draft.size_bytes
    _check_draft_allowance(account, added_bytes)
    if draft.attachments:
        release_media(MediaPurpose.MAIL, [draft.id], account.id)
    add_media_references([file.storage_key for file in files], [(account.id, draft.id)])

    draft.revision_id = revision.revision_id
    draft.enc_body = revision.enc_body
    draft.attachments = build_attachments(files)
    draft.sent_at = draft.received_at = get_current_time()
    draft.size_bytes += added_bytes
    account.used_bytes += added_bytes
    db.session.add(draft)


def _check_draft_allowance(account: Account, added_bytes: int) -> None:
    if added_bytes <= 0 or has_capacity(account):
        return
    draft_bytes = db.session.scalar(
        select(func.sum(MailMessage.size_bytes)).where(MailMessage.account_id == account.id, IS_DRAFT)
    )
    if (draft_bytes or 0) + added_bytes > DRAFT_ALLOWANCE_BYTES:
        require_capacity(account)


def _build_empty_draft(account_id: UUID, draft_id: UUID) -> MailMessage:
    return MailMessage(
        id=draft_id,
        account_id=account_id,
        folder=Folder.DRAFTS,
        read=True,
        starred=False,
        from_addr="",
        to_addrs=[],
        cc_addrs=[],
        subject="",
        origin=Origin.INTERNAL_E2E,
        envelope_id=draft_id,
        enc_session_key=b"",
        size_bytes=0,
    )
