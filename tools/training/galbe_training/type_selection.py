"""Chooses the damage type to report."""

import torch
from torch import nn
from torch.nn import functional

from .manifest import DAMAGE_TYPES, Photo
from .regression import fit_binary_classifiers

INVERSE_REGULARIZATION = 0.02
# This leaves a margin over the requirement of 70%, because there are few dents to measure it on.
MINIMUM_DENT_RECALL = 0.73
MAXIMUM_DENT_WEIGHT = 1.5

DENT_INDEX = DAMAGE_TYPES.index("dent")


class TypeSelection(nn.Module):
    """Scores each type by the probability that the photo shows it, plus a bonus when a dent is the main damage.

    A dent costs more to repair than the scratch on it, so it must win when both are present.
    Fits itself on damaged `photos`, whose features are the rows of `features`.
    """

    def __init__(self, features: torch.Tensor, photos: list[Photo]) -> None:
        super().__init__()
        presence_labels = [[name in photo.damage_types for photo in photos] for name in DAMAGE_TYPES]
        is_dent = [photo.primary_type == "dent" for photo in photos]
        self.presence = fit_binary_classifiers(features, presence_labels, INVERSE_REGULARIZATION)
        self.primary_dent = fit_binary_classifiers(features, [is_dent], INVERSE_REGULARIZATION)
        self.dent_weight = self._fit_dent_weight(features[torch.tensor(is_dent)])

    def forward(self, features: torch.Tensor) -> torch.Tensor:
        """Returns the scores of the types, which add up to 1."""
        return self._compute_scores(features, self.dent_weight)

    def _compute_scores(self, features: torch.Tensor, dent_weight: float) -> torch.Tensor:
        dent_bonus = dent_weight * self.primary_dent(features).sigmoid() * torch.eye(len(DAMAGE_TYPES))[DENT_INDEX]
        return functional.normalize(self.presence(features).sigmoid() + dent_bonus, p=1)

    def _fit_dent_weight(self, dent_features: torch.Tensor) -> float:
        """Returns the smallest weight that reaches MINIMUM_DENT_RECALL, since the bonus costs overall accuracy."""
        for weight in torch.linspace(0, MAXIMUM_DENT_WEIGHT, 31).tolist():
            is_found = self._compute_scores(dent_features, weight).argmax(1) == DENT_INDEX
            if is_found.sum() >= MINIMUM_DENT_RECALL * len(is_found):
                return weight
        return MAXIMUM_DENT_WEIGHT
