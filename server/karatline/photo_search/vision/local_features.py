"""Describe small patches of an image (SIFT), so that a part can be recognised at any angle."""

from dataclasses import dataclass

import cv2
import numpy as np

from karatline.photo_search.vision.images import Array, GreyImage

DESCRIPTOR_LENGTH = 128
# Far below OpenCV's defaults: polished metal on white has little contrast and long edges.
CONTRAST_THRESHOLD = 0.008
EDGE_THRESHOLD = 20


@dataclass(frozen=True)
class LocalFeatures:
    """One row per patch."""

    keypoints: Array  # x, y and diameter in pixels, and angle in degrees
    descriptors: Array  # unit vectors; similar patches have nearby descriptors


def extract_local_features(image: GreyImage, max_count: int) -> LocalFeatures:
    """Return the `max_count` most distinct patches of `image`."""
    sift = cv2.SIFT.create(
        contrastThreshold=CONTRAST_THRESHOLD,
        edgeThreshold=EDGE_THRESHOLD,
        enable_precise_upscale=True,
    )
    # Large patches are preferred because they survive blur and compression.
    keypoints = sorted(sift.detect(image), key=lambda point: -point.response * point.size)
    keypoints = keypoints[:max_count]
    if not keypoints:
        return LocalFeatures(
            np.empty((0, 4), np.float32), np.empty((0, DESCRIPTOR_LENGTH), np.float32)
        )
    described_keypoints, histograms = sift.compute(image, keypoints)
    # RootSIFT: the square root keeps one strong highlight from dominating a descriptor.
    descriptors = np.sqrt(histograms / (histograms.sum(axis=1, keepdims=True) + 1e-6))
    rows = [(*point.pt, point.size, point.angle) for point in described_keypoints]
    return LocalFeatures(np.array(rows, dtype=np.float32), descriptors.astype(np.float32))


def mirror_features(features: LocalFeatures, image_width: int) -> LocalFeatures:
    """Return the features that the image would have if it were flipped left to right."""
    x, y, diameter, angle = features.keypoints.T
    keypoints = np.stack([image_width - 1 - x, y, diameter, (180 - angle) % 360], axis=1)
    # A descriptor is a 4 x 4 grid of 8 gradient directions; a flip reverses rows and directions.
    grids = features.descriptors.reshape(-1, 4, 4, 8)[:, ::-1, :, -np.arange(8)]
    return LocalFeatures(keypoints, np.ascontiguousarray(grids.reshape(-1, DESCRIPTOR_LENGTH)))
