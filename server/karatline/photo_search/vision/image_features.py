"""Everything that is stored about a catalogue image."""

from dataclasses import dataclass

import cv2
import numpy as np

from karatline.photo_search.vision.appearance import describe_appearance
from karatline.photo_search.vision.codebook import decode_descriptors, encode_descriptors
from karatline.photo_search.vision.foreground import crop_subject
from karatline.photo_search.vision.images import (
    GreyImage,
    RgbImage,
    convert_to_grey,
    resize_longer_side,
)
from karatline.photo_search.vision.local_features import LocalFeatures, extract_local_features

SUBJECT_SIZE = 320
THUMBNAIL_SIZE = 160
THUMBNAIL_QUALITY = 85
MAX_FEATURE_COUNT = 300
CODE_LENGTH = 18


@dataclass(frozen=True)
class ImageFeatures:
    appearance: bytes  # float16 vector
    codes: bytes  # CODE_LENGTH bytes per patch
    keypoints: bytes  # four float16 values per patch
    thumbnail: bytes  # greyscale JPEG of the subject

    def decode_local_features(self) -> LocalFeatures:
        keypoints = np.frombuffer(self.keypoints, "<f2").reshape(-1, 4).astype(np.float32)
        codes = np.frombuffer(self.codes, np.uint8).reshape(-1, CODE_LENGTH)
        return LocalFeatures(keypoints, decode_descriptors(codes))

    def decode_thumbnail(self) -> GreyImage:
        return np.asarray(
            cv2.imdecode(np.frombuffer(self.thumbnail, np.uint8), cv2.IMREAD_GRAYSCALE)
        )


def extract_image_features(image: RgbImage) -> ImageFeatures:
    subject = crop_subject(image, SUBJECT_SIZE)
    grey = convert_to_grey(subject.image)
    local_features = extract_local_features(grey, MAX_FEATURE_COUNT)
    thumbnail = resize_longer_side(grey, THUMBNAIL_SIZE)
    _, jpeg = cv2.imencode(".jpg", thumbnail, [cv2.IMWRITE_JPEG_QUALITY, THUMBNAIL_QUALITY])
    return ImageFeatures(
        appearance=describe_appearance(subject).astype("<f2").tobytes(),
        codes=encode_descriptors(local_features.descriptors).tobytes(),
        keypoints=local_features.keypoints.astype("<f2").tobytes(),
        thumbnail=jpeg.tobytes(),
    )
