"""The server's half of the wire formats. The app has the other half; both pass the same vectors."""
