"""One SMTP connection: aiosmtpd's protocol, with connection limits and DATA read in blocks."""

import asyncio
from collections.abc import Callable
from io import BytesIO
from typing import Any

from aiosmtpd.smtp import SMTP, Envelope, syntax

from letterlock.gateway import replies
from letterlock.units import MIB

MAX_MESSAGE_BYTES = 40 * MIB
LARGE_MESSAGE_BYTES = MIB
MAX_BUFFERED_BYTES = 5 * MAX_MESSAGE_BYTES
MAX_CONNECTION_COUNT = 200
MAX_CONNECTION_COUNT_PER_IP = 40
COMMAND_TIMEOUT_SECONDS = 600
# Bare line feeds around the dot do not end the data; accepting them would allow SMTP smuggling.
DATA_TERMINATOR = b"\r\n.\r\n"


class DataBuffer:
    """Collects the bytes of one DATA command. After a rejection it only looks for the terminator."""

    def __init__(self) -> None:
        self.size_bytes = 0
        self.rejection: str | None = None
        self.completed = asyncio.Event()
        self._content = BytesIO()
        self._tail = b"\r\n"

    def feed(self, block: bytes) -> bytes:
        """Consume `block` up to the terminator and return the rest, which holds pipelined commands."""
        window = self._tail + block
        terminator_offset = window.find(DATA_TERMINATOR)
        consumed_length = len(block)
        if terminator_offset != -1:
            consumed_length = terminator_offset + len(DATA_TERMINATOR) - len(self._tail)
            self.completed.set()
        if self.rejection is None:
            self._append(block[:consumed_length])
        self._tail = window[1 - len(DATA_TERMINATOR) :]
        return block[consumed_length:]

    def reject(self, reply: str) -> None:
        self.rejection = self.rejection or reply
        self.size_bytes = 0
        self._content.close()

    def take_message(self) -> bytes:
        """Return the message without its terminator, and release the buffer."""
        with self._content:
            self._content.truncate(self.size_bytes - len(b".\r\n"))
            return self._content.getvalue()

    def _append(self, block: bytes) -> None:
        # A stuffed dot can follow a line break and a dot from the previous block.
        overlap = self._tail[-2:]
        unstuffed_block = (overlap + block).replace(b"\n..", b"\n.")[len(overlap) :]
        if self.size_bytes < LARGE_MESSAGE_BYTES <= self.size_bytes + len(unstuffed_block):
            self._reserve_maximum_size()
        self.size_bytes += self._content.write(unstuffed_block)
        if self.size_bytes > MAX_MESSAGE_BYTES + len(b".\r\n"):
            self.reject(replies.MESSAGE_TOO_LARGE)

    def _reserve_maximum_size(self) -> None:
        # A buffer of this size gets its own memory mapping: only the written pages are resident, and freeing it returns
        # them to the system. A buffer that grows on the heap is copied on the way, and the allocator keeps its pages.
        received_content = self._content.getvalue()
        self._content = BytesIO(bytes(MAX_MESSAGE_BYTES))
        self._content.write(received_content)


class SmtpConnection(SMTP):
    """aiosmtpd reads DATA line by line, which takes seconds for a large attachment and refuses long lines."""

    def __init__(self, handler: object, open_connections: set["SmtpConnection"], **options: Any) -> None:
        super().__init__(
            handler, data_size_limit=MAX_MESSAGE_BYTES, enable_SMTPUTF8=True, timeout=COMMAND_TIMEOUT_SECONDS, **options
        )
        self.client_ip = ""
        self.data_buffer: DataBuffer | None = None
        # Called once, at the first input after the reply to DATA. A client sends that only after reading the reply.
        self.on_data_reply_received: Callable[[], None] | None = None
        self._open_connections = open_connections
        self._handler_task: asyncio.Task[str] | None = None

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        # STARTTLS calls this method a second time.
        if self not in self._open_connections:
            self.client_ip = (transport.get_extra_info("peername") or [""])[0]
            if self._exceeds_connection_limit():
                assert isinstance(transport, asyncio.Transport)
                transport.write(f"{replies.TOO_MANY_CONNECTIONS}\r\n".encode())
                transport.close()
                return
            self._open_connections.add(self)
        super().connection_made(transport)

    def connection_lost(self, error: Exception | None) -> None:
        if self not in self._open_connections:
            return
        if self._handler_task:
            # The message stays in memory until the handler returns, so it counts toward the limits until then.
            self._handler_task.add_done_callback(lambda _task: self._open_connections.discard(self))
        else:
            self._open_connections.remove(self)
            self.data_buffer = None
        super().connection_lost(error)

    def data_received(self, data: bytes) -> None:
        if self.data_buffer is None and self.on_data_reply_received:
            self.on_data_reply_received()
            self.on_data_reply_received = None
        if self.data_buffer is None or self.data_buffer.completed.is_set():
            super().data_received(data)
            return
        super().data_received(self.data_buffer.feed(data))
        buffers = (connection.data_buffer for connection in self._open_connections)
        if sum(buffer.size_bytes for buffer in buffers if buffer) > MAX_BUFFERED_BYTES:
            self.data_buffer.reject(replies.INSUFFICIENT_MEMORY)

    @syntax("DATA")
    async def smtp_DATA(self, arg: str) -> None:  # noqa: N802
        if self.envelope is None or not self.envelope.rcpt_tos:
            await self.push(replies.RECIPIENT_REQUIRED)
            return
        self.data_buffer = DataBuffer()
        await self.push(replies.START_DATA)
        await self.data_buffer.completed.wait()
        self._handler_task = asyncio.create_task(self._handle_message(self.envelope, self.data_buffer))
        self.envelope = Envelope()
        # A disconnect cancels this coroutine, but cannot stop the handler's thread.
        await self.push(await asyncio.shield(self._handler_task))
        self.data_buffer = self._handler_task = None

    async def _handle_message(self, envelope: Envelope, data_buffer: DataBuffer) -> str:
        if data_buffer.rejection:
            return data_buffer.rejection
        try:
            envelope.original_content = data_buffer.take_message()
            return str(await self.event_handler.handle_DATA(self, self.session, envelope))
        except Exception as error:
            return await self.handle_exception(error)

    def _exceeds_connection_limit(self) -> bool:
        same_ip_count = sum(connection.client_ip == self.client_ip for connection in self._open_connections)
        return len(self._open_connections) >= MAX_CONNECTION_COUNT or same_ip_count >= MAX_CONNECTION_COUNT_PER_IP
