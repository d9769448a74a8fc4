from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.factories import build_image, create_id
from tests.support.owner import read_error, read_json


async def upload_and_open(owner, content, **form_fields):
    media = read_json(await owner.post_media(content, **form_fields))
    return Image.open(BytesIO((await owner.get(media["path"])).content))


async def test_photo_is_stored_upright_without_metadata(owner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Phone"

    image = await upload_and_open(owner, build_image(size=(40, 20), exif=exif))

    assert (image.size, dict(image.getexif())) == ((20, 40), {})


@pytest.mark.parametrize(
    ("image_format", "mode", "expected"),
    [
        ("JPEG", "CMYK", ("JPEG", "RGB")),
        ("PNG", "RGBA", ("PNG", "RGBA")),
        ("PNG", "P", ("PNG", "RGB")),
        ("WEBP", "RGB", ("JPEG", "RGB")),
    ],
)
async def test_image_is_reencoded(owner, image_format, mode, expected):
    image = await upload_and_open(owner, build_image(image_format, mode))

    assert (image.format, image.mode) == expected


async def test_sixteen_bit_grey_keeps_its_tone(owner):
    image = await upload_and_open(owner, build_image("PNG", "I;16", color=0x8000))

    assert image.getpixel((0, 0)) == (128, 128, 128)


async def test_repeated_id_keeps_first_image(owner):
    media_id = create_id()
    await owner.post_media(build_image(size=(40, 20)), id=media_id)

    image = await upload_and_open(owner, build_image(size=(8, 8)), id=media_id)

    assert image.size == (40, 20)


@pytest.mark.parametrize(
    "content",
    [b"<svg/>", build_image("GIF"), build_image(size=(400, 400))[:900]],
    ids=["svg", "gif", "truncated"],
)
async def test_unreadable_image_is_refused(owner, content):
    assert read_error(await owner.post_media(content)) == (422, "INVALID_IMAGE")


async def test_file_above_byte_limit_is_refused(owner):
    response = await owner.post_media(bytes(10 * 1024 * 1024 + 1))

    assert read_error(response) == (413, "PAYLOAD_TOO_LARGE")
