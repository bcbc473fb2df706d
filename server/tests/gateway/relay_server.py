from dev.sink import SinkHandler
from letterlock.gateway import replies


class RecordingRelay:
    """An SMTP handler that refuses the same recipients as the development sink and keeps each accepted envelope."""

    handle_RCPT = SinkHandler.handle_RCPT  # noqa: N815

    def __init__(self):
        self.envelopes = []
        self.data_reply = replies.ACCEPTED

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.data_reply == replies.ACCEPTED:
            self.envelopes.append(envelope)
        return self.data_reply
