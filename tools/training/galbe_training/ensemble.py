"""Gathers the evidence of the network's heads, on both passes, and of linear probes on its global features.

The heads look at the damage and the probes at the whole photo, so their errors differ.
"""

from typing import NamedTuple

import torch
from torch import nn
from torch.nn import functional

from .inference import PassOutputs
from .manifest import DAMAGE_TYPES, Photo
from .regression import fit_binary_classifiers, fit_classifier

INVERSE_REGULARIZATION = 0.004
# Bounds the logits of a type that training hardly saw, and of a saturated sigmoid.
LOGIT_LIMIT = 6
SEVERITY_TYPE_INDICES = [DAMAGE_TYPES.index(damage_type) for damage_type in ("scratch", "dent", "other")]


class Scores(NamedTuple):
    """Uncalibrated scores, one row per image."""

    vehicle: torch.Tensor
    presence: torch.Tensor  # The mean logit of each damage type
    type_features: torch.Tensor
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

    def forward(self, outputs: PassOutputs) -> Scores:
        overview, close_up = outputs
        probe_presence = self.presence(overview.global_features).clamp(-LOGIT_LIMIT, LOGIT_LIMIT)
        presence = torch.stack([overview.presence, close_up.presence, probe_presence])
        primary = torch.stack([overview.damage_type, close_up.damage_type, self.primary_type(overview.global_features)])
        votes = torch.cat([functional.logsigmoid(presence), primary.log_softmax(2)])
        type_log_probabilities = votes.mean(0).log_softmax(1).clamp(min=-LOGIT_LIMIT)
        log_areas = overview.heat_maps.sigmoid().mean((2, 3)).clamp(min=1e-6).log()
        peaks = overview.heat_maps.amax((2, 3))
        severity_evidence = [values[:, SEVERITY_TYPE_INDICES] for values in (log_areas, type_log_probabilities)]
        return Scores(
            vehicle=(overview.vehicle + self.vehicle(overview.global_features)[:, 0]) / 2,
            presence=presence.mean(0),
            type_features=torch.cat([*presence, type_log_probabilities, log_areas, peaks], dim=1),
            severity_features=torch.cat([overview.severity, *severity_evidence], dim=1),
        )
