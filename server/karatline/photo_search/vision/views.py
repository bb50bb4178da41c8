"""Turn a buyer's photo into views: guesses at which part of it shows the piece."""

from collections.abc import Generator
from dataclasses import dataclass

import numpy as np

from karatline.photo_search.vision.appearance import describe_appearance, measure_sparkle
from karatline.photo_search.vision.embedded_picture import crop_embedded_picture
from karatline.photo_search.vision.foreground import (
    Subject,
    crop_subject,
    select_whole_image,
    whiten_backdrop,
)
from karatline.photo_search.vision.image_features import SUBJECT_SIZE
from karatline.photo_search.vision.images import Array, GreyImage, RgbImage, convert_to_grey
from karatline.photo_search.vision.local_features import (
    LocalFeatures,
    extract_local_features,
    mirror_features,
)

MAX_FEATURE_COUNT = 500
WHOLE_PHOTO_SIZE = 400
LIGHT_BACKDROP_LEVEL = 200


@dataclass(frozen=True)
class View:
    grey: GreyImage
    features: LocalFeatures
    mirrored_features: LocalFeatures
    appearance: Array
    sparkle: float
    # True for one object on a plain backdrop. Other views can resemble a design by chance.
    is_isolated: bool


def generate_views(photo: RgbImage) -> Generator[View]:
    """Yield the views one at a time, so that a search can stop at the first certain match."""
    subject = crop_subject(photo, SUBJECT_SIZE)
    if subject.has_plain_backdrop:
        yield create_view(subject, is_isolated=True)
    picture = None if is_product_shot(subject) else crop_embedded_picture(photo)
    if picture is not None:
        yield create_view(crop_subject(picture, SUBJECT_SIZE), is_isolated=False)
    yield create_view(select_whole_image(photo, WHOLE_PHOTO_SIZE), is_isolated=False)
    if not subject.has_plain_backdrop and not subject.mask.all():
        yield create_view(subject, is_isolated=False)


def is_product_shot(subject: Subject) -> bool:
    """Tell whether the photo is already what `crop_embedded_picture` would look for."""
    touches_edge = subject.mask[[0, -1]].any() or subject.mask[:, [0, -1]].any()
    return subject.has_plain_backdrop and not touches_edge and not has_dark_backdrop(subject)


def has_dark_backdrop(subject: Subject) -> bool:
    if not subject.has_plain_backdrop or subject.mask.all():
        return False
    return bool(np.median(subject.image[~subject.mask]) < LIGHT_BACKDROP_LEVEL)


def create_view(subject: Subject, *, is_isolated: bool) -> View:
    # Catalogue images are mostly on white, and a patch on an outline includes the backdrop.
    grey = convert_to_grey(
        whiten_backdrop(subject) if has_dark_backdrop(subject) else subject.image
    )
    features = extract_local_features(grey, MAX_FEATURE_COUNT)
    mirrored_features = mirror_features(features, image_width=grey.shape[1])
    appearance, sparkle = describe_appearance(subject), measure_sparkle(subject)
    return View(grey, features, mirrored_features, appearance, sparkle, is_isolated)
