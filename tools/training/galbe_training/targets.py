"""Converts the labels of a view to tensors. NaN marks a label that is unknown."""

import math
from typing import NamedTuple

import torch

from .augmentation import View
from .manifest import DAMAGE_TYPES, Box
from .network import HEAT_MAP_STRIDE


class Targets(NamedTuple):
    vehicle: torch.Tensor
    heat_maps: torch.Tensor
    presence: torch.Tensor
    severity: torch.Tensor
    # Each type's share of the visible damage. All zero when there is none, or when its type is unknown.
    type_shares: torch.Tensor


def build_targets(view: View) -> Targets:
    photo = view.photo
    grid_size = view.image.width // HEAT_MAP_STRIDE
    is_labelled = bool(photo.damage_types) or photo.is_undamaged or not photo.is_vehicle
    heat_maps = torch.full((len(DAMAGE_TYPES), grid_size, grid_size), 0.0 if is_labelled else math.nan)
    for damage_type in set(photo.damage_types) - {box.damage_type for box in photo.boxes}:
        heat_maps[DAMAGE_TYPES.index(damage_type)] = math.nan
    for box in view.truncated_boxes:
        fill_box(heat_maps, box, math.nan)
    for box in view.boxes:
        fill_box(heat_maps, box, 1)

    type_sizes = torch.zeros(len(DAMAGE_TYPES))
    for index, damage_type in enumerate(DAMAGE_TYPES):
        if photo.boxes:
            type_sizes[index] = math.sqrt(sum(box.area for box in view.boxes if box.damage_type == damage_type))
        else:
            type_sizes[index] = damage_type in photo.damage_types
    is_unknown = heat_maps.isnan().flatten(1).any(1)

    return Targets(
        vehicle=torch.tensor(float(photo.is_vehicle)),
        heat_maps=heat_maps,
        presence=torch.where(type_sizes > 0, 1, torch.where(is_unknown, math.nan, 0)),
        severity=build_severity_target(view),
        type_shares=type_sizes / type_sizes.sum().clamp(min=1e-9),
    )


def fill_box(heat_maps: torch.Tensor, box: Box, value: float) -> None:
    """Sets the cells whose centre is in `box`, or the nearest cell if the box is smaller than one."""
    grid_size = heat_maps.shape[-1]
    rows, columns = _find_cells(box.y0, box.y1, grid_size), _find_cells(box.x0, box.x1, grid_size)
    heat_maps[DAMAGE_TYPES.index(box.damage_type), rows, columns] = value


def _find_cells(start: float, end: float, grid_size: int) -> slice:
    first, last = round(start * grid_size), round(end * grid_size)
    if first < last:
        return slice(first, last)
    nearest = min(int((start + end) / 2 * grid_size), grid_size - 1)
    return slice(nearest, nearest + 1)


def build_severity_target(view: View) -> torch.Tensor:
    """A photo's severity is that of its worst damage, so it holds only for views that keep most of the damage."""
    photo = view.photo
    visible_area = sum(box.area for box in view.boxes) * view.crop.width * view.crop.height
    if photo.severity is None or visible_area < 0.7 * sum(box.area for box in photo.boxes):
        return torch.full((2,), math.nan)
    return torch.tensor([photo.severity > 1, photo.severity > 2]).float()
