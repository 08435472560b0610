"""Turns the ensemble's scores into decisions and probabilities, fitted on photos that its network never saw."""

import itertools
import logging
from typing import NamedTuple

import torch
from torch import nn
from torch.nn import functional

from .ensemble import Scores
from .manifest import DAMAGE_TYPES, Photo
from .regression import fit_binary_classifiers, fit_classifier

# These operating points leave a margin over the requirements, because the held-out set is small.
MINIMUM_DENT_RECALL = 0.73
MAXIMUM_CONFIDENT_SHARE = 0.8
VEHICLE_REFUSAL_RATE = 0.005
NON_VEHICLE_REFUSAL_RATE = 0.95
DEFAULT_SEVERITY = 2

DENT_INDEX = DAMAGE_TYPES.index("dent")
OTHER_INDEX = DAMAGE_TYPES.index("other")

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
        self.register_buffer("type_bias", fit_type_bias(scores.damage_type[is_damaged], damaged_photos))
        self.temperature = fit_temperature(scores.damage_type[is_damaged] + self.type_bias, damaged_photos)

        type_probabilities = self._compute_type_probabilities(scores)
        presence = get_predicted_type_presence(scores, type_probabilities)
        is_correct = [
            DAMAGE_TYPES[index] in photo.damage_types if photo.damage_types or photo.is_undamaged else None
            for index, photo in zip(type_probabilities.argmax(1), photos, strict=True)
        ]
        self.confidence = fit_binary_classifiers(presence, [is_correct], inverse_regularization=1)
        # A wrong confident price costs more than a check by the repairer, so the least certain photos stay below 0.5.
        damaged_logits = self.confidence(presence[is_damaged])
        self.confidence.bias -= damaged_logits.quantile(1 - MAXIMUM_CONFIDENT_SHARE).clamp(min=0)

        self.severity = fit_severity(scores.severity_features, photos)

    def forward(self, scores: Scores) -> Predictions:
        type_probabilities = self._compute_type_probabilities(scores)
        return Predictions(
            vehicle_score=scores.vehicle - self.vehicle_threshold,
            type_probabilities=type_probabilities,
            confidence=self.confidence(get_predicted_type_presence(scores, type_probabilities))[:, 0].sigmoid(),
            severity_probabilities=self.severity(scores.severity_features).softmax(1),
        )

    def _compute_type_probabilities(self, scores: Scores) -> torch.Tensor:
        return ((scores.damage_type + self.type_bias) / self.temperature).softmax(1)


def fit_vehicle_threshold(damaged_scores: torch.Tensor, non_vehicle_scores: torch.Tensor) -> float:
    """Returns a threshold midway between the two refusal rates. When they conflict, accepting vehicles wins."""
    highest = damaged_scores.quantile(VEHICLE_REFUSAL_RATE).item()
    lowest = non_vehicle_scores.quantile(NON_VEHICLE_REFUSAL_RATE).item()
    return min(highest, (lowest + highest) / 2)


def fit_type_bias(type_scores: torch.Tensor, photos: list[Photo]) -> torch.Tensor:
    """Returns the most accurate offsets for "dent" and "other" among those that reach MINIMUM_DENT_RECALL."""
    is_present = torch.tensor([[name in photo.damage_types for name in DAMAGE_TYPES] for photo in photos])
    primary_indices = _get_primary_indices(photos)

    def rank_bias(bias: torch.Tensor) -> tuple[float, float]:
        predicted = (type_scores + bias).argmax(1)
        is_primary = (predicted == primary_indices).float()
        dent_recall = is_primary[primary_indices == DENT_INDEX].mean().nan_to_num(1).item()
        accuracy = is_present[range(len(photos)), predicted].float().mean() + 0.5 * is_primary.mean()
        return min(dent_recall, MINIMUM_DENT_RECALL), accuracy.item()

    candidates = []
    for dent_offset, other_offset in itertools.product(torch.linspace(0, 1, 11), torch.linspace(0, -0.6, 3)):
        bias = torch.zeros(len(DAMAGE_TYPES))
        bias[DENT_INDEX], bias[OTHER_INDEX] = dent_offset, other_offset
        candidates.append(bias)
    return max(candidates, key=rank_bias)


def fit_temperature(type_scores: torch.Tensor, photos: list[Photo]) -> float:
    """Returns the temperature under which the primary types are most likely."""
    primary_indices = _get_primary_indices(photos)
    return min(
        torch.linspace(0.3, 3, 55).tolist(),
        key=lambda temperature: functional.cross_entropy(type_scores / temperature, primary_indices).item(),
    )


def fit_severity(features: torch.Tensor, photos: list[Photo]) -> nn.Linear:
    labels = [photo.severity - 1 if photo.severity else None for photo in photos]
    if all(label is None for label in labels):
        logger.warning("no calibration photo has a severity: the model will always report %d", DEFAULT_SEVERITY)
        labels = [DEFAULT_SEVERITY - 1] * len(photos)
    return fit_classifier(features, labels, class_count=3, inverse_regularization=1)


def get_predicted_type_presence(scores: Scores, type_probabilities: torch.Tensor) -> torch.Tensor:
    return scores.presence.gather(1, type_probabilities.argmax(1, keepdim=True))


def _get_primary_indices(photos: list[Photo]) -> torch.Tensor:
    return torch.tensor([DAMAGE_TYPES.index(photo.primary_type) for photo in photos])
