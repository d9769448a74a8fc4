from uuid import UUID

from dirhami.schemas import OutputModel


class Media(OutputModel):
    """path is /media/{id}, so a record can name an image that is not uploaded yet."""

    id: UUID
    path: str
