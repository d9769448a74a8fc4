"""Outgoing email."""

import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import structlog

from dirhami.errors import ErrorCode, UnavailableError
from dirhami.settings import SmtpSettings

MAX_CONNECTION_COUNT = 16

logger = structlog.get_logger()


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    text: str


class MailSender(Protocol):
    async def send(self, mail: Mail) -> None:
        """Raise OSError if mail was not accepted for delivery."""


async def send_mail(sender: MailSender, mail: Mail) -> None:
    """Raise UnavailableError if mail was not accepted for delivery."""
    try:
        await sender.send(mail)
    except OSError as error:
        logger.error("mail_failed", error_type=type(error).__name__)
        raise UnavailableError(ErrorCode.MAIL_UNAVAILABLE, "email could not be sent") from error


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # smtplib does not verify certificates unless it is given a context.
        self._tls_context = ssl.create_default_context()
        # In the default executor, a stalled relay would take the threads that read and write media.
        self._executor = ThreadPoolExecutor(MAX_CONNECTION_COUNT, thread_name_prefix="smtp")

    async def send(self, mail: Mail) -> None:
        loop = asyncio.get_running_loop()
        await loop.run_in_executor(self._executor, self._send_message, self._build_message(mail))

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.text, cte="quoted-printable")
        return message

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        timeout = self._settings.timeout_seconds
        if self._settings.security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=timeout)

    def _send_message(self, message: EmailMessage) -> None:
        with self._connect() as smtp:
            if self._settings.security == "starttls":
                smtp.starttls(context=self._tls_context)
            if self._settings.username:
                smtp.login(self._settings.username, self._settings.password.get_secret_value())
            smtp.send_message(message)
