"""A local SMTP server that keeps what it receives."""

import asyncio
import email
import email.policy
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session


class Mailbox:
    def __init__(self) -> None:
        self.smtp_url = ""
        self.messages: list[EmailMessage] = []
        self.attempt_count = 0
        # Set these to make the server fail.
        self.is_available = True
        self.refused_addresses: set[str] = set()

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        self.attempt_count += 1
        if not self.is_available:
            return "451 Try again later"
        if self.refused_addresses.intersection(envelope.rcpt_tos):
            return "550 No such user"
        content = envelope.original_content or b""
        self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
        return "250 OK"


def get_message_body(message: EmailMessage, subtype: str = "plain") -> str:
    body = message.get_body([subtype])
    return str(body.get_content()) if body else ""


@asynccontextmanager
async def run_mailbox() -> AsyncIterator[Mailbox]:
    mailbox = Mailbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mailbox, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", 0
    )
    mailbox.smtp_url = f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}"
    try:
        yield mailbox
    finally:
        server.close()
