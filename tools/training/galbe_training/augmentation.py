"""Random views of a photo: crops around its damage, mirroring, and changes of colour and sharpness."""

import io
import math
import random
from collections import Counter
from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageEnhance

from .manifest import Box, Photo

WHOLE_PHOTO_PROBABILITY = 0.4
MINIMUM_CROP_SIDE = 0.3
# A box with less of its area in the crop neither proves nor excludes its damage type.
MINIMUM_VISIBLE_FRACTION = 0.4
# Close-ups of dents are what the sources lack most.
ANCHOR_TYPE_WEIGHTS = {"scratch": 1, "dent": 3, "crack": 3, "broken_glass": 2, "paint": 1, "other": 1}


@dataclass(frozen=True)
class Crop:
    """A window on a photo. Coordinates run from 0 to 1."""

    x: float
    y: float
    width: float
    height: float


@dataclass(frozen=True)
class View:
    """An augmented photo. `boxes` are in the view's coordinates; `truncated_boxes` are mostly outside it."""

    photo: Photo
    image: Image.Image
    crop: Crop
    boxes: tuple[Box, ...]
    truncated_boxes: tuple[Box, ...]


def create_view(photo: Photo, size: int, generator: random.Random) -> View:
    image = photo.load_image()
    crop = choose_crop(photo, generator)
    pixel_box = (
        crop.x * image.width,
        crop.y * image.height,
        min(crop.x + crop.width, 1) * image.width,
        min(crop.y + crop.height, 1) * image.height,
    )
    image = distort_image(image.resize((size, size), Image.Resampling.BILINEAR, box=pixel_box), generator)
    boxes, truncated_boxes = crop_boxes(photo.boxes, crop)
    if generator.random() < 0.5:
        image = image.transpose(Image.Transpose.FLIP_LEFT_RIGHT)
        boxes, truncated_boxes = mirror_boxes(boxes), mirror_boxes(truncated_boxes)
    return View(photo, image, crop, boxes, truncated_boxes)


def choose_crop(photo: Photo, generator: random.Random) -> Crop:
    """Returns most of the photo, or a close-up that contains one of its boxes if it has any."""
    # Without boxes, a close-up could miss the damage that the photo is labelled with.
    is_damage_unlocated = photo.is_vehicle and not photo.is_undamaged and not photo.boxes
    if is_damage_unlocated or generator.random() < WHOLE_PHOTO_PROBABILITY:
        width, height = generator.uniform(0.75, 1), generator.uniform(0.75, 1)
    else:
        side = generator.uniform(MINIMUM_CROP_SIDE, 0.75)
        aspect = math.exp(generator.uniform(-0.25, 0.25))
        width, height = side * aspect, side / aspect

    anchor = choose_anchor(photo.boxes, generator) if photo.boxes else Box("other", 0.45, 0.45, 0.55, 0.55)
    x, width = _choose_interval(anchor.x0, anchor.x1, width, generator)
    y, height = _choose_interval(anchor.y0, anchor.y1, height, generator)
    return Crop(x, y, width, height)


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


def mirror_boxes(boxes: tuple[Box, ...]) -> tuple[Box, ...]:
    return tuple(Box(box.damage_type, 1 - box.x1, box.y0, 1 - box.x0, box.y1) for box in boxes)


def distort_image(image: Image.Image, generator: random.Random) -> Image.Image:
    """Varies what identifies a source rather than a damage: colour, exposure, sharpness, noise and compression."""
    if generator.random() < 0.25:
        image = Image.merge("RGB", generator.sample(image.split(), 3))
    for enhancer, spread in ((ImageEnhance.Brightness, 0.3), (ImageEnhance.Contrast, 0.3), (ImageEnhance.Color, 0.5)):
        image = enhancer(image).enhance(math.exp(generator.uniform(-spread, spread)))
    if generator.random() < 0.15:
        reduced_side = round(image.width * generator.uniform(0.5, 0.9))
        image = image.resize((reduced_side, reduced_side)).resize(image.size, Image.Resampling.BILINEAR)
    if generator.random() < 0.15:
        noise = np.random.default_rng(generator.getrandbits(32)).standard_normal((image.height, image.width, 1))
        image = Image.fromarray((np.asarray(image) + noise * generator.uniform(1, 6)).clip(0, 255).astype(np.uint8))
    if generator.random() < 0.2:
        buffer = io.BytesIO()
        image.save(buffer, "JPEG", quality=generator.randint(50, 90))
        image = Image.open(buffer)
    return image
