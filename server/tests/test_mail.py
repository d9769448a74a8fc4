import asyncio
import email
import email.policy
import smtplib

import pytest

from dirhami.mail import Mail, SmtpMailSender
from dirhami.settings import SmtpSettings

MAIL = Mail(to="owner@example.com", subject="رمز الدخول", text="الرمز: 123456\n")


@pytest.fixture
async def smtp_server():
    """Yield the port and the received messages of an SMTP server that does not offer TLS."""
    messages = []

    async def handle_connection(reader, writer):
        writer.write(b"220 ready\r\n")
        while (command := (await reader.readline()).strip().upper()) not in (b"QUIT", b""):
            if command == b"DATA":
                writer.write(b"354 continue\r\n")
                data = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
                messages.append(email.message_from_bytes(data, policy=email.policy.default))
            writer.write(b"250 ok\r\n")
        writer.write(b"221 bye\r\n")
        writer.close()

    async with await asyncio.start_server(handle_connection, "127.0.0.1", 0) as server:
        yield server.sockets[0].getsockname()[1], messages


def create_sender(port, **overrides):
    sender = "Dirhami <no-reply@example.com>"
    return SmtpMailSender(SmtpSettings(host="127.0.0.1", port=port, sender=sender, **overrides))


async def test_arabic_mail_arrives_intact(smtp_server):
    port, messages = smtp_server

    await create_sender(port, security="none").send(MAIL)

    assert messages[0]["Subject"] == "رمز الدخول"
    assert messages[0].get_content().strip() == "الرمز: 123456"


async def test_nothing_is_sent_without_tls_by_default(smtp_server):
    port, messages = smtp_server

    with pytest.raises(smtplib.SMTPNotSupportedError):
        await create_sender(port).send(MAIL)

    assert messages == []
