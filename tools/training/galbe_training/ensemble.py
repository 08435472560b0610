"""Averages the network's heads with linear probes on its global features.

The heads look at the damage and the probes at the whole photo, so their errors differ.
"""

from typing import NamedTuple

import torch
from torch import nn
from torch.nn import functional

from .manifest import DAMAGE_TYPES, Photo
from .network import NetworkOutputs
from .regression import fit_binary_classifiers, fit_classifier

INVERSE_REGULARIZATION = 0.004
SEVERITY_TYPE_INDICES = [DAMAGE_TYPES.index(damage_type) for damage_type in ("scratch", "dent", "other")]


class Scores(NamedTuple):
    """Uncalibrated scores, one row per image."""

    vehicle: torch.Tensor
    damage_type: torch.Tensor
    presence: torch.Tensor
    severity_features: torch.Tensor


class Ensemble(nn.Module):
    """Fits the probes on `photos`, whose features are the rows of `global_features`."""

    def __init__(self, global_features: torch.Tensor, photos: list[Photo]) -> None:
        super().__init__()
        vehicle_labels = [photo.is_vehicle for photo in photos]
        presence_labels = [
            [damage_type in photo.damage_types if photo.damage_types else None for photo in photos]
            for damage_type in DAMAGE_TYPES
        ]
        primary_labels = [DAMAGE_TYPES.index(photo.primary_type) if photo.primary_type else None for photo in photos]
        self.vehicle = fit_binary_classifiers(global_features, [vehicle_labels], INVERSE_REGULARIZATION)
        self.presence = fit_binary_classifiers(global_features, presence_labels, INVERSE_REGULARIZATION)
        self.primary_type = fit_classifier(global_features, primary_labels, len(DAMAGE_TYPES), INVERSE_REGULARIZATION)

    def forward(self, outputs: NetworkOutputs) -> Scores:
        probe_presence = self.presence(outputs.global_features)
        type_log_probabilities = [
            functional.logsigmoid(outputs.presence),
            functional.logsigmoid(probe_presence),
            outputs.damage_type.log_softmax(1),
            self.primary_type(outputs.global_features).log_softmax(1),
        ]
        damaged_areas = outputs.heat_maps.sigmoid().mean((2, 3))[:, SEVERITY_TYPE_INDICES]
        return Scores(
            vehicle=(outputs.vehicle + self.vehicle(outputs.global_features)[:, 0]) / 2,
            # The floor keeps a saturated sigmoid from giving minus infinity.
            damage_type=torch.stack(type_log_probabilities).clamp(min=-20).mean(0),
            presence=(outputs.presence + probe_presence) / 2,
            severity_features=torch.cat([outputs.severity, damaged_areas.clamp(min=1e-6).log()], dim=1),
        )
