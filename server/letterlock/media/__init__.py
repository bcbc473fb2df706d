"""Encrypted files of mail, the vault and chat. An object lives for as long as some entity references it."""
