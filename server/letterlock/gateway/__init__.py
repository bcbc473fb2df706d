"""SMTP in both directions: MIME, sender authentication, encryption on arrival and the outbound relay."""
