"""The entries of an export's ZIP, written in order to a stream that cannot seek."""

from io import TextIOWrapper
from typing import IO, TextIO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from dirhami.domain.dates import DUBAI_TIME_ZONE
from dirhami.encryption import Keyring
from dirhami.exports.request import ExportRequest
from dirhami.media.store import MediaStore

IMAGE_EXTENSIONS = {"image/jpeg": "jpg", "image/png": "png"}


class ZipWriter:
    def __init__(
        self, output: IO[bytes], request: ExportRequest, media_store: MediaStore, keyring: Keyring
    ) -> None:
        self._zip_file = ZipFile(output, "w")
        self._request = request
        self._media_store = media_store
        self._keyring = keyring
        self._missing_image_paths: list[str] = []

    def open_binary(self, path: str) -> IO[bytes]:
        entry = ZipInfo(path, self._request.now.astimezone(DUBAI_TIME_ZONE).timetuple()[:6])
        # Images too: some readers reject an uncompressed entry whose size follows its data.
        entry.compress_type = ZIP_DEFLATED
        return self._zip_file.open(entry, "w")

    def open_text(self, path: str) -> TextIO:
        return TextIOWrapper(self.open_binary(path), encoding="utf-8", newline="")

    async def add_image(self, path: str, media_id: UUID) -> None:
        """A lost file is listed in missing-images.txt, so that it cannot block the export."""
        try:
            ciphertext = await self._media_store.read(self._request.user_id, media_id)
        except FileNotFoundError:
            self._missing_image_paths.append(path)
            return
        with self.open_binary(path) as file:
            file.write(self._keyring.decrypt(ciphertext))

    def close(self) -> None:
        if self._missing_image_paths:
            with self.open_text("missing-images.txt") as file:
                file.writelines(f"{path}\n" for path in self._missing_image_paths)
        self._zip_file.close()
