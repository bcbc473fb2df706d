"""Sender authentication of inbound mail: SPF, DKIM and DMARC."""
