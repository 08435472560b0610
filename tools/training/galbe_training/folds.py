"""Splits the training photos for cross-validation."""

import zlib
from collections.abc import Iterator, Sequence
from typing import NamedTuple

from PIL import Image

from .manifest import Photo

FOLD_COUNT = 3
# This source shows one damage in several photos that no duplicate group links, so holding part of it out would leak.
UNGROUPED_SOURCES = frozenset({"car_scratch_inspection"})


class Fold(NamedTuple):
    training_photos: list[Photo]
    holdout_photos: list[Photo]


def split_folds(photos: list[Photo], unseen_sources: Sequence[str]) -> list[Fold]:
    """Each fold holds out its share of the duplicate groups, and its share of `unseen_sources` entirely."""
    folds = [Fold([], []) for _ in range(FOLD_COUNT)]
    for photo in photos:
        holdout_index = get_holdout_index(photo, unseen_sources)
        for index, fold in enumerate(folds):
            (fold.holdout_photos if index == holdout_index else fold.training_photos).append(photo)
    return folds


def get_holdout_index(photo: Photo, unseen_sources: Sequence[str]) -> int | None:
    """Returns the index of the fold that holds `photo` out, or None if every fold trains on it."""
    if photo.source in unseen_sources:
        return unseen_sources.index(photo.source) % FOLD_COUNT
    if photo.source in UNGROUPED_SOURCES:
        return None
    return zlib.crc32(photo.duplicate_group.encode()) % FOLD_COUNT


def load_holdout_images(photos: list[Photo]) -> Iterator[Image.Image]:
    """Yields each photo. Every second undamaged car becomes a close-up, since no source has any of intact panels."""
    for index, photo in enumerate(photos):
        image = photo.load_image()
        if photo.is_undamaged and index % 2 == 0:
            width, height = image.size
            image = image.crop((0.3 * width, 0.35 * height, 0.7 * width, 0.75 * height))
        yield image
