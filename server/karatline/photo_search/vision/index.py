"""Compare a view with every catalogue image at once, in memory."""

from collections.abc import Sequence
from typing import Any

import numpy as np

from karatline.photo_search.vision.appearance import APPEARANCE_LENGTH
from karatline.photo_search.vision.codebook import create_empty_index
from karatline.photo_search.vision.image_features import CODE_LENGTH
from karatline.photo_search.vision.images import Array
from karatline.photo_search.vision.local_features import LocalFeatures
from karatline.photo_search.vision.views import View

PROBED_CELL_COUNT = 24
# Bounds the work per patch, so that search time stops growing with the catalogue.
MAX_COMPARISON_COUNT = 2500
NEIGHBOUR_COUNT = 32
# Added to patch counts, so that an image with few patches does not win on one chance vote.
PATCH_COUNT_PRIOR = 30


class ImageIndex:
    """Results have one value per image, in the order of `image_ids`. Not thread-safe."""

    def __init__(self) -> None:
        self.image_ids: list[str] = []
        self._patch_counts: list[int] = []
        self._patches = create_empty_index()
        self._patches.nprobe = PROBED_CELL_COUNT
        self._patches.max_codes = MAX_COMPARISON_COUNT
        self._appearances = np.empty((0, APPEARANCE_LENGTH), np.float32)

    def add_images(self, images: Sequence[Sequence[Any]]) -> None:
        """Add rows of an image's id and the `appearance` and `codes` of its ImageFeatures."""
        image_ids, appearances, codes = zip(*images, strict=True)
        patch_counts = [len(image_codes) // CODE_LENGTH for image_codes in codes]
        positions = np.repeat(np.arange(len(images)) + len(self.image_ids), patch_counts)
        code_rows = np.frombuffer(b"".join(codes), np.uint8).reshape(-1, CODE_LENGTH)
        self._patches.add_sa_codes(code_rows, positions)
        vectors = np.frombuffer(b"".join(appearances), "<f2").reshape(-1, APPEARANCE_LENGTH)
        self._appearances = np.concatenate([self._appearances, vectors])
        self._patch_counts += patch_counts
        self.image_ids += image_ids

    def measure_distances(self, view: View) -> Array:
        """Return the distances in appearance: 0 if equal, 1.41 if nothing is shared."""
        return np.asarray(np.sqrt(np.maximum(2 - 2 * (self._appearances @ view.appearance), 0)))

    def count_votes(self, view: View) -> Array:
        """Return how strongly the view's patches, plain or mirrored, point to each image."""
        votes = [self._count_votes(view.features), self._count_votes(view.mirrored_features)]
        return np.asarray(np.max(votes, axis=0))

    def _count_votes(self, features: LocalFeatures) -> Array:
        image_count = len(self.image_ids)
        distances, positions = self._patches.search(features.descriptors, NEIGHBOUR_COUNT)
        is_found = positions >= 0
        # A vote is a neighbour's lead over the farthest one, so a patch that occurs in every
        # design (a plain shank, a round stone) counts for little.
        farthest = np.where(is_found, distances, 0).max(axis=1, keepdims=True)
        leads = (farthest - distances)[is_found]
        patch_rows, positions = np.nonzero(is_found)[0], positions[is_found]
        # A patch votes for an image once, through its nearest neighbour there.
        _, nearest = np.unique(patch_rows * image_count + positions, return_index=True)
        votes = np.bincount(positions[nearest], leads[nearest], minlength=image_count)
        image_sizes = np.array(self._patch_counts) + PATCH_COUNT_PRIOR
        view_size = len(features.descriptors) + PATCH_COUNT_PRIOR
        return np.asarray(np.sqrt(100 * votes / np.sqrt(image_sizes * view_size)))
