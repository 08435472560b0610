"""Random views of a photo: crops, synthetic dents, flips, and changes of colour and sharpness."""

import io
import math
import random
from dataclasses import dataclass, replace

import numpy as np
from PIL import Image, ImageEnhance

from .crop import MAXIMUM_CROP_SIDE, Crop, choose_crop, choose_intact_crop, crop_boxes
from .manifest import Box, Photo
from .synthetic_dent import add_dent

# These apply to photos of scratches, whose panels also give close-ups without damage and close-ups of dents.
INTACT_CROP_PROBABILITY = 0.3
DENT_ON_INTACT_PANEL_PROBABILITY = 0.5
DENT_BESIDE_SCRATCH_PROBABILITY = 0.22
INTACT_PANEL_BOX = Box("other", 0.3, 0.3, 0.7, 0.7)

TRANSPOSE_PROBABILITY = 0.4


@dataclass(frozen=True)
class View:
    """An augmented photo. `boxes` are in the view's coordinates; `truncated_boxes` are mostly outside it."""

    photo: Photo
    image: Image.Image
    crop: Crop
    boxes: tuple[Box, ...]
    truncated_boxes: tuple[Box, ...]


def create_view(photo: Photo, size: int, generator: random.Random, *, allows_transpose: bool) -> View:
    if photo.damage_types == ("scratch",) and photo.boxes:
        view = create_scratch_view(photo, size, generator)
    else:
        view = crop_photo(photo, choose_crop(photo, generator), size)
    view = replace(view, image=distort_image(view.image, generator))

    is_close_up = view.crop.width * view.crop.height < MAXIMUM_CROP_SIDE**2
    if allows_transpose and is_close_up and generator.random() < TRANSPOSE_PROBABILITY:
        view = transpose_view(view)
    return mirror_view(view) if generator.random() < 0.5 else view


def create_scratch_view(photo: Photo, size: int, generator: random.Random) -> View:
    """Shows the scratch or an intact part of the photo, sometimes with a synthetic dent."""
    if generator.random() < INTACT_CROP_PROBABILITY and (crop := choose_intact_crop(photo.boxes, generator)):
        view, dent_probability = crop_photo(photo, crop, size), DENT_ON_INTACT_PANEL_PROBABILITY
    else:
        view, dent_probability = crop_photo(photo, choose_crop(photo, generator), size), DENT_BESIDE_SCRATCH_PROBABILITY

    panel_box = generator.choice(view.boxes) if view.boxes else INTACT_PANEL_BOX
    if generator.random() < dent_probability and (dent := add_dent(view.image, panel_box, generator)):
        image, box = dent
        return replace(view, photo=replace(photo, severity=None), image=image, boxes=(*view.boxes, box))
    return view


def crop_photo(photo: Photo, crop: Crop, size: int) -> View:
    image = photo.load_image()
    pixel_box = (
        crop.x * image.width,
        crop.y * image.height,
        min(crop.x + crop.width, 1) * image.width,
        min(crop.y + crop.height, 1) * image.height,
    )
    resized_image = image.resize((size, size), Image.Resampling.BILINEAR, box=pixel_box)
    return View(photo, resized_image, crop, *crop_boxes(photo.boxes, crop))


def mirror_view(view: View) -> View:
    boxes, truncated_boxes = (
        tuple(Box(box.damage_type, 1 - box.x1, box.y0, 1 - box.x0, box.y1) for box in group)
        for group in (view.boxes, view.truncated_boxes)
    )
    image = view.image.transpose(Image.Transpose.FLIP_LEFT_RIGHT)
    return replace(view, image=image, boxes=boxes, truncated_boxes=truncated_boxes)


def transpose_view(view: View) -> View:
    boxes, truncated_boxes = (
        tuple(Box(box.damage_type, box.y0, box.x0, box.y1, box.x1) for box in group)
        for group in (view.boxes, view.truncated_boxes)
    )
    image = view.image.transpose(Image.Transpose.TRANSPOSE)
    return replace(view, image=image, boxes=boxes, truncated_boxes=truncated_boxes)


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
