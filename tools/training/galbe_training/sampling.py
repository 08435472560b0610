"""Draws balanced batches of augmented views."""

import math
import random
from collections import Counter

import numpy as np
import torch

from .augmentation import create_view
from .manifest import Photo
from .targets import Targets, build_targets

# The share of training views drawn from each category.
CATEGORY_SHARES = {
    "scratch": 0.34,
    "dent": 0.22,
    "other": 0.13,
    "broken_glass": 0.05,
    "paint": 0.04,
    "crack": 0.002,
    "undamaged": 0.08,
    "unlabelled_vehicle": 0.018,
    "not_vehicle": 0.12,
}


class BatchSampler:
    def __init__(self, photos: list[Photo], seed: int, *, allows_transpose: bool = False) -> None:
        self.photos = photos
        self.weights = compute_sampling_weights(photos)
        self.generator = random.Random(seed)
        self.allows_transpose = allows_transpose

    def draw_batch(self, batch_size: int, view_size: int) -> tuple[torch.Tensor, Targets]:
        photos = self.generator.choices(self.photos, self.weights, k=batch_size)
        views = [
            create_view(photo, view_size, self.generator, allows_transpose=self.allows_transpose) for photo in photos
        ]
        pixels = torch.from_numpy(np.stack([view.image for view in views]))
        return pixels, Targets(*map(torch.stack, zip(*map(build_targets, views), strict=True)))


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
