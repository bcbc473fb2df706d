from pydantic import BaseModel


class ChatSettings(BaseModel):
    # Applies separately to new direct conversations, new groups, member additions and new invites.
    rate_limit_conversation: str = "120/hour"
    rate_limit_invite: str = "60/hour"
