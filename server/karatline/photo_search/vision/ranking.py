"""Combine appearance, votes and alignment into one score per image.

An image's evidence is votes + alignment - appearance distance - the view's penalty. Its score
follows from its best evidence in any view.
"""

import math
from collections.abc import Container, Mapping

import numpy as np

from karatline.photo_search.vision.image_features import ImageFeatures
from karatline.photo_search.vision.images import Array, RgbImage
from karatline.photo_search.vision.index import ImageIndex
from karatline.photo_search.vision.verification import MIN_INLIER_COUNT, Alignment, align_view
from karatline.photo_search.vision.views import View, generate_views

# Every image gets fewer votes as the catalogue grows, so votes count relative to this rank's.
BASELINE_RANK = 10
RELIABLE_IMAGE_COUNT = 80
VOTE_WEIGHT = 0.8
CLUTTER_PENALTY = 0.22
DULLNESS_PENALTY = 0.25
TYPICAL_SPARKLE = 0.25
INLIER_WEIGHT = 0.15
SATURATED_INLIER_COUNT = 20
# Different designs of one shape correlate up to about this value.
CHANCE_CORRELATION = 0.6
CORRELATION_WEIGHT = 2.0
CERTAIN_CORRELATION = 0.85
CERTAIN_INLIER_COUNT = 20
SHORTLIST_LENGTH = 8
RANKED_IMAGE_COUNT = 160
# Evidence and the score that it earns. The second point is what unrelated photos rarely exceed.
SCORE_CURVE = ((-1.0, 0.0), (-0.39, 0.25), (0.25, 0.6), (1.7, 1.0))


class PhotoRanking:
    """One search: call `open_next_view` and `verify_shortlist` in turn until no view remains."""

    def __init__(self, photo: RgbImage, index: ImageIndex, searchable_ids: Container[str]) -> None:
        self._index = index
        self._views = generate_views(photo)
        self._is_searchable = np.array([image_id in searchable_ids for image_id in index.image_ids])
        self._view: View
        self._view_evidence: dict[str, float] = {}
        self._best_evidence: dict[str, float] = {}

    def open_next_view(self) -> list[str]:
        """Return the ids of the next view's most promising images; none if the search is over."""
        view = next(self._views, None)
        if view is None:
            return []
        votes = self._index.count_votes(view)
        evidence = (
            weigh_votes(votes) - self._index.measure_distances(view) - calculate_penalty(view)
        )
        # A crop or a screenshot has misleading colours, so images are also chosen by votes.
        shortlist = {
            *self._select_best(evidence, SHORTLIST_LENGTH),
            *self._select_best(votes, SHORTLIST_LENGTH),
        }
        positions = shortlist.union(self._select_best(evidence, RANKED_IMAGE_COUNT))
        image_ids = self._index.image_ids
        self._view = view
        self._view_evidence = {
            image_ids[position]: float(evidence[position]) for position in positions
        }
        return [image_ids[position] for position in shortlist]

    def verify_shortlist(self, shortlist: Mapping[str, ImageFeatures]) -> None:
        for image_id, features in shortlist.items():
            alignment = align_view(self._view, features)
            self._view_evidence[image_id] += weigh_alignment(alignment)
            if is_certain(alignment):
                self._views.close()
        for image_id, evidence in self._view_evidence.items():
            self._best_evidence[image_id] = max(
                evidence, self._best_evidence.get(image_id, evidence)
            )

    def list_scores(self) -> list[tuple[str, float]]:
        """Return image ids with scores from 0 to 1, best first."""
        ranked = sorted(self._best_evidence.items(), key=lambda item: -item[1])
        curve_evidence, curve_scores = zip(*SCORE_CURVE, strict=True)
        return [
            (image_id, float(np.interp(evidence, curve_evidence, curve_scores)))
            for image_id, evidence in ranked
        ]

    def _select_best(self, values: Array, count: int) -> list[int]:
        order = np.argsort(-values)
        positions: list[int] = order[self._is_searchable[order]][:count].tolist()
        return positions


def weigh_votes(votes: Array) -> Array:
    lead = votes - np.sort(votes)[::-1][min(BASELINE_RANK, len(votes) // 2)]
    # Every patch votes for something, so among few images a large lead can arise by chance.
    reliability = math.sqrt(min(1, len(votes) / RELIABLE_IMAGE_COUNT))
    # Levels off towards 1, which leaves the highest scores to images that also align.
    return np.asarray(np.tanh(VOTE_WEIGHT * reliability * lead))


def calculate_penalty(view: View) -> float:
    """Return the extra evidence that a view needs when it may not show jewellery at all."""
    dullness = max(0.0, 1 - view.sparkle / TYPICAL_SPARKLE)
    return DULLNESS_PENALTY * dullness + (0 if view.is_isolated else CLUTTER_PENALTY)


def weigh_alignment(alignment: Alignment) -> float:
    if not alignment.inlier_count:
        return 0.0
    inlier_ratio = min(alignment.inlier_count, SATURATED_INLIER_COUNT) / (MIN_INLIER_COUNT - 2)
    excess_correlation = max(0.0, alignment.correlation - CHANCE_CORRELATION)
    return INLIER_WEIGHT * math.log2(inlier_ratio) + CORRELATION_WEIGHT * excess_correlation


def is_certain(alignment: Alignment) -> bool:
    return (
        alignment.correlation >= CERTAIN_CORRELATION
        and alignment.inlier_count >= CERTAIN_INLIER_COUNT
    )
