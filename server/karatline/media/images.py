"""Bounded image decoding and JPEG encoding. These functions block: call them in a worker thread."""

import io
import threading
from contextlib import nullcontext, suppress

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from karatline.media.errors import ImageInvalidError, ImageResolutionError

MAX_PIXEL_COUNT = 60_000_000
# Resampling needs memory for each row and column, however few pixels they hold.
MAX_SIDE_LENGTH = 60_000
# Decoding takes up to 12 bytes a pixel, so images above this size are decoded one at a time.
LARGE_PIXEL_COUNT = 13_000_000
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
# The app's image backdrop, so that a cut-out blends into its tile.
BACKGROUND_COLOR = (0xF7, 0xF3, 0xEC)

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)
# glibc keeps freed blocks of up to 32 MB for each thread, and returns larger ones to the system.
Image.core.set_block_size(64 * 1024 * 1024)  # type: ignore[attr-defined]
_large_image_lock = threading.Lock()


def decode_image(data: bytes, max_dimension: int) -> Image.Image:
    """Return an upright sRGB image without metadata, at most `max_dimension` pixels a side.

    The format is detected from `data`, and the pixel count is checked before any pixel is decoded.
    """
    try:
        with _large_image_lock if _count_pixels(data) > LARGE_PIXEL_COUNT else nullcontext():
            image, color_profile = _decode_and_resize(data, max_dimension)
    except Image.DecompressionBombError as error:
        raise ImageResolutionError(MAX_PIXEL_COUNT, MAX_SIDE_LENGTH) from error
    # Pillow and libheif report damaged data with any of these types.
    except (OSError, SyntaxError, ValueError, EOFError, RuntimeError) as error:
        raise ImageInvalidError from error

    image = _convert_to_srgb(_flatten_transparency(image), color_profile)
    image.info.clear()
    return image


def fit_size(size: tuple[int, int], max_dimension: int) -> tuple[int, int]:
    """Shrink `size` in proportion to at most `max_dimension` and at least one pixel a side."""
    scale = min(1, max_dimension / max(size))
    width, height = (max(1, round(side * scale)) for side in size)
    return width, height


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return output.getvalue()


def _count_pixels(data: bytes) -> int:
    """Read the size from the header of `data`. Raises ImageResolutionError beyond the limits."""
    with Image.open(io.BytesIO(data), formats=SUPPORTED_FORMATS) as source:
        pixel_count = source.width * source.height
        if pixel_count > MAX_PIXEL_COUNT or max(source.size) > MAX_SIDE_LENGTH:
            raise ImageResolutionError(MAX_PIXEL_COUNT, MAX_SIDE_LENGTH)
    return pixel_count


def _decode_and_resize(data: bytes, max_dimension: int) -> tuple[Image.Image, bytes | None]:
    """Return the upright image and its colour profile. The full-size pixels are freed on return."""
    with Image.open(io.BytesIO(data), formats=SUPPORTED_FORMATS) as source:
        color_profile = source.info.get("icc_profile")
        size = fit_size(source.size, max_dimension)
        # A JPEG is then decoded at the smallest fraction of its size that still covers `size`.
        source.draft(None, size)
        image = _normalize_mode(source).resize(size, Image.Resampling.LANCZOS)
        ImageOps.exif_transpose(image, in_place=True)
    return image, color_profile


def _normalize_mode(image: Image.Image) -> Image.Image:
    """Convert the modes that cannot be resampled; the others are converted once they are small."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data and image.mode != "RGBA":
        return image.convert("RGBA")
    if image.mode in ("1", "P"):
        return image.convert("RGB")
    return image


def _flatten_transparency(image: Image.Image) -> Image.Image:
    if image.mode != "RGBA":
        return image
    background = Image.new("RGB", image.size, BACKGROUND_COLOR)
    background.paste(image, mask=image)
    return background


def _convert_to_srgb(image: Image.Image, color_profile: bytes | None) -> Image.Image:
    """Apply the embedded profile, without which gold in a Display P3 photo looks dull."""
    if color_profile:
        # Viewers ignore a profile that is damaged or does not fit the image's mode.
        with suppress(ImageCms.PyCMSError):
            image = (
                ImageCms.profileToProfile(
                    image,
                    io.BytesIO(color_profile),
                    ImageCms.createProfile("sRGB"),
                    outputMode="RGB",
                )
                or image
            )
    return image.convert("RGB")
