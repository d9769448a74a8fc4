"""Storage of media files, which arrive here already encrypted."""

import asyncio
import os
import shutil
from contextlib import suppress
from pathlib import Path
from typing import Protocol
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os


class MediaStore(Protocol):
    """An implementation must be picklable, because export processes receive a copy."""

    async def write(self, user_id: UUID, media_id: UUID, content: bytes) -> None:
        """Store content durably, replacing any earlier content atomically."""

    async def read(self, user_id: UUID, media_id: UUID) -> bytes:
        """Raise FileNotFoundError if nothing is stored."""

    async def delete_all(self, user_id: UUID) -> None:
        """Delete every file of the user. It succeeds if there is none."""


def flush_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class DirectoryMediaStore:
    """Keeps each file at <directory>/<user id>/<media id>."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def write(self, user_id: UUID, media_id: UUID, content: bytes) -> None:
        user_directory = self._directory / str(user_id)
        temporary_path = user_directory / f"{uuid4()}.tmp"
        await aiofiles.os.makedirs(user_directory, exist_ok=True)
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())
        await aiofiles.os.replace(temporary_path, user_directory / str(media_id))
        # A new name survives a power loss only once the directory that holds it is flushed.
        await asyncio.to_thread(flush_directory, user_directory)
        await asyncio.to_thread(flush_directory, self._directory)

    async def read(self, user_id: UUID, media_id: UUID) -> bytes:
        async with aiofiles.open(self._directory / str(user_id) / str(media_id), "rb") as file:
            content: bytes = await file.read()
        return content

    async def delete_all(self, user_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self._directory / str(user_id))
