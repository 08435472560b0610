"""Selects the training photos that the calibration network does not see, and reports its results on them."""

import zlib
from collections.abc import Collection, Iterator

from PIL import Image

from .calibration import Predictions
from .manifest import DAMAGE_TYPES, Photo

FOLD_COUNT = 3
# This source shows one damage in several photos that no duplicate group links, so holding part of it out would leak.
UNGROUPED_SOURCES = frozenset({"car_scratch_inspection"})


def split_holdout(photos: list[Photo], unseen_sources: Collection[str]) -> tuple[list[Photo], list[Photo]]:
    """Returns the photos to train on, and the holdout: a third of the duplicate groups and all of `unseen_sources`."""
    training_photos, holdout_photos = [], []
    for photo in photos:
        is_in_fold = zlib.crc32(photo.duplicate_group.encode()) % FOLD_COUNT == 0
        is_held_out = photo.source in unseen_sources or (is_in_fold and photo.source not in UNGROUPED_SOURCES)
        (holdout_photos if is_held_out else training_photos).append(photo)
    return training_photos, holdout_photos


def load_holdout_images(photos: list[Photo]) -> Iterator[Image.Image]:
    """Yields each photo. Every second undamaged car becomes a close-up, since no source has any of intact panels."""
    for index, photo in enumerate(photos):
        image = photo.load_image()
        if photo.is_undamaged and index % 2 == 0:
            width, height = image.size
            image = image.crop((0.3 * width, 0.35 * height, 0.7 * width, 0.75 * height))
        yield image


def format_holdout_report(predictions: Predictions, photos: list[Photo], unseen_sources: Collection[str]) -> str:
    outcomes: dict[str, list[bool]] = {}

    def record_outcome(measure: str, is_success: bool) -> None:
        outcomes.setdefault(measure, []).append(bool(is_success))

    for photo, vehicle_score, type_probabilities, confidence, severities in zip(photos, *predictions, strict=True):
        damage_type = DAMAGE_TYPES[type_probabilities.argmax()]
        if photo.damage_types:
            is_correct = damage_type in photo.damage_types
            record_outcome("Type correct", is_correct)
            record_outcome("Confident", confidence >= 0.5)
            record_outcome("Damaged cars accepted", vehicle_score >= 0)
            if confidence >= 0.5:
                record_outcome("Type correct when confident", is_correct)
            if photo.source in unseen_sources:
                record_outcome("Type correct on an unseen source", is_correct)
        if photo.primary_type == "dent":
            record_outcome("Dents called dents", damage_type == "dent")
        if photo.severity:
            record_outcome("Severity correct", severities.argmax() + 1 == photo.severity)
        if photo.is_undamaged:
            record_outcome("Undamaged cars not confident", confidence < 0.5)
        if not photo.is_vehicle:
            record_outcome("Non-vehicles refused", vehicle_score < 0)
    return "\n".join(
        f"{measure}: {sum(values) / len(values):.1%} ({sum(values)}/{len(values)})"
        for measure, values in sorted(outcomes.items())
    )
