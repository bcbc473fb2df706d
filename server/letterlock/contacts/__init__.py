"""Contacts, blocked addresses, and the privacy settings that refer to them."""
