"""Summarise a piece's colours and texture in one vector that ignores its position and angle."""

import cv2
import numpy as np

from karatline.photo_search.vision.foreground import Subject, whiten_backdrop
from karatline.photo_search.vision.images import Array, blur_image, convert_to_grey

COLOUR_BINS = (16, 16)
TEXTURE_BINS = (6, 6, 4)
APPEARANCE_LENGTH = int(np.prod(COLOUR_BINS) + np.prod(TEXTURE_BINS))
COLOUR_SHARE = 0.7
BIN_SMOOTHING = 0.55
MAX_GLINT_WIDTH = 7
MIN_GLINT_CONTRAST = 20
MIN_GLINT_LEVEL = 170


def describe_appearance(subject: Subject) -> Array:
    """Return a unit vector; pieces of the same materials and finish have nearby vectors."""
    parts = [COLOUR_SHARE * measure_colour(subject), (1 - COLOUR_SHARE) * measure_texture(subject)]
    # The square root keeps a small coloured stone from vanishing beside a lot of gold.
    return np.sqrt(np.concatenate(parts)).astype(np.float32)


def measure_colour(subject: Subject) -> Array:
    """Count pixels by their red and blue relative to green, which exposure does not change."""
    red, green, blue = np.log(subject.image[subject.mask].astype(np.float32) + 12).T
    return build_histogram([red - green, blue - green], COLOUR_BINS, [(-0.6, 1.0), (-1.1, 0.7)])


def measure_texture(subject: Subject) -> Array:
    """Count pixels by how parallel and how strong the edges around them are, and by saturation."""
    dy, dx = np.gradient(blur_image(convert_to_grey(whiten_backdrop(subject)), 1))
    xx, yy, xy = (blur_image(product, 3)[subject.mask] for product in (dx * dx, dy * dy, dx * dy))
    parallelism = np.hypot(xx - yy, 2 * xy) / (xx + yy + 0.01)
    strength = np.log1p(np.sqrt(xx + yy))
    _, a, b = cv2.cvtColor(subject.image, cv2.COLOR_RGB2Lab)[subject.mask].T - 128.0
    ranges = [(0, 1), (0.5, 3.5), (0, 48)]
    return build_histogram([parallelism, strength, np.hypot(a, b)], TEXTURE_BINS, ranges)


def measure_sparkle(subject: Subject) -> float:
    """Return the share of pixels that are small, bright glints: high for metal and stones."""
    kernel = np.ones((MAX_GLINT_WIDTH, MAX_GLINT_WIDTH), np.uint8)
    contrast = cv2.morphologyEx(convert_to_grey(subject.image), cv2.MORPH_TOPHAT, kernel)
    is_glint = (contrast > MIN_GLINT_CONTRAST) & (subject.image.max(axis=2) > MIN_GLINT_LEVEL)
    return float((is_glint & subject.mask).sum() / max(subject.mask.sum(), 1))


def build_histogram(
    columns: list[Array], bins: tuple[int, ...], ranges: list[tuple[float, float]]
) -> Array:
    """Return a flat histogram that sums to 1, smoothed so that a small shift changes little."""
    clipped = [np.clip(column, *limits) for column, limits in zip(columns, ranges, strict=True)]
    histogram, _ = np.histogramdd(np.array(clipped, dtype=np.float64).T, bins, ranges)
    for bin_count in bins:
        offsets = np.subtract.outer(np.arange(bin_count), np.arange(bin_count))
        kernel = np.exp(-0.5 * (offsets / BIN_SMOOTHING) ** 2)
        # Each product consumes the first axis and appends it again as the last.
        histogram = np.tensordot(histogram, kernel / kernel.sum(axis=1, keepdims=True), (0, 0))
    return np.asarray(histogram.ravel() / max(histogram.sum(), 1))
