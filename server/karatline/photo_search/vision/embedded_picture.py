"""Find a product picture inside a screenshot, or inside a photo of a page or a screen."""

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
MAX_PAGE_COUNT = 4
MIN_PART_RATIO = 0.3
CROP_MARGIN_RATIO = 0.08


def crop_embedded_picture(image: RgbImage) -> RgbImage | None:
    """Return the most prominent object on a light page, with the page's colour made white."""
    small_image = resize_longer_side(image, DETECTION_SIZE)
    # Gold differs most from white in its darkest channel. On a logarithmic scale the
    # thresholds hold at any exposure.
    brightness = np.log(blur_image(small_image.min(axis=2), 0.8) + 20)
    kernel = np.ones((MAX_STROKE_WIDTH, MAX_STROKE_WIDTH), np.uint8)
    without_strokes = cv2.morphologyEx(brightness, cv2.MORPH_CLOSE, kernel)
    ink = without_strokes - brightness > MIN_INK_CONTRAST

    best_prominence, picture = 0.0, None
    for page in find_pages(without_strokes):
        outline = fill_convex_outline(page)
        piece = select_piece(outline & (ink | ~page), outline)
        page_colour = np.maximum(np.median(small_image[page], axis=0), 1)
        prominence = np.sqrt((piece & ink).sum()) * page_colour.mean() ** 2
        if prominence > best_prominence:
            best_prominence, picture = prominence, (piece, outline, page_colour)
    return cut_out_piece(image, *picture) if picture else None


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
    """Keep the largest objects that are neither text nor a notch in the page's outline."""
    joined = apply_morphology(objects, cv2.MORPH_CLOSE, 3).astype(np.uint8)
    count, labels, statistics, _ = cv2.connectedComponentsWithStats(joined)
    widths, heights = statistics[:, cv2.CC_STAT_WIDTH], statistics[:, cv2.CC_STAT_HEIGHT]
    rim = outline & ~apply_morphology(outline, cv2.MORPH_ERODE, 3)
    is_notch = np.bincount(labels[rim], minlength=count) > 0.4 * (widths + heights)
    sizes = np.where(is_notch | (heights <= MAX_TEXT_HEIGHT), 0, statistics[:, cv2.CC_STAT_AREA])
    sizes[0] = 0
    return np.asarray((sizes > MIN_PART_RATIO * sizes.max())[labels])


def cut_out_piece(image: RgbImage, piece: Mask, outline: Mask, page_colour: Array) -> RgbImage:
    bounds = find_bounds(resize_mask(piece, image), CROP_MARGIN_RATIO)
    crop = np.clip(image[bounds] * (255 / page_colour), 0, 255).astype(np.uint8)
    crop[~resize_mask(outline, image)[bounds]] = 255
    return np.asarray(crop)
