"""Separate a piece from the plain backdrop that it lies on: paper, velvet, wood or a counter."""

from dataclasses import dataclass

import cv2
import numpy as np

from karatline.photo_search.vision.images import (
    Array,
    Mask,
    RgbImage,
    apply_morphology,
    blur_image,
    convert_to_grey,
    find_bounds,
    resize_longer_side,
    resize_mask,
)

SEGMENTATION_SIZE = 384
BORDER_RATIO = 0.06
SAMPLE_STEP = 4
BACKDROP_FIT_ROUNDS = 3
NOISE_SIGMA = 0.7
CROP_MARGIN_RATIO = 0.06
MIN_FOREGROUND_PIXELS = 60
MIN_COMPONENT_RATIO = 0.08
# A pixel is foreground when a cue exceeds its floor (in 8-bit levels) plus this multiple of
# the cue's median on the backdrop, so that wood grain needs more contrast than white paper.
NOISE_MULTIPLE = 4.0
TINT_FLOOR = 9.0
BRIGHTNESS_FLOOR = 14.0
DETAIL_FLOOR = 3.5
# A shadow keeps at least this share of the backdrop's brightness.
DEEPEST_SHADOW = 0.35
# On a darker backdrop, a black stone cannot be told from a shadow.
DARK_BACKDROP_LEVEL = 110
MAX_BACKDROP_ERROR = 26
MIN_PLAIN_RATIO = 0.8


@dataclass(frozen=True)
class Subject:
    """An image of a piece, and which of its pixels belong to the piece."""

    image: RgbImage
    mask: Mask
    # False when the rest of the image is a scene, in which case `mask` is only a guess.
    has_plain_backdrop: bool


def crop_subject(image: RgbImage, length: int) -> Subject:
    """Crop `image` to its foreground, if it has one, and scale the longer side to `length`."""
    pixels = resize_longer_side(image, SEGMENTATION_SIZE)
    backdrop = estimate_backdrop(pixels)
    mask = segment_foreground(pixels, backdrop)
    if mask.sum() < MIN_FOREGROUND_PIXELS:
        return select_whole_image(image, length)
    full_size_mask = resize_mask(mask, image)
    bounds = find_bounds(full_size_mask, CROP_MARGIN_RATIO)
    crop = resize_longer_side(image[bounds], length)
    crop_mask = resize_mask(full_size_mask[bounds], crop)
    return Subject(crop, crop_mask, is_backdrop_plain(pixels, backdrop, mask))


def select_whole_image(image: RgbImage, length: int) -> Subject:
    resized = resize_longer_side(image, length)
    return Subject(resized, np.ones(resized.shape[:2], dtype=bool), has_plain_backdrop=False)


def is_backdrop_plain(image: RgbImage, backdrop: Array, mask: Mask) -> bool:
    is_outside = ~apply_morphology(mask, cv2.MORPH_DILATE, 5)
    errors = measure_lengths(blur_image(image, NOISE_SIGMA) - backdrop)[is_outside]
    return bool((errors < MAX_BACKDROP_ERROR).sum() > MIN_PLAIN_RATIO * errors.size)


def whiten_backdrop(subject: Subject) -> RgbImage:
    """Place the piece on white, as in a catalogue image."""
    opacity = blur_image(subject.mask, 1.0)[..., None]
    return np.asarray(subject.image * opacity + 255 * (1 - opacity), dtype=np.uint8)


def segment_foreground(image: RgbImage, backdrop: Array) -> Mask:
    """Mark the pixels that are neither the backdrop nor a shadow on it."""
    pixels = blur_image(image, NOISE_SIGMA)
    border = create_border_mask(image)
    backdrop_level = measure_lengths(backdrop) + 1
    level = np.einsum("ijk,ijk->ij", pixels, backdrop) / backdrop_level
    # A shadow scales the backdrop's colour; `tint` is the part that no scaling explains.
    tint = measure_lengths(pixels - backdrop * (level / backdrop_level)[..., None])
    brightening = level - backdrop_level
    grey = convert_to_grey(image)
    detail = blur_image(np.abs(grey - blur_image(grey, 1.2)), 1.0)

    def exceeds_noise(cue: Array, floor: float) -> Mask:
        return np.asarray(cue > floor + NOISE_MULTIPLE * np.median(np.abs(cue[border])))

    # Detail finds diamonds on white, but spreads past an outline, so it is eroded again.
    has_detail = apply_morphology(exceeds_noise(detail, DETAIL_FLOOR), cv2.MORPH_CLOSE, 5)
    mask = (
        exceeds_noise(tint, TINT_FLOOR)
        | exceeds_noise(brightening, BRIGHTNESS_FLOOR)
        | ((level < DEEPEST_SHADOW * backdrop_level) & (backdrop_level > DARK_BACKDROP_LEVEL))
        | apply_morphology(has_detail, cv2.MORPH_ERODE, 5)
    )
    mask = remove_small_components(apply_morphology(mask, cv2.MORPH_CLOSE, 3))
    return trim_fringe(mask, contrast=measure_lengths(pixels - backdrop))


def measure_lengths(colours: Array) -> Array:
    """Return each pixel's length as a colour vector, several times faster than `linalg.norm`."""
    return np.asarray(np.sqrt(np.einsum("ijk,ijk->ij", colours, colours)))


def create_border_mask(image: Array) -> Mask:
    thickness = max(1, round(BORDER_RATIO * min(image.shape[:2])))
    border = np.ones(image.shape[:2], dtype=bool)
    border[thickness:-thickness, thickness:-thickness] = False
    return border


def estimate_backdrop(image: RgbImage) -> Array:
    """Predict the backdrop's colour at every pixel, as a quadratic surface for uneven light."""
    pixels, border = blur_image(image, NOISE_SIGMA), create_border_mask(image)
    height, width = border.shape
    y, x = np.meshgrid(np.linspace(-1, 1, height), np.linspace(-1, 1, width), indexing="ij")
    terms = np.stack([np.ones_like(x), x, y, x * y, x * x, y * y], axis=2, dtype=np.float32)
    sample = np.s_[::SAMPLE_STEP, ::SAMPLE_STEP]
    sample_terms, sample_pixels = terms[sample], pixels[sample]
    prediction = np.median(pixels[border], axis=0)
    # Each round fits the surface to the pixels that agree with the last about as well as the
    # border does, which leaves out the piece.
    for _ in range(BACKDROP_FIT_ROUNDS):
        error = measure_lengths(sample_pixels - prediction)
        is_backdrop = error <= 2 + 2.5 * np.median(error[border[sample]])
        coefficients = np.linalg.lstsq(sample_terms[is_backdrop], sample_pixels[is_backdrop])[0]
        prediction = sample_terms @ coefficients
    return np.asarray(np.clip(terms @ coefficients, 0, 255))


def remove_small_components(mask: Mask) -> Mask:
    """Drop dust, lettering and other parts that are small beside the largest one."""
    joined = apply_morphology(mask, cv2.MORPH_DILATE, 5)
    count, labels = cv2.connectedComponents(joined.astype(np.uint8))
    areas = np.bincount(labels[mask], minlength=count)
    return np.asarray(mask & (areas >= MIN_COMPONENT_RATIO * areas.max())[labels])


def trim_fringe(mask: Mask, contrast: Array) -> Mask:
    """Drop the outline's blurred pixels that are more backdrop than piece."""
    is_inner = apply_morphology(mask, cv2.MORPH_ERODE, 5)
    peak_contrast = cv2.dilate(contrast, np.ones((3, 3), np.uint8))
    return np.asarray(mask & (is_inner | (contrast > 0.5 * peak_contrast)))
