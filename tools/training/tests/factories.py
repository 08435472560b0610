from dataclasses import replace
from pathlib import Path

from galbe_training.manifest import Photo


def create_photo(**overrides: object) -> Photo:
    photo = Photo(
        path=Path("photo.jpg"),
        split="train",
        source="source",
        duplicate_group="0",
        is_vehicle=True,
        is_undamaged=False,
        damage_types=frozenset({"dent"}),
        primary_type="dent",
        severity=None,
        boxes=(),
    )
    return replace(photo, **overrides)
