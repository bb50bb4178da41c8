"""Outgoing mail."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Annotated, Protocol
from urllib.parse import unquote

import aiosmtplib
from fastapi import Depends, Request

from karatline.settings import MailSettings

SMTP_TIMEOUT_SECONDS = 20
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "[::1]")


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


class SmtpMailer:
    """Sends through SMTP_URL: smtps:// uses TLS; smtp:// requires STARTTLS except on loopback."""

    def __init__(self, settings: MailSettings) -> None:
        self._url = settings.smtp_url
        self._sender = settings.mail_from

    async def send_mail(self, mail: Mail) -> None:
        url = self._url
        await aiosmtplib.send(
            self._build_message(mail),
            hostname=str(url.host).strip("[]"),
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            use_tls=url.scheme == "smtps",
            start_tls=url.scheme == "smtp" and url.host not in LOOPBACK_HOSTS,
            timeout=SMTP_TIMEOUT_SECONDS,
        )

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(self._sender)[1].rpartition("@")[2])
        message.set_content(mail.text)
        return message


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


MailerDep = Annotated[Mailer, Depends(get_mailer)]
