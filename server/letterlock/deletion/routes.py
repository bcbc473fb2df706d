from apiflask import APIBlueprint

from letterlock.accounts.authentication import get_caller
from letterlock.accounts.models import RevocationReason
from letterlock.deletion import service
from letterlock.deletion.schemas import DeleteAccountRequest, DeleteAccountResponse

blueprint = APIBlueprint("deletion", __name__)


@blueprint.delete("/account")
@blueprint.input(DeleteAccountRequest, arg_name="body")
@blueprint.output(DeleteAccountResponse)
def delete_account(body: DeleteAccountRequest) -> DeleteAccountResponse:
    """Disable the account and sign out every device, which erases its data. A sign-in before `purgeAt` can cancel."""
    purge_at = service.request_deletion(get_caller().account_id, body.username, RevocationReason.REMOTE_SIGN_OUT)
    return DeleteAccountResponse(purge_at=purge_at)
