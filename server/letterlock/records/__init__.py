"""Small synced values under the account's metadata key: key pins, preferences and per-chat settings."""
