"""Converts an uploaded image to the two JPEG sizes that are stored."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from seamport.core.errors import RuleError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
FULL_SIZE_PIXELS = 1600
THUMBNAIL_PIXELS = 320
JPEG_QUALITY = 85


@dataclass(frozen=True)
class EncodedPhoto:
    image: bytes
    thumbnail: bytes


def encode_photo(file: IO[bytes]) -> EncodedPhoto:
    """Return `file` upright, scaled down and without metadata. Raise 422 if it is not an accepted image."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
                raise _build_too_large_error()
            # The colour profile describes the stored pixels only if they need no conversion.
            icc_profile = source.info.get("icc_profile") if source.mode == "RGB" else None
            source.thumbnail((FULL_SIZE_PIXELS, FULL_SIZE_PIXELS))
            image = _copy_pixels_onto_white(ImageOps.exif_transpose(source))
    except Image.DecompressionBombError as error:
        raise _build_too_large_error() from error
    except (OSError, SyntaxError, ValueError) as error:
        raise RuleError("invalid_image", "file must be a JPEG, PNG or WebP image", field="file") from error

    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_PIXELS, THUMBNAIL_PIXELS))
    return EncodedPhoto(_encode_jpeg(image, icc_profile), _encode_jpeg(thumbnail, icc_profile))


def _build_too_large_error() -> RuleError:
    return RuleError(
        "image_too_large", f"file exceeds {MAX_MEGAPIXELS} megapixels", {"maxMegapixels": MAX_MEGAPIXELS}, field="file"
    )


def _copy_pixels_onto_white(source: Image.Image) -> Image.Image:
    """Return a new RGB image, which has neither the transparency nor the EXIF data of `source`."""
    pixels = source.convert("RGBA")
    image = Image.new("RGB", source.size, "white")
    image.paste(pixels, mask=pixels)
    return image


def _encode_jpeg(image: Image.Image, icc_profile: bytes | None) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return output.getvalue()
