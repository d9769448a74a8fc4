"""A minimal SMTP server on loopback."""

import asyncio
import email
import email.policy
import ssl
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat


def create_certificate(directory):
    """Return the path of a PEM file with a self-signed certificate for 127.0.0.1 and its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP server")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False
        )
        .sign(key, hashes.SHA256())
    )
    path = directory / "smtp.pem"
    path.write_bytes(
        certificate.public_bytes(Encoding.PEM)
        + key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    return path


@asynccontextmanager
async def run_smtp_server(certificate_path=None):
    """Yield the port and the received messages. With a certificate, STARTTLS is mandatory."""
    messages = []

    async def start_tls(writer):
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        tls_context.load_cert_chain(certificate_path)
        writer.write(b"220 ready\r\n")
        await writer.start_tls(tls_context)

    async def handle_command(command, reader, writer):
        needs_tls = certificate_path and not writer.get_extra_info("ssl_object")
        if needs_tls and command == b"STARTTLS":
            await start_tls(writer)
        elif needs_tls:
            is_greeting = command.startswith(b"EHLO")
            writer.write(b"250-ok\r\n250 STARTTLS\r\n" if is_greeting else b"530 use TLS\r\n")
        elif command == b"DATA":
            writer.write(b"354 continue\r\n")
            data = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
            messages.append(email.message_from_bytes(data, policy=email.policy.default))
            writer.write(b"250 ok\r\n")
        else:
            writer.write(b"250 ok\r\n")

    async def handle_connection(reader, writer):
        # A client that distrusts the certificate aborts the handshake.
        with suppress(OSError):
            writer.write(b"220 ready\r\n")
            while (command := (await reader.readline()).strip().upper()) not in (b"QUIT", b""):
                await handle_command(command, reader, writer)
            writer.write(b"221 bye\r\n")
        writer.close()

    async with await asyncio.start_server(handle_connection, "127.0.0.1", 0) as server:
        yield server.sockets[0].getsockname()[1], messages
