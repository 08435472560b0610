import random
from dataclasses import astuple

import pytest
from factories import create_photo

from galbe_training.crop import Crop, choose_crop, choose_intact_crop, crop_boxes
from galbe_training.manifest import Box


def test_crop_keeps_the_only_box_whole() -> None:
    box = Box("dent", 0.8, 0.05, 0.95, 0.2)
    generator = random.Random(0)

    for _ in range(200):
        crop = choose_crop(create_photo(boxes=(box,)), generator)
        (visible,), _ = crop_boxes((box,), crop)

        assert visible.area * crop.width * crop.height == pytest.approx(box.area)


def test_boxes_move_to_the_coordinates_of_the_crop() -> None:
    (actual,), _ = crop_boxes((Box("dent", 0.6, 0.1, 0.7, 0.3),), Crop(x=0.5, y=0, width=0.5, height=0.5))

    assert astuple(actual)[1:] == pytest.approx((0.2, 0.2, 0.4, 0.6))


def test_box_mostly_outside_the_crop_is_truncated() -> None:
    visible, truncated = crop_boxes((Box("dent", 0.1, 0.1, 0.55, 0.3),), Crop(x=0.5, y=0, width=0.5, height=0.5))

    assert (len(visible), len(truncated)) == (0, 1)


def test_intact_crop_avoids_the_damage() -> None:
    crop = choose_intact_crop((Box("scratch", 0, 0, 0.3, 1),), random.Random(0))

    assert crop.x >= 0.3


def test_photo_covered_by_damage_has_no_intact_crop() -> None:
    assert choose_intact_crop((Box("scratch", 0, 0, 1, 1),), random.Random(0)) is None
