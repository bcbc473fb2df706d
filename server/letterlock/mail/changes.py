"""Mail and drafts as synced entities."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select

from letterlock.database import db
from letterlock.mail.models import Folder, MailMessage
from letterlock.mail.schemas import DraftEntity, MailEntity

MAIL_ENTITY_TYPE = "mail"
DRAFT_ENTITY_TYPE = "draft"

IS_DRAFT = MailMessage.folder == Folder.DRAFTS


def build_draft_entity(draft: MailMessage) -> DraftEntity:
    return DraftEntity(
        id=draft.id,
        revision_id=draft.revision_id,
        enc_body=draft.enc_body,
        attachments=draft.attachments,
        updated_at=draft.received_at,
    )


def load_mail_entities(account_id: UUID, mail_ids: Collection[UUID]) -> dict[UUID, MailEntity]:
    messages = db.session.scalars(select(MailMessage).where(is_selected(account_id, mail_ids)))
    return {message.id: MailEntity.model_validate(message) for message in messages}


def load_draft_entities(account_id: UUID, draft_ids: Collection[UUID]) -> dict[UUID, DraftEntity]:
    drafts = db.session.scalars(select(MailMessage).where(is_selected(account_id, draft_ids), IS_DRAFT))
    return {draft.id: build_draft_entity(draft) for draft in drafts}


def is_selected(account_id: UUID, mail_ids: Collection[UUID]) -> ColumnElement[bool]:
    return (MailMessage.account_id == account_id) & MailMessage.id.in_(mail_ids)
