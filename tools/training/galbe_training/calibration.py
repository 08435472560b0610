"""Turns the ensemble's scores into decisions and probabilities, fitted on photos that its network never saw."""

import logging
from typing import NamedTuple

import torch
from torch import nn

from .ensemble import Scores
from .manifest import DAMAGE_TYPES, Photo
from .regression import fit_binary_classifiers, fit_classifier
from .type_selection import TypeSelection

# These operating points leave a margin over the requirements, because the held-out set is small.
MAXIMUM_CONFIDENT_SHARE = 0.73
VEHICLE_REFUSAL_RATE = 0.005
NON_VEHICLE_REFUSAL_RATE = 0.95
DEFAULT_SEVERITY = 2

logger = logging.getLogger(__name__)


class Predictions(NamedTuple):
    vehicle_score: torch.Tensor  # Negative for a photo to refuse
    type_probabilities: torch.Tensor
    confidence: torch.Tensor
    severity_probabilities: torch.Tensor


class Calibration(nn.Module):
    """Fits itself on `photos`, whose scores are the rows of `scores`."""

    def __init__(self, scores: Scores, photos: list[Photo]) -> None:
        super().__init__()
        is_damaged = torch.tensor([bool(photo.damage_types) for photo in photos])
        is_vehicle = torch.tensor([photo.is_vehicle for photo in photos])
        if not is_damaged.any() or is_vehicle.all():
            raise ValueError("calibration photos must include damaged vehicles and non-vehicles")
        self.vehicle_threshold = fit_vehicle_threshold(scores.vehicle[is_damaged], scores.vehicle[~is_vehicle])

        damaged_photos = [photo for photo in photos if photo.damage_types]
        self.type_selection = TypeSelection(scores.type_features[is_damaged], damaged_photos)

        type_probabilities = self.type_selection(scores.type_features)
        evidence = self._gather_evidence(scores, type_probabilities)
        is_correct = [
            DAMAGE_TYPES[index] in photo.damage_types if photo.damage_types or photo.is_undamaged else None
            for index, photo in zip(type_probabilities.argmax(1), photos, strict=True)
        ]
        self.confidence = fit_binary_classifiers(evidence, [is_correct], inverse_regularization=1)
        # A wrong confident price costs more than a check by the repairer, so the least certain photos stay below 0.5.
        damaged_logits = self.confidence(evidence[is_damaged])
        self.confidence.bias -= damaged_logits.quantile(1 - MAXIMUM_CONFIDENT_SHARE).clamp(min=0)

        self.severity = fit_severity(scores.severity_features, photos)

    def forward(self, scores: Scores) -> Predictions:
        type_probabilities = self.type_selection(scores.type_features)
        return Predictions(
            vehicle_score=scores.vehicle - self.vehicle_threshold,
            type_probabilities=type_probabilities,
            confidence=self.confidence(self._gather_evidence(scores, type_probabilities))[:, 0].sigmoid(),
            severity_probabilities=self.severity(scores.severity_features).softmax(1),
        )

    def _gather_evidence(self, scores: Scores, type_probabilities: torch.Tensor) -> torch.Tensor:
        """Returns two logits of the reported type. Only the first was trained on undamaged cars too."""
        reported_index = type_probabilities.argmax(1, keepdim=True)
        presence_logits = (scores.presence, self.type_selection.presence(scores.type_features))
        return torch.cat([logits.gather(1, reported_index) for logits in presence_logits], dim=1)


def fit_vehicle_threshold(damaged_scores: torch.Tensor, non_vehicle_scores: torch.Tensor) -> float:
    """Returns a threshold midway between the two refusal rates. When they conflict, accepting vehicles wins."""
    highest = damaged_scores.quantile(VEHICLE_REFUSAL_RATE).item()
    lowest = non_vehicle_scores.quantile(NON_VEHICLE_REFUSAL_RATE).item()
    return min(highest, (lowest + highest) / 2)


def fit_severity(features: torch.Tensor, photos: list[Photo]) -> nn.Linear:
    labels = [photo.severity - 1 if photo.severity else None for photo in photos]
    if all(label is None for label in labels):
        logger.warning("no calibration photo has a severity: the model will always report %d", DEFAULT_SEVERITY)
        labels = [DEFAULT_SEVERITY - 1] * len(photos)
    return fit_classifier(features, labels, class_count=3, inverse_regularization=1)
