"""A minimal SMTP server on loopback, which keeps the messages of a production server."""

import asyncio
import email
import email.policy
import ssl
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from email.message import EmailMessage
from pathlib import Path


@asynccontextmanager
async def run_smtp_server(
    certificate_path: Path | None = None,
) -> AsyncIterator[tuple[int, list[EmailMessage]]]:
    """Yield the port and the received messages. With a certificate, STARTTLS is mandatory."""
    messages: list[EmailMessage] = []

    async def handle_command(
        command: bytes, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        if certificate_path and not writer.get_extra_info("ssl_object"):
            await negotiate_tls(command, writer, certificate_path)
        elif command == b"DATA":
            writer.write(b"354 continue\r\n")
            data = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
            messages.append(email.message_from_bytes(data, policy=email.policy.default))
            writer.write(b"250 ok\r\n")
        else:
            writer.write(b"250 ok\r\n")

    async def handle_connection(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        # A client that distrusts the certificate aborts the handshake.
        with suppress(OSError):
            writer.write(b"220 ready\r\n")
            while (command := (await reader.readline()).strip().upper()) not in (b"QUIT", b""):
                await handle_command(command, reader, writer)
            writer.write(b"221 bye\r\n")
        writer.close()

    async with await asyncio.start_server(handle_connection, "127.0.0.1", 0) as server:
        yield server.sockets[0].getsockname()[1], messages


async def negotiate_tls(
    command: bytes, writer: asyncio.StreamWriter, certificate_path: Path
) -> None:
    if command == b"STARTTLS":
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        tls_context.load_cert_chain(certificate_path)
        writer.write(b"220 ready\r\n")
        await writer.start_tls(tls_context)
    else:
        is_greeting = command.startswith(b"EHLO")
        writer.write(b"250-ok\r\n250 STARTTLS\r\n" if is_greeting else b"530 use TLS\r\n")
