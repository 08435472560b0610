"""Chooses the window of a photo that a training view shows."""

import math
import random
from collections import Counter
from dataclasses import dataclass

from .manifest import Box, Photo

WHOLE_PHOTO_PROBABILITY = 0.4
MINIMUM_CROP_SIDE = 0.3
MAXIMUM_CROP_SIDE = 0.75
MAXIMUM_INTACT_CROP_SIDE = 0.5
INTACT_CROP_ATTEMPT_COUNT = 8
# A box with less of its area in the crop neither proves nor excludes its damage type.
MINIMUM_VISIBLE_FRACTION = 0.4
# Close-ups of dents are what the sources lack most.
ANCHOR_TYPE_WEIGHTS = {"scratch": 1, "dent": 3, "crack": 3, "broken_glass": 2, "paint": 1, "other": 1}
CENTRAL_BOX = Box("other", 0.45, 0.45, 0.55, 0.55)


@dataclass(frozen=True)
class Crop:
    """A window on a photo. Coordinates run from 0 to 1."""

    x: float
    y: float
    width: float
    height: float


def choose_crop(photo: Photo, generator: random.Random) -> Crop:
    """Returns most of the photo, or a close-up that contains one of its boxes if it has any."""
    # Without boxes, a close-up could miss the damage that the photo is labelled with.
    is_damage_unlocated = photo.is_vehicle and not photo.is_undamaged and not photo.boxes
    if is_damage_unlocated or generator.random() < WHOLE_PHOTO_PROBABILITY:
        width, height = generator.uniform(MAXIMUM_CROP_SIDE, 1), generator.uniform(MAXIMUM_CROP_SIDE, 1)
    else:
        side = generator.uniform(MINIMUM_CROP_SIDE, MAXIMUM_CROP_SIDE)
        aspect = math.exp(generator.uniform(-0.25, 0.25))
        width, height = side * aspect, side / aspect

    anchor = choose_anchor(photo.boxes, generator) if photo.boxes else CENTRAL_BOX
    x, width = _choose_interval(anchor.x0, anchor.x1, width, generator)
    y, height = _choose_interval(anchor.y0, anchor.y1, height, generator)
    return Crop(x, y, width, height)


def choose_intact_crop(boxes: tuple[Box, ...], generator: random.Random) -> Crop | None:
    """Returns a close-up that overlaps none of `boxes`, or None if no attempt finds one."""
    for _ in range(INTACT_CROP_ATTEMPT_COUNT):
        side = generator.uniform(MINIMUM_CROP_SIDE, MAXIMUM_INTACT_CROP_SIDE)
        crop = Crop(generator.uniform(0, 1 - side), generator.uniform(0, 1 - side), side, side)
        if not any(crop_boxes(boxes, crop)):
            return crop
    return None


def choose_anchor(boxes: tuple[Box, ...], generator: random.Random) -> Box:
    """Picks a damage type by its weight, then one of its boxes, favouring large ones."""
    sizes = [math.sqrt(box.area) + 1e-6 for box in boxes]
    type_sizes: Counter[str] = Counter()
    for box, size in zip(boxes, sizes, strict=True):
        type_sizes[box.damage_type] += size
    weights = [
        ANCHOR_TYPE_WEIGHTS[box.damage_type] * size / type_sizes[box.damage_type]
        for box, size in zip(boxes, sizes, strict=True)
    ]
    return generator.choices(boxes, weights)[0]


def _choose_interval(start: float, end: float, length: float, generator: random.Random) -> tuple[float, float]:
    """Returns the offset and length of an interval within 0..1 that contains start..end."""
    length = min(1, max(length, end - start))
    return max(0, generator.uniform(max(0, end - length), min(start, 1 - length))), length


def crop_boxes(boxes: tuple[Box, ...], crop: Crop) -> tuple[tuple[Box, ...], tuple[Box, ...]]:
    """Returns the visible and the truncated boxes, clipped and in the crop's coordinates."""
    visible, truncated = [], []
    for box in boxes:
        x0, x1 = (min(1, max(0, (x - crop.x) / crop.width)) for x in (box.x0, box.x1))
        y0, y1 = (min(1, max(0, (y - crop.y) / crop.height)) for y in (box.y0, box.y1))
        clipped = Box(box.damage_type, x0, y0, x1, y1)
        if clipped.area > 0:
            is_visible = clipped.area * crop.width * crop.height >= MINIMUM_VISIBLE_FRACTION * box.area
            (visible if is_visible else truncated).append(clipped)
    return tuple(visible), tuple(truncated)
