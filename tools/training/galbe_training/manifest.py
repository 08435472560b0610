"""Reads a training manifest: a CSV file with one labelled photo per row."""

import csv
import json
from dataclasses import dataclass
from pathlib import Path

from PIL import Image

# The order is that of the model's outputs, and must match `damageTypes` in server/internal/vision.
DAMAGE_TYPES = ("scratch", "dent", "crack", "broken_glass", "paint", "other")


@dataclass(frozen=True)
class Box:
    """A labelled damage. Coordinates run from 0 to 1."""

    damage_type: str
    x0: float
    y0: float
    x1: float
    y1: float

    @property
    def area(self) -> float:
        return (self.x1 - self.x0) * (self.y1 - self.y0)


@dataclass(frozen=True)
class Photo:
    """A manifest row. Empty `damage_types` mean unknown, unless `is_undamaged` is set."""

    path: Path
    split: str
    source: str
    duplicate_group: str
    is_vehicle: bool
    is_undamaged: bool
    damage_types: tuple[str, ...]
    primary_type: str | None
    severity: int | None
    boxes: tuple[Box, ...]

    def load_image(self) -> Image.Image:
        with Image.open(self.path) as image:
            return image.convert("RGB")


def read_manifest(manifest_path: Path) -> list[Photo]:
    """Returns every row. Duplicate groups come from a `provenance.csv` beside the manifest, if there is one."""
    provenance_path = manifest_path.with_name("provenance.csv")
    provenance_rows = _read_rows(provenance_path) if provenance_path.exists() else []
    duplicate_groups = {row["path"]: row["duplicate_group"] for row in provenance_rows}
    return [
        _parse_row(row, manifest_path.parent, duplicate_groups.get(row["path"], row["path"]))
        for row in _read_rows(manifest_path)
    ]


def _read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(newline="", encoding="utf-8") as file:
        return list(csv.DictReader(file))


def _parse_row(row: dict[str, str], base_directory: Path, duplicate_group: str) -> Photo:
    damage_types = set(row["damage_types"].split("|")) - {"", "none"}
    if unknown_types := damage_types.difference(DAMAGE_TYPES):
        raise ValueError(f"{row['path']}: unknown damage_types {sorted(unknown_types)}")
    return Photo(
        path=base_directory / row["path"],
        split=row["split"],
        source=row["source"],
        duplicate_group=duplicate_group,
        is_vehicle=row["is_vehicle"] == "1",
        is_undamaged=row["damage_types"] == "none" or row["presumed_undamaged"] == "1",
        damage_types=tuple(sorted(damage_types)),
        primary_type=row["primary_type"] if damage_types else None,
        severity=int(row["severity"]) if row["severity"] else None,
        boxes=tuple(Box(*values) for values in json.loads(row["boxes"] or "[]")),
    )
