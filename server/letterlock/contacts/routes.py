from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from letterlock.accounts.authentication import get_caller
from letterlock.contacts import privacy
from letterlock.contacts.address_lists import BLOCKED_ADDRESSES, CONTACTS, delete_entry, put_entry
from letterlock.contacts.schemas import BlockRequest, ContactRequest, PrivacyRequest, PrivacySettingsEntity

blueprint = APIBlueprint("contacts", __name__)


@blueprint.put("/contacts/<uuid:contact_id>")
@blueprint.input(ContactRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def put_contact(contact_id: UUID, body: ContactRequest) -> None:
    """Add a contact or replace its details."""
    put_entry(CONTACTS, get_caller().account_id, contact_id, body)


@blueprint.delete("/contacts/<uuid:contact_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_contact(contact_id: UUID) -> None:
    """Remove a contact. An unknown id is ignored."""
    delete_entry(CONTACTS, get_caller().account_id, contact_id)


@blueprint.put("/blocked-addresses/<uuid:block_id>")
@blueprint.input(BlockRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def block_address(block_id: UUID, body: BlockRequest) -> None:
    """Send later mail from an address to Spam, and discard its chat messages."""
    put_entry(BLOCKED_ADDRESSES, get_caller().account_id, block_id, body)


@blueprint.delete("/blocked-addresses/<uuid:block_id>")
@blueprint.output(EmptySchema, status_code=204)
def unblock_address(block_id: UUID) -> None:
    """Remove a block. An unknown id is ignored."""
    delete_entry(BLOCKED_ADDRESSES, get_caller().account_id, block_id)


@blueprint.patch("/privacy")
@blueprint.input(PrivacyRequest, arg_name="body")
@blueprint.output(PrivacySettingsEntity)
def update_privacy_settings(body: PrivacyRequest) -> PrivacySettingsEntity:
    """Change the settings that are present in the request."""
    return privacy.update_privacy_settings(get_caller().account_id, body)
