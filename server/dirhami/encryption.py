"""AES-256-GCM with key ids. A ciphertext is: key id (2 bytes), nonce (12 bytes), data and tag."""

import base64
import os
import re

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

KEY_ID_BYTES = 2
NONCE_BYTES = 12
MIN_DISTINCT_KEY_BYTE_COUNT = 16
KEY_ENTRY_PATTERN = re.compile(r"([0-9]{1,4}):([A-Za-z0-9+/]{43}=)")


class UnknownKeyError(LookupError):
    pass


class Keyring:
    """Encrypts with the first of keys, and decrypts with the one that a ciphertext names."""

    def __init__(self, keys: dict[int, bytes]) -> None:
        self._ciphers = {key_id.to_bytes(KEY_ID_BYTES): AESGCM(key) for key_id, key in keys.items()}
        self._active_key_id = next(iter(self._ciphers))

    def encrypt(self, plaintext: bytes) -> bytes:
        nonce = os.urandom(NONCE_BYTES)
        cipher = self._ciphers[self._active_key_id]
        return self._active_key_id + nonce + cipher.encrypt(nonce, plaintext, None)

    def decrypt(self, ciphertext: bytes) -> bytes:
        key_id = ciphertext[:KEY_ID_BYTES]
        if key_id not in self._ciphers:
            raise UnknownKeyError(f"key_id={int.from_bytes(key_id)} is not in ENCRYPTION_KEYS")
        data_offset = KEY_ID_BYTES + NONCE_BYTES
        nonce = ciphertext[KEY_ID_BYTES:data_offset]
        return self._ciphers[key_id].decrypt(nonce, ciphertext[data_offset:], None)

    def uses_active_key(self, ciphertext: bytes) -> bool:
        return ciphertext.startswith(self._active_key_id)

    def reencrypt(self, ciphertext: bytes) -> bytes:
        return self.encrypt(self.decrypt(ciphertext))


def parse_keyring(encryption_keys: str) -> Keyring:
    """Parse comma-separated id:base64 pairs."""
    keys: dict[int, bytes] = {}
    for entry in encryption_keys.split(","):
        match = KEY_ENTRY_PATTERN.fullmatch(entry.strip())
        if match is None:
            raise ValueError("each key must be <id>:<output of openssl rand -base64 32>")
        key_id, key = int(match[1]), base64.b64decode(match[2])
        if key_id in keys:
            raise ValueError(f"key_id={key_id} occurs twice")
        if len(set(key)) < MIN_DISTINCT_KEY_BYTE_COUNT:
            raise ValueError(f"key_id={key_id} is a placeholder, not a random key")
        keys[key_id] = key
    return Keyring(keys)
