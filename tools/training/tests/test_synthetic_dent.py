import random

import numpy as np
from PIL import Image

from galbe_training.manifest import Box
from galbe_training.synthetic_dent import add_dent

SIZE = 128
LEFT_BOX = Box("scratch", 0.1, 0.4, 0.3, 0.6)


def create_half_panel() -> Image.Image:
    image = Image.new("RGB", (SIZE, SIZE))
    image.paste((160, 30, 30), (0, 0, SIZE // 2, SIZE))
    return image


def test_dent_lies_on_the_panel() -> None:
    for seed in range(20):
        _, box = add_dent(create_half_panel(), LEFT_BOX, random.Random(seed))

        assert (box.x0 + box.x1) / 2 < 0.5


def test_box_contains_the_strongest_change() -> None:
    panel = Image.new("RGB", (SIZE, SIZE), "grey")

    image, box = add_dent(panel, LEFT_BOX, random.Random(0))

    change = np.abs(np.asarray(image, dtype=int) - np.asarray(panel)).sum(2)
    y, x = np.divmod(change.argmax(), SIZE)
    assert box.x0 <= x / SIZE <= box.x1
    assert box.y0 <= y / SIZE <= box.y1


def test_panel_too_narrow_gets_no_dent() -> None:
    image = Image.new("RGB", (SIZE, SIZE))
    image.paste("white", (24, 0, 36, SIZE))

    assert add_dent(image, Box("scratch", 0.2, 0.4, 0.25, 0.6), random.Random(0)) is None
