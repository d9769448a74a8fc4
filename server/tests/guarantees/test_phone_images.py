"""Images as phones produce them keep their appearance and lose their metadata."""

from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.media.test_media import upload_and_open
from tests.support.factories import build_image

COLORS = {"R": (255, 0, 0), "G": (0, 255, 0), "B": (0, 0, 255), "W": (255, 255, 255)}
QUADRANTS = [(0, 0), (1, 0), (0, 1), (1, 1)]


def encode_quadrants(image_format, mode="RGB", **save_options):
    """Return a 64 × 32 image whose quadrants read RGBW, row by row."""
    image = Image.new("RGB", (2, 2))
    image.putdata(list(COLORS.values()))
    output = BytesIO()
    image = image.resize((64, 32), Image.Resampling.NEAREST).convert(mode)
    image.save(output, image_format, **save_options)
    return output.getvalue()


def read_quadrants(image):
    names_by_color = {color: name for name, color in COLORS.items()}
    samples = image.convert("RGB").resize((2, 2), Image.Resampling.NEAREST)
    colors = (tuple(255 * (value > 127) for value in samples.getpixel(each)) for each in QUADRANTS)
    return "".join(names_by_color[color] for color in colors)


def build_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = b"Al Quoz"
    return exif


@pytest.mark.parametrize("image_format", ["JPEG", "WEBP"])
@pytest.mark.parametrize(
    ("orientation", "expected_size", "expected_quadrants"),
    [
        (0, (64, 32), "RGBW"),
        (1, (64, 32), "RGBW"),
        (2, (64, 32), "GRWB"),
        (3, (64, 32), "WBGR"),
        (4, (64, 32), "BWRG"),
        (5, (32, 64), "RBGW"),
        (6, (32, 64), "BRWG"),
        (7, (32, 64), "WGBR"),
        (8, (32, 64), "GWRB"),
    ],
)
async def test_orientation_is_applied(
    owner, image_format, orientation, expected_size, expected_quadrants
):
    content = encode_quadrants(image_format, exif=build_exif(orientation))

    image = await upload_and_open(owner, content)

    assert (image.size, read_quadrants(image)) == (expected_size, expected_quadrants)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(encode_quadrants("JPEG", "CMYK"), id="CMYK"),
        pytest.param(encode_quadrants("JPEG", progressive=True), id="progressive"),
        pytest.param(encode_quadrants("JPEG") + b"ftypmp42" * 100, id="motion photo"),
        pytest.param(
            encode_quadrants("MPO", save_all=True, append_images=[Image.new("L", (8, 8))]),
            id="with gain map",
        ),
        pytest.param(encode_quadrants("JPEG", exif=b"Exif\0\0damaged"), id="damaged EXIF"),
        pytest.param(encode_quadrants("WEBP", exif=b"Exif\0\0damaged"), id="WebP, damaged EXIF"),
        pytest.param(encode_quadrants("WEBP", lossless=True), id="lossless WebP"),
        pytest.param(encode_quadrants("PNG", "P"), id="palette"),
    ],
)
async def test_colors_are_kept(owner, content):
    assert read_quadrants(await upload_and_open(owner, content)) == "RGBW"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_image("PNG", "RGBA"), id="PNG with alpha"),
        pytest.param(build_image("PNG", "LA"), id="grey PNG with alpha"),
        pytest.param(build_image("PNG", "P", transparency=0), id="PNG with transparent index"),
        pytest.param(build_image("WEBP", "RGBA"), id="WebP with alpha"),
    ],
)
async def test_transparency_is_kept(owner, content):
    image = await upload_and_open(owner, content)

    assert image.getchannel("A").getextrema() == (0, 0)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_location_is_removed(owner, image_format):
    content = encode_quadrants(image_format, exif=build_exif(1), xmp=b"Al Quoz", comment=b"Al Quoz")

    path = (await owner.post_media(content)).json()["path"]

    assert b"Al Quoz" in content
    assert b"Al Quoz" not in (await owner.get(path)).content


async def test_photo_of_fifty_megapixel_camera_is_scaled_down(owner):
    image = await upload_and_open(owner, build_image(size=(8160, 6120), exif=build_exif(6)))

    assert image.size == (3072, 4096)
