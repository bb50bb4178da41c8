"""Array types and small image operations that the stages share."""

from typing import Any, TypeAlias

import cv2
import numpy as np
from numpy.typing import NDArray

from karatline.media.images import decode_image

# OpenCV's stubs return arrays of an unspecified element type, so the aliases name the layout.
RgbImage: TypeAlias = NDArray[Any]  # (height, width, 3), uint8
GreyImage: TypeAlias = NDArray[Any]  # (height, width), uint8
Mask: TypeAlias = NDArray[Any]  # (height, width), bool
Array: TypeAlias = NDArray[Any]

PHOTO_SIZE = 1024
MIN_SIDE = 8


def decode_photo(data: bytes) -> RgbImage:
    return np.asarray(decode_image(data, PHOTO_SIZE))


def resize_longer_side(image: Array, length: int) -> Array:
    """Scale `image` so that its longer side is `length` pixels."""
    height, width = image.shape[:2]
    scale = length / max(height, width)
    size = (max(MIN_SIDE, round(width * scale)), max(MIN_SIDE, round(height * scale)))
    return cv2.resize(image, size, interpolation=cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC)


def resize_mask(mask: Mask, reference: Array) -> Mask:
    """Scale `mask` to the height and width of `reference`."""
    size = (reference.shape[1], reference.shape[0])
    return cv2.resize(mask.astype(np.float32), size, interpolation=cv2.INTER_LINEAR) > 0.5


def convert_to_grey(image: RgbImage) -> GreyImage:
    return cv2.cvtColor(image, cv2.COLOR_RGB2GRAY)


def blur_image(image: Array, sigma: float) -> Array:
    return cv2.GaussianBlur(image.astype(np.float32), (0, 0), sigma)


def apply_morphology(mask: Mask, operation: int, diameter: int) -> Mask:
    """Apply a `cv2.MORPH_*` operation with a disc of `diameter` pixels."""
    disc = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (diameter, diameter))
    return cv2.morphologyEx(mask.astype(np.uint8), operation, disc) > 0


def find_bounds(mask: Mask, margin_ratio: float) -> tuple[slice, slice]:
    """Return the rows and columns of the bounding box of `mask`, widened by `margin_ratio`."""
    # A thin mask can vanish when it is scaled down to a very small image.
    if not mask.any():
        return slice(None), slice(None)
    left, top, width, height = cv2.boundingRect(mask.astype(np.uint8))
    margin = round(margin_ratio * max(width, height))
    return (
        slice(max(0, top - margin), top + height + margin),
        slice(max(0, left - margin), left + width + margin),
    )
