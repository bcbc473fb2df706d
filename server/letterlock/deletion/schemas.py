from datetime import datetime

from pydantic import Field

from letterlock.schemas import MAX_ADDRESS_LENGTH, Schema, Text


class DeleteAccountRequest(Schema):
    username: Text = Field(max_length=MAX_ADDRESS_LENGTH, description="The account's username, as a confirmation.")


class DeleteAccountResponse(Schema):
    purge_at: datetime
