"""Compress a 512-byte patch descriptor into an 18-byte code, and back.

A code names one of 65,536 cells of descriptor space and the position inside that cell. The cells
are fitted to random drawn shapes, not to a catalogue, so they never change as a catalogue grows.
"""

from functools import cache
from pathlib import Path
from typing import cast

import cv2
import faiss
import numpy as np

from karatline.photo_search.vision.images import Array, GreyImage, blur_image
from karatline.photo_search.vision.local_features import DESCRIPTOR_LENGTH, extract_local_features

CODEBOOK_PATH = Path(__file__).with_name("codebook.faiss")
INDEX_LAYOUT = "IMI2x8,PQ16np"
TRAINING_IMAGE_COUNT = 250
TRAINING_IMAGE_SIZE = 320
SHAPES_PER_IMAGE = 120


def create_empty_index() -> faiss.IndexIVFPQ:
    return cast(faiss.IndexIVFPQ, faiss.read_index(str(CODEBOOK_PATH)))


@cache
def load_codec() -> faiss.IndexIVFPQ:
    return create_empty_index()


def encode_descriptors(descriptors: Array) -> Array:
    return np.asarray(load_codec().sa_encode(descriptors))


def decode_descriptors(codes: Array) -> Array:
    descriptors = load_codec().sa_decode(codes)
    return np.asarray(descriptors / np.linalg.norm(descriptors, axis=1, keepdims=True))


def train_codebook() -> None:
    """Write CODEBOOK_PATH. Stored features must be rebuilt afterwards."""
    random = np.random.default_rng(seed=0)
    images = (draw_random_shapes(random) for _ in range(TRAINING_IMAGE_COUNT))
    descriptors = [extract_local_features(image, max_count=300).descriptors for image in images]
    index = faiss.index_factory(DESCRIPTOR_LENGTH, INDEX_LAYOUT)
    index.train(np.concatenate(descriptors))
    faiss.write_index(index, str(CODEBOOK_PATH))


def draw_random_shapes(random: np.random.Generator) -> GreyImage:
    image = np.full((TRAINING_IMAGE_SIZE, TRAINING_IMAGE_SIZE), 255, dtype=np.uint8)
    for _ in range(random.integers(10, SHAPES_PER_IMAGE)):
        centre = random.integers(30, TRAINING_IMAGE_SIZE - 30, size=2).tolist()
        axes = np.exp(random.uniform(0.7, 4.2, size=2)).astype(int).tolist()
        angle, arc = random.uniform(0, 360), random.uniform(120, 480)
        shade, thickness = int(random.integers(40, 256)), int(random.choice([-1, 1, 2, 4, 8]))
        cv2.ellipse(image, centre, axes, angle, 0, arc, [shade], thickness, cv2.LINE_AA)
    return blur_image(image, random.uniform(0.5, 1.5)).astype(np.uint8)


if __name__ == "__main__":
    train_codebook()
