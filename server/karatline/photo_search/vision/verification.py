"""Check whether a view and a catalogue image show the same thing in the same arrangement."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from karatline.photo_search.vision.image_features import SUBJECT_SIZE, THUMBNAIL_SIZE, ImageFeatures
from karatline.photo_search.vision.images import Array, GreyImage, blur_image
from karatline.photo_search.vision.local_features import LocalFeatures
from karatline.photo_search.vision.views import View

MAX_PAIR_COUNT = 120
ANGLE_TOLERANCE_RADIANS = math.radians(25)
ZOOM_TOLERANCE_OCTAVES = 0.6
POSITION_TOLERANCE_PIXELS = 5.0
RANSAC_ITERATIONS = 300
# Unrelated photos reach 6 by chance.
MIN_INLIER_COUNT = 7
MAX_STRETCH = 1.8
MIN_OVERLAP_PIXELS = 600


@dataclass(frozen=True)
class Alignment:
    """How well one movement of the view lays it over the catalogue image."""

    inlier_count: int  # pairs of similar patches that coincide
    correlation: float  # of the overlaid pixels; 1 for the same picture


NO_ALIGNMENT = Alignment(inlier_count=0, correlation=0.0)


def align_view(view: View, candidate: ImageFeatures) -> Alignment:
    candidate_features = candidate.decode_local_features()
    best = NO_ALIGNMENT
    for grey, features in (
        (view.grey, view.features),
        (view.grey[:, ::-1], view.mirrored_features),
    ):
        transform, inlier_count = estimate_transform(*pair_patches(features, candidate_features))
        if transform is not None and inlier_count > best.inlier_count:
            correlation = correlate_overlay(grey, candidate.decode_thumbnail(), transform)
            best = Alignment(inlier_count, correlation)
    return best


def pair_patches(query: LocalFeatures, candidate: LocalFeatures) -> tuple[Array, Array]:
    """Return the positions, in each image, of similar patches that turn and zoom alike."""
    if not len(query.keypoints) or not len(candidate.keypoints):
        return np.empty((0, 2)), np.empty((0, 2))
    similarities = query.descriptors @ candidate.descriptors.T
    nearest = similarities.argmax(axis=1)
    query_rows = np.argsort(-similarities[np.arange(len(nearest)), nearest])
    # One pair per catalogue patch: otherwise a row of equal stones pairs with a single stone.
    _, first_uses = np.unique(nearest[query_rows], return_index=True)
    query_rows = query_rows[np.sort(first_uses)][:MAX_PAIR_COUNT]
    source, target = query.keypoints[query_rows], candidate.keypoints[nearest[query_rows]]

    rotation = np.radians(target[:, 3] - source[:, 3])
    zoom = np.log2(target[:, 2] / source[:, 2])
    turns_alike = np.cos(rotation[:, None] - rotation) > math.cos(ANGLE_TOLERANCE_RADIANS)
    agreement = turns_alike & (np.abs(zoom[:, None] - zoom) < ZOOM_TOLERANCE_OCTAVES)
    largest_group = agreement[agreement.sum(axis=1).argmax()]
    return source[largest_group, :2], target[largest_group, :2]


def estimate_transform(source: Array, target: Array) -> tuple[Array | None, int]:
    """Return the affine map that takes most `source` points to their `target`, and their count."""
    if len(source) < MIN_INLIER_COUNT:
        return None, 0
    transform, inliers = cv2.estimateAffine2D(
        source, target, ransacReprojThreshold=POSITION_TOLERANCE_PIXELS, maxIters=RANSAC_ITERATIONS
    )
    if transform is None or inliers.sum() < MIN_INLIER_COUNT or not np.isfinite(transform).all():
        return None, 0
    # SIFT repeats a point once per dominant angle; the repeats are not independent evidence.
    inlier_count = len(np.unique(target[inliers.ravel() > 0].round(), axis=0))
    longest_axis, shortest_axis = np.linalg.svd(transform[:, :2], compute_uv=False)
    if inlier_count < MIN_INLIER_COUNT or longest_axis >= MAX_STRETCH * shortest_axis:
        return None, 0
    return transform, inlier_count


def correlate_overlay(grey: GreyImage, thumbnail: GreyImage, transform: Array) -> float:
    """Lay `grey` over `thumbnail` and return the correlation of their details."""
    transform = transform * (THUMBNAIL_SIZE / SUBJECT_SIZE)
    size = thumbnail.shape[::-1]
    overlap = cv2.warpAffine(np.ones_like(grey), transform, size) > 0
    if overlap.sum() < MIN_OVERLAP_PIXELS:
        return 0.0
    zoom = np.sqrt(abs(np.linalg.det(transform[:, :2])))
    antialiased = blur_image(grey, 0.4 / zoom)
    overlay = cv2.warpAffine(antialiased, transform, size, borderMode=cv2.BORDER_REPLICATE)
    first, second = (extract_detail(image)[overlap] for image in (overlay, thumbnail))
    return float(first @ second / (np.linalg.norm(first) * np.linalg.norm(second) + 1e-6))


def extract_detail(image: Array) -> Array:
    """Remove noise and gradual shading, which differ between two copies of a picture."""
    return np.asarray(blur_image(image, 1) - blur_image(image, 4))
