from factories import create_photo
from PIL import Image

from galbe_training.augmentation import View
from galbe_training.crop import Crop, crop_boxes
from galbe_training.manifest import DAMAGE_TYPES, Box, Photo
from galbe_training.targets import Targets, build_targets

WHOLE_PHOTO = Crop(x=0, y=0, width=1, height=1)
DENT_INDEX = DAMAGE_TYPES.index("dent")


def build_photo_targets(photo: Photo, crop: Crop = WHOLE_PHOTO) -> Targets:
    return build_targets(View(photo, Image.new("RGB", (64, 64)), crop, *crop_boxes(photo.boxes, crop)))


def test_box_smaller_than_a_cell_marks_one_cell() -> None:
    targets = build_photo_targets(create_photo(boxes=(Box("dent", 0.51, 0.13, 0.52, 0.14),)))

    assert targets.heat_maps.nonzero().tolist() == [[DENT_INDEX, 1, 4]]


def test_vehicle_of_unknown_type_is_not_treated_as_undamaged() -> None:
    targets = build_photo_targets(create_photo(damage_types=(), primary_type=None))

    assert targets.presence.isnan().all()


def test_type_without_boxes_is_present_at_an_unknown_position() -> None:
    targets = build_photo_targets(create_photo())

    assert targets.presence[DENT_INDEX] == 1
    assert targets.heat_maps[DENT_INDEX].isnan().all()


def test_severity_is_unknown_when_the_crop_omits_most_of_the_damage() -> None:
    photo = create_photo(severity=3, boxes=(Box("dent", 0, 0, 0.1, 0.1), Box("dent", 0.6, 0.6, 1, 1)))

    assert build_photo_targets(photo, Crop(x=0, y=0, width=0.5, height=0.5)).severity.isnan().all()
