from dataclasses import replace
from pathlib import Path

import torch

from galbe_training.backbone import Backbone
from galbe_training.manifest import Photo
from galbe_training.network import DamageNetwork
from galbe_training.pretrained import ConvolutionWeights


def create_photo(**overrides: object) -> Photo:
    photo = Photo(
        path=Path("photo.jpg"),
        split="train",
        source="source",
        duplicate_group="0",
        is_vehicle=True,
        is_undamaged=False,
        damage_types=("dent",),
        primary_type="dent",
        severity=None,
        boxes=(),
    )
    return replace(photo, **overrides)


def create_network() -> DamageNetwork:
    """Returns a network with random weights, and MobileNetV2's strides and feature channels."""

    def create_convolution(
        output_count: int, input_count: int, side: int, stride: int, groups: int
    ) -> ConvolutionWeights:
        weight = torch.randn(output_count, input_count, side, side) / (side * input_count**0.5)
        return ConvolutionWeights(weight, torch.zeros(output_count), stride, groups)

    convolutions = []
    for index in range(17):
        channel_count = {6: 192, 13: 576}.get(index, 8)
        convolutions += [
            create_convolution(channel_count, 8 if index else 3, 3, 1 if index else 2, 1),
            create_convolution(channel_count, 1, 3, 2 if index in (1, 3, 6, 13) else 1, channel_count),
            create_convolution(8, channel_count, 1, 1, 1),
        ]
    return DamageNetwork(Backbone([*convolutions, create_convolution(1280, 8, 1, 1, 1)])).eval()
