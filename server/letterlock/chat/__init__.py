"""The messenger: conversations, groups, invites, and the messages in them."""
