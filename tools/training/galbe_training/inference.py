"""Runs a trained network twice, as the server does: on the whole photo, then on a close-up of its strongest damage."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple, TypeVar

import numpy as np
import torch
from PIL import Image
from torch.nn import functional

from .network import DamageNetwork, NetworkOutputs

# A photo is resized to INPUT_SIZE. The overview is a reduction of that square, and the close-up a window on it.
INPUT_SIZE = 496
OVERVIEW_SIZE = 352
CLOSE_UP_SIZE = 224

TensorTuple = TypeVar("TensorTuple", bound=tuple[torch.Tensor, ...])


class PassOutputs(NamedTuple):
    overview: NetworkOutputs
    close_up: NetworkOutputs


def run_passes(network: DamageNetwork, pixels: torch.Tensor) -> PassOutputs:
    """Takes one photo, of shape (1, INPUT_SIZE, INPUT_SIZE, 3)."""
    overview = network(reduce_to_overview(pixels))
    return PassOutputs(overview, network(cut_close_up(pixels, overview.heat_maps)))


def reduce_to_overview(pixels: torch.Tensor) -> torch.Tensor:
    channels = pixels.permute(0, 3, 1, 2).float()
    return functional.interpolate(channels, OVERVIEW_SIZE, mode="bilinear").permute(0, 2, 3, 1)


def cut_close_up(pixels: torch.Tensor, heat_maps: torch.Tensor) -> torch.Tensor:
    """Returns the window of `pixels` that is centred on the peak of `heat_maps`, as far as the edges allow."""
    heat_map = heat_maps[0].amax(0)
    rows, columns = (_select_window(heat_map.amax(axis)) for axis in (1, 0))
    return pixels.index_select(1, rows).index_select(2, columns)


def _select_window(profile: torch.Tensor) -> torch.Tensor:
    centre = (profile.argmax() + 0.5) * (INPUT_SIZE / profile.shape[0])
    start = (centre - CLOSE_UP_SIZE / 2).clamp(0, INPUT_SIZE - CLOSE_UP_SIZE)
    return start.long() + torch.arange(CLOSE_UP_SIZE)


def resize_image(image: Image.Image) -> torch.Tensor:
    return torch.from_numpy(np.array(image.resize((INPUT_SIZE, INPUT_SIZE), Image.Resampling.BILINEAR)))[None]


@torch.no_grad()
def compute_outputs(network: DamageNetwork, images: Iterable[Image.Image]) -> PassOutputs:
    """Returns the outputs of both passes, with one row per image."""
    outputs = [run_passes(network, resize_image(image)) for image in images]
    return PassOutputs(*map(concatenate_rows, zip(*outputs, strict=True)))


@torch.no_grad()
def compute_global_features(network: DamageNetwork, images: Iterable[Image.Image]) -> torch.Tensor:
    return torch.cat([network(reduce_to_overview(resize_image(image))).global_features for image in images])


def concatenate_rows(batches: Sequence[TensorTuple]) -> TensorTuple:
    """Joins named tuples of tensors, field by field."""
    return type(batches[0])(*map(torch.cat, zip(*batches, strict=True)))
