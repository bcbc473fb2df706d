from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from letterlock.accounts.authentication import get_caller
from letterlock.mail import drafts, sending, service
from letterlock.mail.schemas import (
    DraftEntity,
    MailBatch,
    MailBatchUpdate,
    MailEntity,
    MailPage,
    MailPageQuery,
    MailUpdate,
    PutDraftRequest,
    SendMailRequest,
    SendMailResponse,
)
from letterlock.rate_limits import limit_by_account

blueprint = APIBlueprint("mail", __name__)


@blueprint.get("/mail")
@blueprint.input(MailPageQuery, location="query", arg_name="query")
@blueprint.output(MailPage)
def list_mail(query: MailPageQuery) -> MailPage:
    """List a folder, newest arrival first. A page of large messages holds fewer than `limit`."""
    return service.list_mail(get_caller().account_id, query)


@blueprint.post("/mail/send")
@limit_by_account(lambda settings: settings.rate_limit_send_mail)
@blueprint.input(SendMailRequest, arg_name="body")
@blueprint.output(SendMailResponse)
def send_mail(body: SendMailRequest) -> SendMailResponse:
    """Send mail and report the result per recipient. A refused recipient does not stop the others."""
    return sending.send_mail(get_caller().account_id, body)


@blueprint.get("/mail/<uuid:mail_id>")
@blueprint.output(MailEntity)
def get_mail(mail_id: UUID) -> MailEntity:
    return service.get_mail(get_caller().account_id, mail_id)


@blueprint.patch("/mail/<uuid:mail_id>")
@blueprint.input(MailUpdate, arg_name="body")
@blueprint.output(MailEntity)
def update_mail(mail_id: UUID, body: MailUpdate) -> MailEntity:
    service.update_mail(get_caller().account_id, [mail_id], body)
    return service.get_mail(get_caller().account_id, mail_id)


@blueprint.patch("/mail")
@blueprint.input(MailBatchUpdate, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def update_mail_batch(body: MailBatchUpdate) -> None:
    """Move or flag several messages. Unknown ids are ignored."""
    service.update_mail(get_caller().account_id, body.ids, body)


@blueprint.post("/mail/delete")
@blueprint.input(MailBatch, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def delete_mail_batch(body: MailBatch) -> None:
    """Delete messages permanently. Unknown ids are ignored."""
    service.delete_mail(get_caller().account_id, body.ids)


@blueprint.put("/drafts/<uuid:draft_id>")
@blueprint.input(PutDraftRequest, arg_name="body")
@blueprint.output(DraftEntity)
def put_draft(draft_id: UUID, body: PutDraftRequest) -> DraftEntity:
    """Save a revision. On `revision_conflict`, the client keeps both by saving its own under a new id."""
    return drafts.put_draft(get_caller().account_id, draft_id, body)


@blueprint.delete("/drafts/<uuid:draft_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_draft(draft_id: UUID) -> None:
    drafts.delete_draft(get_caller().account_id, draft_id)
