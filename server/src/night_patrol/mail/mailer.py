from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


class SmtpMailer:
    """`smtps://` connects with TLS. `smtp://` upgrades with STARTTLS when the server offers it."""

    def __init__(self, smtp_url: AnyUrl) -> None:
        self._smtp_url = smtp_url

    async def send_message(self, message: EmailMessage) -> None:
        url = self._smtp_url
        await aiosmtplib.send(
            message,
            hostname=url.host,
            port=url.port,
            username=unquote(url.username) if url.username else None,
            password=unquote(url.password) if url.password else None,
            use_tls=url.scheme == "smtps",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
