from collections.abc import Callable

import pytest
from factories import create_photo
from PIL import Image

from galbe_training.augmentation import View, mirror_view, transpose_view
from galbe_training.crop import Crop
from galbe_training.manifest import Box


@pytest.mark.parametrize("flip_view", [mirror_view, transpose_view])
def test_box_follows_its_pixels(flip_view: Callable[[View], View]) -> None:
    image = Image.new("RGB", (8, 8))
    image.paste("white", (0, 4, 2, 7))
    view = flip_view(View(create_photo(), image, Crop(0, 0, 1, 1), (Box("dent", 0, 4 / 8, 2 / 8, 7 / 8),), ()))

    assert view.boxes == (Box("dent", *(side / 8 for side in view.image.getbbox())),)
