"""Requests that the server makes for the app, so that a sender never sees the reader's IP address."""
