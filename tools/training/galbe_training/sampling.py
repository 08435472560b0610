"""Balances the photos that training draws."""

import math
from collections import Counter

from .manifest import Photo

# The share of training views drawn from each category.
CATEGORY_SHARES = {
    "scratch": 0.29,
    "dent": 0.25,
    "other": 0.13,
    "broken_glass": 0.05,
    "paint": 0.04,
    "crack": 0.002,
    "undamaged": 0.09,
    "unlabelled_vehicle": 0.018,
    "not_vehicle": 0.13,
}


def get_category(photo: Photo) -> str:
    if not photo.is_vehicle:
        return "not_vehicle"
    if photo.is_undamaged:
        return "undamaged"
    return photo.primary_type or "unlabelled_vehicle"


def compute_sampling_weights(photos: list[Photo]) -> list[float]:
    """Within a category, a source's share grows with the square root of its size, so that none dominates."""
    counts = Counter((get_category(photo), photo.source) for photo in photos)
    category_totals: Counter[str] = Counter()
    for (category, _), count in counts.items():
        category_totals[category] += math.sqrt(count)
    weights = {
        (category, source): CATEGORY_SHARES[category] / category_totals[category] / math.sqrt(count)
        for (category, source), count in counts.items()
    }
    return [weights[get_category(photo), photo.source] for photo in photos]
