"""Re-encoding of uploads, which applies their orientation and removes their metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from dirhami.domain.input_limits import MAX_IMAGE_BYTES, MAX_IMAGE_PIXEL_COUNT
from dirhami.errors import ErrorCode, InvalidInputError, PayloadTooLargeError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_STORED_SIZE = (4096, 4096)
JPEG_QUALITY = 88
# JPEG's own limit. Pillow needs memory for each row and column, whatever the number of pixels.
MAX_SIDE_PIXEL_COUNT = 65_535

# Re-encoding a 50-megapixel WebP takes about 900 MB, so the number of threads bounds the memory.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="images")


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    content_type: str


async def normalize_image(content: bytes) -> EncodedImage:
    if len(content) > MAX_IMAGE_BYTES:
        message = f"byte_count={len(content)} exceeds max_image_bytes={MAX_IMAGE_BYTES}"
        raise PayloadTooLargeError(ErrorCode.PAYLOAD_TOO_LARGE, message, field="file")
    try:
        return await asyncio.get_running_loop().run_in_executor(_executor, reencode_image, content)
    except Image.DecompressionBombError as error:
        message = (
            f"image exceeds max_image_pixel_count={MAX_IMAGE_PIXEL_COUNT} "
            f"or max_side_pixel_count={MAX_SIDE_PIXEL_COUNT}"
        )
        raise PayloadTooLargeError(ErrorCode.PAYLOAD_TOO_LARGE, message, field="file") from error
    except Exception as error:  # Pillow's decoders raise many types for a corrupt file.
        message = f"file is not a complete image in one of {ACCEPTED_FORMATS}"
        raise InvalidInputError(ErrorCode.INVALID_IMAGE, message, field="file") from error


def reencode_image(content: bytes) -> EncodedImage:
    image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    # Only the header has been read so far.
    if image.width * image.height > MAX_IMAGE_PIXEL_COUNT or max(image.size) > MAX_SIDE_PIXEL_COUNT:
        raise Image.DecompressionBombError
    is_lossless = image.format == "PNG" or image.has_transparency_data
    image = convert_to_rgb(image)
    image.thumbnail(MAX_STORED_SIZE)
    image.load()
    # The pixels are intact once loaded. Pillow raises many types for damaged EXIF data.
    with suppress(Exception):
        ImageOps.exif_transpose(image, in_place=True)
    image.info.clear()
    output = BytesIO()
    if is_lossless:
        image.save(output, "PNG")
        return EncodedImage(output.getvalue(), "image/png")
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return EncodedImage(output.getvalue(), "image/jpeg")


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() would clip 16-bit samples to white instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    return image if image.mode == mode else image.convert(mode)
