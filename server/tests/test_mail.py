import smtplib
import ssl

import pytest

from dev.server.smtp_sink import run_smtp_server
from dirhami.mail import Mail, SmtpMailSender
from dirhami.settings import SmtpSettings
from tests.support.certificate import create_certificate

MAIL = Mail(to="owner@example.com", subject="رمز الدخول", text="الرمز: 123456\n")


@pytest.fixture
async def smtp_server():
    """Yield the port and the received messages of an SMTP server that does not offer TLS."""
    async with run_smtp_server() as server:
        yield server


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


async def test_nothing_is_sent_to_server_with_untrusted_certificate(tmp_path):
    async with run_smtp_server(create_certificate(tmp_path)) as (port, messages):
        with pytest.raises(ssl.SSLCertVerificationError):
            await create_sender(port).send(MAIL)

    assert messages == []
