import asyncio
import email
import email.policy
from collections.abc import AsyncIterator
from email.message import EmailMessage

import pytest
from aiosmtpd.smtp import SMTP, Envelope
from aiosmtplib import SMTPException
from fastapi import FastAPI
from httpx import AsyncClient

from karatline import mail
from karatline.mail import Mail, SmtpMailer
from karatline.settings import MailSettings
from tests.support.users import CreateUser

REFUSED_RECIPIENT = "refused@example.com"


class Inbox:
    """An aiosmtpd handler that keeps each message and refuses REFUSED_RECIPIENT."""

    port: int

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def handle_DATA(self, _server: SMTP, _session: object, envelope: Envelope) -> str:  # noqa: N802
        if REFUSED_RECIPIENT in envelope.rcpt_tos:
            return f"550 No mailbox {REFUSED_RECIPIENT}"
        content = envelope.original_content or b""
        self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
        return "250 OK"

    def create_mailer(self) -> SmtpMailer:
        smtp_url = f"smtp://127.0.0.1:{self.port}"
        return SmtpMailer(MailSettings(smtp_url=smtp_url, mail_from="Mehta <shop@example.com>"))


@pytest.fixture
async def inbox(app: FastAPI) -> AsyncIterator[Inbox]:
    """A real SMTP server on loopback, which `app` sends through."""
    inbox = Inbox()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(inbox, hostname="test"), "127.0.0.1"
    ) as server:
        inbox.port = server.sockets[0].getsockname()[1]
        app.state.mailer = inbox.create_mailer()
        yield inbox


async def test_reset_link_arrives_by_smtp_and_works(
    client: AsyncClient, create_user: CreateUser, inbox: Inbox
) -> None:
    await create_user(email="priya@example.com")

    await client.post("/auth/forgot", json={"email": "priya@example.com"})

    [message] = inbox.messages
    assert (message["From"], message["To"]) == ("Mehta <shop@example.com>", "priya@example.com")
    code = message.get_content().partition("#code=")[2].split()[0]
    response = await client.post("/auth/reset", json={"code": code, "newPassword": "new password"})
    assert response.status_code == 204


async def test_smtp_failure_is_logged_without_the_address_and_not_revealed(
    client: AsyncClient, create_user: CreateUser, inbox: Inbox, caplog: pytest.LogCaptureFixture
) -> None:
    await create_user(email=REFUSED_RECIPIENT)

    response = await client.post("/auth/forgot", json={"email": REFUSED_RECIPIENT})

    assert response.status_code == 202
    assert "SMTPDataError" in caplog.text
    assert REFUSED_RECIPIENT not in caplog.text


async def test_remote_server_without_starttls_gets_no_mail(
    inbox: Inbox, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(mail, "LOOPBACK_HOSTS", ())

    with pytest.raises(SMTPException, match="STARTTLS"):
        await inbox.create_mailer().send_mail(Mail("priya@example.com", "Subject", "Text"))

    assert inbox.messages == []
