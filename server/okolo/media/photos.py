"""Turns an uploaded image into an upright sRGB JPEG and a thumbnail, both without metadata."""

import io
from pathlib import Path

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from okolo.errors import ApiError, create_size_error
from okolo.media.assets import create_temporary_directory, store_asset
from okolo.media.models import Asset, AssetKind
from okolo.media.uploads import MEGABYTE

MAX_PHOTO_BYTES = 40 * MEGABYTE
MAX_MEGAPIXELS = 120
DETAIL_SIZE_PX = 1600
THUMBNAIL_SIZE_PX = 480
# The two differ, so that even a tiny image gives two files and each asset has one kind.
DETAIL_QUALITY = 80
THUMBNAIL_QUALITY = 75
ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP", "TIFF", "GIF")
# Pillow's decoders signal a damaged file with any of these.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError)
SRGB_PROFILE = ImageCms.createProfile("sRGB")

register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_MEGAPIXELS * 1_000_000


def is_photo(path: Path) -> bool:
    """Return True if the header of `path` is that of one of ACCEPTED_FORMATS."""
    try:
        Image.open(path, formats=ACCEPTED_FORMATS).close()
    except Image.DecompressionBombError:
        return True
    except DECODING_ERRORS:
        return False
    return True


def store_photo(path: Path) -> Asset:
    """Store the image at `path` and its thumbnail, and return the detail-size asset."""
    if path.stat().st_size > MAX_PHOTO_BYTES:
        raise create_size_error(MAX_PHOTO_BYTES)
    try:
        image = _decode_photo(path)
    except Image.DecompressionBombError as error:
        raise _create_pixel_limit_error() from error
    except DECODING_ERRORS as error:
        message = f"The file is damaged, or is none of {', '.join(ACCEPTED_FORMATS)}."
        raise ApiError(422, "invalid_photo", message) from error

    with create_temporary_directory() as directory:
        detail_path, thumbnail_path = directory / "detail.jpg", directory / "thumbnail.jpg"
        image.save(detail_path, quality=DETAIL_QUALITY, optimize=True, progressive=True)
        thumbnail_image = _scale_down(image, THUMBNAIL_SIZE_PX)
        thumbnail_image.save(thumbnail_path, quality=THUMBNAIL_QUALITY, optimize=True)
        thumbnail = store_asset(thumbnail_path, AssetKind.THUMBNAIL)
        return store_asset(detail_path, AssetKind.PHOTO, thumbnail_name=thumbnail.name)


def _decode_photo(path: Path) -> Image.Image:
    with Image.open(path, formats=ACCEPTED_FORMATS) as source:
        # Pillow itself refuses only twice its limit.
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            raise _create_pixel_limit_error()
        icc_profile = source.info.get("icc_profile")
        # A JPEG then decodes at a fraction of its size, which saves most of the time and memory.
        source.draft(None, (DETAIL_SIZE_PX, DETAIL_SIZE_PX))
        ImageOps.exif_transpose(source, in_place=True)
        image = _scale_down(_convert_to_resizable_mode(source), DETAIL_SIZE_PX)
        image = _convert_to_srgb(_flatten_onto_white(image), icc_profile)
    image.info.clear()
    return image


def _scale_down(image: Image.Image, max_side_px: int) -> Image.Image:
    # Image.thumbnail rounds the short side of a very narrow image to 0, which cannot be saved.
    scale = min(1, max_side_px / max(image.size))
    width, height = (max(1, round(side_px * scale)) for side_px in image.size)
    return image.resize((width, height), Image.Resampling.LANCZOS, reducing_gap=2)


def _convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I"):
        # A plain conversion clips 16-bit grey to white.
        return image.convert("I").point(lambda value: value / 256).convert("L")
    if image.mode in {"RGBA", "LA"}:
        return image
    if image.has_transparency_data:
        return image.convert("RGBA")
    return image if image.mode in {"RGB", "CMYK", "L"} else image.convert("RGB")


def _flatten_onto_white(image: Image.Image) -> Image.Image:
    if image.mode not in {"RGBA", "LA"}:
        return image
    background = Image.new(image.mode.removesuffix("A"), image.size, "white")
    background.paste(image, mask=image.getchannel("A"))
    return background


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if not icc_profile:
        return image.convert("RGB")
    try:
        converted_image = ImageCms.profileToProfile(
            image, io.BytesIO(icc_profile), SRGB_PROFILE, outputMode="RGB"
        )
    except ImageCms.PyCMSError:
        # The profile is damaged or describes another colour space than the pixels have.
        return image.convert("RGB")
    assert converted_image is not None  # It is None only with inPlace=True.
    return converted_image


def _create_pixel_limit_error() -> ApiError:
    message = f"The image exceeds the limit of {MAX_MEGAPIXELS} megapixels."
    return ApiError(422, "too_many_pixels", message, details={"maxMegapixels": MAX_MEGAPIXELS})
