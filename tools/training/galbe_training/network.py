"""The trainable network: the backbone, a heat map per damage type, and image-level heads."""

from typing import NamedTuple

import torch
from torch import nn
from torch.nn import functional

from .backbone import FEATURE_CHANNELS, Backbone
from .manifest import DAMAGE_TYPES

HEAT_MAP_STRIDE = 8
CONTEXT_CHANNELS = 128
DETAIL_CHANNELS = 64


class NetworkOutputs(NamedTuple):
    """Every field except `global_features` holds logits."""

    vehicle: torch.Tensor  # (batch,)
    heat_maps: torch.Tensor  # (batch, damage type, row, column)
    presence: torch.Tensor  # (batch, damage type): whether the image shows that type
    damage_type: torch.Tensor  # (batch, damage type): which type dominates, given that there is damage
    severity: torch.Tensor  # (batch, 2): whether severity exceeds 1, and 2
    global_features: torch.Tensor  # (batch, channel): the backbone's mean activations, for the linear probes


def build_lateral(input_channels: int, output_channels: int) -> nn.Sequential:
    return nn.Sequential(nn.Conv2d(input_channels, output_channels, 1, bias=False), nn.BatchNorm2d(output_channels))


def build_separable(channels: int) -> nn.Sequential:
    return nn.Sequential(
        nn.ReLU(),
        nn.Conv2d(channels, channels, 3, padding=1, groups=channels, bias=False),
        build_lateral(channels, channels),
        nn.ReLU(),
    )


def upsample_features(features: torch.Tensor) -> torch.Tensor:
    return functional.interpolate(features, scale_factor=2, mode="bilinear")


def pool_features(feature_map: torch.Tensor) -> torch.Tensor:
    # Averaging in NHWC order keeps the gradient channels-last, which makes batch normalisation several times faster.
    return feature_map.permute(0, 2, 3, 1).mean((1, 2))


class DamageNetwork(nn.Module):
    """Takes RGB images from 0 to 255, of shape (batch, height, width, 3)."""

    def __init__(self, backbone: Backbone) -> None:
        super().__init__()
        channels_8, channels_16, channels_32 = FEATURE_CHANNELS
        self.backbone = backbone
        self.lateral_32 = build_lateral(channels_32, CONTEXT_CHANNELS)
        self.lateral_16 = build_lateral(channels_16, CONTEXT_CHANNELS)
        self.context = build_separable(CONTEXT_CHANNELS)
        self.reduction = build_lateral(CONTEXT_CHANNELS, DETAIL_CHANNELS)
        self.lateral_8 = build_lateral(channels_8, DETAIL_CHANNELS)
        self.detail = build_separable(DETAIL_CHANNELS)
        self.heat_maps = nn.Conv2d(DETAIL_CHANNELS, len(DAMAGE_TYPES), 1)
        nn.init.constant_(self.heat_maps.bias, -4)

        pooled_channels = DETAIL_CHANNELS + 2 * CONTEXT_CHANNELS
        self.dropout = nn.Dropout(0.2)
        self.presence = nn.Linear(pooled_channels, len(DAMAGE_TYPES))
        self.damage_type = nn.Linear(pooled_channels, len(DAMAGE_TYPES))
        self.severity = nn.Linear(pooled_channels, 2)
        global_channels = sum(FEATURE_CHANNELS)
        self.vehicle = nn.Sequential(
            nn.BatchNorm1d(global_channels, eps=1e-3), self.dropout, nn.Linear(global_channels, 1)
        )

    def forward(self, pixels: torch.Tensor) -> NetworkOutputs:
        features = self.backbone(pixels)
        coarse = upsample_features(self.lateral_32(features.stride_32))
        context = self.context(self.lateral_16(features.stride_16) + coarse)
        detail = self.detail(self.lateral_8(features.stride_8) + upsample_features(self.reduction(context)))
        heat_maps = self.heat_maps(detail)

        # Type and severity are read where the heat maps see damage, not from the scene around it.
        attention = heat_maps.detach().amax(1, keepdim=True).flatten(2).softmax(2).view_as(heat_maps[:, :1])
        context_attention = 4 * functional.avg_pool2d(attention, 2)
        pooled = [(detail * attention).sum((2, 3)), (context * context_attention).sum((2, 3)), pool_features(context)]
        damage_features = self.dropout(torch.cat(pooled, dim=1))
        global_features = torch.cat([pool_features(feature_map) for feature_map in features], dim=1)
        return NetworkOutputs(
            vehicle=self.vehicle(global_features)[:, 0],
            heat_maps=heat_maps,
            presence=self.presence(damage_features),
            damage_type=self.damage_type(damage_features),
            severity=self.severity(damage_features),
            global_features=global_features,
        )
