from collections.abc import Callable

import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFilter, ImageOps

from karatline.photo_search.schemas import MIN_SCORE
from karatline.photo_search.vision.foreground import crop_subject
from karatline.photo_search.vision.image_features import ImageFeatures, extract_image_features
from karatline.photo_search.vision.images import convert_to_grey
from karatline.photo_search.vision.index import ImageIndex
from karatline.photo_search.vision.local_features import extract_local_features, mirror_features
from karatline.photo_search.vision.ranking import PhotoRanking
from tests.photo_search.support import (
    convert_to_array,
    draw_photo_of_print,
    draw_screenshot,
    draw_unrelated_scene,
    open_sample_image,
    place_on_velvet,
)

DESIGN_NUMBERS = ("R-101", "R-102", "R-104", "R-106", "B-201", "B-203", "E-301", "P-401", "N-501")

DISTORTIONS: dict[str, Callable[[Image.Image], Image.Image]] = {
    "small": lambda image: image.resize((180, 180)),
    "cropped": lambda image: image.crop((200, 120, 480, 380)),
    "rotated": lambda image: image.rotate(130, Image.Resampling.BICUBIC, expand=True),
    "mirrored": ImageOps.mirror,
    "dark_screenshot": lambda image: draw_screenshot(image, "#101820", "white"),
    "light_screenshot": lambda image: draw_screenshot(image, "white", "black"),
    "rephotographed": draw_photo_of_print,
    "on_velvet": place_on_velvet,
}


@pytest.fixture(scope="module")
def catalogue() -> dict[str, ImageFeatures]:
    return {
        design_no: extract_image_features(convert_to_array(open_sample_image(design_no)))
        for design_no in DESIGN_NUMBERS
    }


def find_matches(photo: Image.Image, catalogue: dict[str, ImageFeatures]) -> list[str]:
    index = ImageIndex()
    index.add_images([(key, image.appearance, image.codes) for key, image in catalogue.items()])
    ranking = PhotoRanking(convert_to_array(photo), index, searchable_ids=catalogue)
    while image_ids := ranking.open_next_view():
        ranking.verify_shortlist({image_id: catalogue[image_id] for image_id in image_ids})
    return [image_id for image_id, score in ranking.list_scores() if score >= MIN_SCORE]


@pytest.mark.parametrize("distortion", DISTORTIONS)
def test_distorted_copy_ranks_its_design_first(
    distortion: str, catalogue: dict[str, ImageFeatures]
) -> None:
    photo = DISTORTIONS[distortion](open_sample_image("R-106"))

    assert find_matches(photo, catalogue)[0] == "R-106"


@pytest.mark.parametrize("design_no", ["R-106", "B-201", "P-401"])
def test_photo_from_another_angle_ranks_its_design_first(
    design_no: str, catalogue: dict[str, ImageFeatures]
) -> None:
    assert find_matches(open_sample_image(design_no, image_number=2), catalogue)[0] == design_no


def test_unrelated_scene_matches_nothing(catalogue: dict[str, ImageFeatures]) -> None:
    assert find_matches(draw_unrelated_scene(), catalogue) == []


@pytest.mark.parametrize("colour", ["#c9a45c", "#222222"], ids=["gold", "black"])
def test_dull_object_matches_nothing(colour: str, catalogue: dict[str, ImageFeatures]) -> None:
    photo = Image.new("RGB", (600, 600), "white")
    draw = ImageDraw.Draw(photo)
    draw.ellipse((220, 120, 380, 320), outline=colour, width=14)
    draw.rounded_rectangle((130, 230, 470, 480), radius=30, fill=colour)

    assert find_matches(photo, catalogue) == []


@pytest.mark.parametrize("size", [(1, 1), (1024, 1), (3, 900), (300, 300)])
@pytest.mark.parametrize("colour", ["white", "black"])
def test_blank_photo_matches_nothing(
    size: tuple[int, int], colour: str, catalogue: dict[str, ImageFeatures]
) -> None:
    assert find_matches(Image.new("RGB", size, colour), catalogue) == []


def test_blank_catalogue_image_does_not_disturb_a_search(
    catalogue: dict[str, ImageFeatures],
) -> None:
    blank = extract_image_features(convert_to_array(Image.new("RGB", (60, 40), "gold")))

    matches = find_matches(
        open_sample_image("R-106"), {"blank": blank, "R-106": catalogue["R-106"]}
    )

    assert matches == ["R-106"]


@pytest.mark.parametrize("backdrop_colour", ["white", "#101018", "#7a4a24"])
def test_subject_is_the_piece_without_its_shadow(backdrop_colour: str) -> None:
    shadow = Image.new("L", (600, 400))
    ImageDraw.Draw(shadow).ellipse((300, 200, 520, 330), fill=70)
    photo = Image.new("RGB", shadow.size, backdrop_colour)
    photo.paste("black", mask=shadow.filter(ImageFilter.GaussianBlur(14)))
    ImageDraw.Draw(photo).ellipse((200, 100, 380, 280), outline="#e0b84c", width=18)

    subject = crop_subject(convert_to_array(photo), length=200)

    assert subject.has_plain_backdrop
    assert subject.image.shape[:2] == pytest.approx((200, 200), abs=3)
    assert subject.image[subject.mask].mean(axis=0) == pytest.approx([0xE0, 0xB8, 0x4C], abs=20)


def test_mirrored_features_equal_those_of_the_flipped_image() -> None:
    grey = convert_to_grey(convert_to_array(open_sample_image("R-106").resize((257, 257))))
    expected = extract_local_features(grey[:, ::-1], max_count=50)

    mirrored = mirror_features(extract_local_features(grey, max_count=50), image_width=257)

    nearest = (mirrored.descriptors @ expected.descriptors.T).argmax(axis=1)
    assert np.median(np.abs(mirrored.keypoints - expected.keypoints[nearest])) < 0.1
