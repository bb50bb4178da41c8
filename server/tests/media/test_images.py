import struct
import zlib

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from karatline.errors import ApiError
from karatline.media import images
from karatline.media.errors import ImageInvalidError, ImageResolutionError
from karatline.media.images import BACKGROUND_COLOR, decode_image
from tests.support.images import encode_image

GRADIENT = Image.linear_gradient("L").resize((48, 32)).convert("RGB")


def build_png_header(width: int, height: int) -> bytes:
    """Return a PNG of a few bytes that declares `width` by `height` pixels."""
    data = encode_image(GRADIENT, "PNG")
    chunk = b"IHDR" + struct.pack(">II", width, height) + data[24:29]
    return data[:12] + chunk + struct.pack(">I", zlib.crc32(chunk)) + data[33:]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_orientation_is_applied_once(image_format: str) -> None:
    image = Image.new("RGB", (400, 200), "white")
    image.paste("black", (0, 0, 200, 200))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    decoded = decode_image(encode_image(image, image_format, exif=exif.tobytes()), 100).convert("L")

    assert decoded.size == (50, 100)
    assert [decoded.point(lambda value: value // 128).getpixel((25, y)) for y in (10, 90)] == [0, 1]


@pytest.mark.parametrize(
    ("mode", "options"), [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0})]
)
def test_transparency_becomes_a_light_background(mode: str, options: dict[str, int]) -> None:
    data = encode_image(Image.new(mode, (8, 8)), "PNG", **options)

    assert decode_image(data, 100).getpixel((0, 0)) == BACKGROUND_COLOR


@pytest.mark.parametrize(
    ("mode", "color", "image_format"),
    [("I;16", 128 * 256, "PNG"), ("L", 128, "JPEG"), ("CMYK", (0, 0, 0, 127), "JPEG")],
)
def test_other_modes_keep_their_brightness(
    mode: str, color: int | tuple[int, ...], image_format: str
) -> None:
    data = encode_image(Image.new(mode, (8, 8), color), image_format)

    assert decode_image(data, 4).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    "profile", [b"damaged", ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()]
)
def test_color_profile_is_removed(profile: bytes) -> None:
    assert decode_image(encode_image(GRADIENT, icc_profile=profile), 100).info == {}


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize(
    "size", [(7800, 7800), (10_000, 10_000), (100_000, 100_000), (1, 59_000_000)]
)
def test_decompression_bomb_is_refused_from_its_header(size: tuple[int, int]) -> None:
    with pytest.raises(ImageResolutionError, match="60 megapixels"):
        decode_image(build_png_header(*size), 100)


@pytest.mark.parametrize(
    "data",
    [b"", b"<svg/>", encode_image(GRADIENT, "GIF"), encode_image(GRADIENT)[:-60]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_unsupported_data_is_refused(data: bytes) -> None:
    with pytest.raises(ImageInvalidError):
        decode_image(data, 100)


@pytest.mark.filterwarnings("ignore")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
@settings(derandomize=True, deadline=None, database=None, max_examples=60)
@given(changes=st.dictionaries(st.integers(0, 700), st.integers(0, 255), min_size=1, max_size=4))
def test_damaged_file_is_decoded_or_refused(image_format: str, changes: dict[int, int]) -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    data = bytearray(encode_image(GRADIENT, image_format, exif=exif.tobytes()))
    for index, value in changes.items():
        data[index % len(data)] = value

    try:
        outcome: str | int = decode_image(bytes(data), 100).mode
    except ApiError as error:
        outcome = error.status_code

    assert outcome in ("RGB", 422)


@pytest.mark.parametrize(("large_pixel_count", "is_exclusive"), [(48 * 32, False), (48, True)])
def test_only_large_images_are_decoded_one_at_a_time(
    monkeypatch: pytest.MonkeyPatch, large_pixel_count: int, is_exclusive: bool
) -> None:
    lock_states = []

    def record_lock_state(image: Image.Image) -> Image.Image:
        lock_states.append(images._large_image_lock.locked())
        return image

    monkeypatch.setattr(images, "LARGE_PIXEL_COUNT", large_pixel_count)
    monkeypatch.setattr(images, "_normalize_mode", record_lock_state)

    decode_image(encode_image(GRADIENT), 100)

    assert lock_states == [is_exclusive]
