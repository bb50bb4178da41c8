"""Find a product picture inside a screenshot, or inside a photo of a page or a screen."""

from dataclasses import dataclass
from itertools import combinations

import cv2
import numpy as np

from karatline.photo_search.vision.images import (
    Array,
    Mask,
    RgbImage,
    apply_morphology,
    blur_image,
    find_bounds,
    resize_longer_side,
    resize_mask,
)

# Lengths are in pixels of the image scaled to DETECTION_SIZE.
DETECTION_SIZE = 512
MAX_STROKE_WIDTH = 9
MAX_TEXT_HEIGHT = 30
MAX_PAGE_GRADIENT = 0.02
MIN_INK_CONTRAST = 0.07
MIN_PAGE_AREA_RATIO = 0.02
MIN_PAGE_LEVEL = 100
MAX_PAGE_COUNT = 4
NOTCH_RIM_RATIO = 0.4
RIM_OBJECT_WEIGHT = 0.2
MIN_PART_RATIO = 0.3
CROP_MARGIN_RATIO = 0.12


@dataclass(frozen=True)
class Picture:
    piece: Mask
    outline: Mask
    page_colour: Array
    # High for a detailed piece on a bright, otherwise empty page; 0 without a piece.
    prominence: float


def crop_embedded_picture(image: RgbImage) -> RgbImage | None:
    """Return the most prominent object on a light page, with the page's colour made white."""
    small_image = resize_longer_side(image, DETECTION_SIZE)
    # Gold differs most from white in its darkest channel. On a logarithmic scale the
    # thresholds hold at any exposure.
    brightness = np.log(blur_image(small_image.min(axis=2), 0.8) + 20)
    kernel = np.ones((MAX_STROKE_WIDTH, MAX_STROKE_WIDTH), np.uint8)
    without_strokes = cv2.morphologyEx(brightness, cv2.MORPH_CLOSE, kernel)
    ink = without_strokes - brightness > MIN_INK_CONTRAST

    pages = [
        page
        for page in find_pages(without_strokes)
        if np.median(small_image[page]) >= MIN_PAGE_LEVEL
    ]
    # A chain that runs from edge to edge splits its page in two, and neither half encloses it.
    joined_pages = [first | second for first, second in combinations(pages, 2)]
    for candidate_pages in (pages, joined_pages):
        pictures = [locate_picture(small_image, page, ink) for page in candidate_pages]
        best = max(pictures, key=lambda picture: picture.prominence, default=None)
        if best and best.prominence > 0:
            return cut_out_piece(image, best)
    return None


def locate_picture(image: RgbImage, page: Mask, ink: Mask) -> Picture:
    outline = fill_convex_outline(page)
    piece = select_piece(outline & (ink | ~page), outline)
    page_colour = np.maximum(np.median(image[page], axis=0), 1)
    page_coverage = page.sum() / max(outline.sum(), page.sum())
    prominence = np.sqrt((piece & ink).sum()) * (page_colour.mean() * page_coverage) ** 2
    return Picture(piece, outline, page_colour, prominence)


def find_pages(brightness: Array) -> list[Mask]:
    """Return the largest connected areas in which `brightness` changes slowly."""
    is_smooth = np.hypot(*np.gradient(brightness)) < MAX_PAGE_GRADIENT
    is_smooth = apply_morphology(is_smooth, cv2.MORPH_OPEN, 3)
    count, labels = cv2.connectedComponents(is_smooth.astype(np.uint8), connectivity=4)
    areas = np.bincount(labels[is_smooth], minlength=count)
    min_area = MIN_PAGE_AREA_RATIO * brightness.size
    largest_labels = np.argsort(-areas)[:MAX_PAGE_COUNT]
    return [labels == label for label in largest_labels if areas[label] > min_area]


def fill_convex_outline(page: Mask) -> Mask:
    outline = np.zeros(page.shape, dtype=np.uint8)
    cv2.fillConvexPoly(outline, cv2.convexHull(cv2.findNonZero(page.astype(np.uint8))), 1)
    return apply_morphology(outline > 0, cv2.MORPH_ERODE, 5)


def select_piece(objects: Mask, outline: Mask) -> Mask:
    """Keep the tallest objects that are neither text nor a notch in the page's outline."""
    joined = apply_morphology(objects, cv2.MORPH_CLOSE, 3).astype(np.uint8)
    count, labels, statistics, _ = cv2.connectedComponentsWithStats(joined)
    widths, heights = statistics[:, cv2.CC_STAT_WIDTH], statistics[:, cv2.CC_STAT_HEIGHT]
    rim = outline & ~apply_morphology(outline, cv2.MORPH_ERODE, 3)
    rim_lengths = np.bincount(labels[rim], minlength=count)
    is_notch = rim_lengths > NOTCH_RIM_RATIO * (widths + heights)
    # Height, not area: a fine necklace covers fewer pixels than a button or a text field.
    sizes = heights**2 * np.where(rim_lengths > 0, RIM_OBJECT_WEIGHT, 1)
    sizes[is_notch | (heights <= MAX_TEXT_HEIGHT)] = 0
    sizes[0] = 0
    return np.asarray((sizes > MIN_PART_RATIO * sizes.max())[labels])


def cut_out_piece(image: RgbImage, picture: Picture) -> RgbImage:
    bounds = find_bounds(resize_mask(picture.piece, image), CROP_MARGIN_RATIO)
    crop = np.clip(image[bounds] * (255 / picture.page_colour), 0, 255).astype(np.uint8)
    crop[~resize_mask(picture.outline, image)[bounds]] = 255
    return np.asarray(crop)
